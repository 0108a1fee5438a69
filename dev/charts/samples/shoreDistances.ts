import { createCanvas, Path2D } from "@napi-rs/canvas";

import type { LonLat } from "@/geo/coordinate";

import { fillPath, strokePath } from "../../../charts/render/paintFeature";
import type { Grid } from "../grid";

/** Counts the cells next to the shoreline as land, so that an island smaller than a cell is not lost. */
const SHORE_WIDTH_CELLS = 1.5;
const BYTES_PER_PIXEL = 4;

/** Neighbours that precede a cell in reading order. Knight's moves keep the distances close to round. */
const PRECEDING_OFFSETS = [
  [-1, 0],
  [-1, -1],
  [0, -1],
  [1, -1],
  [-2, -1],
  [2, -1],
  [-1, -2],
  [1, -2],
] as const;

function findWaterCells(grid: Grid, rings: readonly LonLat[][]): boolean[] {
  const path = new Path2D(rings.map((ring) => `M${ring.map(grid.toCell).join(" ")}`).join(""));
  const context = createCanvas(grid.width, grid.height).getContext("2d");
  fillPath(context, path, "white");
  strokePath(context, path, "black", SHORE_WIDTH_CELLS);
  const { data } = context.getImageData(0, 0, grid.width, grid.height);
  return Array.from({ length: grid.width * grid.height }, (_, index) => data[index * BYTES_PER_PIXEL]! > 250);
}

/** For each cell, the distance to land in metres, by a two-pass chamfer transform. Land cells are 0. */
export function measureShoreDistancesM(grid: Grid, rings: readonly LonLat[][]): number[] {
  const distances = findWaterCells(grid, rings).map((isWater): number => (isWater ? Infinity : 0));
  const steps = PRECEDING_OFFSETS.map(([x, y]) => ({
    offset: y * grid.width + x,
    lengthM: Math.hypot(x, y) * grid.cellSizeM,
  }));
  for (let pass = 0; pass < 2; pass++) {
    distances.forEach((distance, index) => {
      if (distance === 0) return;
      for (const { offset, lengthM } of steps) {
        distances[index] = Math.min(distances[index]!, (distances[index + offset] ?? 0) + lengthM);
      }
    });
    // The second pass runs from the opposite corner, and its reversal restores the order.
    distances.reverse();
  }
  return distances;
}
