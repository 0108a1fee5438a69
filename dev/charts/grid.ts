import { contours } from "d3-contour";

import type { PolygonRings } from "@/api/chartSchemas";
import { type BoundingBox, getBoxCenter, padBox } from "@/geo/boundingBox";
import type { LonLat } from "@/geo/coordinate";
import { METERS_PER_DEGREE_LAT, RADIANS_PER_DEGREE } from "@/geo/distance";

import { roundPosition } from "../../charts/features/roundPosition";

const MARGIN_CELL_COUNT = 2;
const POSITION_FRACTION_DIGITS = 6;

/** Square cells over a box and a margin around it, in rows from the north. */
export interface Grid {
  width: number;
  height: number;
  cellSizeM: number;
  toPosition(x: number, y: number): LonLat;
  toCell(position: LonLat): [x: number, y: number];
}

export function createGrid(box: BoundingBox, maxCellCount: number, minCellSizeM: number): Grid {
  const metersPerDegreeLon = METERS_PER_DEGREE_LAT * Math.cos(getBoxCenter(box).lat * RADIANS_PER_DEGREE);
  const extentM = Math.max((box[2] - box[0]) * metersPerDegreeLon, (box[3] - box[1]) * METERS_PER_DEGREE_LAT);
  const cellSizeM = Math.max(minCellSizeM, extentM / maxCellCount);
  const [west, south, east, north] = padBox(box, MARGIN_CELL_COUNT * cellSizeM);
  const cellLon = cellSizeM / metersPerDegreeLon;
  const cellLat = cellSizeM / METERS_PER_DEGREE_LAT;
  return {
    width: Math.ceil((east - west) / cellLon),
    height: Math.ceil((north - south) / cellLat),
    cellSizeM,
    toPosition: (x, y) => [west + x * cellLon, north - y * cellLat],
    toCell: ([lon, lat]) => [(lon - west) / cellLon, (north - lat) / cellLat],
  };
}

/** Evaluates `getValue` at the centre of every cell. */
export function sampleGrid(grid: Grid, getValue: (position: LonLat, index: number) => number): number[] {
  return Array.from({ length: grid.width * grid.height }, (_, index) =>
    getValue(grid.toPosition((index % grid.width) + 0.5, Math.floor(index / grid.width) + 0.5), index),
  );
}

/** One pass of Chaikin's corner cutting, on a closed ring. */
function smoothRing(ring: readonly LonLat[]): LonLat[] {
  const smoothed = ring.slice(1).flatMap(([toLon, toLat], index) => {
    const [fromLon, fromLat] = ring[index]!;
    return [0.25, 0.75].map((fraction) =>
      roundPosition(
        [fromLon + (toLon - fromLon) * fraction, fromLat + (toLat - fromLat) * fraction],
        POSITION_FRACTION_DIGITS,
      ),
    );
  });
  return [...smoothed, smoothed[0]!];
}

/** The areas where `values` reach `threshold`. */
export function traceAreas(grid: Grid, values: number[], threshold: number): PolygonRings[] {
  const { coordinates } = contours().size([grid.width, grid.height]).contour(values, threshold);
  return coordinates.map((polygon) =>
    polygon.map((ring) => smoothRing(ring.map(([x = 0, y = 0]) => grid.toPosition(x, y)))),
  );
}
