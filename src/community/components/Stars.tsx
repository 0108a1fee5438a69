import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { MAX_RATING } from "@/api/communitySchemas";
import { AppText } from "@/ui/AppText";
import { Icon, type IconName } from "@/ui/Icon";
import { Touchable } from "@/ui/Touchable";
import { formatCount } from "@/units/measurements";

const STAR_COUNTS = Array.from({ length: MAX_RATING }, (_, index) => index + 1);
const RATING_LABELS = ["Tap a star to rate", "Poor", "Fair", "Good", "Very good", "Excellent"];

function getStarIcon(starCount: number, rating: number): IconName {
  const roundedRating = Math.round(rating * 2) / 2;
  if (roundedRating >= starCount) return "star";
  return roundedRating > starCount - 1 ? "star-half-full" : "star-outline";
}

export function Stars({ rating, size = 16 }: { rating: number; size?: number }): ReactElement {
  return (
    <View accessible role="img" aria-label={`${rating} out of ${MAX_RATING} stars`} style={styles.row}>
      {STAR_COUNTS.map((starCount) => (
        <Icon key={starCount} name={getStarIcon(starCount, rating)} size={size} color="rating" />
      ))}
    </View>
  );
}

interface StarInputProps {
  /** 0 until the user has chosen. */
  rating: number;
  hasError: boolean;
  onChange: (rating: number) => void;
}

export function StarInput({ rating, hasError, onChange }: StarInputProps): ReactElement {
  return (
    <View style={styles.input}>
      <View role="radiogroup" aria-label="Rating" style={styles.row}>
        {STAR_COUNTS.map((starCount) => (
          <Touchable
            key={starCount}
            role="radio"
            aria-label={formatCount(starCount, "star")}
            aria-checked={starCount === rating}
            onPress={() => onChange(starCount)}
            style={styles.target}
          >
            <Icon name={getStarIcon(starCount, rating)} size={44} color="rating" />
          </Touchable>
        ))}
      </View>
      <AppText
        variant="label"
        color={hasError ? "danger" : "secondaryText"}
        role={hasError ? "alert" : undefined}
      >
        {hasError ? "Choose a rating first" : RATING_LABELS[rating]}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row" },
  input: { alignItems: "center" },
  target: { width: 56, height: 52, alignItems: "center", justifyContent: "center" },
});
