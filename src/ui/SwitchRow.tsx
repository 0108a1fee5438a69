import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "./AppText";
import { defineThemedStyles } from "./hooks/useTheme";
import { RADII } from "./theme";
import { Touchable } from "./Touchable";

interface SwitchRowProps {
  label: string;
  description?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the target, which suits wet thumbs better than the platform's small switch. */
export function SwitchRow({ label, description, value, onChange }: SwitchRowProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <View style={styles.text}>
        <AppText variant="rowTitle">{label}</AppText>
        {description ? <AppText variant="secondary">{description}</AppText> : null}
      </View>
      <View style={[styles.track, value && styles.activeTrack]}>
        <View style={[styles.thumb, value && styles.activeThumb]} />
      </View>
    </Touchable>
  );
}

const useStyles = defineThemedStyles(({ colors }) => ({
  row: { minHeight: 52, paddingVertical: 6, flexDirection: "row", alignItems: "center", gap: 16 },
  text: { flex: 1 },
  track: {
    width: 52,
    height: 32,
    justifyContent: "center",
    borderRadius: RADII.pill,
    borderWidth: 2,
    borderColor: colors.secondaryText,
    backgroundColor: colors.mutedSurface,
  },
  activeTrack: { borderColor: colors.accent, backgroundColor: colors.accent },
  thumb: {
    width: 18,
    height: 18,
    marginLeft: 5,
    borderRadius: RADII.pill,
    backgroundColor: colors.secondaryText,
  },
  activeThumb: { width: 26, height: 26, marginLeft: 21, backgroundColor: colors.onAccent },
}));
