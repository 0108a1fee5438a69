const DATE_TIME =
  /^\s*(\d{4})(?:-(\d\d?)(?:-(\d\d?)(?:[T ](\d\d?):(\d\d)(?::(\d\d(?:\.\d+)?))?)?)?)?\s*(?:Z|UTC|([+-])(\d\d):?(\d\d)?)?\s*$/i;

const MAX_MEASUREMENT = 1e6;

/** Returns NaN for a missing, blank or non-numeric value. */
export function parseDecimal(text: string | undefined): number {
  const value = Number(text);
  return value === 0 && text?.trim() === "" ? NaN : value;
}

/** For an elevation, depth or speed. Garmin units write 1e25 for an unknown one. */
export function parseOptionalDecimal(text: string | undefined): number | null {
  const value = parseDecimal(text);
  return Math.abs(value) <= MAX_MEASUREMENT ? value : null;
}

/**
 * Parses an XML Schema date or dateTime to epoch milliseconds. A time with no zone is UTC, as GPX specifies, where
 * `Date.parse` would take it as local. Programs write 1970 or year 1 for an unknown time, so those give null.
 */
export function parseTime(text: string | undefined): number | null {
  const match = text ? DATE_TIME.exec(text) : null;
  if (!match) return null;

  const year = Number(match[1]);
  const month = Number(match[2] ?? 1);
  const day = Number(match[3] ?? 1);
  if (year < 1970 || month < 1 || month > 12 || day < 1 || day > 31) return null;

  const offsetMinutes = (match[7] === "-" ? -1 : 1) * (Number(match[8] ?? 0) * 60 + Number(match[9] ?? 0));
  const time =
    Date.UTC(year, month - 1, day, Number(match[4] ?? 0), Number(match[5] ?? 0) - offsetMinutes) +
    Math.round(Number(match[6] ?? 0) * 1000);
  return time > 0 ? time : null;
}
