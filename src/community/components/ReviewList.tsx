import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "@/ui/AppText";
import { Button } from "@/ui/Button";
import { defineThemedStyles } from "@/ui/hooks/useTheme";

import { useCommunityService } from "../hooks/useCommunityService";
import { useServerRequest } from "../hooks/useServerRequest";
import { type CachedReviews, countReviews } from "../pointCache";
import { RequestFailure } from "./RequestFailure";
import { ReviewContent } from "./ReviewContent";

interface ReviewListProps {
  pointId: string;
  cachedReviews: CachedReviews;
  /** The user's own review is shown above the list, not in it. */
  ownReviewId?: number;
}

export function ReviewList({ pointId, cachedReviews, ownReviewId }: ReviewListProps): ReactElement {
  const styles = useStyles();
  const { loadNextReviewPage } = useCommunityService();
  const { isPending, error, runRequest } = useServerRequest();
  const { reviews, ratingCounts } = cachedReviews;

  return (
    <>
      {reviews.length === 0 && (
        <AppText variant="secondary" style={styles.emptyText}>
          No reviews yet.
        </AppText>
      )}
      {reviews
        .filter(({ id }) => id !== ownReviewId)
        .map((review) => (
          <View key={review.id} style={styles.review}>
            <ReviewContent title={review.userName} review={review} />
          </View>
        ))}
      <RequestFailure error={error} />
      {reviews.length < countReviews(ratingCounts) && (
        <Button
          label="More reviews"
          tone="tonal"
          isBusy={isPending}
          onPress={() => runRequest(loadNextReviewPage(pointId))}
        />
      )}
    </>
  );
}

const useStyles = defineThemedStyles(({ colors }) => ({
  review: { paddingBottom: 16, borderBottomWidth: 1, borderBottomColor: colors.separator },
  emptyText: { textAlign: "center" },
}));
