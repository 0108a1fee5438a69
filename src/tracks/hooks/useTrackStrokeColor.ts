import { useTheme } from "@/ui/hooks/useTheme";

import { TRACK_COLOR_NAMES, type TrackColor } from "../trackColors";

/** The track's colour on a sheet. Black has no white casing there, so the dark theme shows it as grey. */
export function useTrackStrokeColor(color: TrackColor): string {
  const { isDark, colors } = useTheme();
  return isDark && TRACK_COLOR_NAMES[color] === "Black" ? colors.secondaryText : color;
}
