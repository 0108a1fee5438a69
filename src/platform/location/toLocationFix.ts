import type { LocationObject } from "expo-location";
import { Platform } from "react-native";

import type { LocationFix } from "@/location/locationFix";

/** iOS reports an unknown value as a negative number. */
function toKnownValue(value: number | null | undefined): number | null {
  return typeof value === "number" && value >= 0 ? value : null;
}

export function toLocationFix({ coords, timestamp }: LocationObject): LocationFix {
  const hasAltitude = (coords.altitudeAccuracy ?? 0) > 0;
  return {
    time: Math.round(timestamp),
    lat: coords.latitude,
    lon: coords.longitude,
    accuracyM: coords.accuracy ?? 0,
    speedMs: toKnownValue(coords.speed),
    headingDeg: toKnownValue(coords.heading),
    // Android's altitude is ellipsoidal, about 28 m below sea-level elevation in Florida.
    elevationM: Platform.OS === "ios" && hasAltitude ? coords.altitude : null,
  };
}
