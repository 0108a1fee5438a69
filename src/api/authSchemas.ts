import { z } from "zod";

export const CODE_LENGTH = 6;
export const CODE_LIFETIME_MINUTES = 10;
export const MIN_USER_NAME_LENGTH = 2;
export const MAX_USER_NAME_LENGTH = 40;
const MAX_EMAIL_LENGTH = 254;

export const emailSchema = z.string().trim().toLowerCase().max(MAX_EMAIL_LENGTH).pipe(z.email());

export const codeSchema = z
  .string()
  .regex(new RegExp(`^\\d{${CODE_LENGTH}}$`), `Must be ${CODE_LENGTH} digits`);

export const userNameSchema = z
  .string()
  .trim()
  .min(MIN_USER_NAME_LENGTH)
  .max(MAX_USER_NAME_LENGTH)
  .regex(/^\P{Cc}*$/u, "Must not contain control characters");

export const accountSchema = z.object({ userName: userNameSchema });

export const sessionSchema = z.object({
  token: z.string(),
  userName: z.string(),
  expiresAt: z.iso.datetime(),
});

export type Account = z.infer<typeof accountSchema>;
export type Session = z.infer<typeof sessionSchema>;
