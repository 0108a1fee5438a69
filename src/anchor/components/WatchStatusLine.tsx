import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useCurrentFix } from "@/location/hooks/useLocation";
import { useSettings } from "@/settings/hooks/useSettings";
import { AppText } from "@/ui/AppText";
import { useNow } from "@/ui/hooks/useSystem";
import { Icon, type IconName } from "@/ui/Icon";
import type { ColorName } from "@/ui/theme";
import { formatQuantity, toLengthQuantity } from "@/units/measurements";
import { formatStopwatchTime } from "@/units/time";

import { useAnchorState } from "../hooks/useAnchorState";
import { getWatchStatus, type WatchStatus } from "../watchStatus";

const APPEARANCES: Record<WatchStatus["kind"], { label: string; icon: IconName; color: ColorName }> = {
  disarmed: { label: "Not armed", icon: "shield-off-outline", color: "secondaryText" },
  watching: { label: "Armed", icon: "shield-check", color: "success" },
  gpsInterrupted: { label: "Poor GPS", icon: "crosshairs-question", color: "warning" },
  gpsLost: { label: "GPS lost", icon: "crosshairs-off", color: "warning" },
  drag: { label: "Dragging", icon: "alert", color: "danger" },
};

export function WatchStatusLine({ variant }: { variant: "label" | "caption" }): ReactElement {
  const { distanceUnit } = useSettings();
  const fix = useCurrentFix();
  const watch = useAnchorState((state) => state.watch);
  const status = getWatchStatus(watch, useNow());
  const { label, icon, color } = APPEARANCES[status.kind];
  const gpsDetail = fix ? `GPS ±${formatQuantity(toLengthQuantity(fix.accuracyM, distanceUnit))}` : "No GPS";
  const detail = "remainingS" in status ? `alarm in ${formatStopwatchTime(status.remainingS)}` : gpsDetail;

  return (
    <View style={styles.line}>
      <Icon name={icon} size={variant === "label" ? 18 : 16} color={color} />
      <AppText variant={variant} color={color} isTabular style={styles.text}>
        {`${label} · ${detail}`}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", alignItems: "center", gap: 6 },
  text: { flexShrink: 1 },
});
