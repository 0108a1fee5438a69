import type { BoundingBox } from "./boundingBox";
import type { Coordinate } from "./coordinate";
import { getDistanceM } from "./distance";

/** The distance to the nearest point of the box, which is zero inside it. */
export function getDistanceToBoxM(
  position: Coordinate,
  [minLon, minLat, maxLon, maxLat]: BoundingBox,
): number {
  return getDistanceM(position, {
    lat: Math.min(maxLat, Math.max(minLat, position.lat)),
    lon: Math.min(maxLon, Math.max(minLon, position.lon)),
  });
}
