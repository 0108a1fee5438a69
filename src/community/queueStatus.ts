import type { QueuedReview, RejectionReason } from "./reviewOutbox";
import type { AccountState } from "./sessionManager";

export type QueueStatus =
  RejectionReason | "otherAccount" | "offline" | "needsSignIn" | "sending" | "retrying";

export interface SendConditions {
  account: AccountState;
  isOnline: boolean;
  isSending: boolean;
}

/** Why a queued review is not on the server yet. */
export function getQueueStatus(
  { authorEmail, rejection }: QueuedReview,
  { account, isOnline, isSending }: SendConditions,
): QueueStatus {
  if (authorEmail !== null && authorEmail !== account.email) return "otherAccount";
  if (rejection) return rejection;
  if (!isOnline) return "offline";
  if (account.status !== "signedIn") return "needsSignIn";
  return isSending ? "sending" : "retrying";
}

export function isRejected(status: QueueStatus): boolean {
  return status === "pointRemoved" || status === "refused";
}
