import { memo, type ReactElement, type ReactNode, useMemo } from "react";

import type { PolygonRings } from "@/api/chartSchemas";
import type { BoundingBox } from "@/geo/boundingBox";
import { type Coordinate, toLonLat } from "@/geo/coordinate";
import { CHART_PALETTES } from "@/map/chartPalette";
import { MapSource } from "@/map/components/MapElements";
import { useIsToolActive } from "@/map/hooks/useMap";
import type { MapLayer } from "@/map/mapRenderer";
import { useObservableValue } from "@/ui/hooks/useSystem";
import { useTheme } from "@/ui/hooks/useTheme";

import { useChartTheme } from "../../hooks/useChartTheme";
import { useCompletePacks } from "../../hooks/usePacks";
import { toBoxSource, toFeatureSource, toOutlineFeature } from "../../layers/geoJsonSources";
import { mapHighlight, REGION_TOOL } from "../../mapHighlight";

function PointRing({ coordinate }: { coordinate: Coordinate }): ReactElement {
  const { accent } = useTheme().colors;
  const source = useMemo(
    () =>
      toFeatureSource([
        { type: "Feature", properties: {}, geometry: { type: "Point", coordinates: toLonLat(coordinate) } },
      ]),
    [coordinate],
  );
  const layers = useMemo((): MapLayer[] => {
    const fill = { "circle-radius": 19, "circle-color": accent, "circle-opacity": 0.16 };
    const stroke = { "circle-stroke-color": accent, "circle-stroke-width": 2.5 };
    return [{ id: "highlight-point", type: "circle", paint: { ...fill, ...stroke } }];
  }, [accent]);
  return <MapSource id="highlight-point" level="area" source={source} layers={layers} />;
}

function BoxOutlines({ id, boxes }: { id: string; boxes: readonly BoundingBox[] }): ReactElement {
  const { accent } = useTheme().colors;
  const source = useMemo(() => toBoxSource(boxes), [boxes]);
  const layers = useMemo(
    (): MapLayer[] => [
      { id, type: "line", paint: { "line-color": accent, "line-width": 2, "line-dasharray": [3, 2] } },
    ],
    [accent, id],
  );
  return <MapSource id={id} level="area" source={source} layers={layers} />;
}

function LakeOutline({ outline }: { outline: PolygonRings[] }): ReactElement {
  const { water, shoreline } = CHART_PALETTES[useChartTheme()];
  const source = useMemo(() => toFeatureSource([toOutlineFeature(outline)]), [outline]);
  const layers = useMemo(
    (): MapLayer[] => [
      { id: "highlight-water", type: "fill", paint: { "fill-color": water } },
      {
        id: "highlight-shoreline",
        type: "line",
        layout: { "line-join": "round" },
        paint: { "line-color": shoreline, "line-width": 1.5 },
      },
    ],
    [shoreline, water],
  );
  return <MapSource id="highlight-lake" level="area" source={source} layers={layers} />;
}

/** Marks the subject of the open sheet, and what is already downloaded while a region is drawn. */
export const HighlightLayers = memo(function HighlightLayers(): ReactNode {
  const highlight = useObservableValue(mapHighlight);
  const isDrawingRegion = useIsToolActive(REGION_TOOL);
  const packs = useCompletePacks();
  const packBoxes = useMemo(() => packs.map((pack) => pack.bbox), [packs]);
  const areaBoxes = useMemo(() => (highlight?.type === "area" ? [highlight.bbox] : []), [highlight]);

  if (isDrawingRegion) return <BoxOutlines id="downloaded-bounds" boxes={packBoxes} />;
  if (highlight === null) return null;
  if (highlight.type === "point") return <PointRing coordinate={highlight.coordinate} />;
  return (
    <>
      {highlight.outline && !highlight.isDownloaded && <LakeOutline outline={highlight.outline} />}
      <BoxOutlines id="highlight-bounds" boxes={areaBoxes} />
    </>
  );
});
