import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { useTone } from "./hooks/useTheme";
import { Icon, type IconName } from "./Icon";
import { type ColorName, MIN_TARGET_SIZE, RADII } from "./theme";
import type { Tone } from "./tones";
import { Touchable } from "./Touchable";

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  tone?: Tone;
  iconColor?: ColorName;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  tone = "quiet",
  iconColor,
  isDisabled,
}: IconButtonProps): ReactElement {
  const { backgroundColor, foreground } = useTone(tone);
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, { backgroundColor }]}
    >
      <Icon name={icon} size={22} color={iconColor ?? foreground} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    borderRadius: RADII.pill,
    alignItems: "center",
    justifyContent: "center",
  },
});
