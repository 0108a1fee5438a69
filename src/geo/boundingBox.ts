import type { Coordinate } from "./coordinate";
import { METERS_PER_DEGREE_LAT, RADIANS_PER_DEGREE } from "./distance";

export type BoundingBox = readonly [minLon: number, minLat: number, maxLon: number, maxLat: number];

/** Returns null when there is no coordinate. */
export function getBoundingBox(coordinates: Iterable<Coordinate>): BoundingBox | null {
  let [minLon, minLat, maxLon, maxLat] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const { lat, lon } of coordinates) {
    if (lon < minLon) minLon = lon;
    if (lat < minLat) minLat = lat;
    if (lon > maxLon) maxLon = lon;
    if (lat > maxLat) maxLat = lat;
  }
  return minLon <= maxLon ? [minLon, minLat, maxLon, maxLat] : null;
}

export function mergeBoxes(a: BoundingBox, b: BoundingBox): BoundingBox {
  return [Math.min(a[0], b[0]), Math.min(a[1], b[1]), Math.max(a[2], b[2]), Math.max(a[3], b[3])];
}

export function getBoxCenter([minLon, minLat, maxLon, maxLat]: BoundingBox): Coordinate {
  return { lat: (minLat + maxLat) / 2, lon: (minLon + maxLon) / 2 };
}

export function padBox(box: BoundingBox, paddingM: number): BoundingBox {
  const latPadding = paddingM / METERS_PER_DEGREE_LAT;
  const lonPadding = latPadding / Math.cos(getBoxCenter(box).lat * RADIANS_PER_DEGREE);
  return [box[0] - lonPadding, box[1] - latPadding, box[2] + lonPadding, box[3] + latPadding];
}

export function containsCoordinate(box: BoundingBox, { lat, lon }: Coordinate): boolean {
  return lon >= box[0] && lat >= box[1] && lon <= box[2] && lat <= box[3];
}

export function containsBox(outer: BoundingBox, inner: BoundingBox): boolean {
  return inner[0] >= outer[0] && inner[1] >= outer[1] && inner[2] <= outer[2] && inner[3] <= outer[3];
}

export function intersectsBox(a: BoundingBox, b: BoundingBox): boolean {
  return a[0] <= b[2] && b[0] <= a[2] && a[1] <= b[3] && b[1] <= a[3];
}
