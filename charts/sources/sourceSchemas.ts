// The GeoJSON files of a source directory. docs/charts.md describes them.
import { z } from "zod";

import { lakeIdSchema, lonLatSchema, type PolygonRings, surveySchema } from "@/api/chartSchemas";
import type { LonLat } from "@/geo/coordinate";

import { roundPosition } from "../features/roundPosition";

/** About 10 cm. GDAL writes 15 digits, which would double the size of a feature file. */
const POSITION_FRACTION_DIGITS = 6;

/** Drops the elevation that GDAL adds to some positions. */
const positionSchema = lonLatSchema
  .rest(z.number())
  .transform(([lon, lat]) => roundPosition([lon, lat], POSITION_FRACTION_DIGITS));

const lineSchema = z.array(positionSchema).min(2);
const ringSchema = z
  .array(positionSchema)
  .min(4)
  .refine((ring) => String(ring[0]) === String(ring.at(-1)), "A ring must end at its first position");
const polygonSchema = z.array(ringSchema).min(1);

export const areaGeometrySchema = z
  .discriminatedUnion("type", [
    z.object({ type: z.literal("Polygon"), coordinates: polygonSchema }),
    z.object({ type: z.literal("MultiPolygon"), coordinates: z.array(polygonSchema).min(1) }),
  ])
  .transform((area): PolygonRings[] => (area.type === "Polygon" ? [area.coordinates] : area.coordinates));

const lineGeometrySchema = z
  .discriminatedUnion("type", [
    z.object({ type: z.literal("LineString"), coordinates: lineSchema }),
    z.object({ type: z.literal("MultiLineString"), coordinates: z.array(lineSchema).min(1) }),
  ])
  .transform((line): LonLat[][] => (line.type === "LineString" ? [line.coordinates] : line.coordinates));

const nameSchema = z.string().trim().min(1);
const optionalTextSchema = z.string().nullable().default(null);
const depthSchema = z.number().nonnegative();

export const areaFeatureSchema = z
  .object({ geometry: areaGeometrySchema })
  .transform((area) => area.geometry);

export const lakeFeatureSchema = z
  .object({ properties: z.object({ id: lakeIdSchema, name: nameSchema }), geometry: areaGeometrySchema })
  .transform(({ properties, geometry }) => ({ ...properties, shoreline: geometry }));

export const rampFeatureSchema = z
  .object({
    properties: z.object({
      id: nameSchema,
      name: nameSchema,
      rampType: optionalTextSchema,
      waterBody: optionalTextSchema,
      hours: optionalTextSchema,
      feeRequired: optionalTextSchema,
      laneCount: z.int().positive().nullable().default(null),
    }),
    geometry: z.object({ type: z.literal("Point"), coordinates: positionSchema }),
  })
  .transform(({ properties, geometry }) => ({ ...properties, position: geometry.coordinates }));

export const depthAreaFeatureSchema = z
  .object({
    properties: z
      .object({ minDepthM: depthSchema, maxDepthM: depthSchema.nullable() })
      .refine(({ minDepthM, maxDepthM }) => maxDepthM === null || maxDepthM > minDepthM, {
        message: "maxDepthM must be null or greater than minDepthM",
      }),
    geometry: areaGeometrySchema,
  })
  .transform(({ properties, geometry }) => geometry.map((polygon) => ({ ...properties, polygon })));

export const contourFeatureSchema = z
  .object({ properties: z.object({ depthM: depthSchema }), geometry: lineGeometrySchema })
  .transform(({ properties, geometry }) => geometry.map((line) => ({ ...properties, line })));

/** Features are checked one by one afterwards, so that an error can name its feature. */
export const featureCollectionSchema = z.object({
  type: z.literal("FeatureCollection"),
  features: z.array(
    z.object({
      properties: z.record(z.string(), z.unknown()).nullish(),
      geometry: z.looseObject({ type: z.string() }).nullish(),
    }),
  ),
});

export const depthCollectionSchema = featureCollectionSchema.extend({
  source: optionalTextSchema,
  surveyYear: surveySchema.shape.surveyYear.default(null),
  datum: optionalTextSchema,
});

export type SourceLake = z.infer<typeof lakeFeatureSchema>;
export type SourceRamp = z.infer<typeof rampFeatureSchema>;
