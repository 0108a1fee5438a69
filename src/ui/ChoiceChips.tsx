import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "./Button";

interface ChoiceChipsProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function ChoiceChips<Value>({
  label,
  options,
  value,
  onChange,
}: ChoiceChipsProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => (
        <Button
          key={option.label}
          label={option.label}
          isCompact
          isSelected={option.value === value}
          tone={option.value === value ? "primary" : "neutral"}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: "row", flexWrap: "wrap", columnGap: 8, flexShrink: 1 },
});
