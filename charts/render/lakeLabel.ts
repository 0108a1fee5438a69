import { createCanvas, GlobalFonts, type SKRSContext2D } from "@napi-rs/canvas";

import type { LakeChart } from "@/api/chartSchemas";
import { type Coordinate, toCoordinate } from "@/geo/coordinate";
import { METERS_PER_DEGREE_LAT, RADIANS_PER_DEGREE } from "@/geo/distance";
import { projectCoordinate } from "@/geo/mercator";
import { getDistanceToLinesM } from "@/geo/polygon";
import { CHART_PALETTES } from "@/map/chartPalette";

import { getChartScale } from "./chartScales";
import { TILE_SIZE_PX, type TileAddress } from "./tileGrid";

const FONT_FAMILY = "Limpkin Chart";
const FONT_MODULE = "@expo-google-fonts/inter/500Medium_Italic/Inter_500Medium_Italic.ttf";
const MIN_FONT_SIZE_PX = 19;
const LINE_HEIGHT_EM = 1.15;
const HALO_WIDTH_PX = 3;
const HALO_OPACITY = 0.5;

/** A name that fits within a circle of open water. Lengths are in tile pixels. */
export interface LakeLabel {
  center: Coordinate;
  lines: string[];
  fontSizePx: number;
  radiusPx: number;
}

function setChartFont(context: SKRSContext2D, fontSizePx: number): void {
  if (!GlobalFonts.has(FONT_FAMILY)) GlobalFonts.registerFromPath(require.resolve(FONT_MODULE), FONT_FAMILY);
  context.font = `${fontSizePx}px "${FONT_FAMILY}"`;
}

/** The name on one line, and on two lines for each space in it. */
function listLineBreaks(name: string): string[][] {
  const words = name.split(" ");
  return words.map((_, index) =>
    [words.slice(0, index).join(" "), words.slice(index).join(" ")].filter(Boolean),
  );
}

/** Half the diagonal of the text block, in em. */
function measureRadiusEm(lines: readonly string[]): number {
  const context = createCanvas(1, 1).getContext("2d");
  setChartFont(context, MIN_FONT_SIZE_PX);
  const widthEm = Math.max(...lines.map((line) => context.measureText(line).width)) / MIN_FONT_SIZE_PX;
  return Math.hypot(widthEm, lines.length * LINE_HEIGHT_EM) / 2;
}

/**
 * Returns a function that lays the name out for a zoom. It gives null where the name does not fit in open
 * water, since there it would run over the shore or under a neighbouring chart.
 */
export function createLabelLayout(chart: LakeChart): (zoom: number) => LakeLabel | null {
  const center = toCoordinate(chart.labelPosition);
  const clearanceM = getDistanceToLinesM([...chart.shoreline.flat(), ...chart.marshes.flat()], center);
  const worldWidthM = 360 * METERS_PER_DEGREE_LAT * Math.cos(center.lat * RADIANS_PER_DEGREE);
  const { lines, radiusEm } = listLineBreaks(chart.name)
    .map((candidate) => ({ lines: candidate, radiusEm: measureRadiusEm(candidate) }))
    .reduce((best, candidate) => (candidate.radiusEm < best.radiusEm ? candidate : best));

  return (zoom) => {
    const clearancePx = (clearanceM / worldWidthM) * TILE_SIZE_PX * 2 ** zoom;
    const fontSizePx = Math.min(getChartScale(zoom).maxFontSizePx, Math.floor(clearancePx / radiusEm));
    if (fontSizePx < MIN_FONT_SIZE_PX) return null;
    return { center, lines, fontSizePx, radiusPx: radiusEm * fontSizePx + HALO_WIDTH_PX };
  };
}

function getTilePixel(coordinate: Coordinate, { z, x, y }: TileAddress): { x: number; y: number } {
  const point = projectCoordinate(coordinate);
  return { x: (point.x * 2 ** z - x) * TILE_SIZE_PX, y: (point.y * 2 ** z - y) * TILE_SIZE_PX };
}

export function isLabelOnTile({ center, radiusPx }: LakeLabel, tile: TileAddress): boolean {
  const { x, y } = getTilePixel(center, tile);
  return Math.min(x, y) > -radiusPx && Math.max(x, y) < TILE_SIZE_PX + radiusPx;
}

/** Each tile that the label touches paints its own part, so a name is never cut off at a tile edge. */
export function paintLabel(context: SKRSContext2D, label: LakeLabel, tile: TileAddress): void {
  const { x, y } = getTilePixel(label.center, tile);
  setChartFont(context, label.fontSizePx);
  context.textAlign = "center";
  context.textBaseline = "middle";
  context.lineJoin = "round";
  context.lineWidth = HALO_WIDTH_PX;
  context.strokeStyle = CHART_PALETTES.light.labelHalo;
  context.fillStyle = CHART_PALETTES.light.label;
  label.lines.forEach((line, index) => {
    const lineY = y + (index - (label.lines.length - 1) / 2) * label.fontSizePx * LINE_HEIGHT_EM;
    context.globalAlpha = HALO_OPACITY;
    context.strokeText(line, x, lineY);
    context.globalAlpha = 1;
    context.fillText(line, x, lineY);
  });
}
