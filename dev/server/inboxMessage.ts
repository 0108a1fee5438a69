// The inbox route of the development server. This module also runs in the browser.
import { z } from "zod";

import { CODE_LENGTH } from "@/api/authSchemas";

/** Answers with the received messages, newest first. */
export const INBOX_PATH = "/dev/inbox";

export const inboxMessageSchema = z.object({
  id: z.int(),
  to: z.string(),
  subject: z.string(),
  text: z.string(),
});

export type InboxMessage = z.infer<typeof inboxMessageSchema>;

export function extractSignInCode({ text }: InboxMessage): string | undefined {
  return new RegExp(`\\b\\d{${CODE_LENGTH}}\\b`).exec(text)?.[0];
}

/** Returns the code in the newest message to `email`. */
export function findSignInCode(messages: readonly InboxMessage[], email: string): string {
  const message = messages.find(({ to }) => to === email);
  const code = message && extractSignInCode(message);
  if (!code) throw new Error(`The inbox holds no sign-in code for ${email}`);
  return code;
}
