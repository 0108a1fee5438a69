import { useIsFocused } from "expo-router";
import { type ComponentType, type ReactElement, type ReactNode, use } from "react";
import {
  Platform,
  Pressable,
  ScrollView,
  type ScrollViewProps,
  StyleSheet,
  useWindowDimensions,
  View,
} from "react-native";
import { ScrollView as GestureScrollView } from "react-native-gesture-handler";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useAndroidKeyboardHeight } from "./hooks/useAndroidKeyboardHeight";
import { useRegisterBottomOverlay } from "./hooks/useBottomOverlay";
import { useMeasuredHeight } from "./hooks/useMeasuredHeight";
import { defineThemedStyles } from "./hooks/useTheme";
import { PanelHeader, type PanelHeaderProps } from "./PanelHeader";
import { closeSheet } from "./sheetNavigation";
import { SheetSizeContext } from "./sheetRoutes";
import { SCREEN_MARGIN } from "./theme";

// Android's sheet knows only a scroll view that existed at its first layout, and treats a drag on a later one as
// a drag to close. The gesture handler's scroll view takes the drag first.
function SheetScrollView(props: ScrollViewProps): ReactElement {
  return Platform.OS === "android" ? <GestureScrollView {...props} /> : <ScrollView {...props} />;
}

function useFullSheetHeight(): number {
  return useWindowDimensions().height - useSafeAreaInsets().top;
}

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
  const fullHeight = useFullSheetHeight();
  const keyboardHeight = useAndroidKeyboardHeight();
  const [contentHeight, measureContent] = useMeasuredHeight();
  const [footerHeight, measureFooter] = useMeasuredHeight();

  useRegisterBottomOverlay("sheet", {
    height: size === "content" ? contentHeight : fullHeight * (size === "full" ? 1 : size),
    toastOffset: keyboardHeight + (footer ? footerHeight : insets.bottom),
  });

  return (
    <View
      role="dialog"
      aria-label={headerProps.title}
      collapsable={false}
      onLayout={measureContent}
      style={
        size === "content"
          ? { maxHeight: fullHeight - SCREEN_MARGIN }
          : { flex: 1, paddingBottom: keyboardHeight }
      }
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

type SheetScrollProps = Omit<ScrollViewProps, "style" | "maintainVisibleContentPosition"> & {
  renderScrollComponent: ComponentType<ScrollViewProps>;
};

/** The props that a FlashList needs inside a native sheet. */
export function useSheetScrollProps(): SheetScrollProps {
  const size = use(SheetSizeContext);
  const fullHeight = useFullSheetHeight();
  // Android lays a sheet out at full height, and leaves the rest below the screen.
  const hiddenHeight = Platform.OS === "android" && typeof size === "number" ? (1 - size) * fullHeight : 0;
  return {
    renderScrollComponent: SheetScrollView,
    nestedScrollEnabled: true,
    keyboardShouldPersistTaps: "handled",
    keyboardDismissMode: "interactive",
    automaticallyAdjustKeyboardInsets: true,
    contentContainerStyle: { paddingBottom: useSafeAreaInsets().bottom + SCREEN_MARGIN + hiddenHeight },
  };
}

interface SheetBodyProps {
  children: ReactNode;
  /** For rows, which bring their own margins and spacing. */
  isEdgeToEdge?: boolean;
}

/** The scrolling body of a sheet. */
export function SheetBody({ children, isEdgeToEdge }: SheetBodyProps): ReactElement {
  const styles = useStyles();
  const {
    renderScrollComponent: ScrollComponent,
    contentContainerStyle,
    ...scrollProps
  } = useSheetScrollProps();
  return (
    <ScrollComponent
      {...scrollProps}
      contentContainerStyle={[!isEdgeToEdge && styles.body, contentContainerStyle]}
    >
      {children}
    </ScrollComponent>
  );
}

const useStyles = defineThemedStyles(({ colors }) => ({
  scrim: { ...StyleSheet.absoluteFill, backgroundColor: colors.scrim },
  body: { paddingHorizontal: SCREEN_MARGIN, gap: 16 },
  footer: { paddingHorizontal: SCREEN_MARGIN, paddingTop: 12, gap: 8, backgroundColor: colors.surface },
}));
