import { useIsFocused } from "expo-router";
import { type ReactElement, type ReactNode, use } from "react";
import {
  Pressable,
  ScrollView,
  type ScrollViewProps,
  StyleSheet,
  useWindowDimensions,
  View,
} from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useRegisterBottomOverlay } from "./hooks/useBottomOverlay";
import { useMeasuredHeight } from "./hooks/useMeasuredHeight";
import { defineThemedStyles } from "./hooks/useTheme";
import { PanelHeader, type PanelHeaderProps } from "./PanelHeader";
import { closeSheet } from "./sheetNavigation";
import { SheetSizeContext } from "./sheetRoutes";
import { SCREEN_MARGIN } from "./theme";

interface SheetProps extends PanelHeaderProps {
  children: ReactNode;
  /** Stays at the bottom. Not for a sheet with a fractional size: Android lays that out at full height. */
  footer?: ReactNode;
  onClose?: () => void;
}

/** The content of a sheet route. */
export function Sheet({ children, footer, onClose = closeSheet, ...headerProps }: SheetProps): ReactElement {
  const styles = useStyles();
  const size = use(SheetSizeContext);
  const isCovered = !useIsFocused();
  const insets = useSafeAreaInsets();
  const fullHeight = useWindowDimensions().height - insets.top;
  const [contentHeight, measureContent] = useMeasuredHeight();
  const [footerHeight, measureFooter] = useMeasuredHeight();

  useRegisterBottomOverlay("sheet", {
    height: size === "content" ? contentHeight : fullHeight * (size === "full" ? 1 : size),
    toastOffset: footer ? footerHeight : insets.bottom,
  });

  return (
    <View
      role="dialog"
      aria-label={headerProps.title}
      collapsable={false}
      onLayout={measureContent}
      style={size === "content" ? { maxHeight: fullHeight - SCREEN_MARGIN } : styles.filled}
    >
      <PanelHeader {...headerProps} hasGrabber onClose={onClose} />
      {children}
      {footer ? (
        <View onLayout={measureFooter} style={[styles.footer, { paddingBottom: insets.bottom + 12 }]}>
          {footer}
        </View>
      ) : null}
      {isCovered && (
        <Pressable accessible={false} focusable={false} onPress={closeSheet} style={styles.scrim} />
      )}
    </View>
  );
}

/** The props that a list or scroll view needs inside a native sheet. */
export function useSheetScrollProps(): Pick<
  ScrollViewProps,
  | "nestedScrollEnabled"
  | "keyboardShouldPersistTaps"
  | "keyboardDismissMode"
  | "automaticallyAdjustKeyboardInsets"
> & { contentContainerStyle: { paddingBottom: number } } {
  return {
    nestedScrollEnabled: true,
    keyboardShouldPersistTaps: "handled",
    keyboardDismissMode: "interactive",
    automaticallyAdjustKeyboardInsets: true,
    contentContainerStyle: { paddingBottom: useSafeAreaInsets().bottom + SCREEN_MARGIN },
  };
}

/** The scrolling body of a sheet. Rows bring their own margins and spacing, so they take `isEdgeToEdge`. */
export function SheetBody({
  children,
  isEdgeToEdge,
}: {
  children: ReactNode;
  isEdgeToEdge?: boolean;
}): ReactElement {
  const styles = useStyles();
  const { contentContainerStyle, ...scrollProps } = useSheetScrollProps();
  return (
    <ScrollView
      {...scrollProps}
      contentContainerStyle={[!isEdgeToEdge && styles.body, contentContainerStyle]}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = defineThemedStyles(({ colors }) => ({
  filled: { flex: 1 },
  scrim: { ...StyleSheet.absoluteFill, backgroundColor: colors.scrim },
  body: { paddingHorizontal: SCREEN_MARGIN, gap: 16 },
  footer: { paddingHorizontal: SCREEN_MARGIN, paddingTop: 12, gap: 8, backgroundColor: colors.surface },
}));
