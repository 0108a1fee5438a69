const MONTH_NAMES =
  "January February March April May June July August September October November December".split(" ");
const WEEKDAY_NAMES = "Sun Mon Tue Wed Thu Fri Sat".split(" ");

function padTwoDigits(value: number): string {
  return String(value).padStart(2, "0");
}

/** "1:24:08", or "4:08" below an hour. */
export function formatStopwatchTime(durationS: number): string {
  const totalSeconds = Math.max(0, Math.floor(durationS));
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const seconds = padTwoDigits(totalSeconds % 60);
  return hours > 0 ? `${hours}:${padTwoDigits(minutes)}:${seconds}` : `${minutes}:${seconds}`;
}

/** "2 h 33 min", "11 min" or "40 s". */
export function formatDuration(durationS: number): string {
  if (durationS < 60) return `${Math.floor(durationS)} s`;
  const totalMinutes = Math.round(durationS / 60);
  if (totalMinutes < 60) return `${totalMinutes} min`;
  return `${Math.floor(totalMinutes / 60)} h ${padTwoDigits(totalMinutes % 60)} min`;
}

/** "6:42 AM", in local time like the functions below. */
export function formatTimeOfDay(time: number): string {
  const date = new Date(time);
  return `${date.getHours() % 12 || 12}:${padTwoDigits(date.getMinutes())} ${date.getHours() < 12 ? "AM" : "PM"}`;
}

/** "Jan 9". */
export function formatMonthDay(time: number): string {
  const date = new Date(time);
  return `${MONTH_NAMES[date.getMonth()]?.slice(0, 3)} ${date.getDate()}`;
}

/** "Sat, Jan 9". */
export function formatWeekdayDate(time: number): string {
  return `${WEEKDAY_NAMES[new Date(time).getDay()]}, ${formatMonthDay(time)}`;
}

/** "January 2027". */
export function formatMonthYear(time: number): string {
  const date = new Date(time);
  return `${MONTH_NAMES[date.getMonth()]} ${date.getFullYear()}`;
}
