import type { ReactElement } from "react";
import { View, type ViewProps } from "react-native";

import { defineThemedStyles } from "./hooks/useTheme";
import { RADII } from "./theme";

/** An opaque surface over the map. */
export function FloatingCard({ style, ...viewProps }: ViewProps): ReactElement {
  const styles = useStyles();
  return <View style={[styles.card, style]} {...viewProps} />;
}

const useStyles = defineThemedStyles(({ colors, shadow }) => ({
  card: { borderRadius: RADII.card, backgroundColor: colors.surface, boxShadow: shadow },
}));
