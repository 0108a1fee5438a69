import { z } from "zod";

/** The body of every error response. `field` names the invalid input of a 400. */
export const errorBodySchema = z.object({ message: z.string(), field: z.string().optional() });

export type ErrorBody = z.infer<typeof errorBodySchema>;
