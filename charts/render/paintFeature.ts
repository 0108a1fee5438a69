import { Path2D, type SKRSContext2D } from "@napi-rs/canvas";

import { CHART_PALETTES } from "@/map/chartPalette";

import type { ChartLayer } from "./chartLayers";
import type { ChartScale } from "./chartScales";
import { TILE_SIZE_PX } from "./tileGrid";
import { createPath, type TileFeature } from "./tileIndex";

const PALETTE = CHART_PALETTES.light;
const FRINGE_STEP_COUNT = 3;
const FRINGE_STEP_OPACITY = 0.45;
/** Divides the tile size, so that the pattern continues across tiles. */
const MARSH_SYMBOL_SPACING_PX = 128;
const MARSH_INK = "#8FAE7A";

export function fillPath(context: SKRSContext2D, path: Path2D, color: string): void {
  context.fillStyle = color;
  context.fill(path, "evenodd");
}

export function strokePath(context: SKRSContext2D, path: Path2D, color: string, widthPx: number): void {
  context.strokeStyle = color;
  context.lineWidth = widthPx;
  context.lineJoin = "round";
  context.lineCap = "round";
  context.stroke(path);
}

/** The fringe hides the base map's own, slightly different, shoreline and leaves its roads visible. */
function paintLand(context: SKRSContext2D, path: Path2D, scale: ChartScale): void {
  fillPath(context, path, PALETTE.land);
  context.globalAlpha = FRINGE_STEP_OPACITY;
  for (let step = 1; step <= FRINGE_STEP_COUNT; step++) {
    strokePath(context, path, PALETTE.land, (2 * scale.landFringePx * step) / FRINGE_STEP_COUNT);
  }
}

/** Keeps this chart transparent over the other lakes, so that charts can be stacked in any order. */
function eraseNeighbor(context: SKRSContext2D, path: Path2D, scale: ChartScale): void {
  context.globalCompositeOperation = "destination-out";
  fillPath(context, path, "black");
  strokePath(context, path, "black", scale.shorelineWidthPx);
}

/** Staggered rows of the grass tuft that nautical charts use for marsh. */
function createMarshSymbols(): Path2D {
  const symbols = new Path2D();
  const rowHeight = MARSH_SYMBOL_SPACING_PX / 2;
  for (let y = rowHeight / 2; y < TILE_SIZE_PX; y += rowHeight) {
    const offset = y % MARSH_SYMBOL_SPACING_PX < rowHeight ? rowHeight / 2 : rowHeight * 1.5;
    for (let x = offset; x < TILE_SIZE_PX; x += MARSH_SYMBOL_SPACING_PX) {
      symbols.addPath(new Path2D(`M${x - 9} ${y}h18m-9 -3v-10m-4 10l-4 -7m12 7l4 -7`));
    }
  }
  return symbols;
}

function paintMarsh(context: SKRSContext2D, path: Path2D, scale: ChartScale): void {
  fillPath(context, path, PALETTE.marsh);
  strokePath(context, path, MARSH_INK, scale.shorelineWidthPx / 2);
  if (scale.hasMarshSymbols) {
    context.clip(path, "evenodd");
    strokePath(context, createMarshSymbols(), MARSH_INK, 1.5);
  }
}

function paintLayer(context: SKRSContext2D, feature: TileFeature<ChartLayer>, scale: ChartScale): void {
  const path = createPath(feature);
  const { layer, color = PALETTE.water } = feature.tags;
  switch (layer) {
    case "land":
      return paintLand(context, path, scale);
    case "neighbor":
      return eraseNeighbor(context, path, scale);
    case "water":
      return fillPath(context, path, color);
    case "band":
      fillPath(context, path, color);
      // Closes the hairline that antialiasing leaves between adjacent bands.
      return strokePath(context, path, color, 1);
    case "minorContour":
      context.globalAlpha = 0.6;
      return strokePath(context, path, PALETTE.contour, 1);
    case "majorContour":
      return strokePath(context, path, PALETTE.contour, scale.contours === "all" ? 1.4 : 1);
    case "marsh":
      return paintMarsh(context, path, scale);
    case "shoreline":
      return strokePath(context, path, PALETTE.shoreline, scale.shorelineWidthPx);
  }
}

export function paintFeature(
  context: SKRSContext2D,
  feature: TileFeature<ChartLayer>,
  scale: ChartScale,
): void {
  context.save();
  paintLayer(context, feature, scale);
  context.restore();
}
