import { formatMonthDay } from "@/units/time";

function getPartOfDay(hour: number): string {
  if (hour < 4 || hour >= 21) return "Night";
  if (hour < 12) return "Morning";
  return hour < 17 ? "Afternoon" : "Evening";
}

/** "Morning trip, Jan 9". */
export function getDefaultTrackName(startedAt: number): string {
  return `${getPartOfDay(new Date(startedAt).getHours())} trip, ${formatMonthDay(startedAt)}`;
}
