import { type DistanceUnit, formatQuantity, toDistanceQuantity } from "@/units/measurements";
import { formatDuration, formatMonthDay, formatTimeOfDay, formatWeekdayDate } from "@/units/time";

import type { Track } from "./track";

const UNFINISHED_STATE_LABELS = { recording: "Recording now", paused: "Recording paused" } as const;

/** ", 2025", or "" within the year of `now`. */
function formatOtherYear(time: number, now: number): string {
  const year = new Date(time).getFullYear();
  return year === new Date(now).getFullYear() ? "" : `, ${year}`;
}

/** "Jan 9 · 7.86 mi · 2 h 33 min". Pass null for `now` where a heading already gives the year. */
export function describeTrackRow(track: Track, unit: DistanceUnit, now: number | null): string {
  if (track.state !== "finished") return UNFINISHED_STATE_LABELS[track.state];
  const parts = [
    formatMonthDay(track.date) + formatOtherYear(track.date, now ?? track.date),
    formatQuantity(toDistanceQuantity(track.distanceM, unit)),
    track.durationS === null ? "No times" : formatDuration(track.durationS),
  ];
  return parts.join(" · ");
}

/** "Sat, Jan 9 · 6:42–9:15 AM". */
export function describeTrackPeriod({ date, startedAt, endedAt }: Track, now: number): string {
  const day = formatWeekdayDate(date) + formatOtherYear(date, now);
  if (startedAt === null) return `Imported ${day}`;
  const startTime = formatTimeOfDay(startedAt);
  if (endedAt === null) return `${day} · ${startTime}`;
  if (new Date(startedAt).toDateString() !== new Date(endedAt).toDateString()) {
    return `${day} – ${formatWeekdayDate(endedAt)}${formatOtherYear(endedAt, now)}`;
  }

  const endTime = formatTimeOfDay(endedAt);
  if (startTime === endTime) return `${day} · ${startTime}`;
  const endMeridiem = endTime.slice(endTime.indexOf(" "));
  // A word joiner and no-break spaces move the whole range to the next line on a narrow screen.
  const range = `${startTime.replace(endMeridiem, "")}–\u2060${endTime}`.replaceAll(" ", "\u00A0");
  return `${day} · ${range}`;
}
