import { z } from "zod";

/** The body of every error response. `field` names the input that caused it. */
export const errorBodySchema = z.object({ message: z.string(), field: z.string().optional() });

export type ErrorBody = z.infer<typeof errorBodySchema>;
