import { getQueueStatus, type QueueStatus, type SendConditions } from "@/community/queueStatus";
import type { QueuedReview } from "@/community/reviewOutbox";

const EMAIL = "angler@example.com";
const REVIEW: QueuedReview = {
  id: 1,
  pointId: "p",
  pointName: "P",
  authorEmail: EMAIL,
  rating: 4,
  text: "",
  rejection: null,
};
const ACCOUNT = { status: "signedIn", email: EMAIL, userName: "Angler" } as const;
const SIGNED_OUT = { status: "signedOut", email: null } as const;
const CONDITIONS: SendConditions = { account: ACCOUNT, isOnline: true, isSending: false };

it.each<[string, QueueStatus, Partial<QueuedReview>, Partial<SendConditions>]>([
  ["during a post", "sending", {}, { isSending: true }],
  ["between attempts", "retrying", {}, {}],
  ["with no connection", "offline", {}, { isOnline: false }],
  ["after the session expired", "needsSignIn", {}, { account: { ...ACCOUNT, status: "expired" } }],
  ["written while signed out", "needsSignIn", { authorEmail: null }, { account: SIGNED_OUT }],
  ["whose author signed out", "otherAccount", {}, { account: SIGNED_OUT }],
  ["that was rejected, also offline", "refused", { rejection: "refused" }, { isOnline: false }],
])("a review %s is %s", (_description, expectedStatus, review, conditions) => {
  expect(getQueueStatus({ ...REVIEW, ...review }, { ...CONDITIONS, ...conditions })).toBe(expectedStatus);
});
