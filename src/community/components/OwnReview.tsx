import type { ReactElement } from "react";

import type { Review } from "@/api/communitySchemas";
import { Button } from "@/ui/Button";
import { pushSheet } from "@/ui/sheetNavigation";

import { getReviewHref } from "../communityRoutes";
import { useCommunityService } from "../hooks/useCommunityService";
import { useQueuedReviews } from "../hooks/useQueuedReviews";
import { useServerRequest } from "../hooks/useServerRequest";
import { QueuedReviewCard } from "./QueuedReviewCard";
import { RequestFailure } from "./RequestFailure";
import { ReviewActions } from "./ReviewActions";
import { ReviewCard, ReviewContent } from "./ReviewContent";

/** The user's queued review of the point, or else their posted one, or else the button to write one. */
export function OwnReview({
  pointId,
  postedReview,
}: {
  pointId: string;
  postedReview: Review | null;
}): ReactElement {
  const { deleteOwnReview } = useCommunityService();
  const { isPending, error, runRequest } = useServerRequest();
  const entry = useQueuedReviews().find(
    (queued) => queued.pointId === pointId && queued.status !== "otherAccount",
  );

  if (entry) return <QueuedReviewCard title="Your review" entry={entry} />;
  if (!postedReview) {
    return (
      <Button label="Write review" icon="pencil-outline" onPress={() => pushSheet(getReviewHref(pointId))} />
    );
  }
  return (
    <ReviewCard>
      <ReviewContent
        title="Your review"
        review={postedReview}
        actions={
          <ReviewActions
            editablePointId={pointId}
            deletionMessage="Other boaters will no longer see it."
            isBusy={isPending}
            onDelete={() => runRequest(deleteOwnReview(pointId))}
          />
        }
      />
      <RequestFailure error={error} />
    </ReviewCard>
  );
}
