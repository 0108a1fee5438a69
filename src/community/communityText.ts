import { hasStatusCode, NetworkError } from "@/api/httpClient";
import { formatCount } from "@/units/measurements";
import { formatMonthDay } from "@/units/time";

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;
const DAY_MS = 24 * HOUR_MS;

/** "just now", "5 minutes ago", "3 hours ago" or "12 days ago". */
export function formatAge(ageMs: number): string {
  if (ageMs < MINUTE_MS) return "just now";
  if (ageMs < HOUR_MS) return `${formatCount(Math.floor(ageMs / MINUTE_MS), "minute")} ago`;
  if (ageMs < DAY_MS) return `${formatCount(Math.floor(ageMs / HOUR_MS), "hour")} ago`;
  return `${formatCount(Math.floor(ageMs / DAY_MS), "day")} ago`;
}

/** "Jan 9, 2027". */
export function formatReviewDate(isoTime: string): string {
  const date = new Date(isoTime);
  return `${formatMonthDay(date.getTime())}, ${date.getFullYear()}`;
}

export function describeRequestFailure(error: unknown): string {
  if (error instanceof NetworkError) return "This needs a connection. Try again when you have a signal.";
  if (hasStatusCode(error, 401)) return "Your sign-in has expired. Sign in again.";
  if (hasStatusCode(error, 429)) return "That's too many tries for now. Try again in an hour.";
  return "The community service isn't answering. Try again in a few minutes.";
}
