import type { ReactElement } from "react";
import { StyleSheet, Text, type TextProps } from "react-native";

import { useTheme } from "./hooks/useTheme";
import { type ColorName, MAX_FONT_SCALE, TEXT_STYLES, type TextVariant } from "./theme";

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  /** Gives digits equal widths, for numbers that change. */
  isTabular?: boolean;
}

const DEFAULT_COLORS: Partial<Record<TextVariant, ColorName>> = {
  secondary: "secondaryText",
  caption: "secondaryText",
};

export function AppText({
  variant = "body",
  color,
  isTabular,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors } = useTheme();
  const textColor = colors[color ?? DEFAULT_COLORS[variant] ?? "text"];
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[TEXT_STYLES[variant], { color: textColor }, isTabular && styles.tabular, style]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({ tabular: { fontVariant: ["tabular-nums"] } });
