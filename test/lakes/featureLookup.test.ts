import fc from "fast-check";

import { createCircleRing } from "@/geo/bearing";
import { createFeatureLookup } from "@/lakes/chart/featureLookup";

import { createSquareChart } from "./chartFixtures";

const RADIUS_M = 200;
const findFeature = createFeatureLookup(createSquareChart());

it.each([
  ["the deepest band", -81.05, 28.05, { type: "depthBand", band: { minDepthM: 3.048 } }],
  ["the band around it", -81.09, 28.02, { type: "depthBand", band: { minDepthM: 0 } }],
  ["a contour 30 m away", -81.0703, 28.05, { type: "contour", contour: { depthM: 3.048 } }],
  ["the band 150 m from a contour", -81.0715, 28.05, { type: "depthBand" }],
  ["a ramp on land, from the water", -81.0995, 28.05, { type: "ramp", ramp: { name: "West Ramp" } }],
  ["a marsh over a band", -81.095, 28.095, { type: "marsh" }],
])("finds %s", (_description, lon, lat, expectedFeature) => {
  expect(findFeature({ lon, lat }, RADIUS_M)).toMatchObject(expectedFeature);
});

it.each([
  ["outside the shoreline", -81.2, 28.05],
  ["on an island that the survey covers", -81.015, 28.015],
])("finds nothing %s", (_description, lon, lat) => {
  expect(findFeature({ lon, lat }, RADIUS_M)).toBeNull();
});

it("gives no depth for a lake without a survey", () => {
  const findUnsurveyedFeature = createFeatureLookup(createSquareChart({ survey: null, ramps: [] }));

  expect(findUnsurveyedFeature({ lon: -81.05, lat: 28.05 }, RADIUS_M)).toEqual({ type: "water" });
});

it("agrees with a full scan", () => {
  const rings = [5000, 3500, 2000, 500].map((radiusM) =>
    createCircleRing({ lon: -81.05, lat: 28.05 }, radiusM),
  );
  const bands = rings.map((_ring, index) => ({
    minDepthM: index,
    maxDepthM: index + 1,
    shade: 0,
    polygon: rings.slice(index, index + 2),
  }));
  const contours = rings.map((line, depthM) => ({ depthM, isMajor: true, line }));
  const survey = { source: null, surveyYear: null, datum: null, bands, contours };
  const chart = createSquareChart({ shoreline: [rings.slice(0, 1)], survey });
  const findIndexed = createFeatureLookup(chart);
  const findByScan = createFeatureLookup(chart, (runs) => () => runs);
  const offsetArbitrary = fc.integer({ min: -600, max: 600 }).map((value) => value / 10_000);

  fc.assert(
    fc.property(offsetArbitrary, offsetArbitrary, (lonOffset, latOffset) => {
      const position = { lon: -81.05 + lonOffset, lat: 28.05 + latOffset };
      expect(findIndexed(position, RADIUS_M)).toEqual(findByScan(position, RADIUS_M));
    }),
    { seed: 3, numRuns: 1000 },
  );
});
