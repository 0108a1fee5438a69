import { getBearingDeg } from "@/geo/bearing";
import { getDistanceM } from "@/geo/distance";

import type { LocationFix } from "./locationFix";

/** Receivers at rest report up to about this much. */
const REST_SPEED_MS = 0.2;

export interface Motion {
  speedMs: number;
  /** Null at rest, where a receiver's heading is noise. */
  headingDeg: number | null;
}

const AT_REST: Motion = { speedMs: 0, headingDeg: null };

/** Takes the receiver's values, or else derives them from `earlierFix`. Android reports an unknown speed as 0. */
export function getMotion(fix: LocationFix, earlierFix: LocationFix): Motion {
  if (fix.speedMs !== null && fix.speedMs > 0) {
    if (fix.speedMs < REST_SPEED_MS) return AT_REST;
    return { speedMs: fix.speedMs, headingDeg: fix.headingDeg ?? getBearingDeg(earlierFix, fix) };
  }

  const distanceM = getDistanceM(earlierFix, fix);
  if (distanceM <= Math.max(fix.accuracyM, earlierFix.accuracyM)) return AT_REST;
  return {
    speedMs: distanceM / ((fix.time - earlierFix.time) / 1000),
    headingDeg: getBearingDeg(earlierFix, fix),
  };
}
