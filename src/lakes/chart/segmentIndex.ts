import Flatbush from "flatbush";

import { type BoundingBox, padBox } from "@/geo/boundingBox";
import type { Coordinate, LonLat } from "@/geo/coordinate";
import { getDistanceToLinesM, isInsideRings } from "@/geo/polygon";

/** Indexing runs of segments, not single ones, makes the index this many times smaller and faster to build. */
const SEGMENTS_PER_RUN = 16;

/** Consecutive segments of a line or ring of `owner`. */
export interface SegmentRun<Owner> {
  owner: Owner;
  line: readonly LonLat[];
}

/** Returns at least the runs whose bounds intersect `box`. */
export type SegmentSearch<Owner> = (box: BoundingBox) => readonly SegmentRun<Owner>[];

export function splitIntoRuns<Owner>(owner: Owner, line: readonly LonLat[]): SegmentRun<Owner>[] {
  const runs: SegmentRun<Owner>[] = [];
  for (let startIndex = 0; startIndex < line.length - 1; startIndex += SEGMENTS_PER_RUN) {
    runs.push({ owner, line: line.slice(startIndex, startIndex + SEGMENTS_PER_RUN + 1) });
  }
  return runs;
}

export function indexRuns<Owner>(runs: readonly SegmentRun<Owner>[]): SegmentSearch<Owner> {
  if (runs.length === 0) return () => [];
  const index = new Flatbush(runs.length);
  for (const { line } of runs) {
    const lons = line.map((position) => position[0]);
    const lats = line.map((position) => position[1]);
    index.add(Math.min(...lons), Math.min(...lats), Math.max(...lons), Math.max(...lats));
  }
  index.finish();
  return (box) => index.search(...box).map((runIndex) => runs[runIndex]!);
}

/**
 * The owners whose rings enclose `position`. The even-odd rule counts the crossings of a ray to the east,
 * so only the runs on that ray matter, and each run with an odd count toggles its owner.
 */
export function findEnclosingOwners<Owner>(search: SegmentSearch<Owner>, position: Coordinate): Owner[] {
  const owners = new Set<Owner>();
  for (const { owner, line } of search([position.lon, position.lat, Infinity, position.lat])) {
    if (!isInsideRings([line], position)) continue;
    if (owners.has(owner)) owners.delete(owner);
    else owners.add(owner);
  }
  return [...owners];
}

export function findNearestOwner<Owner>(
  search: SegmentSearch<Owner>,
  position: Coordinate,
  radiusM: number,
): Owner | null {
  const { lat, lon } = position;
  let nearestOwner: Owner | null = null;
  let nearestDistanceM = radiusM;
  for (const { owner, line } of search(padBox([lon, lat, lon, lat], radiusM))) {
    const distanceM = getDistanceToLinesM([line], position);
    if (distanceM < nearestDistanceM) [nearestOwner, nearestDistanceM] = [owner, distanceM];
  }
  return nearestOwner;
}
