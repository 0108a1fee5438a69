/** iOS rejects a repeating trigger with a shorter interval. */
const MIN_REPEAT_INTERVAL_S = 60;
/** Longer than the notification's sound. */
const FIRST_REPEAT_OFFSET_S = 30;

/** A repeating trigger first fires after one interval, so the interval has to exceed `delayS`. */
export function getRepeatIntervalS(delayS: number): number {
  return Math.max(MIN_REPEAT_INTERVAL_S, delayS + FIRST_REPEAT_OFFSET_S);
}
