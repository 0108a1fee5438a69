import { type ReactNode, useEffect } from "react";

import { WarningChip } from "@/map/components/WarningChip";
import { openSheet } from "@/ui/sheetNavigation";
import { showToast } from "@/ui/toast";

import { useCommunityService } from "../hooks/useCommunityService";
import { useQueuedReviews } from "../hooks/useQueuedReviews";
import { isRejected } from "../queueStatus";

/** Reports on the review queue from the map: a toast for a post, and a chip when the user has to act. */
export function ReviewQueueChip(): ReactNode {
  const { lastPostedReview } = useCommunityService();
  const statuses = useQueuedReviews().map(({ status }) => status);

  useEffect(
    () =>
      lastPostedReview.subscribe((review) => {
        if (review) showToast({ message: `Your review of ${review.pointName} is posted` });
      }),
    [lastPostedReview],
  );

  if (statuses.some(isRejected)) {
    return (
      <WarningChip
        icon="alert-circle-outline"
        label="Review not posted"
        onPress={() => openSheet("/account")}
      />
    );
  }
  if (!statuses.includes("needsSignIn")) return null;
  return (
    <WarningChip
      icon="account-alert-outline"
      label="Sign in to post your review"
      onPress={() => openSheet("/sign-in")}
    />
  );
}
