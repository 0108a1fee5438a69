import polylabel from "polylabel";

import type { ChartIndexEntry, LakeChart, PolygonRings, Ramp } from "@/api/chartSchemas";
import { type BoundingBox, containsCoordinate, padBox } from "@/geo/boundingBox";
import { type LonLat, toCoordinate } from "@/geo/coordinate";
import { getLinesBox, isInsideRings } from "@/geo/polygon";

import type { ChartSources } from "../sources/readSources";
import type { SourceLake } from "../sources/sourceSchemas";
import { createOutline } from "./createOutline";
import { roundPosition } from "./roundPosition";
import { selectRamps } from "./selectRamps";

const CHART_PADDING_M = 1000;
const BOUNDS_FRACTION_DIGITS = 4;
const LABEL_FRACTION_DIGITS = 6;
/** The precision of the label search, as a fraction of the polygon's width. */
const LABEL_PRECISION_FRACTION = 1 / 200;

/** The interior point that is farthest from the rings, and that distance in degrees. */
function findPole(rings: PolygonRings): LonLat & { distance: number } {
  const [minLon, , maxLon] = getLinesBox(rings);
  return polylabel(rings, (maxLon - minLon) * LABEL_PRECISION_FRACTION);
}

function selectMarshes(lake: SourceLake, marshes: readonly PolygonRings[]): PolygonRings[] {
  const rings = lake.shoreline.flat();
  const lakeBox = padBox(getLinesBox(rings), CHART_PADDING_M);
  return marshes.filter(
    (marsh) =>
      containsCoordinate(lakeBox, toCoordinate(marsh[0]![0]!)) &&
      isInsideRings(rings, toCoordinate(findPole(marsh))),
  );
}

function findLabelPosition(shoreline: readonly PolygonRings[], marshes: readonly PolygonRings[]): LonLat {
  const pole = shoreline
    .map((polygon) => findPole([...polygon, ...marshes.flat()]))
    .reduce((best, candidate) => (candidate.distance > best.distance ? candidate : best));
  return roundPosition(pole, LABEL_FRACTION_DIGITS);
}

function getChartBounds(lake: SourceLake, ramps: readonly Ramp[]): BoundingBox {
  const contentBox = getLinesBox([...lake.shoreline.flat(), ramps.map(({ position }) => position)]);
  const [minLon, minLat, maxLon, maxLat] = padBox(contentBox, CHART_PADDING_M);
  return [
    ...roundPosition([minLon, minLat], BOUNDS_FRACTION_DIGITS),
    ...roundPosition([maxLon, maxLat], BOUNDS_FRACTION_DIGITS),
  ];
}

/** Everything that a lake's tiles and its feature file contain. */
export function createLakeChart(lake: SourceLake, sources: ChartSources): LakeChart {
  const marshes = selectMarshes(lake, sources.marshes);
  const ramps = selectRamps(lake, sources.ramps);
  return {
    id: lake.id,
    name: lake.name,
    chartBounds: getChartBounds(lake, ramps),
    isSample: false,
    labelPosition: findLabelPosition(lake.shoreline, marshes),
    shoreline: lake.shoreline,
    marshes,
    ramps,
    survey: sources.loadSurvey(lake),
  };
}

export function createIndexEntry(chart: LakeChart, sizeBytes: number): ChartIndexEntry {
  const { id, chartBounds, isSample } = chart;
  const outline = createOutline(chart.shoreline);
  return { id, sizeBytes, chartBounds, outline, hasSurvey: chart.survey !== null, isSample };
}
