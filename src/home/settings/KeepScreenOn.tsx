import type { ReactNode } from "react";
import { useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useSettings } from "@/settings/hooks/useSettings";
import { useTopBottomOverlay } from "@/ui/hooks/useBottomOverlay";
import { useKeepAwake } from "@/ui/hooks/useKeepAwake";

/** Applies the "Keep screen on" setting, unless a full-height sheet hides the map. */
export function KeepScreenOn(): ReactNode {
  const { keepAwake } = useSettings();
  const fullSheetHeight = useWindowDimensions().height - useSafeAreaInsets().top;
  const isMapVisible = useTopBottomOverlay().height < fullSheetHeight;
  useKeepAwake("map", keepAwake && isMapVisible);
  return null;
}
