import { hasStatusCode, HttpError, NetworkError } from "@/api/httpClient";
import { createObservableValue } from "@/system/observableValue";
import { createSerialQueue } from "@/system/serialQueue";
import type { ObservableValue, SystemAdapters } from "@/system/systemAdapters";

import { type CommunityApi, isUnknownPointError } from "./communityApi";
import type { PointCache } from "./pointCache";
import type { PointLoader } from "./pointLoader";
import type { QueuedReview, RejectionReason, ReviewOutbox } from "./reviewOutbox";
import type { SessionManager } from "./sessionManager";

const FIRST_RETRY_DELAY_MS = 30_000;
const MAX_RETRY_DELAY_MS = 15 * 60_000;
/** Client errors that say nothing about the review: no session, no route, a timeout, a rate limit. */
const RETRYABLE_CLIENT_STATUSES = [401, 404, 408, 429];

export interface ReviewSender {
  isSending: ObservableValue<boolean>;
  lastPostedReview: ObservableValue<QueuedReview | null>;
  /** Sends the signed-in account's waiting reviews, and schedules a retry for those left. Never rejects. */
  sendQueuedReviews(): Promise<void>;
}

interface Dependencies extends Pick<SystemAdapters, "clock" | "isOnline" | "logError"> {
  communityApi: CommunityApi;
  sessions: SessionManager;
  outbox: ReviewOutbox;
  cache: PointCache;
  loader: PointLoader;
}

/** Returns null for a failure that a later attempt may not have. */
function getRejectionReason(error: unknown): RejectionReason | null {
  if (isUnknownPointError(error)) return "pointRemoved";
  if (!(error instanceof HttpError)) return null;
  if (error.statusCode >= 500 || RETRYABLE_CLIENT_STATUSES.includes(error.statusCode)) return null;
  return "refused";
}

export function createReviewSender(dependencies: Dependencies): ReviewSender {
  const { communityApi, sessions, outbox, cache, loader, clock, isOnline, logError } = dependencies;
  const enqueue = createSerialQueue();
  const isSending = createObservableValue(false);
  const lastPostedReview = createObservableValue<QueuedReview | null>(null);
  let retryDelayMs = FIRST_RETRY_DELAY_MS;
  let cancelRetry: (() => void) | undefined;

  function getSignedInEmail(): string | null {
    const account = sessions.account.get();
    return account.status === "signedIn" ? account.email : null;
  }

  async function postReview(queuedReview: QueuedReview, authorEmail: string): Promise<void> {
    const { id, pointId, rating, text } = queuedReview;
    const review = await sessions.authorizeRequest((token) =>
      communityApi.postReview(token, pointId, { rating, text }),
    );
    await cache.saveOwnReview(pointId, authorEmail, review);
    await outbox.deleteQueuedReview(id);
    lastPostedReview.set(queuedReview);
    await loader.loadPointDetail(pointId).catch((error: unknown) => logError("loadPointDetail", error));
  }

  /** Returns whether a review is left for a later attempt. */
  async function sendWaitingReviews(authorEmail: string): Promise<boolean> {
    await outbox.assignAuthor(authorEmail);
    const failedIds = new Set<number>();

    for (;;) {
      // Read again for each review, since the user can edit, discard or sign out during a post.
      const review = (await outbox.listQueuedReviews()).find(
        (queued) => queued.authorEmail === authorEmail && !queued.rejection && !failedIds.has(queued.id),
      );
      if (!review || getSignedInEmail() !== authorEmail) return failedIds.size > 0;

      try {
        await postReview(review, authorEmail);
      } catch (error) {
        if (error instanceof NetworkError || hasStatusCode(error, 429)) return true;
        logError("postReview", error);
        const reason = getRejectionReason(error);
        if (reason) await outbox.markRejected(review.id, reason);
        else failedIds.add(review.id);
      }
    }
  }

  function sendQueuedReviews(): Promise<void> {
    return enqueue(async () => {
      cancelRetry?.();
      const authorEmail = getSignedInEmail();
      if (!authorEmail) return;

      isSending.set(true);
      const needsRetry = await sendWaitingReviews(authorEmail).catch((error: unknown) => {
        logError("sendQueuedReviews", error);
        return true;
      });
      isSending.set(false);

      // Offline, the reconnection is the next attempt.
      if (needsRetry && isOnline.get()) cancelRetry = clock.schedule(sendQueuedReviews, retryDelayMs);
      retryDelayMs = needsRetry ? Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS) : FIRST_RETRY_DELAY_MS;
    });
  }

  return { isSending, lastPostedReview, sendQueuedReviews };
}
