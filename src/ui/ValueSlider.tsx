import Slider, { type SliderProps } from "@react-native-community/slider";
import type { ReactElement } from "react";

import { useTheme } from "./hooks/useTheme";
import { MIN_TARGET_SIZE } from "./theme";

export function ValueSlider({
  label,
  ...sliderProps
}: Omit<SliderProps, "ref"> & { label: string }): ReactElement {
  const { colors } = useTheme();
  return (
    <Slider
      accessibilityLabel={label}
      tapToSeek
      thumbSize={28}
      minimumTrackTintColor={colors.accent}
      maximumTrackTintColor={colors.separator}
      thumbTintColor={colors.accent}
      style={{ height: MIN_TARGET_SIZE }}
      {...sliderProps}
    />
  );
}
