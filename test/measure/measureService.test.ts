import { measureLine } from "@/measure/measurement";
import { createMeasureService } from "@/measure/measureService";

// One minute of latitude is 1,853.25 m on the sphere that the app uses.
const SOUTH = { lat: 28, lon: -81 };
const MIDDLE = { lat: 28 + 1 / 60, lon: -81 };
const NORTH = { lat: 28 + 3 / 60, lon: -81 };

function createServiceWithPoints(points) {
  const measure = createMeasureService();
  for (const point of points) measure.addPoint(point);
  return measure;
}

it("measures each segment and the total", () => {
  const { segments, totalDistanceM } = measureLine([SOUTH, MIDDLE, NORTH]);

  expect(segments.map((segment) => Math.round(segment.distanceM))).toEqual([1853, 3707]);
  expect(totalDistanceM).toBeCloseTo(5559.75, 1);
});

it("gives each segment's bearing from its start", () => {
  expect(measureLine([SOUTH, NORTH, MIDDLE]).segments.map((segment) => segment.bearingDeg)).toEqual([0, 180]);
});

it("has no segment for a single point", () => {
  expect(measureLine([SOUTH])).toEqual({ segments: [], totalDistanceM: 0 });
});

it("removes only the last point", () => {
  const measure = createServiceWithPoints([SOUTH, MIDDLE, NORTH]);

  measure.removeLastPoint();

  expect(measure.state.points).toEqual([SOUTH, MIDDLE]);
});

it("clears every point", () => {
  const measure = createServiceWithPoints([SOUTH, MIDDLE]);

  measure.clearPoints();

  expect(measure.state.points).toEqual([]);
});

it("ignores a repeat of the last point", () => {
  expect(createServiceWithPoints([SOUTH, SOUTH]).state.points).toEqual([SOUTH]);
});
