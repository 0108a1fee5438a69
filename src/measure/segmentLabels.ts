import type { Coordinate } from "@/geo/coordinate";
import { projectCoordinate, unprojectPoint } from "@/geo/mercator";
import { getMetersPerPixel } from "@/map/camera";

import type { MeasuredSegment } from "./measurement";

/** Each label is a native view. The panel lists every segment. */
const MAX_LABEL_COUNT = 20;
/** On a shorter segment, the label would hide the points at its ends. */
const MIN_SEGMENT_LENGTH_PX = 64;

export interface SegmentLabel {
  segmentIndex: number;
  coordinate: Coordinate;
  distanceM: number;
}

/** The midpoint of the line as drawn, which is straight in Web Mercator. */
function getMidpoint({ start, end }: MeasuredSegment): Coordinate {
  const [a, b] = [projectCoordinate(start), projectCoordinate(end)];
  return unprojectPoint({ x: (a.x + b.x) / 2, y: (a.y + b.y) / 2 });
}

/** Labels for the latest segments that have room for one at `zoom`. */
export function listSegmentLabels(segments: readonly MeasuredSegment[], zoom: number): SegmentLabel[] {
  return segments
    .map((segment, segmentIndex) => ({
      segmentIndex,
      coordinate: getMidpoint(segment),
      distanceM: segment.distanceM,
    }))
    .filter(
      ({ coordinate, distanceM }) =>
        distanceM / getMetersPerPixel({ center: coordinate, zoom, bearingDeg: 0 }) >= MIN_SEGMENT_LENGTH_PX,
    )
    .slice(-MAX_LABEL_COUNT);
}
