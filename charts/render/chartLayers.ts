import type { LakeChart, PolygonRings, Survey } from "@/api/chartSchemas";
import { CHART_PALETTES } from "@/map/chartPalette";

import type { ChartScale } from "./chartScales";
import type { LayeredGeometry } from "./tileIndex";

export type ChartLayer =
  "land" | "neighbor" | "water" | "band" | "minorContour" | "majorContour" | "marsh" | "shoreline";

type ChartGeometry = LayeredGeometry<ChartLayer>;

/** The middle of the palette, so that a merged overview stays close to the colour of unsurveyed water. */
const MERGED_SHADE_RANGE = { min: 0.2, max: 0.8 };

function getDepthColor(shade: number): string {
  const { depthColors } = CHART_PALETTES.light;
  const position = shade * (depthColors.length - 1);
  const channels = [1, 3, 5].map((offset) => {
    const [from = 0, to = 0] = [Math.floor(position), Math.ceil(position)].map((index) =>
      parseInt(depthColors[index]!.slice(offset, offset + 2), 16),
    );
    return Math.round(from + (to - from) * (position % 1));
  });
  return `rgb(${channels.join(",")})`;
}

function mergeShade(shade: number, toneCount: number): number {
  const tone = Math.round(shade * (toneCount - 1)) / (toneCount - 1);
  return MERGED_SHADE_RANGE.min + tone * (MERGED_SHADE_RANGE.max - MERGED_SHADE_RANGE.min);
}

function listBands({ bands }: Survey, { toneCount }: ChartScale): ChartGeometry[] {
  return bands.map(({ polygon, shade }) => ({
    layer: "band",
    geometry: { type: "Polygon", coordinates: polygon },
    color: getDepthColor(toneCount === null ? shade : mergeShade(shade, toneCount)),
  }));
}

function listContours({ contours }: Survey, scale: ChartScale): ChartGeometry[] {
  if (scale.contours === "none") return [];
  return contours
    .filter(({ isMajor }) => isMajor || scale.contours === "all")
    .map(({ isMajor, line }) => ({
      layer: isMajor ? "majorContour" : "minorContour",
      geometry: { type: "LineString", coordinates: line },
    }));
}

export function listAreas<Layer extends string>(
  layer: Layer,
  polygons: readonly PolygonRings[],
): LayeredGeometry<Layer>[] {
  return polygons.map((coordinates) => ({ layer, geometry: { type: "Polygon", coordinates } }));
}

/** The content of `chart` at `scale`, in drawing order. */
export function listChartGeometries(
  chart: LakeChart,
  neighbors: readonly PolygonRings[],
  scale: ChartScale,
): ChartGeometry[] {
  const { shoreline, survey, marshes } = chart;
  const waterColor = survey ? getDepthColor(0) : CHART_PALETTES.light.water;
  const filledShoreline = shoreline.map((polygon) => polygon.slice(0, 1));
  return [
    ...listAreas("land", filledShoreline),
    ...listAreas("neighbor", neighbors),
    ...listAreas("water", shoreline).map((area) => ({ ...area, color: waterColor })),
    ...(survey ? [...listBands(survey, scale), ...listContours(survey, scale)] : []),
    ...listAreas("marsh", marshes),
    ...listAreas("shoreline", shoreline),
  ];
}
