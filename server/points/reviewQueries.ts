import { type Expression, type ExpressionBuilder, sql, type SqlBool } from "kysely";

import { type Review, REVIEW_PAGE_SIZE, type ReviewInput } from "@/api/communitySchemas";

import type { ServerDatabase, Tables } from "../database/schema";
import type { Store } from "../routeDependencies";

/** Identifies a review, since a user has at most one for a point. */
export interface ReviewKey {
  pointId: string;
  userId: number;
}

type ReviewFilter = (expression: ExpressionBuilder<Tables, "reviews" | "users">) => Expression<SqlBool>;

async function selectReviewPage(
  database: ServerDatabase,
  pointId: string,
  filter: ReviewFilter,
): Promise<Review[]> {
  const rows = await database
    .selectFrom("reviews")
    .innerJoin("users", "users.id", "reviews.user_id")
    .select(["reviews.id", "users.name as userName", "rating", "text", "updated_at as updatedAt"])
    .where("point_id", "=", pointId)
    .where(filter)
    .orderBy("reviews.id", "desc")
    .limit(REVIEW_PAGE_SIZE)
    .execute();
  return rows.map((row) => ({ ...row, updatedAt: row.updatedAt.toISOString() }));
}

/** Newest first. `beforeId` is the last id of the previous page, so a new review shifts no page. */
export function listReviews(database: ServerDatabase, pointId: string, beforeId?: number): Promise<Review[]> {
  return selectReviewPage(database, pointId, (expression) =>
    beforeId === undefined ? expression.lit(true) : expression("reviews.id", "<", beforeId),
  );
}

export async function findReview(database: ServerDatabase, key: ReviewKey): Promise<Review | null> {
  const [review] = await selectReviewPage(database, key.pointId, (expression) =>
    expression("user_id", "=", key.userId),
  );
  return review ?? null;
}

/** A repeated post changes nothing, not even `updated_at`. */
export async function upsertReview(
  { database, clock }: Store,
  { pointId, userId }: ReviewKey,
  { rating, text }: ReviewInput,
): Promise<void> {
  const values = { rating, text, updated_at: new Date(clock.now()) };
  await database
    .insertInto("reviews")
    .values({ point_id: pointId, user_id: userId, ...values })
    .onConflict((conflict) =>
      conflict
        .columns(["user_id", "point_id"])
        .doUpdateSet(values)
        .where(sql<boolean>`(reviews.rating, reviews.text) <> (excluded.rating, excluded.text)`),
    )
    .execute();
}

export async function deleteReview(database: ServerDatabase, { pointId, userId }: ReviewKey): Promise<void> {
  await database
    .deleteFrom("reviews")
    .where("point_id", "=", pointId)
    .where("user_id", "=", userId)
    .execute();
}
