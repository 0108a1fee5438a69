import { z } from "zod";

import {
  latitudeSchema,
  longitudeSchema,
  POINT_TYPES,
  pointIdSchema,
  storableTextSchema,
} from "@/api/communitySchemas";

import type { ServerDatabase, Tables } from "../database/schema";

/** Keeps a statement below PostgreSQL's limit of 65,535 parameters. */
const BATCH_SIZE = 5000;
const MAX_NAME_LENGTH = 120;
const MAX_SUMMARY_LENGTH = 2000;

export type PointRow = Tables["points"];

const rawIdSchema = z.union([z.string(), z.number()]).nullish();

const featureSchema = z
  .object({
    id: rawIdSchema,
    geometry: z.object({
      type: z.literal("Point"),
      coordinates: z.tuple([longitudeSchema, latitudeSchema], z.number()),
    }),
    properties: z.object({
      id: rawIdSchema,
      type: z.enum(POINT_TYPES),
      name: storableTextSchema.min(1).max(MAX_NAME_LENGTH),
      summary: storableTextSchema.max(MAX_SUMMARY_LENGTH).nullish(),
    }),
  })
  .transform(({ id, geometry, properties }) => ({
    // GeoJSON puts the id on the feature, and many exporters put it among the properties.
    id: String(properties.id ?? id ?? ""),
    type: properties.type,
    name: properties.name,
    summary: properties.summary ?? "",
    lat: geometry.coordinates[1],
    lon: geometry.coordinates[0],
  }))
  .superRefine((point, context) => {
    const issue = pointIdSchema.safeParse(point.id).error?.issues[0];
    if (issue) context.addIssue({ code: "custom", path: ["id"], message: issue.message });
  });

const collectionSchema = z.object({ type: z.literal("FeatureCollection"), features: z.array(featureSchema) });

/** Throws for the first invalid feature or repeated id, and names it. */
export function parsePointCollection(geoJson: unknown): PointRow[] {
  const result = collectionSchema.safeParse(geoJson);
  if (!result.success) throw new Error(z.prettifyError({ issues: result.error.issues.slice(0, 1) }));

  const pointIds = new Set<string>();
  for (const { id } of result.data.features) {
    if (pointIds.has(id)) throw new Error(`More than one feature has the id "${id}"`);
    pointIds.add(id);
  }
  return result.data.features;
}

/** Writes all points or none. An existing point keeps its reviews. */
export async function upsertPoints(database: ServerDatabase, points: readonly PointRow[]): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    for (let startIndex = 0; startIndex < points.length; startIndex += BATCH_SIZE) {
      await transaction
        .insertInto("points")
        .values(points.slice(startIndex, startIndex + BATCH_SIZE))
        .onConflict((conflict) =>
          conflict.column("id").doUpdateSet(({ ref }) => ({
            type: ref("excluded.type"),
            name: ref("excluded.name"),
            summary: ref("excluded.summary"),
            lat: ref("excluded.lat"),
            lon: ref("excluded.lon"),
          })),
        )
        .execute();
    }
  });
}
