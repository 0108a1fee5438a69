import simplify from "simplify-js";

import type { PolygonRings } from "@/api/chartSchemas";
import type { LonLat } from "@/geo/coordinate";
import { getLinesBox } from "@/geo/polygon";

import { roundPosition } from "./roundPosition";

/** Fractions of the lake's extent. A thumbnail is about 40 points wide. */
const TOLERANCE_FRACTION = 1 / 80;
const MIN_RING_FRACTION = 1 / 15;
const OUTLINE_FRACTION_DIGITS = 4;
const MIN_RING_LENGTH = 4;

function getExtentDeg(rings: readonly LonLat[][]): number {
  const [minLon, minLat, maxLon, maxLat] = getLinesBox(rings);
  return Math.max(maxLon - minLon, maxLat - minLat);
}

/** The shoreline for a list thumbnail, without the bends, ponds and islands that are too small to see there. */
export function createOutline(shoreline: readonly PolygonRings[]): PolygonRings[] {
  const extentDeg = getExtentDeg(shoreline.flat());

  function simplifyRing(ring: LonLat[]): LonLat[] {
    const points = ring.map(([x, y]) => ({ x, y }));
    return simplify(points, extentDeg * TOLERANCE_FRACTION).map(({ x, y }) =>
      roundPosition([x, y], OUTLINE_FRACTION_DIGITS),
    );
  }

  function isVisible(ring: LonLat[]): boolean {
    return ring.length >= MIN_RING_LENGTH && getExtentDeg([ring]) >= extentDeg * MIN_RING_FRACTION;
  }

  return shoreline
    .map((polygon) => polygon.map(simplifyRing))
    .filter(([outerRing = []]) => isVisible(outerRing))
    .map((polygon) => polygon.filter(isVisible));
}
