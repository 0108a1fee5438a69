import type { ReactElement } from "react";
import { View } from "react-native";

import { useTone } from "./hooks/useTheme";
import { Icon, type IconName } from "./Icon";
import { RADII } from "./theme";
import type { Tone } from "./tones";

interface IconBadgeProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
  shape?: "circle" | "tile";
}

export function IconBadge({
  icon,
  tone = "tonal",
  size = 52,
  shape = "circle",
}: IconBadgeProps): ReactElement {
  const { backgroundColor, foreground } = useTone(tone);
  const borderRadius = shape === "circle" ? RADII.pill : RADII.tile;
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius,
        backgroundColor,
        alignItems: "center",
        justifyContent: "center",
      }}
    >
      <Icon name={icon} size={Math.round(size / 2)} color={foreground} />
    </View>
  );
}
