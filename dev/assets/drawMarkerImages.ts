import { mkdirSync, writeFileSync } from "node:fs";
import path from "node:path";

import glyphMap from "@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/MaterialCommunityIcons.json";
import { createCanvas, GlobalFonts } from "@napi-rs/canvas";

import { MAP_IMAGE_SCALE } from "@/map/mapRenderer";
import { CLUSTER_COUNT_STEPS } from "@/markers/markerFeatures";
import { MARKER_ICONS } from "@/markers/markerIcons";

const ICON_FONT_PATH =
  "@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/MaterialCommunityIcons.ttf";
const TEXT_FONT_PATH = "@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf";
const BORDER_WIDTH = 2;
const SHADOW_MARGIN = 4;
const CLUSTER_COLOR = "#0D2129";

function drawBadge(
  text: string,
  { font, color, radius }: { font: string; color: string; radius: number },
): Buffer {
  const center = radius + BORDER_WIDTH + SHADOW_MARGIN;
  const canvas = createCanvas(2 * center * MAP_IMAGE_SCALE, 2 * center * MAP_IMAGE_SCALE);
  const context = canvas.getContext("2d");
  context.scale(MAP_IMAGE_SCALE, MAP_IMAGE_SCALE);

  function fillCircle(circleRadius: number, fillStyle: string, shadowColor: string): void {
    Object.assign(context, { fillStyle, shadowColor, shadowBlur: 3 * MAP_IMAGE_SCALE });
    context.beginPath();
    context.arc(center, center, circleRadius, 0, 2 * Math.PI);
    context.fill();
  }
  fillCircle(radius + BORDER_WIDTH, "#FFFFFF", "rgba(13, 33, 41, 0.4)");
  fillCircle(radius, color, "transparent");

  Object.assign(context, { font, fillStyle: "#FFFFFF", textAlign: "center" });
  const { actualBoundingBoxAscent, actualBoundingBoxDescent } = context.measureText(text);
  context.fillText(text, center, center + (actualBoundingBoxAscent - actualBoundingBoxDescent) / 2);
  return canvas.toBuffer("image/png");
}

function formatClusterCount(count: number): string {
  if (count < 10) return String(count);
  return count < 1000 ? `${count}+` : `${count / 1000}k+`;
}

/** Writes the map's image for each marker icon and each cluster count into `outputDirectory`/markers. */
export function drawMarkerImages(outputDirectory: string): void {
  GlobalFonts.registerFromPath(require.resolve(ICON_FONT_PATH), "MarkerIcons");
  GlobalFonts.registerFromPath(require.resolve(TEXT_FONT_PATH), "ClusterCounts");
  const markerDirectory = path.join(outputDirectory, "markers");
  mkdirSync(markerDirectory, { recursive: true });

  for (const [iconId, { glyph, color }] of Object.entries(MARKER_ICONS)) {
    const image = drawBadge(String.fromCodePoint(glyphMap[glyph]), {
      font: "18px MarkerIcons",
      color,
      radius: 14,
    });
    writeFileSync(path.join(markerDirectory, `marker-${iconId}.png`), image);
  }
  for (const count of CLUSTER_COUNT_STEPS) {
    const label = formatClusterCount(count);
    const image = drawBadge(label, {
      font: "13px ClusterCounts",
      color: CLUSTER_COLOR,
      radius: 12 + 2 * label.length,
    });
    writeFileSync(path.join(markerDirectory, `cluster-${count}.png`), image);
  }
}
