import { getBearingDeg, getDestination } from "@/geo/bearing";
import type { Coordinate } from "@/geo/coordinate";
import { getDistanceM } from "@/geo/distance";
import type { LocationFix } from "@/location/locationFix";

const LAKE_TOHOPEKALIGA: Coordinate = { lat: 28.21, lon: -81.397 };
const ROAMING_RADIUS_M = 1000;
const TURN_LENGTH_M = 420;
const MAX_TURN_DEG_PER_M = 0.55;
const GPS_ACCURACIES_M = { good: 4, fair: 25, weak: 80 };

export const RUNNING_SPEED_MS = 12;

export type GpsQuality = keyof typeof GPS_ACCURACIES_M | "none";

export interface Boat extends Coordinate {
  headingDeg: number;
  speedMs: number;
  /** The boat steers itself in S-turns, and stays on the lake. */
  isRoaming: boolean;
  travelledM: number;
  gpsQuality: GpsQuality;
}

export const INITIAL_BOAT: Boat = {
  ...LAKE_TOHOPEKALIGA,
  headingDeg: 110,
  speedMs: 1.6,
  isRoaming: true,
  travelledM: 0,
  gpsQuality: "good",
};

function getRoamingTurnDegPerM(boat: Boat): number {
  if (getDistanceM(boat, LAKE_TOHOPEKALIGA) < ROAMING_RADIUS_M) {
    return MAX_TURN_DEG_PER_M * Math.cos((Math.PI * boat.travelledM) / TURN_LENGTH_M);
  }
  const offsetDeg = ((getBearingDeg(boat, LAKE_TOHOPEKALIGA) - boat.headingDeg + 540) % 360) - 180;
  return MAX_TURN_DEG_PER_M * Math.sign(offsetDeg);
}

/** The boat one second later. */
export function stepBoat(boat: Boat): Boat {
  const distanceM = boat.speedMs;
  if (distanceM === 0) return boat;
  const turnDeg = boat.isRoaming ? getRoamingTurnDegPerM(boat) * distanceM : 0;
  const headingDeg = (boat.headingDeg + turnDeg + 360) % 360;
  return {
    ...boat,
    ...getDestination(boat, distanceM, headingDeg),
    headingDeg,
    travelledM: boat.travelledM + distanceM,
  };
}

/** Returns null while the boat has no GPS reception. */
export function getBoatFix(
  { lat, lon, speedMs, headingDeg, gpsQuality }: Boat,
  time: number,
): LocationFix | null {
  if (gpsQuality === "none") return null;
  return { time, lat, lon, speedMs, headingDeg, accuracyM: GPS_ACCURACIES_M[gpsQuality], elevationM: null };
}
