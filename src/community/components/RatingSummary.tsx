import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "@/ui/AppText";
import { defineThemedStyles } from "@/ui/hooks/useTheme";
import { RADII } from "@/ui/theme";
import { formatCount } from "@/units/measurements";

import { countReviews } from "../pointCache";
import { Stars } from "./Stars";

interface RatingSummaryProps {
  rating: number;
  /** Missing until the point's reviews have been loaded once. */
  ratingCounts?: readonly number[];
}

function RatingBars({ ratingCounts }: { ratingCounts: readonly number[] }): ReactElement {
  const styles = useStyles();
  const maxCount = Math.max(1, ...ratingCounts);
  const bars = ratingCounts.map((count, index) => (
    <View
      key={index}
      accessible
      aria-label={`${formatCount(index + 1, "star")}: ${formatCount(count, "review")}`}
      style={styles.barRow}
    >
      <AppText variant="caption" isTabular>
        {index + 1}
      </AppText>
      <View style={styles.track}>
        <View style={[styles.fill, { width: `${(100 * count) / maxCount}%` }]} />
      </View>
    </View>
  ));
  return <View style={styles.bars}>{bars.reverse()}</View>;
}

export function RatingSummary({ rating, ratingCounts }: RatingSummaryProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.card}>
      <View style={ratingCounts ? styles.score : styles.inlineScore}>
        <AppText variant="reading">{rating.toFixed(1)}</AppText>
        <Stars rating={rating} size={18} />
        {ratingCounts && (
          <AppText variant="caption">{formatCount(countReviews(ratingCounts), "review")}</AppText>
        )}
      </View>
      {ratingCounts && <RatingBars ratingCounts={ratingCounts} />}
    </View>
  );
}

const useStyles = defineThemedStyles(({ colors }) => ({
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: 20,
    paddingHorizontal: 16,
    paddingVertical: 10,
    borderRadius: RADII.tile,
    backgroundColor: colors.mutedSurface,
  },
  score: { alignItems: "center", gap: 2 },
  inlineScore: { flexDirection: "row", alignItems: "center", gap: 12 },
  bars: { flex: 1 },
  barRow: { flexDirection: "row", alignItems: "center", gap: 8 },
  track: { flex: 1, height: 6, borderRadius: RADII.pill, backgroundColor: colors.separator },
  fill: { height: "100%", borderRadius: RADII.pill, backgroundColor: colors.rating },
}));
