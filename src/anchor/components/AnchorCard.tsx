import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { useIsToolActive } from "@/map/hooks/useMap";
import { useSettings } from "@/settings/hooks/useSettings";
import { AppText } from "@/ui/AppText";
import { FloatingCard } from "@/ui/FloatingCard";
import { defineThemedStyles } from "@/ui/hooks/useTheme";
import { Icon } from "@/ui/Icon";
import { IconBadge } from "@/ui/IconBadge";
import { QuantityText } from "@/ui/QuantityText";
import { RADII } from "@/ui/theme";
import { Touchable } from "@/ui/Touchable";
import { formatQuantity, toLengthQuantity } from "@/units/measurements";

import type { AnchorCircle } from "../anchorWatch";
import { ANCHOR_TOOL, useDisplayedCircle, useIsArmed, useWatchWarnings } from "../hooks/useAnchorState";
import { useDriftQuantity } from "../hooks/useDriftQuantity";
import { useOpenAnchorPanel } from "../hooks/useOpenAnchorPanel";
import { WatchStatusLine } from "./WatchStatusLine";
import { WARNING_CONTENTS } from "./WatchWarnings";

function ArmedCard({ anchor, radiusM }: AnchorCircle): ReactElement {
  const styles = useStyles();
  const { distanceUnit } = useSettings();
  const [warning] = useWatchWarnings();

  return (
    <FloatingCard role="region" aria-label="Anchor watch">
      <Touchable accessibilityHint="Opens the anchor alarm" onPress={useOpenAnchorPanel()}>
        <View style={styles.row}>
          <IconBadge icon="anchor" size={44} />
          <View style={styles.text}>
            <WatchStatusLine variant="caption" />
            <View style={styles.values}>
              <QuantityText quantity={useDriftQuantity(anchor)} />
              <AppText variant="secondary" numberOfLines={1} style={styles.radius}>
                {`of ${formatQuantity(toLengthQuantity(radiusM, distanceUnit))}`}
              </AppText>
            </View>
          </View>
          <Icon name="chevron-right" color="secondaryText" />
        </View>
        {warning && (
          <View style={styles.warning}>
            <Icon name={WARNING_CONTENTS[warning].icon} size={16} color="warning" />
            <AppText variant="caption" color="warning" style={styles.text}>
              {WARNING_CONTENTS[warning].message}
            </AppText>
          </View>
        )}
      </Touchable>
    </FloatingCard>
  );
}

export function AnchorCard(): ReactNode {
  const isArmed = useIsArmed();
  const isPanelOpen = useIsToolActive(ANCHOR_TOOL);
  const circle = useDisplayedCircle();
  return isArmed && !isPanelOpen && circle && <ArmedCard {...circle} />;
}

const useStyles = defineThemedStyles(({ colors }) => ({
  row: { paddingHorizontal: 12, paddingVertical: 10, flexDirection: "row", alignItems: "center", gap: 12 },
  text: { flex: 1 },
  values: { flexDirection: "row", alignItems: "baseline", gap: 5 },
  radius: { flexShrink: 1 },
  warning: {
    paddingHorizontal: 18,
    paddingVertical: 8,
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    borderBottomLeftRadius: RADII.card,
    borderBottomRightRadius: RADII.card,
    backgroundColor: colors.warningSurface,
  },
}));
