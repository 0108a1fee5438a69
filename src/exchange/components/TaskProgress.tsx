import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "@/ui/AppText";
import { defineThemedStyles } from "@/ui/hooks/useTheme";
import { ProgressBar } from "@/ui/ProgressBar";

export function TaskProgress({ label, fraction }: { label: string; fraction: number }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <AppText variant="label" style={styles.label}>
          {label}
        </AppText>
        <AppText variant="secondary" isTabular>
          {Math.round(fraction * 100)}%
        </AppText>
      </View>
      <ProgressBar label={label} fraction={fraction} />
    </View>
  );
}

const useStyles = defineThemedStyles(() => ({
  container: { gap: 4, paddingVertical: 4 },
  row: { flexDirection: "row", gap: 12 },
  label: { flex: 1 },
}));
