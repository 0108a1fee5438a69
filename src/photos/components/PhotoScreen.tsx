import { StatusBar } from "expo-status-bar";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AppText } from "@/ui/AppText";
import { useRegisterBottomOverlay } from "@/ui/hooks/useBottomOverlay";
import { useMeasuredHeight } from "@/ui/hooks/useMeasuredHeight";
import { Icon, type IconName } from "@/ui/Icon";
import { closeSheet } from "@/ui/sheetNavigation";
import { DARK_THEME, MAP_CONTROL_SIZE, RADII, SCREEN_MARGIN } from "@/ui/theme";
import { Touchable } from "@/ui/Touchable";

/** Pictures are shown on a dark ground in both themes. */
export const PHOTO_SCREEN_COLORS = DARK_THEME.colors;

export function PhotoScreenButton({
  icon,
  label,
  onPress,
}: {
  icon: IconName;
  label: string;
  onPress: () => void;
}): ReactElement {
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={styles.button}>
      <Icon name={icon} hexColor={PHOTO_SCREEN_COLORS.text} />
    </Touchable>
  );
}

interface PhotoScreenProps {
  title: string;
  subtitle?: string;
  action?: ReactNode;
  footer: ReactNode;
  children: ReactNode;
}

/** The frame of the camera and the photo viewer. */
export function PhotoScreen({ title, subtitle, action, footer, children }: PhotoScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const [footerHeight, measureFooter] = useMeasuredHeight();
  useRegisterBottomOverlay("sheet", { height: 0, toastOffset: insets.bottom + footerHeight });

  return (
    // iOS presents a full-screen modal outside the app's own gesture root.
    <GestureHandlerRootView style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
      <StatusBar style="light" />
      <View style={styles.header}>
        <View style={styles.heading}>
          <AppText variant="rowTitle" role="heading" style={styles.title}>
            {title}
          </AppText>
          {subtitle ? (
            <AppText variant="secondary" style={styles.subtitle}>
              {subtitle}
            </AppText>
          ) : null}
        </View>
        {action}
        <PhotoScreenButton icon="close" label="Close" onPress={closeSheet} />
      </View>
      <View style={styles.picture}>{children}</View>
      <View onLayout={measureFooter}>{footer}</View>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: PHOTO_SCREEN_COLORS.mapBackground },
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: 10,
  },
  heading: { flex: 1 },
  title: { color: PHOTO_SCREEN_COLORS.text },
  subtitle: { color: PHOTO_SCREEN_COLORS.secondaryText },
  picture: { flex: 1, overflow: "hidden" },
  button: {
    width: MAP_CONTROL_SIZE,
    height: MAP_CONTROL_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.pill,
    backgroundColor: PHOTO_SCREEN_COLORS.separator,
  },
});
