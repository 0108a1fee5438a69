import { writeFileSync } from "node:fs";
import path from "node:path";

import { createCanvas, Path2D } from "@napi-rs/canvas";

import { MAP_IMAGE_SCALE } from "@/map/mapRenderer";

const IMAGE_SIZE = 44;
const ARROW_PATH = "M22 6 34 35 22 28.5 10 35Z";
const DOT_PATH = "M22 13a9 9 0 0 1 0 18 9 9 0 0 1 0-18Z";

function drawSymbol(pathData: string, color: string): Buffer {
  const canvas = createCanvas(IMAGE_SIZE * MAP_IMAGE_SCALE, IMAGE_SIZE * MAP_IMAGE_SCALE);
  const context = canvas.getContext("2d");
  const shape = new Path2D(pathData);
  context.scale(MAP_IMAGE_SCALE, MAP_IMAGE_SCALE);
  Object.assign(context, { strokeStyle: "#FFFFFF", lineWidth: 5.5, lineJoin: "round", fillStyle: color });
  Object.assign(context, { shadowColor: "rgba(13, 33, 41, 0.35)", shadowBlur: 3 * MAP_IMAGE_SCALE });
  context.stroke(shape);
  context.shadowColor = "transparent";
  context.fill(shape);
  return canvas.toBuffer("image/png");
}

export function drawPositionImages(outputDirectory: string): void {
  writeFileSync(path.join(outputDirectory, "position-arrow@3x.png"), drawSymbol(ARROW_PATH, "#1479E6"));
  writeFileSync(path.join(outputDirectory, "position-dot@3x.png"), drawSymbol(DOT_PATH, "#1479E6"));
  writeFileSync(path.join(outputDirectory, "position-stale@3x.png"), drawSymbol(DOT_PATH, "#74868E"));
}
