import type { ReactElement, ReactNode } from "react";
import { ActivityIndicator, type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { AppText } from "./AppText";
import { useTheme, useTone } from "./hooks/useTheme";
import { Icon, type IconName } from "./Icon";
import { MIN_TARGET_SIZE, RADII } from "./theme";
import type { Tone } from "./tones";
import { Touchable } from "./Touchable";

export interface ButtonProps {
  label: string;
  onPress: () => void;
  tone?: Tone;
  icon?: IconName;
  /** A pill for rows and headers. Its touch target keeps the minimum size. */
  isCompact?: boolean;
  isDisabled?: boolean;
  isBusy?: boolean;
  /** Makes the button one option of a single choice. */
  isSelected?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button(props: ButtonProps): ReactElement {
  const { label, tone = "primary", icon, isCompact, isBusy, isSelected } = props;
  const { colors } = useTheme();
  const { backgroundColor, foreground } = useTone(tone);

  return (
    <Touchable
      role={isSelected === undefined ? "button" : "radio"}
      aria-checked={isSelected}
      aria-label={props.accessibilityLabel ?? label}
      aria-busy={isBusy}
      disabled={props.isDisabled || isBusy}
      onPress={() => props.onPress()}
      style={[styles.target, props.style]}
    >
      <View style={[styles.pill, isCompact && styles.compactPill, { backgroundColor }]}>
        {isBusy && <ActivityIndicator color={colors[foreground]} />}
        {icon && !isBusy && <Icon name={icon} size={isCompact ? 18 : 22} color={foreground} />}
        <AppText
          variant={isCompact ? "label" : "rowTitle"}
          color={foreground}
          numberOfLines={1}
          style={styles.label}
        >
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

/** Buttons side by side, which wrap when their labels do not fit. */
export function ButtonRow({ buttons }: { buttons: readonly ButtonProps[] }): ReactNode {
  return (
    <View style={styles.row}>
      {buttons.map((button) => (
        <Button key={button.label} {...button} style={styles.rowButton} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TARGET_SIZE, minWidth: MIN_TARGET_SIZE, justifyContent: "center" },
  pill: {
    minHeight: 52,
    paddingHorizontal: 20,
    borderRadius: RADII.pill,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 8,
  },
  compactPill: { minHeight: 36, paddingHorizontal: 14, gap: 6 },
  label: { flexShrink: 1 },
  row: { flexDirection: "row", flexWrap: "wrap", gap: 12 },
  rowButton: { flexGrow: 1, minWidth: "40%" },
});
