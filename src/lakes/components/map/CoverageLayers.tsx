import { memo, type ReactElement, type ReactNode, useMemo } from "react";

import { intersectsBox } from "@/geo/boundingBox";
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

/** The outlines are simplified, so they give way before they could be taken for a shoreline. */
const OUTLINE_MAX_ZOOM = 12;

/** Antialiasing would show the seams between the rectangles. */
function createFillLayer(id: string, paint: object): MapLayer {
  return { id, type: "fill", paint: { "fill-antialias": false, ...paint } };
}

const WORLD_SOURCE = toBoxSource(getUncoveredBoxes([]));
const WORLD_DIMMING_LAYERS = [createFillLayer("dim-world", { "fill-color": "#001E30", "fill-opacity": 0.6 })];
const SHORE_DIMMING_LAYERS = [
  createFillLayer("dim-shore", { "fill-color": "#04080A", "fill-opacity": 0.72 }),
];

/**
 * Packs hold only the light Outdoors style, so the dark theme dims it: down to the chart's land colour
 * around lakes, and less in topographic regions, where trails and contours must stay legible.
 */
function Dimming(): ReactElement {
  const packs = useCompletePacks();
  const shoreSource = useMemo(() => {
    const regions = packs.filter((pack) => pack.kind === "topo");
    return toBoxSource(getUncoveredBoxes(regions.map((region) => region.bbox)));
  }, [packs]);
  return (
    <>
      <MapSource id="dim-world" level="base" source={WORLD_SOURCE} layers={WORLD_DIMMING_LAYERS} />
      <MapSource id="dim-shore" level="base" source={shoreSource} layers={SHORE_DIMMING_LAYERS} />
    </>
  );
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
    // An outline that reached into a pack would tint the map there.
    const entries =
      index?.lakes.filter(({ chartBounds }) => !packs.some(({ bbox }) => intersectsBox(bbox, chartBounds))) ??
      [];
    return toFeatureSource(entries.map(({ outline }) => toOutlineFeature(outline)));
  }, [index, packs]);
  const outlineLayers = useMemo((): MapLayer[] => {
    const paint = { "fill-color": colors.secondaryText, "fill-opacity": 0.22 };
    return [{ id: "lake-outlines", type: "fill", maxzoom: OUTLINE_MAX_ZOOM, paint }];
  }, [colors]);

  return (
    <>
      <MapSource id="grid" level="mask" source={gridSource} layers={gridLayers} />
      <MapSource id="lake-outlines" level="chartSymbol" source={outlineSource} layers={outlineLayers} />
    </>
  );
}

/** What Offline mode draws over the Outdoors style. */
export const CoverageLayers = memo(function CoverageLayers(): ReactNode {
  const { isDark } = useTheme();
  if (useIsPreviewingBaseMap()) return null;
  return (
    <>
      {isDark && <Dimming />}
      <UndownloadedArea />
    </>
  );
});
