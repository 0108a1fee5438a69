import type { LonLat } from "@/geo/coordinate";
import { getDistanceM } from "@/geo/distance";
import { getDistanceToLinesM, getLinesBox, isInsideRings } from "@/geo/polygon";

import { createSquare } from "../charts/support/sourceFixtures";

describe("isInsideRings", () => {
  const rings = [createSquare([0, 0], 2), createSquare([0, 0], 1)];

  it.each([
    ["between the outer ring and a hole", 1.5, true],
    ["in a hole", 0, false],
    ["outside", 3, false],
  ])("classifies a point %s", (_, lon, expected) => {
    expect(isInsideRings(rings, { lat: 0, lon })).toBe(expected);
  });
});

describe("getDistanceToLinesM", () => {
  const line: LonLat[] = [
    [-81, 28],
    [-81, 28],
    [-81, 28.1],
  ];

  it.each([
    ["the middle of a segment", { lat: 28.05, lon: -81.01 }, { lat: 28.05, lon: -81 }],
    ["the end of a line", { lat: 28.11, lon: -81.01 }, { lat: 28.1, lon: -81 }],
  ])("matches the haversine distance to %s", (_, origin, nearestPoint) => {
    expect(getDistanceToLinesM([line], origin)).toBeCloseTo(getDistanceM(origin, nearestPoint), 0);
  });
});

describe("getLinesBox", () => {
  it("rejects lines without a position", () => {
    expect(() => getLinesBox([[]])).toThrow(RangeError);
  });
});
