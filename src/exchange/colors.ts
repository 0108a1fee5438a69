import { TRACK_COLORS, type TrackColor } from "@/tracks/trackColors";

/** The closest of Garmin's `DisplayColor` names to each colour of the palette. */
export const GARMIN_COLOR_NAMES: Record<TrackColor, string> = {
  "#E5372B": "Red",
  "#F2740C": "DarkYellow",
  "#E8B004": "Yellow",
  "#7CB518": "Green",
  "#16924E": "DarkGreen",
  "#0FA3A3": "DarkCyan",
  "#1479E6": "Blue",
  "#3B3FC4": "DarkBlue",
  "#8B44D6": "DarkMagenta",
  "#DB2F96": "Magenta",
  "#8A5A36": "DarkRed",
  "#22313A": "Black",
};

const COLORS_BY_GARMIN_NAME = new Map<string, TrackColor>([
  ...TRACK_COLORS.map((color) => [GARMIN_COLOR_NAMES[color].toLowerCase(), color] as const),
  ["cyan", "#0FA3A3"],
  ["darkgray", "#22313A"],
]);

/** White, LightGray and Transparent have no counterpart. */
export function findGarminColor(lowerCaseName: string): TrackColor | undefined {
  return COLORS_BY_GARMIN_NAME.get(lowerCaseName);
}

function getSquaredDistance(color: string, otherColor: string): number {
  const getChannel = (hex: string, index: number): number => parseInt(hex.slice(index, index + 2), 16);
  return [1, 3, 5].reduce(
    (sum, index) => sum + (getChannel(color, index) - getChannel(otherColor, index)) ** 2,
    0,
  );
}

/** `color` is "#RRGGBB". */
export function findNearestTrackColor(color: string): TrackColor {
  return TRACK_COLORS.reduce((nearest, candidate) =>
    getSquaredDistance(color, candidate) < getSquaredDistance(color, nearest) ? candidate : nearest,
  );
}
