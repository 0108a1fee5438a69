import type { Coordinate } from "./coordinate";
import { RADIANS_PER_DEGREE } from "./distance";

const MAX_MERCATOR_LAT = 85.051129;

/** Web Mercator position: x and y run from 0 at the north-west corner of the world to 1. */
export interface WorldPoint {
  x: number;
  y: number;
}

export function projectCoordinate({ lat, lon }: Coordinate): WorldPoint {
  const latRadians = Math.max(-MAX_MERCATOR_LAT, Math.min(MAX_MERCATOR_LAT, lat)) * RADIANS_PER_DEGREE;
  return { x: (lon + 180) / 360, y: 0.5 - Math.asinh(Math.tan(latRadians)) / (2 * Math.PI) };
}

export function unprojectPoint({ x, y }: WorldPoint): Coordinate {
  return { lat: Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) / RADIANS_PER_DEGREE, lon: x * 360 - 180 };
}
