import type { ReactElement } from "react";

import { AppText } from "@/ui/AppText";
import { FloatingCard } from "@/ui/FloatingCard";
import { defineThemedStyles } from "@/ui/hooks/useTheme";
import { Icon, type IconName } from "@/ui/Icon";
import { MIN_TARGET_SIZE } from "@/ui/theme";
import { Touchable } from "@/ui/Touchable";

interface WarningChipProps {
  icon: IconName;
  label: string;
  onPress: () => void;
}

/** A warning under the map's top cards, which opens the screen that resolves it. */
export function WarningChip({ icon, label, onPress }: WarningChipProps): ReactElement {
  const styles = useStyles();
  return (
    <FloatingCard style={styles.card}>
      <Touchable aria-label={label} onPress={() => onPress()} style={styles.chip}>
        <Icon name={icon} size={20} color="warning" />
        <AppText variant="label" color="warning" style={styles.label}>
          {label}
        </AppText>
        <Icon name="chevron-right" size={20} color="warning" />
      </Touchable>
    </FloatingCard>
  );
}

const useStyles = defineThemedStyles(({ colors }) => ({
  card: { alignSelf: "center", maxWidth: "100%", backgroundColor: colors.warningSurface },
  chip: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    paddingLeft: 14,
    paddingRight: 10,
  },
  label: { flexShrink: 1 },
}));
