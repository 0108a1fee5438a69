import { type ReactElement, useMemo } from "react";

import { MapImages } from "@/map/components/MapElements";
import { useMapRegion } from "@/map/hooks/useMap";

import { selectVisiblePacks } from "../chart/visiblePacks";
import { useEffectiveMapMode } from "../hooks/useMapMode";
import { useCompletePacks } from "../hooks/usePacks";
import { FEATURE_MIN_ZOOM, RAMP_IMAGE } from "../layers/featureLayers";
import { CoverageLayers, GRID_IMAGE } from "./map/CoverageLayers";
import { HighlightLayers } from "./map/HighlightLayers";
import { ChartFeatures, ChartTiles } from "./map/LakeChartLayers";
import { OnlineBaseMap } from "./map/OnlineBaseMap";

const IMAGES = {
  [RAMP_IMAGE]: require("@/assets/map/chart-ramp.png"),
  [GRID_IMAGE]: require("@/assets/map/chart-grid.png"),
};

/** The base map of the current mode, and the downloaded charts near the view. */
export function ChartLayers(): ReactElement {
  const mode = useEffectiveMapMode();
  const completePacks = useCompletePacks();
  const { bounds, zoomLevel } = useMapRegion();
  const visiblePacks = useMemo(() => selectVisiblePacks(completePacks, bounds), [bounds, completePacks]);
  const isOverImagery = mode === "satellite";
  // One level early, so that the features are there when the tiles hand over to them.
  const needsFeatures = zoomLevel >= FEATURE_MIN_ZOOM - 1;

  return (
    <>
      <MapImages images={IMAGES} />
      {mode === "offline" ? <CoverageLayers /> : <OnlineBaseMap key={mode} mode={mode} />}
      {!isOverImagery && visiblePacks.map((pack) => <ChartTiles key={pack.id} pack={pack} />)}
      {needsFeatures &&
        visiblePacks.map((pack) => <ChartFeatures key={pack.id} pack={pack} isOverImagery={isOverImagery} />)}
      <HighlightLayers />
    </>
  );
}
