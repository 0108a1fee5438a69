import { memo, type ReactElement, useMemo } from "react";

import type { BoundingBox } from "@/geo/boundingBox";
import { MapSource } from "@/map/components/MapElements";
import type { MapLayer } from "@/map/mapRenderer";
import { useObservableValue } from "@/ui/hooks/useSystem";
import { useTheme } from "@/ui/hooks/useTheme";

import { getUncoveredBoxes } from "../../chart/coverage";
import { useLakeServices } from "../../hooks/useLakeServices";
import { useIsPreviewingBaseMap } from "../../hooks/useMapMode";
import { useCompletePacks } from "../../hooks/usePacks";
import { toBoxSource, toFeatureSource, toOutlineFeature } from "../../layers/geoJsonSources";

export const GRID_IMAGE = "chart-grid";
const LAKE_OUTLINE_LAYER_ID = "lake-outlines";
/** The outlines are simplified, so they give way before they could be taken for a shoreline. */
const OUTLINE_MAX_ZOOM = 12;

/** Antialiasing would show the seams between the rectangles. */
function createFillLayer(id: string, paint: object): MapLayer {
  return { id, type: "fill", paint: { "fill-antialias": false, ...paint } };
}

const DIMMING_COLOR = "#020C12";
const WORLD_SOURCE = toBoxSource(getUncoveredBoxes([]));
const WORLD_DIMMING_LAYERS = [
  createFillLayer("dim-world", { "fill-color": DIMMING_COLOR, "fill-opacity": 0.6 }),
];
const SHORE_DIMMING_LAYERS = [
  createFillLayer("dim-shore", { "fill-color": DIMMING_COLOR, "fill-opacity": 0.68 }),
];

function ShoreDimming(): ReactElement {
  const packs = useCompletePacks();
  const source = useMemo(() => {
    const regionBoxes = packs.flatMap((pack): BoundingBox[] => (pack.kind === "topo" ? [pack.bbox] : []));
    return toBoxSource(getUncoveredBoxes(regionBoxes));
  }, [packs]);
  return <MapSource id="dim-shore" level="base" source={source} layers={SHORE_DIMMING_LAYERS} />;
}

/** Covers whatever the map's cache may hold outside the downloaded packs, and outlines the lakes on offer. */
function UndownloadedArea(): ReactElement {
  const { colors } = useTheme();
  const packs = useCompletePacks();
  const index = useObservableValue(useLakeServices().chartIndex);

  const gridSource = useMemo(() => toBoxSource(getUncoveredBoxes(packs.map((pack) => pack.bbox))), [packs]);
  const gridLayers = useMemo(
    () => [
      createFillLayer("grid-background", { "fill-color": colors.mapBackground }),
      createFillLayer("grid-lines", { "fill-pattern": GRID_IMAGE }),
    ],
    [colors],
  );
  const outlineSource = useMemo(() => {
    const entries = index?.lakes.filter(({ id }) => !packs.some((pack) => pack.lakeId === id)) ?? [];
    return toFeatureSource(entries.map(({ id, outline }) => toOutlineFeature(outline, { lakeId: id })));
  }, [index, packs]);
  const outlineLayers = useMemo((): MapLayer[] => {
    const paint = { "fill-color": colors.secondaryText, "fill-opacity": 0.22 };
    return [{ id: LAKE_OUTLINE_LAYER_ID, type: "fill", maxzoom: OUTLINE_MAX_ZOOM, paint }];
  }, [colors]);

  return (
    <>
      <MapSource id="grid" level="mask" source={gridSource} layers={gridLayers} />
      <MapSource id="lake-outlines" level="chartSymbol" source={outlineSource} layers={outlineLayers} />
    </>
  );
}

/**
 * Offline mode. Packs hold only the light Outdoors style, so the dark theme dims it: down to the chart's
 * land colour around lakes, and less in topographic regions and previews, where roads must stay legible.
 */
export const CoverageLayers = memo(function CoverageLayers(): ReactElement {
  const { isDark } = useTheme();
  const isPreviewing = useIsPreviewingBaseMap();
  return (
    <>
      {isDark && (
        <MapSource id="dim-world" level="base" source={WORLD_SOURCE} layers={WORLD_DIMMING_LAYERS} />
      )}
      {isDark && !isPreviewing && <ShoreDimming />}
      {!isPreviewing && <UndownloadedArea />}
    </>
  );
});
