import { type ReactNode, useMemo } from "react";

import { type BoundingBox, mergeBoxes, padBox } from "@/geo/boundingBox";
import type { Coordinate } from "@/geo/coordinate";
import { usePosition } from "@/location/hooks/useLocation";
import { useMapFocus } from "@/map/hooks/useMapFocus";

import { type AnchorCircle, MAX_RADIUS_M } from "../anchorWatch";

const MAX_FOCUS_ZOOM = 18;
/** The view changes in steps, so that the circle visibly grows and shrinks with the slider. */
const FOCUS_RADII_M = [30, 60, 120, 200];

function toBox({ lat, lon }: Coordinate): BoundingBox {
  return [lon, lat, lon, lat];
}

/** Frames the circle, and the boat as it lies when this mounts or the circle changes. */
export function CircleFocus({ anchor, radiusM }: AnchorCircle): ReactNode {
  const { getCurrentFix } = usePosition();
  const focusRadiusM = FOCUS_RADII_M.find((stepM) => stepM >= radiusM) ?? MAX_RADIUS_M;
  const box = useMemo(
    () => mergeBoxes(padBox(toBox(anchor), focusRadiusM), toBox(getCurrentFix() ?? anchor)),
    [anchor, focusRadiusM, getCurrentFix],
  );
  useMapFocus(box, MAX_FOCUS_ZOOM);
  return null;
}
