import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import type { ReactElement } from "react";

import { useTheme } from "./hooks/useTheme";
import type { ColorName } from "./theme";

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** A colour that does not follow the theme, such as a track's. Overrides `color`. */
  hexColor?: string;
}

/** Decorative: the control around it carries the label. */
export function Icon({ name, size = 24, color = "text", hexColor }: IconProps): ReactElement {
  const { colors } = useTheme();
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={hexColor ?? colors[color]} />;
}
