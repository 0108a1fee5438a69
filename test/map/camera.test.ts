import fc from "fast-check";

import { centerBetweenInsets, getCameraForBounds, projectToScreen, unprojectFromScreen } from "@/map/camera";
import { getMapRegion } from "@/map/mapRegion";
import { getScale } from "@/map/scale";

const SIZE = { width: 400, height: 800 };
const CAMERA = { center: { lat: 28.2, lon: -81.4 }, zoom: 14, bearingDeg: 0 };

it("unprojects any screen point back to itself", () => {
  const property = fc.property(fc.nat(400), fc.nat(800), fc.nat(359), (x, y, bearingDeg) => {
    const camera = { ...CAMERA, bearingDeg };
    const point = projectToScreen(unprojectFromScreen({ x, y }, camera, SIZE), camera, SIZE);
    expect(point).toEqual({ x: expect.closeTo(x), y: expect.closeTo(y) });
  });
  fc.assert(property, { seed: 1 });
});

it("puts east at the top when the bearing is 90 degrees", () => {
  const point = projectToScreen({ lat: 28.2, lon: -81.39 }, { ...CAMERA, bearingDeg: 90 }, SIZE);
  expect(point.x).toBeCloseTo(200);
  expect(point.y).toBeLessThan(400);
});

it("centres a point in the area above a sheet", () => {
  const camera = centerBetweenInsets(CAMERA, { top: 40, bottom: 500 });
  expect(projectToScreen(CAMERA.center, camera, SIZE).y).toBeCloseTo(170);
});

it("fits a wide box to the width", () => {
  const camera = getCameraForBounds([-81.5, 28.2, -81.3, 28.21], SIZE, 16);
  expect(projectToScreen({ lat: 28.2, lon: -81.5 }, camera, SIZE).x).toBeCloseTo(0);
});

it("fits a box of one point at the maximum zoom", () => {
  expect(getCameraForBounds([-81.4, 28.2, -81.4, 28.2], SIZE, 16).zoom).toBe(16);
});

it("keeps the region during a short pan", () => {
  const region = getMapRegion(null, CAMERA, SIZE);
  expect(getMapRegion(region, { ...CAMERA, center: { lat: 28.201, lon: -81.401 } }, SIZE)).toBe(region);
});

it("replaces the region when the view leaves it", () => {
  const region = getMapRegion(null, CAMERA, SIZE);
  expect(
    getMapRegion(region, { ...CAMERA, center: { lat: 28.3, lon: -81.4 } }, SIZE).bounds[1],
  ).toBeGreaterThan(28.2);
});

it.each([
  [20, "mi", "1 mi"],
  [1, "mi", "200 ft"],
  [5, "km", "500 m"],
  [100, "nm", "5 nm"],
])("labels the scale at %d m a pixel in %s as %s", (metersPerPixel, unit, expectedLabel) => {
  expect(getScale(metersPerPixel, unit).label).toBe(expectedLabel);
});
