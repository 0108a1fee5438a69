import { type BoundingBox, getBoundingBox } from "./boundingBox";
import { type Coordinate, type LonLat, toCoordinate } from "./coordinate";
import { METERS_PER_DEGREE_LAT, RADIANS_PER_DEGREE } from "./distance";

type Line = readonly LonLat[];

export function getLinesBox(lines: readonly Line[]): BoundingBox {
  const box = getBoundingBox(lines.flat().map(toCoordinate));
  if (!box) throw new RangeError("lines must contain at least one position");
  return box;
}

/** Even-odd rule, so `rings` may be one polygon with its holes or all the rings of a MultiPolygon. */
export function isInsideRings(rings: readonly Line[], { lat, lon }: Coordinate): boolean {
  let isInside = false;
  for (const ring of rings) {
    for (let index = 1; index < ring.length; index++) {
      const from = ring[index - 1]!;
      const to = ring[index]!;
      if (from[1] > lat === to[1] > lat) continue;
      const crossingLon = from[0] + ((lat - from[1]) / (to[1] - from[1])) * (to[0] - from[0]);
      if (lon < crossingLon) isInside = !isInside;
    }
  }
  return isInside;
}

/** Distance to the nearest segment, on a plane tangent at `origin`: accurate over tens of kilometres. */
export function getDistanceToLinesM(lines: readonly Line[], origin: Coordinate): number {
  const lonScale = Math.cos(origin.lat * RADIANS_PER_DEGREE);
  let minSquaredDistance = Infinity;
  for (const line of lines) {
    for (let index = 1; index < line.length; index++) {
      const from = line[index - 1]!;
      const to = line[index]!;
      const x = (from[0] - origin.lon) * lonScale;
      const y = from[1] - origin.lat;
      const deltaX = (to[0] - from[0]) * lonScale;
      const deltaY = to[1] - from[1];
      const projection = -(x * deltaX + y * deltaY) / (deltaX ** 2 + deltaY ** 2 || 1);
      const fraction = Math.max(0, Math.min(1, projection));
      const squaredDistance = (x + fraction * deltaX) ** 2 + (y + fraction * deltaY) ** 2;
      if (squaredDistance < minSquaredDistance) minSquaredDistance = squaredDistance;
    }
  }
  return Math.sqrt(minSquaredDistance) * METERS_PER_DEGREE_LAT;
}
