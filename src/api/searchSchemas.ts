import { z } from "zod";

import { latitudeSchema, longitudeSchema } from "./communitySchemas";

export const MIN_QUERY_LENGTH = 2;
export const MAX_QUERY_LENGTH = 120;
export const MAX_PLACE_RESULTS = 10;

export const placeQuerySchema = z.string().trim().min(MIN_QUERY_LENGTH).max(MAX_QUERY_LENGTH);

/** `name` reads "Orlando, Florida, United States". */
export const placeSchema = z.object({ name: z.string(), lat: latitudeSchema, lon: longitudeSchema });

export type Place = z.infer<typeof placeSchema>;
