import type { CommunityPoint, ReviewInput } from "@/api/communitySchemas";
import type { Database } from "@/database/database";
import { createObservableValue, type WritableValue } from "@/system/observableValue";
import type { SystemAdapters } from "@/system/systemAdapters";

import type { CommunityApi } from "./communityApi";
import { createPointCache, type PointCache } from "./pointCache";
import { createPointLoader, type PointLoader } from "./pointLoader";
import { createReviewOutbox, type ReviewOutbox } from "./reviewOutbox";
import { createReviewSender, type ReviewSender } from "./reviewSender";
import { createSessionManager, type SessionManager, type SessionStore } from "./sessionManager";

export interface CommunityAdapters {
  communityApi: CommunityApi;
  sessionStore: SessionStore;
}

export interface CommunityDependencies
  extends CommunityAdapters, Pick<SystemAdapters, "clock" | "isOnline" | "isAppActive" | "logError"> {
  database: Database;
}

export interface ReviewForm {
  /** Null when the phone knows nothing of the point. */
  pointName: string | null;
  input: ReviewInput;
  isEdit: boolean;
}

export interface CommunityService
  extends
    PointLoader,
    ReviewSender,
    Pick<SessionManager, "account" | "signIn" | "signOut" | "updateUserName" | "deleteAccount"> {
  cache: Pick<PointCache, "listPoints" | "getPoint" | "getReviews" | "getOwnReview">;
  outbox: Pick<ReviewOutbox, "saveDraft" | "listQueuedReviews" | "deleteQueuedReview">;
  /** An unsaved edit of the public name, which outlives its sheet. */
  userNameDraft: WritableValue<string | null>;
  /** Restores the session and starts sending the queue. A headless launch must not call it. */
  start(): Promise<void>;
  requestCode(email: string): Promise<void>;
  /** What the review form starts with: the draft, or else the queued review, or else the posted one. */
  getReviewForm(pointId: string): Promise<ReviewForm>;
  /** Resolves once the review is stored on the phone. It is sent when there is a connection and a session. */
  submitReview(point: Pick<CommunityPoint, "id" | "name">, input: ReviewInput): Promise<void>;
  deleteOwnReview(pointId: string): Promise<void>;
}

export function createCommunityService(dependencies: CommunityDependencies): CommunityService {
  const { communityApi, database, clock, isOnline, isAppActive, logError } = dependencies;
  const sessions = createSessionManager(dependencies);
  const cache = createPointCache(database, clock);
  const outbox = createReviewOutbox(database);
  const loader = createPointLoader({ communityApi, cache, sessions, clock });
  const sender = createReviewSender({ ...dependencies, sessions, outbox, cache, loader });
  const { account, signIn, signOut, updateUserName } = sessions;
  const userNameDraft = createObservableValue<string | null>(null);
  account.subscribe(() => userNameDraft.set(null));

  return {
    ...loader,
    userNameDraft,
    ...sender,
    account,
    signIn,
    signOut,
    updateUserName,
    cache,
    outbox,
    requestCode: (email) => communityApi.requestCode(email),
    async start() {
      account.subscribe(sender.sendQueuedReviews);
      for (const condition of [isOnline, isAppActive]) {
        condition.subscribe((isTrue) => isTrue && sender.sendQueuedReviews());
      }
      await sessions.restoreSession();
      await cache.deleteExpiredEntries();
    },
    async getReviewForm(pointId) {
      const { email } = account.get();
      const queuedReview = (await outbox.listQueuedReviews()).find(
        (review) => review.pointId === pointId && [email, null].includes(review.authorEmail),
      );
      const earlierReview = queuedReview ?? (await cache.getOwnReview(pointId, email));
      const { rating, text } = (await outbox.getDraft(pointId)) ?? earlierReview ?? { rating: 0, text: "" };
      const pointName = (await cache.getPoint(pointId))?.name ?? queuedReview?.pointName ?? null;
      return { pointName, input: { rating, text }, isEdit: earlierReview !== null };
    },
    async submitReview(point, input) {
      await outbox.enqueueReview(point, account.get().email, input);
      void sender.sendQueuedReviews();
    },
    async deleteOwnReview(pointId) {
      const { email } = account.get();
      await sessions.authorizeRequest((token) => communityApi.deleteOwnReview(token, pointId));
      // Reloading first keeps the deleted review from showing for a moment as someone else's.
      await loader.loadPointDetail(pointId).catch((error: unknown) => logError("loadPointDetail", error));
      if (email) await cache.saveOwnReview(pointId, email, null);
    },
    async deleteAccount() {
      const { email } = account.get();
      await sessions.deleteAccount();
      await outbox.deleteAuthorData(email);
      await cache.deleteAllReviews();
    },
  };
}
