import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/ui/AppText";
import { Icon, type IconName } from "@/ui/Icon";
import type { ColorName } from "@/ui/theme";
import { Touchable } from "@/ui/Touchable";

interface LinkRowProps {
  icon: IconName;
  title: string;
  detail: string;
  /** The colour of the icon and the detail, when they report a status. */
  color?: ColorName;
  onPress: () => void;
}

/** A row of a section that opens another sheet or a page of the system settings. */
export function LinkRow({ icon, title, detail, color, onPress }: LinkRowProps): ReactElement {
  return (
    <Touchable onPress={() => onPress()} style={styles.row}>
      <Icon name={icon} color={color ?? "accent"} />
      <View style={styles.text}>
        <AppText variant="rowTitle">{title}</AppText>
        <AppText variant="secondary" color={color}>
          {detail}
        </AppText>
      </View>
      <Icon name="chevron-right" color="secondaryText" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 52, paddingVertical: 4, flexDirection: "row", alignItems: "center", gap: 12 },
  text: { flex: 1 },
});
