import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

interface ToolbarButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  isActive?: boolean;
}

/** One item of the bar at the bottom of the map. */
export function ToolbarButton({ icon, label, onPress, isActive }: ToolbarButtonProps): ReactElement {
  const color = isActive ? "accent" : "text";
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={styles.button}>
      <Icon name={icon} size={26} color={color} />
      {/* Five labels share the screen's width, so they cannot grow. */}
      <AppText variant="caption" color={color} numberOfLines={1} allowFontScaling={false}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, height: 64, alignItems: "center", justifyContent: "center", gap: 2 },
});
