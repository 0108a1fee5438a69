import type { ReactElement } from "react";

import { useFailureToast } from "@/ui/hooks/useFailureToast";
import { Notice, type NoticeProps } from "@/ui/Notice";
import { pushSheet } from "@/ui/sheetNavigation";

import { useCommunityService } from "../hooks/useCommunityService";
import type { QueueEntry } from "../hooks/useQueuedReviews";
import type { QueueStatus } from "../queueStatus";
import { ReviewActions } from "./ReviewActions";
import { ReviewCard, ReviewContent } from "./ReviewContent";

const REJECTION_STYLE = { icon: "alert-circle-outline", tone: "dangerTonal" } as const;

export function QueuedReviewCard({ title, entry }: { title: string; entry: QueueEntry }): ReactElement {
  const { outbox, sendQueuedReviews } = useCommunityService();
  const reportFailure = useFailureToast();
  const isEditable = entry.status !== "otherAccount" && entry.status !== "pointRemoved";

  const notices: Record<QueueStatus, NoticeProps> = {
    offline: { icon: "cloud-off-outline", message: "Waiting to send. No signal yet." },
    sending: { icon: "cloud-upload-outline", tone: "tonal", message: "Sending…" },
    retrying: {
      icon: "clock-outline",
      message: "Waiting to send. Limpkin will keep trying.",
      action: { label: "Try now", onPress: sendQueuedReviews },
    },
    needsSignIn: {
      icon: "account-alert-outline",
      message: "Waiting to send.",
      action: { label: "Sign in to post it", onPress: () => pushSheet("/sign-in") },
    },
    otherAccount: { icon: "account-clock-outline", message: `Waiting for ${entry.authorEmail} to sign in.` },
    pointRemoved: { ...REJECTION_STYLE, message: "Not posted. This spot is no longer listed." },
    refused: {
      ...REJECTION_STYLE,
      message: "Not posted. The community service didn't accept it. Edit it to try again.",
    },
  };

  return (
    <ReviewCard>
      <Notice {...notices[entry.status]} />
      <ReviewContent
        title={title}
        review={entry}
        actions={
          <ReviewActions
            editablePointId={isEditable ? entry.pointId : undefined}
            deletionMessage="This version hasn't been posted, so it will be gone for good."
            isBusy={entry.status === "sending"}
            onDelete={() => reportFailure(outbox.deleteQueuedReview(entry.id))}
          />
        }
      />
    </ReviewCard>
  );
}
