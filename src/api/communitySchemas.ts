import { z } from "zod";

export const POINT_TYPES = ["marina", "anchorage", "hazard", "local"] as const;
export const MAX_POINTS_PER_RESPONSE = 500;
export const REVIEW_PAGE_SIZE = 20;
export const MAX_RATING = 5;
export const MAX_REVIEW_LENGTH = 2000;

export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);

/** Trimmed text that PostgreSQL can store. */
export const storableTextSchema = z
  .string()
  .trim()
  .refine((text) => !text.includes("\0"), "Must not contain a NUL character");

export const pointIdSchema = z
  .string()
  .regex(/^\w[\w.:-]{0,99}$/, "Must be 1 to 100 letters, digits or the characters _ . : -");

export const pointSchema = z.object({
  id: pointIdSchema,
  type: z.enum(POINT_TYPES),
  name: z.string(),
  lat: latitudeSchema,
  lon: longitudeSchema,
  /** The mean of the reviews' ratings, or null without reviews. */
  rating: z.number().nullable(),
  summary: z.string(),
});

export const pointDetailSchema = pointSchema.extend({
  /** `ratingCounts[n]` is the number of reviews with a rating of n + 1. */
  ratingCounts: z.array(z.int()).length(MAX_RATING),
});

export const reviewInputSchema = z.object({
  rating: z.int().min(1).max(MAX_RATING),
  text: storableTextSchema.max(MAX_REVIEW_LENGTH).default(""),
});

export const reviewSchema = z.object({
  id: z.int(),
  userName: z.string(),
  rating: z.int(),
  text: z.string(),
  updatedAt: z.iso.datetime(),
});

export type PointType = (typeof POINT_TYPES)[number];
export type CommunityPoint = z.infer<typeof pointSchema>;
export type PointDetail = z.infer<typeof pointDetailSchema>;
export type ReviewInput = z.infer<typeof reviewInputSchema>;
export type Review = z.infer<typeof reviewSchema>;
