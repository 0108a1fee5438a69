import { type ReactElement, useRef } from "react";
import { ScrollView, View } from "react-native";

import { useSettings } from "@/settings/hooks/useSettings";
import { AppText } from "@/ui/AppText";
import { defineThemedStyles } from "@/ui/hooks/useTheme";
import { QuantityText } from "@/ui/QuantityText";
import { RADII, SCREEN_MARGIN } from "@/ui/theme";
import { toDistanceQuantity } from "@/units/measurements";

import type { MeasuredSegment } from "../measurement";

/** One tile for each segment, scrolled to the latest. */
export function SegmentList({ segments }: { segments: readonly MeasuredSegment[] }): ReactElement {
  const styles = useStyles();
  const { distanceUnit } = useSettings();
  const scrollView = useRef<ScrollView>(null);

  return (
    <ScrollView
      ref={scrollView}
      horizontal
      role="list"
      aria-label="Legs"
      showsHorizontalScrollIndicator={false}
      onContentSizeChange={() => scrollView.current?.scrollToEnd()}
      style={styles.list}
      contentContainerStyle={styles.content}
    >
      {segments.map(({ distanceM, bearingDeg }, index) => (
        <View key={index} accessible role="listitem" style={styles.tile}>
          <AppText variant="caption">{`Leg ${index + 1} · ${Math.round(bearingDeg) % 360}°`}</AppText>
          <QuantityText variant="rowTitle" quantity={toDistanceQuantity(distanceM, distanceUnit)} />
        </View>
      ))}
    </ScrollView>
  );
}

const useStyles = defineThemedStyles(({ colors }) => ({
  list: { marginHorizontal: -SCREEN_MARGIN },
  content: { paddingHorizontal: SCREEN_MARGIN, gap: 8 },
  tile: {
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: RADII.tile,
    backgroundColor: colors.mutedSurface,
  },
}));
