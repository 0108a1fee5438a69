import { type ReactElement, type ReactNode, useEffect, useState } from "react";
import { Animated, KeyboardAvoidingView, Platform, Pressable, ScrollView, StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AppText } from "./AppText";
import { type ButtonProps, ButtonRow } from "./Button";
import { defineThemedStyles } from "./hooks/useTheme";
import type { IconName } from "./Icon";
import { IconBadge } from "./IconBadge";
import { ModalLayer } from "./ModalLayer";
import { RADII, SCREEN_MARGIN } from "./theme";
import type { Tone } from "./tones";

const ENTRANCE_DURATION_MS = 180;

export interface PromptProps {
  icon?: IconName;
  tone?: Tone;
  title: string;
  message?: string;
  children?: ReactNode;
  /** The main action comes last. */
  buttons: readonly ButtonProps[];
  /** Called for a tap outside and for Android's back button. Without it, the user must choose a button. */
  onDismiss?: () => void;
}

/** A question or explanation at the bottom of the screen, above any sheet. Mount it to show it. */
export function Prompt({
  icon,
  tone,
  title,
  message,
  children,
  buttons,
  onDismiss,
}: PromptProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [entrance] = useState(() => new Animated.Value(0));
  const translateY = entrance.interpolate({ inputRange: [0, 1], outputRange: [80, 0] });

  useEffect(() => {
    const useNativeDriver = Platform.select({ native: true, default: false });
    const animation = Animated.timing(entrance, {
      toValue: 1,
      duration: ENTRANCE_DURATION_MS,
      useNativeDriver,
    });
    animation.start();
    return () => animation.stop();
  }, [entrance]);

  return (
    <ModalLayer onRequestClose={() => onDismiss?.()}>
      <KeyboardAvoidingView behavior="padding" style={[styles.scrim, { paddingTop: insets.top }]}>
        <Pressable
          accessible={false}
          focusable={false}
          onPress={() => onDismiss?.()}
          style={StyleSheet.absoluteFill}
        />
        <Animated.View
          role="alertdialog"
          aria-label={title}
          aria-modal
          onAccessibilityEscape={onDismiss}
          style={[styles.panel, { paddingBottom: insets.bottom + 12, transform: [{ translateY }] }]}
        >
          <ScrollView
            bounces={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {icon && <IconBadge icon={icon} tone={tone} />}
            <AppText variant="title" role="heading">
              {title}
            </AppText>
            {message ? (
              <AppText color="secondaryText" style={styles.message}>
                {message}
              </AppText>
            ) : null}
            {children}
          </ScrollView>
          <ButtonRow buttons={buttons} />
        </Animated.View>
      </KeyboardAvoidingView>
    </ModalLayer>
  );
}

const useStyles = defineThemedStyles(({ colors }) => ({
  scrim: { flex: 1, justifyContent: "flex-end", backgroundColor: colors.scrim },
  panel: {
    flexShrink: 1,
    paddingHorizontal: SCREEN_MARGIN,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.surface,
  },
  content: { paddingTop: 24, paddingBottom: 16, gap: 14 },
  message: { marginTop: -8 },
}));
