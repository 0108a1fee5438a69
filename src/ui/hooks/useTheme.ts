import { StyleSheet, useColorScheme } from "react-native";

import { type ColorName, DARK_THEME, LIGHT_THEME, type Theme } from "../theme";
import { type Tone, TONES } from "../tones";

export function useTheme(): Theme {
  return useColorScheme() === "dark" ? DARK_THEME : LIGHT_THEME;
}

/** Returns a hook that gives the styles for the current theme. */
export function defineThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(buildStyles(LIGHT_THEME));
  const darkStyles = StyleSheet.create(buildStyles(DARK_THEME));
  return function useThemedStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}

export function useTone(tone: Tone): { backgroundColor: string; foreground: ColorName } {
  const { colors } = useTheme();
  const { background, foreground } = TONES[tone];
  return { backgroundColor: background ? colors[background] : "transparent", foreground };
}
