import type { Feature } from "geojson";

import type { Survey } from "@/api/chartSchemas";

import { readSources } from "../../charts/sources/readSources";
import {
  createAreaFeature,
  createCollection,
  createDirectoryFactory,
  createFeature,
  createSquare,
  LAKE_CENTER,
  SQUARE_LAKE,
} from "./support/sourceFixtures";

const createDirectory = createDirectoryFactory();
const LAKES = { "lakes.geojson": createCollection([SQUARE_LAKE]) };
const INNER_RING = createSquare(LAKE_CENTER, 0.005);

function loadSurvey(features: Feature[], members = {}): Survey | null {
  const files = { ...LAKES, "depths/square-lake.geojson": createCollection(features, members) };
  const sources = readSources(createDirectory(files));
  return sources.loadSurvey(sources.lakes[0]!);
}

describe("readSources", () => {
  it("names charts:fetch when the lakes file is missing", () => {
    expect(() => readSources(createDirectory())).toThrow(/lakes\.geojson does not exist.*charts:fetch/);
  });

  it("names the file that is not JSON", () => {
    const directory = createDirectory({ ...LAKES, "ramps.geojson": "{" });
    expect(() => readSources(directory)).toThrow(/ramps\.geojson: invalid JSON/);
  });

  it.each([
    ["projected coordinates", createSquare([500_000, 600_000], 100)],
    ["an open ring", INNER_RING.slice(0, -1)],
    ["an empty ring", []],
  ])("names the file and the feature with %s", (_, ring) => {
    const invalidLake = createAreaFeature({ id: "bad-lake", name: "Bad Lake" }, ring);
    const directory = createDirectory({ "lakes.geojson": createCollection([SQUARE_LAKE, invalidLake]) });
    expect(() => readSources(directory)).toThrow(/lakes\.geojson: features\[1\] \(bad-lake\): geometry/);
  });

  it.each(["../lake", "index", "a".repeat(33)])("rejects the lake id %s", (id) => {
    const lakes = createCollection([createAreaFeature({ id, name: "Lake" }, INNER_RING)]);
    expect(() => readSources(createDirectory({ "lakes.geojson": lakes }))).toThrow(/properties\.id/);
  });

  it("rejects a repeated lake id", () => {
    const directory = createDirectory({ "lakes.geojson": createCollection([SQUARE_LAKE, SQUARE_LAKE]) });
    expect(() => readSources(directory)).toThrow(/features\[1\] \(square-lake\).*not unique/);
  });

  it("rejects a depth file that matches no lake", () => {
    const directory = createDirectory({ ...LAKES, "depths/sqare-lake.geojson": createCollection([]) });
    expect(() => readSources(directory)).toThrow('no lake has the id "sqare-lake"');
  });
});

describe("loadSurvey", () => {
  const band = createAreaFeature({ minDepthM: 2, maxDepthM: null }, INNER_RING);

  it("returns null for a lake without a depth file", () => {
    const sources = readSources(createDirectory(LAKES));
    expect(sources.loadSurvey(sources.lakes[0]!)).toBeNull();
  });

  it("keeps the source, year and datum", () => {
    const members = { source: "County survey", surveyYear: 2015, datum: "NAVD88" };
    expect(loadSurvey([band], members)).toMatchObject(members);
  });

  it("shades bands by rank, shallowest first", () => {
    const bands = [30, 0, 1].map((minDepthM) =>
      createAreaFeature({ minDepthM, maxDepthM: null }, INNER_RING),
    );
    expect(loadSurvey(bands)?.bands).toMatchObject([
      { minDepthM: 0, shade: 0 },
      { minDepthM: 1, shade: 0.5 },
      { minDepthM: 30, shade: 1 },
    ]);
  });

  it("makes every second of eight contour levels major", () => {
    const lines = [1, 2, 3, 4, 5, 6, 7, 8].map((depthM) =>
      createFeature({ depthM }, { type: "LineString", coordinates: INNER_RING }),
    );
    const majorContours = loadSurvey(lines)?.contours.filter(({ isMajor }) => isMajor);
    expect(majorContours?.map(({ depthM }) => depthM)).toEqual([2, 4, 6, 8]);
  });

  it("splits a three-dimensional MultiLineString into two-dimensional contours", () => {
    const line = [
      [-81.5, 28, -2],
      [-81.501, 28, -2],
    ];
    const contour = createFeature({ depthM: 2 }, { type: "MultiLineString", coordinates: [line, line] });
    const expectedContour = {
      depthM: 2,
      line: [
        [-81.5, 28],
        [-81.501, 28],
      ],
    };
    expect(loadSurvey([contour])?.contours).toMatchObject([expectedContour, expectedContour]);
  });

  it.each([
    ["a negative depth", { minDepthM: -1, maxDepthM: 2 }],
    ["a reversed range", { minDepthM: 3, maxDepthM: 2 }],
    ["no depth", {}],
  ])("names the band with %s", (_, properties) => {
    expect(() => loadSurvey([band, createAreaFeature(properties, INNER_RING)])).toThrow(
      /square-lake\.geojson: features\[1\]: properties/,
    );
  });

  it("rejects the survey of another lake", () => {
    const distantBand = createAreaFeature(band.properties, createSquare([-82, 29], 0.01));
    expect(() => loadSurvey([distantBand])).toThrow("outside the bounds of square-lake");
  });

  it("rejects a depth file without features", () => {
    expect(() => loadSurvey([])).toThrow("features is empty");
  });
});
