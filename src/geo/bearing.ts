import { computeDestinationPoint, getGreatCircleBearing } from "geolib";

import { type Coordinate, type LonLat, toLonLat } from "./coordinate";
import { EARTH_RADIUS_M } from "./distance";

const CIRCLE_VERTEX_COUNT = 64;

/** Degrees clockwise from true north, from 0 to 360. */
export function getBearingDeg(from: Coordinate, to: Coordinate): number {
  return getGreatCircleBearing(from, to);
}

export function getDestination(start: Coordinate, distanceM: number, bearingDeg: number): Coordinate {
  const { latitude, longitude } = computeDestinationPoint(start, distanceM, bearingDeg, EARTH_RADIUS_M);
  return { lat: latitude, lon: longitude };
}

/** A closed ring for a GeoJSON polygon. */
export function createCircleRing(center: Coordinate, radiusM: number): LonLat[] {
  return Array.from({ length: CIRCLE_VERTEX_COUNT + 1 }, (_, index) =>
    toLonLat(getDestination(center, radiusM, (360 * (index % CIRCLE_VERTEX_COUNT)) / CIRCLE_VERTEX_COUNT)),
  );
}
