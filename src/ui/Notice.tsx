import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "./AppText";
import { useTone } from "./hooks/useTheme";
import { Icon, type IconName } from "./Icon";
import { IconButton } from "./IconButton";
import { MIN_TARGET_SIZE, RADII } from "./theme";
import { Touchable } from "./Touchable";

export interface NoticeProps {
  icon: IconName;
  message: string;
  tone?: "warning" | "dangerTonal" | "tonal" | "neutral";
  action?: { label: string; onPress: () => void };
  onDismiss?: () => void;
}

/** An inline message, with the action that helps. */
export function Notice({ icon, message, tone = "warning", action, onDismiss }: NoticeProps): ReactElement {
  const { backgroundColor, foreground } = useTone(tone);
  return (
    <View role="alert" style={[styles.notice, { backgroundColor }]}>
      <View style={styles.icon}>
        <Icon name={icon} size={20} color={foreground} />
      </View>
      <View style={styles.text}>
        <AppText variant="secondary" color={foreground}>
          {message}
        </AppText>
        {action && (
          <Touchable onPress={() => action.onPress()} style={styles.action}>
            <AppText variant="label" color={foreground}>
              {action.label}
            </AppText>
            <Icon name="chevron-right" size={20} color={foreground} />
          </Touchable>
        )}
      </View>
      {onDismiss && (
        <IconButton icon="close" label="Dismiss" tone="plain" iconColor={foreground} onPress={onDismiss} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: "row", paddingLeft: 12, borderRadius: RADII.tile },
  icon: { paddingTop: 12, paddingRight: 10 },
  text: { flex: 1, paddingVertical: 12, paddingRight: 10 },
  action: {
    minHeight: MIN_TARGET_SIZE,
    marginTop: -8,
    marginBottom: -12,
    flexDirection: "row",
    alignItems: "center",
    alignSelf: "flex-start",
  },
});
