import { writeFileSync } from "node:fs";
import path from "node:path";

import { createCanvas, Path2D, type SKRSContext2D } from "@napi-rs/canvas";

import { MAP_IMAGE_SCALE } from "@/map/mapRenderer";

const RAMP_IMAGE_SIZE = 26;
const GRID_CELL_SIZE = 32;
const RAMP_PATHS = {
  slipway: "M5.5 20.5 20.5 14.6V20.5Z",
  hull: "M4.6 13.6 20.6 7.4C20 10 18.6 12.2 16.4 13.1L6.6 16.9Z",
  windshield: "M10.4 10.3 11.4 6.9 15.4 8.4Z",
};

function drawImage(size: number, draw: (context: SKRSContext2D) => void): Buffer {
  const canvas = createCanvas(size * MAP_IMAGE_SCALE, size * MAP_IMAGE_SCALE);
  const context = canvas.getContext("2d");
  context.scale(MAP_IMAGE_SCALE, MAP_IMAGE_SCALE);
  draw(context);
  return canvas.toBuffer("image/png");
}

/** A boat on a slipway, as on road signs. */
function drawRamp(context: SKRSContext2D): void {
  Object.assign(context, { fillStyle: "#124F6B", strokeStyle: "#FFFFFF", lineWidth: 1.5 });
  context.roundRect(1, 1, RAMP_IMAGE_SIZE - 2, RAMP_IMAGE_SIZE - 2, 7);
  context.fill();
  context.stroke();
  context.fillStyle = "#FFFFFF";
  for (const pathData of Object.values(RAMP_PATHS)) context.fill(new Path2D(pathData));
}

/** Translucent grey, so that one image serves both themes. */
function drawGridCell(context: SKRSContext2D): void {
  context.fillStyle = "rgba(116, 134, 142, 0.2)";
  context.fill(new Path2D(`M0 0H${GRID_CELL_SIZE}V1H1V${GRID_CELL_SIZE}H0Z`));
}

export function drawChartImages(outputDirectory: string): void {
  writeFileSync(path.join(outputDirectory, "chart-ramp.png"), drawImage(RAMP_IMAGE_SIZE, drawRamp));
  writeFileSync(path.join(outputDirectory, "chart-grid.png"), drawImage(GRID_CELL_SIZE, drawGridCell));
}
