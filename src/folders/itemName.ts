import { z } from "zod";

export const MAX_NAME_LENGTH = 80;

/** The name of a track, marker or folder. Its length counts code points, as SQLite's `length` does. */
export const itemNameSchema = z
  .string()
  .trim()
  .min(1, "Enter a name.")
  .refine((name) => [...name].length <= MAX_NAME_LENGTH, `Use ${MAX_NAME_LENGTH} characters or fewer.`);
