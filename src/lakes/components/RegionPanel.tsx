import { type ReactElement, type ReactNode, useState } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { padBox } from "@/geo/boundingBox";
import { ToolPanel } from "@/map/components/ToolPanel";
import { useIsToolActive, useMap, useMapState } from "@/map/hooks/useMap";
import { useMapFocus } from "@/map/hooks/useMapFocus";
import { useSettings } from "@/settings/hooks/useSettings";
import { Button } from "@/ui/Button";
import { useTopBottomOverlay } from "@/ui/hooks/useBottomOverlay";
import { useSystem } from "@/ui/hooks/useSystem";
import { openSheet } from "@/ui/sheetNavigation";
import { StatisticTiles } from "@/ui/StatisticTiles";
import { MAP_CONTROL_SIZE, SCREEN_MARGIN } from "@/ui/theme";
import { formatByteCount } from "@/units/measurements";

import { estimateBaseMapBytes, exceedsTilePackLimit } from "../downloads/tilePacks";
import { useLakeServices } from "../hooks/useLakeServices";
import { useIsOnline } from "../hooks/useMapMode";
import { usePackActions } from "../hooks/usePackActions";
import { usePacks } from "../hooks/usePacks";
import { REGION_TOOL } from "../mapHighlight";
import { toAreaQuantity } from "../packText";
import { type Frame, getFrameBounds, moveCorner } from "../regionFrame";
import { RegionFrame } from "./RegionFrame";

/** The tool opens on about ten miles of map: the drive to a remote lake. */
const INITIAL_RADIUS_M = 10_000;
const MAX_INITIAL_ZOOM = 10;
const FRAME_MARGIN = 2 * SCREEN_MARGIN;
/** Keeps the first frame clear of the map's buttons on the right, and centred. */
const SIDE_MARGIN = MAP_CONTROL_SIZE + 2 * SCREEN_MARGIN;

/** The part of the map above the panel, and the frame that the tool opens with. */
function useFrameLayout(): { limits: Frame; initialFrame: Frame } {
  const { width, height } = useMapState((state) => state.size);
  const top = useSafeAreaInsets().top + FRAME_MARGIN;
  const bottom = height - useTopBottomOverlay().height - FRAME_MARGIN;
  const inset = (bottom - top) / 6;
  return {
    limits: { left: SCREEN_MARGIN, right: width - SCREEN_MARGIN, top, bottom },
    initialFrame: { left: SIDE_MARGIN, right: width - SIDE_MARGIN, top: top + inset, bottom: bottom - inset },
  };
}

/** Zooms out from a close view, and leaves a wide one as it is. */
function useInitialView(): void {
  const { center, zoom } = useMap().state.camera;
  const [box] = useState(() =>
    zoom > MAX_INITIAL_ZOOM
      ? padBox([center.lon, center.lat, center.lon, center.lat], INITIAL_RADIUS_M)
      : null,
  );
  useMapFocus(box);
}

function getInstruction(isTooLarge: boolean, isOnline: boolean): string {
  if (isTooLarge) return "Over the offline limit. Draw a smaller box.";
  return isOnline ? "Move the map, or drag the corners" : "Downloads when you're back online";
}

function RegionTool(): ReactElement {
  const map = useMap();
  const { createRegionRequest } = useLakeServices();
  const { downloadPack } = usePackActions();
  const { distanceUnit } = useSettings();
  const isOnline = useIsOnline();
  const storedBoxes = usePacks().map((pack) => pack.bbox);
  const camera = useMapState((state) => state.camera);
  const size = useMapState((state) => state.size);
  const { limits, initialFrame } = useFrameLayout();
  const [draggedFrame, setDraggedFrame] = useState<Frame | null>(null);
  // One id for each use of the tool, so that a double tap on Download makes one region.
  const [regionId] = useState(useSystem().createUuid);

  useInitialView();

  const frame = draggedFrame ?? initialFrame;
  const bbox = getFrameBounds(frame, camera, size);
  const isTooLarge = exceedsTilePackLimit(bbox, storedBoxes);
  const estimate = isTooLarge ? "Too large" : formatByteCount(estimateBaseMapBytes(bbox, []));

  function downloadRegion(): void {
    downloadPack(createRegionRequest(regionId, bbox), () => {
      map.setActiveTool(null);
      openSheet(`/regions/${regionId}`);
    });
  }

  return (
    <>
      <RegionFrame
        frame={frame}
        isTooLarge={isTooLarge}
        onDragCorner={(corner, point) => setDraggedFrame(moveCorner(frame, corner, point, limits))}
      />
      <ToolPanel
        title="Topographic map"
        subtitle={getInstruction(isTooLarge, isOnline)}
        onClose={() => map.setActiveTool(null)}
      >
        <StatisticTiles
          tiles={[
            { label: "Area", quantity: toAreaQuantity(bbox, distanceUnit) },
            { label: "Estimated size", quantity: estimate },
          ]}
        />
        <Button label="Download" icon="arrow-down" isDisabled={isTooLarge} onPress={downloadRegion} />
      </ToolPanel>
    </>
  );
}

export function RegionPanel(): ReactNode {
  return useIsToolActive(REGION_TOOL) && <RegionTool />;
}
