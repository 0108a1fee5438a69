import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { AppText } from "@/ui/AppText";
import { defineThemedStyles } from "@/ui/hooks/useTheme";

export function SettingsSection({ title, children }: { title: string; children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <View role="group" aria-label={title} style={styles.section}>
      <AppText variant="caption" role="heading" color="accent">
        {title}
      </AppText>
      {children}
    </View>
  );
}

/** A label on the left and its value or control on the right, which wraps when they do not fit. */
export function SettingRow({ label, children }: { label: string; children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <AppText variant="rowTitle">{label}</AppText>
      {children}
    </View>
  );
}

const useStyles = defineThemedStyles(({ colors }) => ({
  section: { paddingTop: 16, gap: 8, borderTopWidth: 1, borderTopColor: colors.separator },
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: 12,
  },
}));
