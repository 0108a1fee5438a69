import type { LocationObject } from "expo-location";

import type { LocationFix } from "@/location/locationFix";

/** iOS reports an unknown value as a negative number. */
function toKnownValue(value: number | null | undefined): number | null {
  return typeof value === "number" && value >= 0 ? value : null;
}

export function toLocationFix({ coords, timestamp }: LocationObject): LocationFix {
  return {
    time: Math.round(timestamp),
    lat: coords.latitude,
    lon: coords.longitude,
    accuracyM: coords.accuracy ?? 0,
    speedMs: toKnownValue(coords.speed),
    headingDeg: toKnownValue(coords.heading),
    // The background task's altitude is ellipsoidal on both platforms: in Florida, about 28 m too low.
    elevationM: null,
  };
}
