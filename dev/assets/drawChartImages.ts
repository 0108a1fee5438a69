import { writeFileSync } from "node:fs";
import path from "node:path";

import { createCanvas, Path2D } from "@napi-rs/canvas";

import { MAP_IMAGE_SCALE } from "@/map/mapRenderer";

import { drawGlyphBadge } from "./drawBadge";

/** A fill pattern tiles without seams only at a power of two. */
const GRID_CELL_SIZE_PX = 128;

/** Translucent grey, so that one image serves both themes. */
function drawGridCell(): Buffer {
  const canvas = createCanvas(GRID_CELL_SIZE_PX, GRID_CELL_SIZE_PX);
  const context = canvas.getContext("2d");
  const lineWidth = MAP_IMAGE_SCALE;
  context.fillStyle = "rgba(116, 134, 142, 0.18)";
  context.fill(new Path2D(`M0 0H${GRID_CELL_SIZE_PX}V${lineWidth}H${lineWidth}V${GRID_CELL_SIZE_PX}H0Z`));
  return canvas.toBuffer("image/png");
}

export function drawChartImages(outputDirectory: string): void {
  const ramp = drawGlyphBadge("sail-boat", { color: "#124F6B", radius: 10, shape: "square" });
  writeFileSync(path.join(outputDirectory, "chart-ramp@3x.png"), ramp);
  writeFileSync(path.join(outputDirectory, "chart-grid@3x.png"), drawGridCell());
}
