const MS_PER_MINUTE = 60_000;

/** Seven decimals, as stored. `String` would write 0.0000001 with an exponent, which xsd:decimal forbids. */
export function formatDegrees(degrees: number): string {
  return degrees.toFixed(7);
}

/** Returns a function that gives the same instant as `toISOString`, which it calls only once a minute of track. */
export function createTimeFormatter(): (time: number) => string {
  let minuteStart = NaN;
  let minutePrefix = "";

  return (time) => {
    let elapsedMs = time - minuteStart;
    if (!(elapsedMs >= 0 && elapsedMs < MS_PER_MINUTE)) {
      minuteStart = Math.floor(time / MS_PER_MINUTE) * MS_PER_MINUTE;
      minutePrefix = new Date(minuteStart).toISOString().slice(0, -"00.000Z".length);
      elapsedMs = time - minuteStart;
    }
    return `${minutePrefix}${elapsedMs < 10_000 ? "0" : ""}${elapsedMs / 1000}Z`;
  };
}
