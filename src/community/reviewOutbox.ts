import { type CommunityPoint, type ReviewInput, reviewInputSchema } from "@/api/communitySchemas";
import type { Database } from "@/database/database";
import { writeStatement } from "@/database/writeStatement";

export const QUEUE_TABLES = ["queued_reviews"];

export type RejectionReason = "pointRemoved" | "refused";

export interface QueuedReview extends ReviewInput {
  id: number;
  pointId: string;
  pointName: string;
  /** Null for a review written while signed out, which goes to the next account that signs in. */
  authorEmail: string | null;
  /** Null while the review is waiting to be sent. */
  rejection: RejectionReason | null;
}

/** Reviews that the server does not have yet. A draft's `rating` is 0 until one is chosen. */
export interface ReviewOutbox {
  getDraft(pointId: string): Promise<ReviewInput | null>;
  saveDraft(pointId: string, draft: ReviewInput): Promise<void>;
  /** Oldest first, of every author. */
  listQueuedReviews(): Promise<QueuedReview[]>;
  /** Replaces the point's draft and the author's earlier queued review of it. */
  enqueueReview(
    point: Pick<CommunityPoint, "id" | "name">,
    authorEmail: string | null,
    input: ReviewInput,
  ): Promise<void>;
  assignAuthor(authorEmail: string): Promise<void>;
  markRejected(queueId: number, reason: RejectionReason): Promise<void>;
  deleteQueuedReview(queueId: number): Promise<void>;
  deleteAuthorData(authorEmail: string | null): Promise<void>;
}

export function createReviewOutbox(database: Database): ReviewOutbox {
  return {
    getDraft: (pointId) =>
      database.queryRow("SELECT rating, text FROM review_drafts WHERE point_id = ?", [pointId]),
    saveDraft: (pointId, { rating, text }) =>
      writeStatement(database, ["review_drafts"], "REPLACE INTO review_drafts VALUES (?, ?, ?)", [
        pointId,
        rating,
        text,
      ]),
    listQueuedReviews: () =>
      database.queryRows(
        `SELECT id, point_id AS pointId, point_name AS pointName, author_email AS authorEmail, rating, text,
           rejection
         FROM queued_reviews ORDER BY id`,
      ),
    enqueueReview: (point, authorEmail, input) =>
      database.write([...QUEUE_TABLES, "review_drafts"], async (transaction) => {
        const { rating, text } = reviewInputSchema.parse(input);
        await transaction.run(
          "REPLACE INTO queued_reviews (point_id, point_name, author_email, rating, text) VALUES (?, ?, ?, ?, ?)",
          [point.id, point.name, authorEmail, rating, text],
        );
        await transaction.run("DELETE FROM review_drafts WHERE point_id = ?", [point.id]);
      }),
    assignAuthor: (authorEmail) =>
      writeStatement(
        database,
        QUEUE_TABLES,
        "UPDATE OR REPLACE queued_reviews SET author_email = ? WHERE author_email IS NULL",
        [authorEmail],
      ),
    markRejected: (queueId, reason) =>
      writeStatement(database, QUEUE_TABLES, "UPDATE queued_reviews SET rejection = ? WHERE id = ?", [
        reason,
        queueId,
      ]),
    deleteQueuedReview: (queueId) =>
      writeStatement(database, QUEUE_TABLES, "DELETE FROM queued_reviews WHERE id = ?", [queueId]),
    deleteAuthorData: (authorEmail) =>
      database.write([...QUEUE_TABLES, "review_drafts"], async (transaction) => {
        await transaction.run("DELETE FROM queued_reviews WHERE author_email = ?", [authorEmail]);
        await transaction.run("DELETE FROM review_drafts");
      }),
  };
}
