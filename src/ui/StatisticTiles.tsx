import type { ReactElement } from "react";
import { View } from "react-native";

import type { Quantity } from "@/units/measurements";

import { AppText } from "./AppText";
import { defineThemedStyles } from "./hooks/useTheme";
import { QuantityText } from "./QuantityText";
import { RADII } from "./theme";

interface StatisticTilesProps {
  tiles: readonly { label: string; quantity: Quantity | string }[];
  columnCount?: 2 | 3;
}

export function StatisticTiles({ tiles, columnCount = 2 }: StatisticTilesProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.grid}>
      {tiles.map(({ label, quantity }) => (
        <View key={label} accessible style={[styles.tile, { flexBasis: columnCount === 2 ? "40%" : "28%" }]}>
          <AppText variant="caption" numberOfLines={1}>
            {label}
          </AppText>
          <QuantityText quantity={quantity} />
        </View>
      ))}
    </View>
  );
}

const useStyles = defineThemedStyles(({ colors }) => ({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
  tile: {
    flexGrow: 1,
    paddingHorizontal: 12,
    paddingVertical: 9,
    borderRadius: RADII.tile,
    backgroundColor: colors.mutedSurface,
  },
}));
