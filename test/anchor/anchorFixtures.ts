import { getDestination } from "@/geo/bearing";
import type { LocationFix } from "@/location/locationFix";

export const ANCHOR = { lat: 28.2, lon: -81.39 };
export const CIRCLE = { anchor: ANCHOR, radiusM: 30 };

/** A fix `driftM` north of ANCHOR. */
export function createDriftFix(time: number, driftM: number, accuracyM = 5): LocationFix {
  return {
    ...getDestination(ANCHOR, driftM, 0),
    time,
    accuracyM,
    speedMs: 0,
    headingDeg: null,
    elevationM: null,
  };
}
