import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { AppText } from "./AppText";
import { Button, type ButtonProps } from "./Button";
import { useTheme } from "./hooks/useTheme";
import type { IconName } from "./Icon";
import { IconBadge } from "./IconBadge";
import type { Tone } from "./tones";

export interface StateMessageProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message?: string;
  action?: ButtonProps;
}

/** An empty, offline, error or permission state. */
export function StateMessage({ icon, tone, title, message, action }: StateMessageProps): ReactElement {
  return (
    <View style={styles.container}>
      <IconBadge icon={icon} tone={tone} size={72} />
      <AppText variant="rowTitle" style={[styles.text, styles.title]}>
        {title}
      </AppText>
      {message ? (
        <AppText variant="secondary" style={styles.text}>
          {message}
        </AppText>
      ) : null}
      {action && <Button tone="tonal" {...action} style={styles.action} />}
    </View>
  );
}

export function LoadingState({ label = "Loading" }: { label?: string }): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.container}>
      <ActivityIndicator aria-label={label} size="large" color={colors.accent} />
    </View>
  );
}

/** The state of a `useLiveQuery` that failed. `subject` completes "Couldn't load …". */
export function LoadFailure({ subject, onRetry }: { subject: string; onRetry: () => void }): ReactElement {
  return (
    <StateMessage
      icon="alert-circle-outline"
      tone="warning"
      title={`Couldn't load ${subject}`}
      message="Nothing has been lost."
      action={{ label: "Try again", onPress: onRetry }}
    />
  );
}

const styles = StyleSheet.create({
  container: { alignItems: "center", gap: 6, paddingHorizontal: 32, paddingVertical: 32 },
  text: { textAlign: "center", maxWidth: 320 },
  title: { marginTop: 10, maxWidth: 260 },
  action: { marginTop: 14 },
});
