import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/ui/AppText";
import { Icon, type IconName } from "@/ui/Icon";

export interface Fact {
  icon: IconName;
  text: string;
}

export function FactList({ facts }: { facts: readonly Fact[] }): ReactElement {
  return (
    <View style={styles.list}>
      {facts.map(({ icon, text }) => (
        <View key={text} style={styles.fact}>
          <Icon name={icon} size={20} color="accent" />
          <AppText variant="secondary" color="text" style={styles.text}>
            {text}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 10 },
  fact: { flexDirection: "row", gap: 10 },
  text: { flex: 1 },
});
