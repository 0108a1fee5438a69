import { getBearingDeg } from "@/geo/bearing";
import type { Coordinate } from "@/geo/coordinate";
import { getDistanceM } from "@/geo/distance";

export interface MeasuredSegment {
  start: Coordinate;
  end: Coordinate;
  distanceM: number;
  bearingDeg: number;
}

export interface Measurement {
  segments: MeasuredSegment[];
  totalDistanceM: number;
}

export function measureLine(points: readonly Coordinate[]): Measurement {
  const segments = points.flatMap((end, index) => {
    const start = points[index - 1];
    if (!start) return [];
    return { start, end, distanceM: getDistanceM(start, end), bearingDeg: getBearingDeg(start, end) };
  });
  return { segments, totalDistanceM: segments.reduce((total, segment) => total + segment.distanceM, 0) };
}
