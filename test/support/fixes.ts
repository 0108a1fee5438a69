import { getDestination } from "@/geo/bearing";

export const ORIGIN = { lat: 28.21, lon: -81.397 };
export const START_TIME = Date.UTC(2027, 0, 9, 11, 42);

/** An accurate fix `offsetM` north of the origin, `offsetS` after the start. */
export function createFix(offsetS, offsetM, overrides = {}) {
  return {
    ...getDestination(ORIGIN, offsetM, 0),
    time: START_TIME + offsetS * 1000,
    accuracyM: 5,
    speedMs: null,
    headingDeg: null,
    elevationM: null,
    ...overrides,
  };
}
