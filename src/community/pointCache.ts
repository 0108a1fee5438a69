import type { CommunityPoint, PointDetail, Review } from "@/api/communitySchemas";
import type { Database, Transaction } from "@/database/database";
import { writeStatement } from "@/database/writeStatement";
import { IN_JSON_ARRAY } from "@/database/sqlFragments";
import type { BoundingBox } from "@/geo/boundingBox";
import type { Clock } from "@/system/clock";

export const CACHE_LIFETIME_MS = 30 * 24 * 3_600_000;
export const CACHE_TABLES = ["community_points", "community_reviews", "own_reviews"];

const POINT_COLUMNS = "id, type, name, lat, lon, rating, summary, fetched_at AS fetchedAt";
const IS_IN_BOX = "lon >= ? AND lat >= ? AND lon <= ? AND lat <= ?";

export interface CachedPoint extends CommunityPoint {
  fetchedAt: number;
}

export interface CachedReviews {
  ratingCounts: number[];
  /** The pages loaded so far, newest first. */
  reviews: Review[];
  fetchedAt: number;
}

/** Reads return nothing that is older than `CACHE_LIFETIME_MS`. */
export interface PointCache {
  listPoints(box: BoundingBox): Promise<CachedPoint[]>;
  getPoint(pointId: string): Promise<CachedPoint | null>;
  getReviews(pointId: string): Promise<CachedReviews | null>;
  getOwnReview(pointId: string, authorEmail: string | null): Promise<Review | null>;
  /** `completeBox` is a box that holds no other point, so the cache drops any others that it has there. */
  savePoints(points: readonly CommunityPoint[], completeBox: BoundingBox | null): Promise<void>;
  savePointDetail(point: PointDetail, firstPage: readonly Review[]): Promise<void>;
  saveReviewPages(pointId: string, reviews: readonly Review[]): Promise<void>;
  saveOwnReview(pointId: string, authorEmail: string, review: Review | null): Promise<void>;
  deletePoint(pointId: string): Promise<void>;
  deleteAllReviews(): Promise<void>;
  deleteExpiredEntries(): Promise<void>;
}

export function countReviews(ratingCounts: readonly number[]): number {
  return ratingCounts.reduce((sum, count) => sum + count, 0);
}

export function createPointCache(database: Database, clock: Clock): PointCache {
  const getOldestValidTime = (): number => clock.now() - CACHE_LIFETIME_MS;

  async function upsertPoints(transaction: Transaction, points: readonly CommunityPoint[]): Promise<void> {
    // SQLite needs the WHERE to tell this ON CONFLICT from a join's ON.
    await transaction.run(
      `INSERT INTO community_points
       SELECT value ->> 'id', value ->> 'type', value ->> 'name', value ->> 'lat', value ->> 'lon',
         value ->> 'rating', value ->> 'summary', ?
       FROM json_each(?) WHERE true
       ON CONFLICT DO UPDATE SET (type, name, lat, lon, rating, summary, fetched_at) = (excluded.type,
         excluded.name, excluded.lat, excluded.lon, excluded.rating, excluded.summary, excluded.fetched_at)`,
      [clock.now(), JSON.stringify(points)],
    );
  }

  return {
    listPoints: (box) =>
      database.queryRows(
        `SELECT ${POINT_COLUMNS} FROM community_points WHERE ${IS_IN_BOX} AND fetched_at >= ?`,
        [...box, getOldestValidTime()],
      ),
    getPoint: (pointId) =>
      database.queryRow(`SELECT ${POINT_COLUMNS} FROM community_points WHERE id = ? AND fetched_at >= ?`, [
        pointId,
        getOldestValidTime(),
      ]),
    async getReviews(pointId) {
      const row = await database.queryRow<{ countsJson: string; reviewsJson: string; fetchedAt: number }>(
        `SELECT rating_counts_json AS countsJson, reviews_json AS reviewsJson, fetched_at AS fetchedAt
         FROM community_reviews WHERE point_id = ? AND fetched_at >= ?`,
        [pointId, getOldestValidTime()],
      );
      if (!row) return null;
      const { countsJson, reviewsJson, fetchedAt } = row;
      return { ratingCounts: JSON.parse(countsJson), reviews: JSON.parse(reviewsJson), fetchedAt };
    },
    async getOwnReview(pointId, authorEmail) {
      const row = await database.queryRow<{ json: string }>(
        "SELECT review_json AS json FROM own_reviews WHERE point_id = ? AND author_email = ?",
        [pointId, authorEmail],
      );
      return row && JSON.parse(row.json);
    },
    savePoints: (points, completeBox) =>
      database.write(CACHE_TABLES, async (transaction) => {
        await upsertPoints(transaction, points);
        if (!completeBox) return;
        await transaction.run(`DELETE FROM community_points WHERE ${IS_IN_BOX} AND id NOT ${IN_JSON_ARRAY}`, [
          ...completeBox,
          JSON.stringify(points.map(({ id }) => id)),
        ]);
      }),
    savePointDetail: (point, firstPage) =>
      database.write(CACHE_TABLES, async (transaction) => {
        await upsertPoints(transaction, [point]);
        await transaction.run("REPLACE INTO community_reviews VALUES (?, ?, ?, ?)", [
          point.id,
          JSON.stringify(point.ratingCounts),
          JSON.stringify(firstPage),
          clock.now(),
        ]);
      }),
    saveReviewPages: (pointId, reviews) =>
      writeStatement(
        database,
        CACHE_TABLES,
        "UPDATE community_reviews SET reviews_json = ? WHERE point_id = ?",
        [JSON.stringify(reviews), pointId],
      ),
    saveOwnReview: (pointId, authorEmail, review) =>
      // The SELECT skips a point that has left the cache, which the foreign key would refuse.
      writeStatement(
        database,
        CACHE_TABLES,
        "REPLACE INTO own_reviews SELECT id, ?, ? FROM community_points WHERE id = ?",
        [authorEmail, JSON.stringify(review), pointId],
      ),
    deletePoint: (pointId) =>
      writeStatement(database, CACHE_TABLES, "DELETE FROM community_points WHERE id = ?", [pointId]),
    deleteAllReviews: () =>
      database.write(CACHE_TABLES, (transaction) =>
        transaction.runScript("DELETE FROM community_reviews; DELETE FROM own_reviews;"),
      ),
    deleteExpiredEntries: () =>
      database.write(CACHE_TABLES, async (transaction) => {
        await transaction.run("DELETE FROM community_points WHERE fetched_at < ?", [getOldestValidTime()]);
        await transaction.run("DELETE FROM community_reviews WHERE fetched_at < ?", [getOldestValidTime()]);
      }),
  };
}
