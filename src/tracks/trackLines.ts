import simplify from "simplify-js";

import type { LonLat } from "@/geo/coordinate";
import { METERS_PER_DEGREE_LAT, RADIANS_PER_DEGREE } from "@/geo/distance";

import type { SegmentPoint } from "./track";

/** Stored lines have a resolution of about 1 m, which is finer than a phone's GPS. */
const UNITS_PER_DEGREE = 1e5;

/** Splits at each new segment, and at the antimeridian, where a line would be drawn around the world. */
export function splitIntoLines(points: readonly SegmentPoint[]): LonLat[][] {
  const lines: LonLat[][] = [];
  let line: LonLat[] = [];
  let previous: SegmentPoint | undefined;
  for (const point of points) {
    if (point.segmentIndex !== previous?.segmentIndex || Math.abs(point.lon - previous.lon) > 180) {
      line = [];
      lines.push(line);
    }
    line.push([point.lon, point.lat]);
    previous = point;
  }
  return lines;
}

/** GeoJSON requires two positions in a line. */
export function splitIntoDrawableLines(points: readonly SegmentPoint[]): LonLat[][] {
  return splitIntoLines(points).filter((line) => line.length > 1);
}

export function simplifyLine(line: readonly LonLat[], toleranceM: number): LonLat[] {
  const lonScale = Math.cos((line[0]?.[1] ?? 0) * RADIANS_PER_DEGREE);
  const vertices = line.map((position) => ({ x: position[0] * lonScale, y: position[1], position }));
  // simplify-js returns a subset of the objects that it receives.
  const keptVertices = simplify(vertices, toleranceM / METERS_PER_DEGREE_LAT, true) as typeof vertices;
  return keptVertices.map((vertex) => vertex.position);
}

/** Encodes each line as a JSON array of integer differences: about 6 bytes a vertex, read by native `JSON.parse`. */
export function encodeLines(lines: readonly LonLat[][]): string {
  const encodedLines = lines.map((line) => {
    const differences: number[] = [];
    let previousX = 0;
    let previousY = 0;
    for (const position of line) {
      const x = Math.round(position[0] * UNITS_PER_DEGREE);
      const y = Math.round(position[1] * UNITS_PER_DEGREE);
      differences.push(x - previousX, y - previousY);
      previousX = x;
      previousY = y;
    }
    return differences;
  });
  return JSON.stringify(encodedLines);
}

export function decodeLines(encodedLines: string): LonLat[][] {
  return (JSON.parse(encodedLines) as number[][]).map((differences) => {
    const line: LonLat[] = [];
    let x = 0;
    let y = 0;
    for (let index = 0; index < differences.length; index += 2) {
      x += differences[index] ?? 0;
      y += differences[index + 1] ?? 0;
      line.push([x / UNITS_PER_DEGREE, y / UNITS_PER_DEGREE]);
    }
    return line;
  });
}
