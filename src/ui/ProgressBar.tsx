import type { ReactElement } from "react";
import { View } from "react-native";

import { defineThemedStyles } from "./hooks/useTheme";
import { RADII } from "./theme";

/** `fraction` runs from 0 to 1. */
export function ProgressBar({ label, fraction }: { label: string; fraction: number }): ReactElement {
  const styles = useStyles();
  const percentage = Math.round(Math.max(0, Math.min(1, fraction)) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percentage}%` }]} />
    </View>
  );
}

const useStyles = defineThemedStyles(({ colors }) => ({
  track: {
    height: 5,
    marginTop: 4,
    borderRadius: RADII.pill,
    overflow: "hidden",
    backgroundColor: colors.separator,
  },
  fill: { height: "100%", borderRadius: RADII.pill, backgroundColor: colors.accent },
}));
