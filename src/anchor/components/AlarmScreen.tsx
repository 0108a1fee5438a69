import { StatusBar } from "expo-status-bar";
import { type ReactElement, useEffect } from "react";
import { AccessibilityInfo, Keyboard, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useCurrentFix } from "@/location/hooks/useLocation";
import { useSettings } from "@/settings/hooks/useSettings";
import { AppText } from "@/ui/AppText";
import { useTheme } from "@/ui/hooks/useTheme";
import { Icon, type IconName } from "@/ui/Icon";
import { type ColorName, RADII, SCREEN_MARGIN } from "@/ui/theme";
import { Touchable } from "@/ui/Touchable";
import { formatQuantity, toLengthQuantity } from "@/units/measurements";
import { formatTimeOfDay } from "@/units/time";

import { ALARM_TITLES, toDriftQuantity } from "../alarmMessages";
import type { Alarm, AlarmCause, AnchorWatch } from "../anchorWatch";
import { findFixObstacle } from "../watchStatus";

const NO_BREAK_SPACE = "\u00a0";

const APPEARANCES: Record<AlarmCause, { icon: IconName; color: ColorName }> = {
  drag: { icon: "anchor", color: "danger" },
  gpsLost: { icon: "crosshairs-off", color: "warning" },
};

interface AlarmScreenProps {
  watch: AnchorWatch;
  alarm: Alarm;
  onDismiss: () => void;
}

function AlarmDetails({ watch, alarm }: Omit<AlarmScreenProps, "onDismiss">): ReactElement {
  const { distanceUnit } = useSettings();
  const hasGps = findFixObstacle(useCurrentFix()) === null;
  const time = formatTimeOfDay(alarm.triggeredAt).replace(" ", NO_BREAK_SPACE);

  if (alarm.cause === "gpsLost") {
    return (
      <AppText variant="rowTitle" color="onDanger" style={styles.text}>
        {hasGps
          ? `The alarm lost sight of the boat at ${time}. GPS is back now. Check your position.`
          : "The alarm can't tell where the boat is. Check your position, and give the phone a clear view of the sky."}
      </AppText>
    );
  }

  const radius = formatQuantity(toLengthQuantity(watch.radiusM, distanceUnit));
  return (
    <>
      {watch.driftM !== null && (
        <AppText
          variant="display"
          color="onDanger"
          isTabular
          numberOfLines={1}
          adjustsFontSizeToFit
          style={styles.drift}
        >
          {formatQuantity(toDriftQuantity(watch.driftM, distanceUnit))}
        </AppText>
      )}
      <AppText variant="rowTitle" color="onDanger" style={styles.text}>
        {`The boat left its ${radius} circle at ${time}.\nCheck your position.`}
      </AppText>
    </>
  );
}

export function AlarmScreen({ watch, alarm, onDismiss }: AlarmScreenProps): ReactElement {
  const { colors, isDark } = useTheme();
  const insets = useSafeAreaInsets();
  const { icon, color } = APPEARANCES[alarm.cause];
  const title = ALARM_TITLES[alarm.cause];
  const ringStyle = [styles.ring, { backgroundColor: `${colors.onDanger}24` }];

  useEffect(() => {
    // An open keyboard would cover the Dismiss button.
    Keyboard.dismiss();
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  return (
    <View
      role="alertdialog"
      aria-label={title}
      aria-modal
      style={[
        styles.screen,
        { backgroundColor: colors[color], paddingTop: insets.top, paddingBottom: insets.bottom + 12 },
      ]}
    >
      <StatusBar style={isDark ? "dark" : "light"} />
      <ScrollView bounces={false} contentContainerStyle={styles.content}>
        <View style={ringStyle}>
          <View style={ringStyle}>
            <View style={[styles.ring, { backgroundColor: colors.onDanger }]}>
              <Icon name={icon} size={56} color={color} />
            </View>
          </View>
        </View>
        <AppText variant="reading" role="heading" color="onDanger" style={[styles.text, styles.title]}>
          {title}
        </AppText>
        <AlarmDetails watch={watch} alarm={alarm} />
      </ScrollView>
      <Touchable
        aria-label="Dismiss"
        onPress={onDismiss}
        style={[styles.button, { backgroundColor: colors.onDanger }]}
      >
        <Icon name="volume-off" size={28} color={color} />
        <AppText variant="title" color={color}>
          Dismiss
        </AppText>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, paddingHorizontal: SCREEN_MARGIN },
  content: { flexGrow: 1, paddingVertical: 16, alignItems: "center", justifyContent: "center", gap: 8 },
  ring: { padding: 20, borderRadius: RADII.pill },
  text: { textAlign: "center", maxWidth: 360 },
  title: { marginTop: 16 },
  drift: { fontSize: 72, lineHeight: 84, letterSpacing: -2 },
  button: {
    minHeight: 80,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 10,
    borderRadius: RADII.pill,
  },
});
