import { CORNERS, getFrameBounds, moveCorner } from "@/lakes/regionFrame";

const TOP_LEFT = CORNERS[0]!;
const FRAME = { left: 100, top: 100, right: 300, bottom: 300 };
const LIMITS = { left: 10, top: 20, right: 390, bottom: 500 };

it.each([
  ["to the finger", { x: 50, y: 150 }, { left: 50, top: 150 }],
  ["no further than the limits", { x: -40, y: 0 }, { left: 10, top: 20 }],
  ["short of the opposite corner", { x: 400, y: 400 }, { left: 228, top: 228 }],
])("moves a corner %s", (_description, point, expectedEdges) => {
  expect(moveCorner(FRAME, TOP_LEFT, point, LIMITS)).toEqual({ ...FRAME, ...expectedEdges });
});

it("covers the whole frame on a rotated map", () => {
  function getWidth(bearingDeg: number): number {
    const camera = { center: { lat: 28, lon: -81 }, zoom: 10, bearingDeg };
    const [west, , east] = getFrameBounds(FRAME, camera, { width: 400, height: 400 });
    return east - west;
  }

  expect(getWidth(45) / getWidth(0)).toBeCloseTo(Math.SQRT2);
});
