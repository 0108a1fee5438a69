import { Children, isValidElement, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";

const GAP = 8;

interface TileGridProps extends Pick<ViewProps, "role" | "aria-label"> {
  columnCount: number;
  children: ReactNode;
}

/** Lays out its children in columns of equal width. */
export function TileGrid({ columnCount, children, ...viewProps }: TileGridProps): ReactElement {
  return (
    <View {...viewProps} style={styles.grid}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child) => (
          // Slightly under the exact share, so that rounding never wraps a row early.
          <View key={child.key} style={[styles.cell, { width: `${99.9 / columnCount}%` }]}>
            {child}
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", margin: -GAP / 2 },
  cell: { padding: GAP / 2 },
});
