import glyphMap from "@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/MaterialCommunityIcons.json";
import { createCanvas, GlobalFonts } from "@napi-rs/canvas";

import { MAP_IMAGE_SCALE } from "@/map/mapRenderer";

const FONT_PATHS = {
  BadgeIcons: "@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/MaterialCommunityIcons.ttf",
  BadgeText: "@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf",
};
const BORDER_WIDTH = 2;
const SHADOW_MARGIN = 4;
const GLYPH_SIZE_PER_RADIUS = 1.3;
const TEXT_SIZE = 12;

export interface BadgeStyle {
  color: string;
  /** In points. For a square or a diamond, half of the side. */
  radius: number;
  shape?: "circle" | "square" | "diamond";
}

function drawBadge(text: string, font: string, { color, radius, shape = "circle" }: BadgeStyle): Buffer {
  for (const [family, fontPath] of Object.entries(FONT_PATHS)) {
    if (!GlobalFonts.has(family)) GlobalFonts.registerFromPath(require.resolve(fontPath), family);
  }
  const center = Math.ceil((radius + BORDER_WIDTH) * (shape === "diamond" ? Math.SQRT2 : 1)) + SHADOW_MARGIN;
  const canvas = createCanvas(2 * center * MAP_IMAGE_SCALE, 2 * center * MAP_IMAGE_SCALE);
  const context = canvas.getContext("2d");
  context.scale(MAP_IMAGE_SCALE, MAP_IMAGE_SCALE);
  context.translate(center, center);

  function fillShape(halfSide: number, fillStyle: string, shadowColor: string): void {
    context.save();
    Object.assign(context, { fillStyle, shadowColor, shadowBlur: 3 * MAP_IMAGE_SCALE });
    if (shape === "diamond") context.rotate(Math.PI / 4);
    context.beginPath();
    const cornerRadius = shape === "circle" ? halfSide : halfSide - 0.6 * radius;
    context.roundRect(-halfSide, -halfSide, 2 * halfSide, 2 * halfSide, cornerRadius);
    context.fill();
    context.restore();
  }
  fillShape(radius + BORDER_WIDTH, "#FFFFFF", "rgba(13, 33, 41, 0.4)");
  fillShape(radius, color, "transparent");

  Object.assign(context, { font, fillStyle: "#FFFFFF", textAlign: "center" });
  const { actualBoundingBoxAscent, actualBoundingBoxDescent } = context.measureText(text);
  context.fillText(text, 0, (actualBoundingBoxAscent - actualBoundingBoxDescent) / 2);
  return canvas.toBuffer("image/png");
}

/** Returns a PNG map image of a white MaterialCommunityIcons glyph on a coloured shape with a white rim. */
export function drawGlyphBadge(glyph: keyof typeof glyphMap, style: BadgeStyle): Buffer {
  const font = `${Math.round(style.radius * GLYPH_SIZE_PER_RADIUS)}px BadgeIcons`;
  return drawBadge(String.fromCodePoint(glyphMap[glyph]), font, style);
}

export function drawTextBadge(text: string, style: BadgeStyle): Buffer {
  return drawBadge(text, `${TEXT_SIZE}px BadgeText`, style);
}
