import { spawnSync } from "node:child_process";
import { readdirSync, readFileSync, statSync } from "node:fs";
import path from "node:path";

import { Database } from "node-sqlite3-wasm";

import { type ChartIndexEntry, lakeChartSchema } from "@/api/chartSchemas";
import { loadLakeCatalog } from "@/lakes/catalog/lakeCatalog";
import { CHART_PALETTES } from "@/map/chartPalette";

import { buildCharts } from "../../charts/build/buildCharts";
import { getMbtilesPath, readIndexEntries } from "../../charts/build/chartOutput";
import { formatCatalog } from "../../charts/build/formatCatalog";
import { replaceFiles } from "../../charts/build/replaceFiles";
import type { TileAddress } from "../../charts/render/tileGrid";
import { readSources } from "../../charts/sources/readSources";
import {
  createAreaFeature,
  createCollection,
  createDirectoryFactory,
  createSquare,
  getOffsetPosition,
  LAKE_CENTER,
  readDirectoryContent,
  SQUARE_LAKE,
} from "./support/sourceFixtures";
import { getColorAt } from "./support/tilePixels";

const createDirectory = createDirectoryFactory();
const EAST_LAKE = createAreaFeature(
  { id: "east-lake", name: "East Lake" },
  createSquare(getOffsetPosition(0.02), 0.005),
);
const LAKES = { "lakes.geojson": createCollection([SQUARE_LAKE, EAST_LAKE]) };

function buildFixture(outputDirectory: string, lakeIds?: string[], files = {}): Promise<ChartIndexEntry[]> {
  const sources = readSources(createDirectory({ ...LAKES, ...files }));
  return buildCharts({ sources, outputDirectory, lakeIds, reportProgress: () => {} });
}

function createDepthFile(minDepthM: number): object {
  const band = createAreaFeature({ minDepthM, maxDepthM: null }, createSquare(LAKE_CENTER, 0.005));
  return { "depths/square-lake.geojson": createCollection([band]) };
}

describe("a built chart", () => {
  const outputDirectory = createDirectory();
  const featureFilePath = path.join(outputDirectory, "square-lake.json");
  let database: Database;

  beforeAll(async () => {
    await buildFixture(outputDirectory);
    database = new Database(getMbtilesPath(outputDirectory, "square-lake"), { readOnly: true });
  });
  afterAll(() => database.close());

  it("stores tiles with rows counted from the south", async () => {
    async function loadTile({ z, x, y }: TileAddress): Promise<Uint8Array> {
      const sql = "SELECT tile_data FROM tiles WHERE zoom_level = ? AND tile_column = ? AND tile_row = ?";
      return database.get(sql, [z, x, 2 ** z - 1 - y])?.tile_data as Uint8Array;
    }
    expect(await getColorAt(loadTile, getOffsetPosition(0.007, 0.007), 14)).toBe(CHART_PALETTES.light.water);
  });

  it("has tiles at every zoom from 6 to 14", () => {
    const zooms = database
      .all("SELECT DISTINCT zoom_level FROM tiles ORDER BY 1")
      .map((row) => row.zoom_level);
    expect(zooms).toEqual([6, 7, 8, 9, 10, 11, 12, 13, 14]);
  });

  it("has the metadata that MBTiles requires", () => {
    const metadata = Object.fromEntries(
      database.all("SELECT name, value FROM metadata").map((row) => [row.name, row.value]),
    );
    expect(metadata).toMatchObject({
      name: "Square Lake",
      format: "png",
      bounds: "-81.5202,27.981,-81.4798,28.019",
    });
  });

  it("has a feature file that the app's schema accepts", () => {
    const chart = lakeChartSchema.parse(JSON.parse(readFileSync(featureFilePath, "utf8")));
    expect(chart).toMatchObject({ id: "square-lake", survey: null, isSample: false });
  });

  it("is listed with the size of its tiles and feature file", () => {
    const tileBytes = Number(database.get("SELECT sum(length(tile_data)) AS total FROM tiles")?.total);
    expect(readIndexEntries(outputDirectory)[0]?.sizeBytes).toBe(tileBytes + statSync(featureFilePath).size);
  });
});

describe("rebuilding", () => {
  it("updates the selected lake and keeps the others in the index", async () => {
    const outputDirectory = createDirectory();
    await buildFixture(outputDirectory);
    await buildFixture(outputDirectory, ["square-lake"], createDepthFile(2));
    expect(readIndexEntries(outputDirectory)).toMatchObject([
      { id: "east-lake", hasSurvey: false },
      { id: "square-lake", hasSurvey: true },
    ]);
  });

  it("leaves earlier output intact when a depth file is invalid", async () => {
    const outputDirectory = createDirectory();
    await buildFixture(outputDirectory);
    const contentBefore = readDirectoryContent(outputDirectory);
    await expect(buildFixture(outputDirectory, undefined, createDepthFile(-1))).rejects.toThrow("minDepthM");
    expect(readDirectoryContent(outputDirectory)).toEqual(contentBefore);
  });

  it("removes its staging directory when writing fails", async () => {
    const directory = createDirectory();
    await expect(replaceFiles(directory, () => Promise.reject(new Error("ENOSPC")))).rejects.toThrow(
      "ENOSPC",
    );
    expect(readdirSync(directory)).toEqual([]);
  });
});

describe("charts:build", () => {
  function runBuild(lakeId: string, outputDirectory: string) {
    const commandArguments = [
      "run",
      "-s",
      "charts:build",
      "--",
      "--lake",
      lakeId,
      "--output-directory",
      outputDirectory,
    ];
    const env = { ...process.env, CHART_SOURCE_DIR: createDirectory(LAKES) };
    return spawnSync("npm", commandArguments, { env, encoding: "utf8" });
  }

  it("writes ID.mbtiles and ID.json, and prints progress", () => {
    const outputDirectory = createDirectory();
    expect(runBuild("east-lake", outputDirectory).stdout).toContain("[1/1] east-lake");
    expect(readdirSync(outputDirectory).sort()).toEqual([
      "east-lake.json",
      "east-lake.mbtiles",
      "index.json",
    ]);
  });

  it("exits with status 1 for an unknown lake", () => {
    expect(runBuild("no-lake", createDirectory())).toMatchObject({
      status: 1,
      stderr: expect.stringContaining('lakes.geojson has no lake with the id "no-lake"'),
    });
  });
});

describe("formatCatalog", () => {
  it("replaces the measurements of the built lakes only", () => {
    const [builtLake, otherLake] = loadLakeCatalog();
    const measurements = { sizeBytes: 123, chartBounds: [-82, 26, -80, 28] as const };
    const entry = { id: builtLake!.id, outline: [], hasSurvey: false, isSample: false, ...measurements };
    expect(JSON.parse(formatCatalog([builtLake!, otherLake!], [entry]))).toEqual([
      { ...builtLake, ...measurements },
      otherLake,
    ]);
  });
});
