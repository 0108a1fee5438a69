import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { AppText } from "./AppText";
import { defineThemedStyles } from "./hooks/useTheme";
import { IconButton } from "./IconButton";
import { RADII, SCREEN_MARGIN } from "./theme";

export interface PanelHeaderProps {
  title: string;
  subtitle?: ReactNode;
  /** Buttons to the left of Close. */
  actions?: ReactNode;
}

interface Props extends PanelHeaderProps {
  hasGrabber?: boolean;
  onClose: () => void;
}

/** The header of a sheet or a tool panel. */
export function PanelHeader({ title, subtitle, actions, hasGrabber, onClose }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View collapsable={false} style={styles.header}>
      <View style={[styles.grabber, hasGrabber && styles.visibleGrabber]} />
      <View style={styles.row}>
        <View style={styles.text}>
          <AppText variant="title" role="heading" numberOfLines={2}>
            {title}
          </AppText>
          {typeof subtitle === "string" ? <AppText variant="secondary">{subtitle}</AppText> : subtitle}
        </View>
        {actions}
        <IconButton icon="close" label="Close" tone="neutral" onPress={onClose} />
      </View>
    </View>
  );
}

const useStyles = defineThemedStyles(({ colors }) => ({
  header: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: 12 },
  grabber: { alignSelf: "center", width: 36, height: 5, marginVertical: 8, borderRadius: RADII.pill },
  visibleGrabber: { backgroundColor: colors.separator },
  row: { flexDirection: "row", alignItems: "flex-start", gap: 8 },
  text: { flex: 1, minHeight: 44, justifyContent: "center" },
}));
