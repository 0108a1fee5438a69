import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AnchorButton } from "@/anchor/components/AnchorButton";
import { MarkButton } from "@/markers/components/MarkButton";
import { MeasureButton } from "@/measure/components/MeasureButton";
import { RecordButton } from "@/recording/components/RecordButton";
import { FloatingCard } from "@/ui/FloatingCard";
import { useRegisterBottomOverlay } from "@/ui/hooks/useBottomOverlay";
import { openSheet } from "@/ui/sheetNavigation";
import { RADII, SCREEN_MARGIN } from "@/ui/theme";
import { ToolbarButton } from "@/ui/ToolbarButton";

const BAR_HEIGHT = 76;

export function BottomBar(): ReactElement {
  const bottom = Math.max(useSafeAreaInsets().bottom, 12);
  useRegisterBottomOverlay("controls", { height: bottom + BAR_HEIGHT, toastOffset: bottom + BAR_HEIGHT });

  return (
    <FloatingCard role="toolbar" style={[styles.bar, { bottom }]}>
      <MarkButton />
      <MeasureButton />
      <RecordButton />
      <AnchorButton />
      <ToolbarButton icon="menu" label="Menu" onPress={() => openSheet("/menu")} />
    </FloatingCard>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: "absolute",
    left: SCREEN_MARGIN,
    right: SCREEN_MARGIN,
    height: BAR_HEIGHT,
    paddingHorizontal: 8,
    flexDirection: "row",
    alignItems: "center",
    gap: 2,
    borderRadius: RADII.pill,
  },
});
