import { useLiveQuery } from "@/ui/hooks/useLiveQuery";
import { useObservableValue, useSystem } from "@/ui/hooks/useSystem";

import { getQueueStatus, type QueueStatus } from "../queueStatus";
import { QUEUE_TABLES, type QueuedReview } from "../reviewOutbox";
import { useAccount } from "./useAccount";
import { useCommunityService } from "./useCommunityService";

export interface QueueEntry extends QueuedReview {
  status: QueueStatus;
}

/** Every review that is still on the phone. Empty until the session is restored, which decides each status. */
export function useQueuedReviews(): QueueEntry[] {
  const { outbox, isSending } = useCommunityService();
  const { data: reviews = [] } = useLiveQuery(QUEUE_TABLES, outbox.listQueuedReviews);
  const conditions = {
    account: useAccount(),
    isOnline: useObservableValue(useSystem().isOnline),
    isSending: useObservableValue(isSending),
  };
  if (conditions.account.status === "loading") return [];
  return reviews.map((review) => ({ ...review, status: getQueueStatus(review, conditions) }));
}
