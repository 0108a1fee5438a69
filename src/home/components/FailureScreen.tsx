import type { ReactElement } from "react";
import { View } from "react-native";

import { defineThemedStyles } from "@/ui/hooks/useTheme";
import { StateMessage, type StateMessageProps } from "@/ui/StateMessage";

/** Fills the screen, and needs no provider. */
export function FailureScreen(props: StateMessageProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.screen}>
      <StateMessage tone="warning" {...props} />
    </View>
  );
}

export function RenderFailureScreen({ retry }: { retry: () => void }): ReactElement {
  return (
    <FailureScreen
      icon="lifebuoy"
      title="Something went wrong on this screen"
      message="Your tracks and markers are safe, and a recording or anchor alarm keeps running."
      action={{ label: "Try again", tone: "primary", onPress: retry }}
    />
  );
}

export function DatabaseFailureScreen({ retry }: { retry: () => void }): ReactElement {
  return (
    <FailureScreen
      icon="database-alert-outline"
      title="Couldn't open your saved data"
      message="Free some space on your phone and update Limpkin, then try again. Don't uninstall it: that erases your tracks and markers."
      action={{ label: "Try again", tone: "primary", onPress: retry }}
    />
  );
}

const useStyles = defineThemedStyles(({ colors }) => ({
  screen: { flex: 1, justifyContent: "center", backgroundColor: colors.surface },
}));
