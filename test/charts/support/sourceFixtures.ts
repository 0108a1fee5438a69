import { mkdirSync, mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import type { Feature, Geometry } from "geojson";

import type { LonLat } from "@/geo/coordinate";

/** A closed square ring. At this latitude 0.01 degrees is about 1 km. */
export function createSquare([lon, lat]: LonLat, halfWidthDeg: number): LonLat[] {
  const corners = [
    [-1, -1],
    [-1, 1],
    [1, 1],
    [1, -1],
    [-1, -1],
  ] as const;
  return corners.map(([x, y]) => [lon + x * halfWidthDeg, lat + y * halfWidthDeg]);
}

export const LAKE_CENTER: LonLat = [-81.5, 28];

/** The position that is `eastDeg` and `northDeg` from the centre of the fixture lake. */
export function getOffsetPosition(eastDeg: number, northDeg = 0): LonLat {
  return [LAKE_CENTER[0] + eastDeg, LAKE_CENTER[1] + northDeg];
}

export function createFeature(properties: Feature["properties"], geometry: Geometry): Feature {
  return { type: "Feature", properties, geometry };
}

export function createAreaFeature(properties: Feature["properties"], ...rings: LonLat[][]): Feature {
  return createFeature(properties, { type: "Polygon", coordinates: rings });
}

export function createCollection(features: Feature[], members: object = {}): object {
  return { type: "FeatureCollection", ...members, features };
}

export const SQUARE_LAKE = createAreaFeature(
  { id: "square-lake", name: "Square Lake" },
  createSquare(LAKE_CENTER, 0.01),
);

/** Registers a clean-up hook, so call it at the top level of a test file. */
export function createDirectoryFactory(): (files?: Record<string, object | string>) => string {
  const root = mkdtempSync(path.join(tmpdir(), "limpkin-charts-"));
  afterAll(() => rmSync(root, { recursive: true }));
  return (files = {}) => {
    const directory = mkdtempSync(root + path.sep);
    for (const [fileName, content] of Object.entries(files)) {
      const filePath = path.join(directory, fileName);
      mkdirSync(path.dirname(filePath), { recursive: true });
      writeFileSync(filePath, typeof content === "string" ? content : JSON.stringify(content));
    }
    return directory;
  };
}

export function readDirectoryContent(directory: string): Record<string, string> {
  const fileNames = readdirSync(directory);
  return Object.fromEntries(
    fileNames.map((name) => [name, readFileSync(path.join(directory, name), "base64")]),
  );
}
