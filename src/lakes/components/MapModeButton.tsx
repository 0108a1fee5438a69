import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/ui/AppText";
import { FloatingCard } from "@/ui/FloatingCard";
import { Icon } from "@/ui/Icon";
import { openSheet } from "@/ui/sheetNavigation";
import { MAP_CONTROL_SIZE } from "@/ui/theme";
import { Touchable } from "@/ui/Touchable";

import { useEffectiveMapMode } from "../hooks/useMapMode";
import { MAP_MODE_LABELS } from "../mapMode";

export function MapModeButton(): ReactElement {
  const label = MAP_MODE_LABELS[useEffectiveMapMode()];
  return (
    <FloatingCard>
      <Touchable
        aria-label={`Map mode: ${label}`}
        onPress={() => openSheet("/map-mode")}
        style={styles.button}
      >
        <Icon name="layers-outline" size={22} color="accent" />
        <AppText variant="label">{label}</AppText>
      </Touchable>
    </FloatingCard>
  );
}

const styles = StyleSheet.create({
  button: {
    height: MAP_CONTROL_SIZE,
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingLeft: 12,
    paddingRight: 16,
  },
});
