import { useIsFocused } from "expo-router";
import type { ReactElement, ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useBackButton } from "@/ui/hooks/useBackButton";
import { useRegisterBottomOverlay } from "@/ui/hooks/useBottomOverlay";
import { useMeasuredHeight } from "@/ui/hooks/useMeasuredHeight";
import { defineThemedStyles } from "@/ui/hooks/useTheme";
import { PanelHeader, type PanelHeaderProps } from "@/ui/PanelHeader";
import { RADII, SCREEN_MARGIN } from "@/ui/theme";

interface ToolPanelProps extends PanelHeaderProps {
  children: ReactNode;
  /** The Close button and Android's back button. It must end the tool with `setActiveTool(null)`. */
  onClose: () => void;
}

/** The panel of a tool that works on the map. It replaces the bottom bar. */
export function ToolPanel({ children, onClose, ...headerProps }: ToolPanelProps): ReactElement {
  const styles = useStyles();
  const paddingBottom = useSafeAreaInsets().bottom + 12;
  const [height, measureHeight] = useMeasuredHeight();
  useRegisterBottomOverlay("controls", { height, toastOffset: height });
  useBackButton(useIsFocused() ? onClose : null);

  return (
    <View role="region" aria-label={headerProps.title} onLayout={measureHeight} style={styles.panel}>
      <PanelHeader {...headerProps} onClose={onClose} />
      <ScrollView bounces={false} contentContainerStyle={[styles.body, { paddingBottom }]}>
        {children}
      </ScrollView>
    </View>
  );
}

const useStyles = defineThemedStyles(({ colors, shadow }) => ({
  panel: {
    position: "absolute",
    left: 0,
    right: 0,
    bottom: 0,
    maxHeight: "62%",
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.surface,
    boxShadow: shadow,
  },
  body: { paddingHorizontal: SCREEN_MARGIN, gap: 12 },
}));
