import { type ReactElement, type ReactNode, useEffect, useId } from "react";
import { AccessibilityInfo, Platform, View } from "react-native";
import { FullWindowOverlay } from "react-native-screens";
import Toast, { type ToastConfig } from "react-native-toast-message";

import { createObservableValue } from "@/system/observableValue";

import { AppText } from "./AppText";
import { useTopBottomOverlay } from "./hooks/useBottomOverlay";
import { useObservableValue } from "./hooks/useSystem";
import { defineThemedStyles } from "./hooks/useTheme";
import { MIN_TARGET_SIZE, SCREEN_MARGIN } from "./theme";
import { currentToast, hideToast, type ToastContent } from "./toast";
import { Touchable } from "./Touchable";

const DEFAULT_DURATION_MS = 5000;

function ToastCard({ message, actions = [] }: ToastContent): ReactElement {
  const styles = useStyles();
  const { toastOffset } = useTopBottomOverlay();
  return (
    <View role="status" style={[styles.card, { marginBottom: toastOffset + 8 }]}>
      <AppText color="toastText" numberOfLines={3} style={styles.message}>
        {message}
      </AppText>
      {actions.map(({ label, onPress }) => (
        <Touchable
          key={label}
          style={styles.action}
          onPress={() => {
            hideToast();
            onPress();
          }}
        >
          <AppText variant="rowTitle" color="toastAccent">
            {label}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = { card: ({ props }) => <ToastCard {...props} /> };

const hostIds = createObservableValue<readonly string[]>([]);

function useIsTopHost(): boolean {
  const id = useId();
  useEffect(() => {
    hostIds.set([...hostIds.get(), id]);
    return () => hostIds.set(hostIds.get().filter((hostId) => hostId !== id));
  }, [id]);
  return useObservableValue(hostIds).at(-1) === id;
}

/** The last one mounted shows the toast. iOS presents sheets above the root view, so it needs a window overlay. */
export function ToastHost(): ReactNode {
  const toastContent = useObservableValue(currentToast);
  const content = useIsTopHost() ? toastContent : null;

  useEffect(() => {
    if (!content) return;
    Toast.show({ type: "card", props: content, visibilityTime: content.durationMs ?? DEFAULT_DURATION_MS });
    AccessibilityInfo.announceForAccessibility(content.message);
  }, [content]);

  if (!content) return null;
  const toast = <Toast config={TOAST_CONFIG} position="bottom" bottomOffset={0} onHide={hideToast} />;
  if (Platform.OS !== "ios") return toast;
  return <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>{toast}</FullWindowOverlay>;
}

const useStyles = defineThemedStyles(({ colors, shadow }) => ({
  card: {
    alignSelf: "stretch",
    minHeight: 56,
    marginHorizontal: SCREEN_MARGIN,
    paddingLeft: 18,
    paddingRight: 8,
    flexDirection: "row",
    alignItems: "center",
    borderRadius: 18,
    backgroundColor: colors.toastSurface,
    boxShadow: shadow,
  },
  message: { flex: 1, paddingVertical: 10, paddingRight: 10 },
  action: { minHeight: MIN_TARGET_SIZE, paddingHorizontal: 10, justifyContent: "center" },
}));
