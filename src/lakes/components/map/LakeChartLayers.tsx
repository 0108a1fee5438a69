import { memo, type ReactNode, useCallback, useMemo } from "react";

import { CHART_MAX_ZOOM, CHART_MIN_ZOOM, CHART_TILE_SIZE } from "@/api/chartSchemas";
import { VECTOR_CHART_MIN_ZOOM } from "@/map/chartPalette";
import { MapSource } from "@/map/components/MapElements";
import type { MapSourceData } from "@/map/mapRenderer";
import { useSettings } from "@/settings/hooks/useSettings";
import { useLoader } from "@/ui/hooks/useLoader";

import type { OfflinePack } from "../../downloads/offlinePack";
import { useChartTheme } from "../../hooks/useChartTheme";
import { useLakeServices } from "../../hooks/useLakeServices";
import { createFeatureLayers } from "../../layers/featureLayers";
import { createRasterLayer } from "../../layers/rasterLayer";

export const ChartTiles = memo(function ChartTiles({ pack }: { pack: OfflinePack }): ReactNode {
  const { mapResources } = useLakeServices();
  const theme = useChartTheme();
  const id = `chart-tiles-${pack.id}`;
  const layers = useMemo(
    () => [{ ...createRasterLayer(id, theme === "dark"), maxzoom: VECTOR_CHART_MIN_ZOOM[theme] }],
    [id, theme],
  );
  if (pack.tilesetId === null) return null;

  const source: MapSourceData = {
    type: "raster",
    url: mapResources.getChartTileUrl(pack.tilesetId),
    tileSize: CHART_TILE_SIZE,
    minZoom: CHART_MIN_ZOOM,
    maxZoom: CHART_MAX_ZOOM,
    bounds: pack.bbox,
  };
  return <MapSource id={id} level="chart" source={source} layers={layers} />;
});

interface ChartFeaturesProps {
  pack: OfflinePack;
  isOverImagery: boolean;
}

export const ChartFeatures = memo(function ChartFeatures({
  pack,
  isOverImagery,
}: ChartFeaturesProps): ReactNode {
  const { loadChart, mapResources } = useLakeServices();
  const { labelFonts } = mapResources;
  const { depthUnit } = useSettings();
  const theme = useChartTheme();
  const loadedChart = useLoader(useCallback(() => loadChart(pack), [loadChart, pack])).data;
  const sourceId = `chart-features-${pack.id}`;
  const hasSurvey = Boolean(loadedChart?.chart.survey);

  const source = useMemo(
    () => loadedChart && ({ type: "geojson", data: loadedChart.geoJson } as const),
    [loadedChart],
  );
  const layers = useMemo(
    () => createFeatureLayers({ sourceId, theme, isOverImagery, hasSurvey, depthUnit, labelFonts }),
    [depthUnit, hasSurvey, isOverImagery, labelFonts, sourceId, theme],
  );
  return source && <MapSource id={sourceId} level="chartDetail" source={source} layers={layers} />;
});
