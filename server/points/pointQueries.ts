import { sql } from "kysely";

import {
  type CommunityPoint,
  MAX_POINTS_PER_RESPONSE,
  MAX_RATING,
  type PointDetail,
} from "@/api/communitySchemas";
import { type BoundingBox, getBoxCenter } from "@/geo/boundingBox";

import type { ServerDatabase } from "../database/schema";

/** Derived on each read, so no edit or account deletion can leave it stale. */
const MEAN_RATING = sql<number | null>`
  (SELECT round(avg(rating), 2)::float8 FROM reviews WHERE point_id = points.id)
`.as("rating");

const POINT_COLUMNS = ["id", "type", "name", "lat", "lon", MEAN_RATING, "summary"] as const;

/** Where the box holds more than `MAX_POINTS_PER_RESPONSE`, returns those nearest to its centre. */
export function listPointsInBox(database: ServerDatabase, box: BoundingBox): Promise<CommunityPoint[]> {
  const [minLon, minLat, maxLon, maxLat] = box;
  const center = getBoxCenter(box);
  return database
    .selectFrom("points")
    .select(POINT_COLUMNS)
    .where(sql<boolean>`point(lon, lat) <@ box(point(${minLon}, ${minLat}), point(${maxLon}, ${maxLat}))`)
    .orderBy(sql`point(lon, lat) <-> point(${center.lon}, ${center.lat})`)
    .limit(MAX_POINTS_PER_RESPONSE)
    .execute();
}

export function findPoint(database: ServerDatabase, pointId: string): Promise<PointDetail | undefined> {
  const ratingCounts = sql<number[]>`ARRAY(
    SELECT (SELECT count(*)::integer FROM reviews WHERE point_id = points.id AND rating = star_count)
    FROM generate_series(1, ${sql.lit(MAX_RATING)}) AS star_count
    ORDER BY star_count
  )`.as("ratingCounts");
  return database
    .selectFrom("points")
    .select([...POINT_COLUMNS, ratingCounts])
    .where("id", "=", pointId)
    .executeTakeFirst();
}

export async function hasPoint(database: ServerDatabase, pointId: string): Promise<boolean> {
  const row = await database.selectFrom("points").select("id").where("id", "=", pointId).executeTakeFirst();
  return row !== undefined;
}
