import { useCallback } from "react";

import { getMetersPerPixel } from "@/map/camera";
import { useMapPress } from "@/map/hooks/useMapPress";
import type { MapPress } from "@/map/mapRenderer";
import { openSheet } from "@/ui/sheetNavigation";

import { findChartFeature } from "../chart/findChartFeature";
import { FEATURE_MIN_ZOOM } from "../layers/featureLayers";
import { useLakeServices } from "./useLakeServices";

/** Half of a 44-point touch target. */
const TAP_RADIUS_PX = 22;

/** A tap on a downloaded chart opens its info sheet. Everything drawn above the chart is asked first. */
export function useChartPress(): void {
  const lakes = useLakeServices();
  const onPress = useCallback(
    async ({ coordinate }: MapPress, zoom: number) => {
      if (zoom < FEATURE_MIN_ZOOM) return false;
      const radiusM = TAP_RADIUS_PX * getMetersPerPixel({ center: coordinate, zoom, bearingDeg: 0 });
      const hit = await findChartFeature(lakes, coordinate, radiusM);
      if (hit) openSheet({ pathname: "/chart-feature", params: { ...coordinate, radiusM } });
      return hit !== null;
    },
    [lakes],
  );
  useMapPress({ level: "chart", onPress });
}
