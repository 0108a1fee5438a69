import Flatbush from "flatbush";

import type { BoundingBox } from "@/geo/boundingBox";
import type { Coordinate, LonLat } from "@/geo/coordinate";
import { METERS_PER_DEGREE_LAT, RADIANS_PER_DEGREE } from "@/geo/distance";

/** Indexing runs of segments, not single ones, makes the index this many times smaller and faster to build. */
const SEGMENTS_PER_RUN = 16;

/** Consecutive segments of one line: those between the vertices `startIndex` and `endIndex`. */
export interface SegmentRun<Owner> {
  owner: Owner;
  line: readonly LonLat[];
  startIndex: number;
  endIndex: number;
}

/** Returns at least the runs whose bounds intersect `box`. */
export type SegmentSearch<Owner> = (box: BoundingBox) => readonly SegmentRun<Owner>[];

export function splitIntoRuns<Owner>(owner: Owner, line: readonly LonLat[]): SegmentRun<Owner>[] {
  const runs: SegmentRun<Owner>[] = [];
  for (let startIndex = 0; startIndex < line.length - 1; startIndex += SEGMENTS_PER_RUN) {
    runs.push({
      owner,
      line,
      startIndex,
      endIndex: Math.min(line.length - 1, startIndex + SEGMENTS_PER_RUN),
    });
  }
  return runs;
}

export function indexRuns<Owner>(runs: readonly SegmentRun<Owner>[]): SegmentSearch<Owner> {
  if (runs.length === 0) return () => [];
  const index = new Flatbush(runs.length);
  for (const { line, startIndex, endIndex } of runs) {
    let [minLon, minLat, maxLon, maxLat] = [Infinity, Infinity, -Infinity, -Infinity];
    for (let vertexIndex = startIndex; vertexIndex <= endIndex; vertexIndex++) {
      const vertex = line[vertexIndex]!;
      minLon = Math.min(minLon, vertex[0]);
      minLat = Math.min(minLat, vertex[1]);
      maxLon = Math.max(maxLon, vertex[0]);
      maxLat = Math.max(maxLat, vertex[1]);
    }
    index.add(minLon, minLat, maxLon, maxLat);
  }
  index.finish();
  return (box) => index.search(...box).map((runIndex) => runs[runIndex]!);
}

/** The owners whose rings enclose the position: a ray to the east crosses them an odd number of times. */
export function findEnclosingOwners<Owner>(search: SegmentSearch<Owner>, { lat, lon }: Coordinate): Owner[] {
  const owners = new Set<Owner>();
  for (const { owner, line, startIndex, endIndex } of search([lon, lat, Infinity, lat])) {
    for (let index = startIndex; index < endIndex; index++) {
      const from = line[index]!;
      const to = line[index + 1]!;
      if (from[1] > lat === to[1] > lat) continue;
      const crossingLon = from[0] + ((lat - from[1]) / (to[1] - from[1])) * (to[0] - from[0]);
      if (crossingLon > lon && !owners.delete(owner)) owners.add(owner);
    }
  }
  return [...owners];
}

/** The distance from the origin to a segment, in a plane. */
function getDistanceToSegment(fromX: number, fromY: number, toX: number, toY: number): number {
  const deltaX = toX - fromX;
  const deltaY = toY - fromY;
  const squaredLength = deltaX * deltaX + deltaY * deltaY;
  const projection = squaredLength === 0 ? 0 : -(fromX * deltaX + fromY * deltaY) / squaredLength;
  const fraction = Math.max(0, Math.min(1, projection));
  return Math.sqrt((fromX + fraction * deltaX) ** 2 + (fromY + fraction * deltaY) ** 2);
}

export function findNearestOwner<Owner>(
  search: SegmentSearch<Owner>,
  { lat, lon }: Coordinate,
  radiusM: number,
): Owner | null {
  const lonScale = Math.cos(lat * RADIANS_PER_DEGREE);
  const latRadius = radiusM / METERS_PER_DEGREE_LAT;
  const lonRadius = latRadius / lonScale;
  let nearestOwner: Owner | null = null;
  let nearestDistance = latRadius;

  for (const run of search([lon - lonRadius, lat - latRadius, lon + lonRadius, lat + latRadius])) {
    for (let index = run.startIndex; index < run.endIndex; index++) {
      const from = run.line[index]!;
      const to = run.line[index + 1]!;
      const distance = getDistanceToSegment(
        (from[0] - lon) * lonScale,
        from[1] - lat,
        (to[0] - lon) * lonScale,
        to[1] - lat,
      );
      if (distance < nearestDistance) [nearestOwner, nearestDistance] = [run.owner, distance];
    }
  }
  return nearestOwner;
}
