import type { ReactElement, ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";

import { Sheet } from "@/ui/Sheet";
import { StateMessage, type StateMessageProps } from "@/ui/StateMessage";

interface ImportMessageProps extends StateMessageProps {
  fileName: string | null;
  footer: ReactNode;
  /** Shown under the message. */
  children?: ReactNode;
}

/** The Import sheet with one message in its middle. */
export function ImportMessage({
  fileName,
  footer,
  children,
  ...messageProps
}: ImportMessageProps): ReactElement {
  return (
    <Sheet title="Import" subtitle={fileName} footer={footer}>
      <ScrollView nestedScrollEnabled aria-live="polite" contentContainerStyle={styles.content}>
        <StateMessage {...messageProps} />
        {children}
      </ScrollView>
    </Sheet>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, justifyContent: "center" } });
