import simplify from "simplify-js";

import type { Reader } from "@/database/database";
import { toCoordinate } from "@/geo/coordinate";
import { projectCoordinate } from "@/geo/mercator";

import type { SegmentPoint } from "./track";
import { splitIntoLines } from "./trackLines";
import { readPointsAt } from "./trackPoints";

/** The side of the square that a thumbnail path fills. */
export const THUMBNAIL_SIZE = 100;
const MAX_SAMPLE_COUNT = 200;
const TOLERANCE = 1.5;

/** Reads evenly spaced points, including the first and the last, at a cost that is independent of `pointCount`. */
export function readThumbnailPoints(
  reader: Reader,
  trackKey: number,
  pointCount: number,
): Promise<SegmentPoint[]> {
  const step = (pointCount - 1) / (MAX_SAMPLE_COUNT - 1);
  const sequences = Array.from({ length: MAX_SAMPLE_COUNT }, (_, index) => Math.round(index * step));
  return readPointsAt(reader, trackKey, sequences);
}

/** Returns an SVG path of the track's shape, centred in the thumbnail square. */
export function createThumbnailPath(points: readonly SegmentPoint[]): string {
  const lines = splitIntoLines(points).map((line) => line.map(toCoordinate).map(projectCoordinate));
  const xs = lines.flat().map((point) => point.x);
  const ys = lines.flat().map((point) => point.y);
  const [minX, maxX, minY, maxY] = [Math.min(...xs), Math.max(...xs), Math.min(...ys), Math.max(...ys)];
  const scale = THUMBNAIL_SIZE / (Math.max(maxX - minX, maxY - minY) || 1);

  return lines
    .map((line) => {
      const scaledLine = line.map(({ x, y }) => ({
        x: Math.round(THUMBNAIL_SIZE / 2 + (x - (minX + maxX) / 2) * scale),
        y: Math.round(THUMBNAIL_SIZE / 2 + (y - (minY + maxY) / 2) * scale),
      }));
      const vertices = simplify(scaledLine, TOLERANCE, true).map(({ x, y }) => `${x} ${y}`);
      // "h0" gives a single point a stroke, which a round cap draws as a dot.
      return `M${vertices.join("L")}h0`;
    })
    .join("");
}
