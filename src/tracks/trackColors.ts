export const TRACK_COLOR_NAMES = {
  "#E5372B": "Red",
  "#F2740C": "Orange",
  "#E8B004": "Yellow",
  "#7CB518": "Lime",
  "#16924E": "Green",
  "#0FA3A3": "Teal",
  "#1479E6": "Blue",
  "#3B3FC4": "Indigo",
  "#8B44D6": "Purple",
  "#DB2F96": "Pink",
  "#8A5A36": "Brown",
  "#22313A": "Black",
} as const;

export type TrackColor = keyof typeof TRACK_COLOR_NAMES;

export const TRACK_COLORS = Object.keys(TRACK_COLOR_NAMES) as TrackColor[];
export const DEFAULT_TRACK_COLOR: TrackColor = "#E5372B";

/** Coprime with the palette's size, so all colours are used and consecutive tracks differ clearly in hue. */
const COLOR_STRIDE = 7;

export function getDefaultTrackColor(trackIndex: number): TrackColor {
  return TRACK_COLORS[(trackIndex * COLOR_STRIDE) % TRACK_COLORS.length] ?? DEFAULT_TRACK_COLOR;
}
