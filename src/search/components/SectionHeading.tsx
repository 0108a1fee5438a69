import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/ui/AppText";
import { SCREEN_MARGIN } from "@/ui/theme";

export function SectionHeading({ title }: { title: string }): ReactElement {
  return (
    <AppText variant="caption" role="heading" style={styles.heading}>
      {title}
    </AppText>
  );
}

const styles = StyleSheet.create({ heading: { paddingHorizontal: SCREEN_MARGIN, paddingTop: 16 } });
