import { blur2 } from "d3-array";

import type { LakeChart, PolygonRings, Survey } from "@/api/chartSchemas";
import { containsCoordinate } from "@/geo/boundingBox";
import { type LonLat, toCoordinate } from "@/geo/coordinate";
import { METERS_PER_DEGREE_LAT } from "@/geo/distance";
import { getLinesBox, isInsideRings } from "@/geo/polygon";
import { METERS_PER_UNIT } from "@/units/measurements";

import { rankDepthLines, shadeDepthAreas } from "../../../charts/features/depthLevels";
import { createGrid, type Grid, sampleGrid, traceAreas } from "../grid";
import { createFractalNoise } from "../noise";
import { measureShoreDistancesM } from "./shoreDistances";

const SAMPLE_SOURCE = "Sample depths, not a survey";
const MAX_CELL_COUNT = 320;
const MIN_CELL_SIZE_M = 15;
const BLUR_RADIUS_CELLS = 1.5;

/** Florida's large lakes are shallow pans, and its small ones deeper sinkholes. */
const LARGE_LAKE = { maxDepthFt: 15, levelsFt: [3, 6, 8, 10, 12] };
const SMALL_LAKE = { maxDepthFt: 26, levelsFt: [3, 6, 9, 12, 15, 18, 21] };
const MIN_LARGE_LAKE_RADIUS_M = 900;

/** A shelf that falls away from the shore, with bars and holes. Values are fractions of the maximum depth. */
function modelBottom(lakeId: string, grid: Grid, shoreDistancesM: number[], radiusM: number): number[] {
  const getShelfNoise = createFractalNoise(`${lakeId}:shelf`, 2);
  const getBottomNoise = createFractalNoise(`${lakeId}:bottom`, 4);
  const noiseScale = METERS_PER_DEGREE_LAT / (radiusM * 0.95);
  const data = sampleGrid(grid, ([lon, lat], index) => {
    const distanceM = shoreDistancesM[index]!;
    if (distanceM === 0) return 0;
    const [x, y] = [lon * noiseScale, lat * noiseScale];
    const shelfWidthM = (radiusM * 0.17 + 60) * (1 + 0.5 * getShelfNoise(x, y));
    return (1 - Math.exp(-distanceM / shelfWidthM)) * (0.84 + 0.22 * getBottomNoise(x, y));
  });
  blur2({ data, width: grid.width }, BLUR_RADIUS_CELLS);
  // The blur spreads depth onto land, where a contour must never go.
  return data.map((depth, index) => Math.min(depth, (0.3 * shoreDistancesM[index]!) / grid.cellSizeM));
}

/** `outer` minus `inner`, where `inner` lies within `outer` and no rings cross. */
function subtractNestedAreas(outer: readonly PolygonRings[], inner: readonly PolygonRings[]): PolygonRings[] {
  function listRings(exteriorsOf: readonly PolygonRings[], holesOf: readonly PolygonRings[]): LonLat[][] {
    return [
      ...exteriorsOf.flatMap((rings) => rings.slice(0, 1)),
      ...holesOf.flatMap((rings) => rings.slice(1)),
    ];
  }

  const shells = listRings(outer, inner)
    .map((ring) => ({ ring, box: getLinesBox([ring]), holes: [] as LonLat[][] }))
    .sort((a, b) => a.box[2] - a.box[0] - (b.box[2] - b.box[0]));
  for (const hole of listRings(inner, outer)) {
    const point = toCoordinate(hole[0]!);
    const narrowestShell = shells.find(
      ({ ring, box }) => containsCoordinate(box, point) && isInsideRings([ring], point),
    );
    narrowestShell?.holes.push(hole);
  }
  return shells.map(({ ring, holes }) => [ring, ...holes]);
}

/** Invented depths that look like a survey. */
export function createSampleSurvey({ id, shoreline, marshes }: LakeChart): Survey {
  const grid = createGrid(getLinesBox(shoreline.flat()), MAX_CELL_COUNT, MIN_CELL_SIZE_M);
  const shoreDistancesM = measureShoreDistancesM(grid, [...shoreline.flat(), ...marshes.flat()]);
  const radiusM = shoreDistancesM.reduce((a, b) => Math.max(a, b));
  const { maxDepthFt, levelsFt } = radiusM >= MIN_LARGE_LAKE_RADIUS_M ? LARGE_LAKE : SMALL_LAKE;
  const bottom = modelBottom(id, grid, shoreDistancesM, radiusM);

  const contourLevels = levelsFt
    .map((depthFt) => ({
      depthM: Number((depthFt * METERS_PER_UNIT.ft).toFixed(4)),
      areas: traceAreas(grid, bottom, depthFt / maxDepthFt),
    }))
    .filter(({ areas }) => areas.length > 0);
  const depthAreas = [{ depthM: 0, areas: shoreline }, ...contourLevels].flatMap((level, index) => {
    const deeperLevel = contourLevels[index];
    return subtractNestedAreas(level.areas, deeperLevel?.areas ?? []).map((polygon) => ({
      minDepthM: level.depthM,
      maxDepthM: deeperLevel?.depthM ?? null,
      polygon,
    }));
  });

  return {
    source: SAMPLE_SOURCE,
    surveyYear: null,
    datum: null,
    bands: shadeDepthAreas(depthAreas),
    contours: rankDepthLines(
      contourLevels.flatMap(({ depthM, areas }) => areas.flat().map((line) => ({ depthM, line }))),
    ),
  };
}
