const MS_PER_MINUTE = 60_000;

/**
 * Returns a function that writes a time in ISO 8601 between `startTag` and `endTag`. It is several times faster than
 * `toISOString` on a track, because it formats each minute and each offset within a minute only once.
 */
export function createTimeFormatter(startTag = "", endTag = ""): (time: number) => string {
  const suffixes = new Map<number, string>();
  let minuteStart = NaN;
  let prefix = "";

  return (time) => {
    const offsetMs = time % MS_PER_MINUTE;
    if (time - offsetMs !== minuteStart) {
      minuteStart = time - offsetMs;
      prefix = [startTag, new Date(minuteStart).toISOString().slice(0, -"00.000Z".length)].join("");
    }
    let suffix = suffixes.get(offsetMs);
    if (suffix === undefined) {
      suffix = [offsetMs < 10_000 ? "0" : "", offsetMs / 1000, "Z", endTag].join("");
      suffixes.set(offsetMs, suffix);
    }
    return prefix + suffix;
  };
}
