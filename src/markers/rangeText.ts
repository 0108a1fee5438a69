import { getBearingDeg } from "@/geo/bearing";
import type { Coordinate } from "@/geo/coordinate";
import { getDistanceM } from "@/geo/distance";
import { type DistanceUnit, formatQuantity, toRangeQuantity } from "@/units/measurements";

const COMPASS_POINTS = ["N", "NE", "E", "SE", "S", "SW", "W", "NW"];
/** Any closer, and GPS noise decides the bearing. */
const MIN_BEARING_DISTANCE_M = 5;

/** "0.40 mi away · 318° NW", with the bearing from true north. */
export function describeRange(boat: Coordinate, target: Coordinate, unit: DistanceUnit): string {
  const distanceM = getDistanceM(boat, target);
  if (distanceM < MIN_BEARING_DISTANCE_M) return "You are here";
  const bearingDeg = Math.round(getBearingDeg(boat, target)) % 360;
  const compassPoint = COMPASS_POINTS[Math.round(bearingDeg / 45) % COMPASS_POINTS.length];
  return `${formatQuantity(toRangeQuantity(distanceM, unit))} away · ${bearingDeg}° ${compassPoint}`;
}
