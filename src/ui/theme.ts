import type { TextStyle } from "react-native";

const LIGHT_COLORS = {
  surface: "#FFFFFF",
  mutedSurface: "#F1F5F6",
  separator: "#DFE6E9",
  text: "#0D2129",
  secondaryText: "#536770",
  accent: "#0A6B7C",
  accentSurface: "#E0F1F4",
  onAccent: "#FFFFFF",
  danger: "#D92D20",
  dangerSurface: "#FFF8F7",
  onDanger: "#FFFFFF",
  success: "#137A45",
  warning: "#9A5B00",
  warningSurface: "#FFF2D9",
  rating: "#C77700",
  toastSurface: "#0D2129",
  toastText: "#FFFFFF",
  toastAccent: "#7FD8E6",
  scrim: "rgba(6, 20, 26, 0.4)",
  mapBackground: "#E6EAEC",
};

export type ColorName = keyof typeof LIGHT_COLORS;

const DARK_COLORS: Record<ColorName, string> = {
  surface: "#142229",
  mutedSurface: "#1E3038",
  separator: "#2A3F48",
  text: "#EAF2F4",
  secondaryText: "#9DB2BA",
  accent: "#5CC8DA",
  accentSurface: "#173C45",
  onAccent: "#06232A",
  danger: "#FF6B5E",
  dangerSurface: "#3A1D1C",
  onDanger: "#2B0805",
  success: "#5BD293",
  warning: "#F5C162",
  warningSurface: "#3A2C10",
  rating: "#F5B73D",
  toastSurface: "#2F4751",
  toastText: "#FFFFFF",
  toastAccent: "#7FD8E6",
  scrim: "rgba(0, 0, 0, 0.55)",
  mapBackground: "#10191E",
};

export interface Theme {
  isDark: boolean;
  colors: Record<ColorName, string>;
  /** `boxShadow` of everything that floats over the map. */
  shadow: string;
}

export const LIGHT_THEME: Theme = {
  isDark: false,
  colors: LIGHT_COLORS,
  shadow: "0 2px 10px rgba(13, 33, 41, 0.18)",
};
export const DARK_THEME: Theme = {
  isDark: true,
  colors: DARK_COLORS,
  shadow: `0 0 0 1px ${DARK_COLORS.separator}, 0 2px 10px rgba(0, 0, 0, 0.5)`,
};

export const SCREEN_MARGIN = 16;
export const MIN_TARGET_SIZE = 44;
export const MAP_CONTROL_SIZE = 48;
export const LIST_ROW_HEIGHT = 72;
export const RADII = { sheet: 28, card: 24, tile: 14, pill: 999 } as const;

/** Text grows with the system font size up to this factor; layouts are checked at it. */
export const MAX_FONT_SCALE = 1.3;

export const TEXT_STYLES = {
  display: { fontFamily: "Inter_700Bold", fontSize: 44, lineHeight: 52, letterSpacing: -0.8 },
  reading: { fontFamily: "Inter_700Bold", fontSize: 34, lineHeight: 40, letterSpacing: -0.6 },
  title: { fontFamily: "Inter_700Bold", fontSize: 24, lineHeight: 30, letterSpacing: -0.4 },
  rowTitle: { fontFamily: "Inter_600SemiBold", fontSize: 17, lineHeight: 22 },
  body: { fontFamily: "Inter_400Regular", fontSize: 16, lineHeight: 22 },
  label: { fontFamily: "Inter_600SemiBold", fontSize: 15, lineHeight: 20 },
  secondary: { fontFamily: "Inter_400Regular", fontSize: 15, lineHeight: 20 },
  caption: { fontFamily: "Inter_600SemiBold", fontSize: 13, lineHeight: 18 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;
