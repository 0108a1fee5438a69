import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { AppText } from "./AppText";
import { defineThemedStyles } from "./hooks/useTheme";
import { Icon } from "./Icon";
import { type ColorName, LIST_ROW_HEIGHT, SCREEN_MARGIN } from "./theme";
import { Touchable } from "./Touchable";

interface ListRowProps {
  title: string;
  subtitle?: string;
  subtitleColor?: ColorName;
  leading?: ReactNode;
  /** A control or value beside the pressable area. A pressable row without one shows a chevron. */
  trailing?: ReactNode;
  /** Shown under the subtitle, such as a progress bar. */
  children?: ReactNode;
  onPress?: () => void;
  onLongPress?: () => void;
  /** Makes the row a checkbox. */
  isChecked?: boolean;
  hasSeparator?: boolean;
}

/** A full-width row that includes the screen margins. */
export function ListRow(props: ListRowProps): ReactElement {
  const { title, subtitle, trailing, onPress, isChecked, hasSeparator = true } = props;
  const styles = useStyles();

  const content = (
    <>
      {props.leading}
      <View style={styles.text}>
        <AppText variant="rowTitle" numberOfLines={1}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="secondary" color={props.subtitleColor} numberOfLines={2}>
            {subtitle}
          </AppText>
        ) : null}
        {props.children}
      </View>
      {isChecked !== undefined && (
        <Icon
          name={isChecked ? "check-circle" : "circle-outline"}
          size={26}
          color={isChecked ? "accent" : "secondaryText"}
        />
      )}
      {onPress && trailing === undefined && isChecked === undefined && (
        <Icon name="chevron-right" color="secondaryText" />
      )}
    </>
  );

  return (
    <View style={styles.margins}>
      <View style={[styles.row, hasSeparator && styles.separator]}>
        {onPress ? (
          <Touchable
            role={isChecked === undefined ? "button" : "checkbox"}
            aria-checked={isChecked}
            onPress={() => onPress()}
            onLongPress={props.onLongPress}
            style={styles.content}
          >
            {content}
          </Touchable>
        ) : (
          <View style={styles.content}>{content}</View>
        )}
        {trailing}
      </View>
    </View>
  );
}

const useStyles = defineThemedStyles(({ colors }) => ({
  margins: { paddingHorizontal: SCREEN_MARGIN, backgroundColor: colors.surface },
  row: { flexDirection: "row", alignItems: "center", gap: 8 },
  separator: { borderBottomWidth: 1, borderBottomColor: colors.separator },
  content: {
    flex: 1,
    minHeight: LIST_ROW_HEIGHT - 1,
    paddingVertical: 8,
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
  },
  text: { flex: 1 },
}));
