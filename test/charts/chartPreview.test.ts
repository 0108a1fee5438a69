import { chartIndexSchema, getTilesetId, type LakeChart, lakeChartSchema } from "@/api/chartSchemas";
import { containsBox, intersectsBox } from "@/geo/boundingBox";
import { type LonLat, toCoordinate } from "@/geo/coordinate";
import { getDistanceToLinesM, getLinesBox, isInsideRings } from "@/geo/polygon";
import { loadLakeCatalog } from "@/lakes/catalog/lakeCatalog";
import { CHART_PALETTES } from "@/map/chartPalette";

import type { TileAddress } from "../../charts/render/tileGrid";
import { createGrid, sampleGrid } from "../../dev/charts/grid";
import { getBaseTileUrl, getChartTileUrl, getOutdoorsStyleUrl } from "../../dev/charts/previewUrls";
import { createSampleSources } from "../../dev/charts/samples/createSampleSources";
import { type ChartPreview, startChartPreview } from "../../dev/charts/startChartPreview";
import {
  createAreaFeature,
  createCollection,
  createDirectoryFactory,
  createSquare,
  LAKE_CENTER,
  SQUARE_LAKE,
} from "./support/sourceFixtures";
import { getColorAt, locatePixel } from "./support/tilePixels";

const TOHO_ID = "lake-tohopekaliga-osceola";
const BOAT_POSITION: LonLat = [-81.39, 28.21];
const BOAT_TILE = locatePixel(BOAT_POSITION, 12).tile;

const createDirectory = createDirectoryFactory();

async function readChart({ chartFiles }: ChartPreview, lakeId: string): Promise<LakeChart> {
  return lakeChartSchema.parse(JSON.parse((await chartFiles.readLakeChart(lakeId)) ?? "null"));
}

function fetchTile(template: string, tile: TileAddress): Promise<Response> {
  return fetch(template.replace(/\{([zxy])\}/g, (_, name: keyof TileAddress) => String(tile[name])));
}

describe("the preview without source data", () => {
  let preview: ChartPreview;
  beforeAll(async () => {
    preview = await startChartPreview();
  });
  afterAll(() => preview.close());

  it("lists every lake as a sample", async () => {
    const { lakes } = chartIndexSchema.parse(JSON.parse((await preview.chartFiles.readIndex()) ?? "null"));
    expect(lakes.filter(({ isSample }) => isSample)).toHaveLength(209);
  });

  it("leaves Lake Marian without a survey", async () => {
    expect((await readChart(preview, "lake-marian-osceola")).survey).toBeNull();
  });

  it.each([-81.39, -81.397])(
    "has 2 km of open water around the simulated boat at longitude %d",
    async (lon) => {
      const rings = (await readChart(preview, TOHO_ID)).shoreline.flat();
      expect(isInsideRings(rings, { lat: 28.21, lon })).toBe(true);
      expect(getDistanceToLinesM(rings, { lat: 28.21, lon })).toBeGreaterThan(2000);
    },
  );

  it("covers water with exactly one depth band, and land with none", async () => {
    const { shoreline, survey } = await readChart(preview, TOHO_ID);
    const excessBandCounts = sampleGrid(createGrid(getLinesBox(shoreline.flat()), 40, 0), (position) => {
      const point = toCoordinate(position);
      const bandCount = survey!.bands.filter(({ polygon }) => isInsideRings(polygon, point)).length;
      return bandCount - Number(isInsideRings(shoreline.flat(), point));
    });
    expect(new Set(excessBandCounts)).toEqual(new Set([0]));
  });

  it("serves chart tiles with depth shading", async () => {
    const template = getChartTileUrl(preview.url, getTilesetId("preview", TOHO_ID));
    const loadTile = async (tile: TileAddress) =>
      new Uint8Array(await (await fetchTile(template, tile)).arrayBuffer());
    expect(CHART_PALETTES.light.depthColors.slice(3)).toContain(
      await getColorAt(loadTile, BOAT_POSITION, 14),
    );
  });

  it.each([
    ["an unknown lake", "no-lake", BOAT_TILE],
    ["a tile outside the world", TOHO_ID, { z: 2, x: 4, y: 0 }],
  ])("answers 404 for %s", async (_, lakeId, tile) => {
    const response = await fetchTile(getChartTileUrl(preview.url, getTilesetId("preview", lakeId)), tile);
    expect(response.status).toBe(404);
  });

  it.each(["satellite", "roads"] as const)("serves %s tiles to other origins", async (baseMap) => {
    const { headers } = await fetchTile(getBaseTileUrl(preview.url, baseMap), BOAT_TILE);
    expect(Object.fromEntries(headers)).toMatchObject({
      "content-type": "image/jpeg",
      "access-control-allow-origin": "*",
    });
  });

  it("serves the vector tiles that its Outdoors style refers to", async () => {
    const style = await (await fetch(getOutdoorsStyleUrl(preview.url, "dark"))).json();
    const response = await fetchTile(style.sources.outdoors.tiles[0], BOAT_TILE);
    expect(await response.text()).toContain("lake");
  });
});

describe("the preview with source data", () => {
  async function readSquareLake(files: object): Promise<LakeChart> {
    const sourceDirectory = createDirectory({ "lakes.geojson": createCollection([SQUARE_LAKE]), ...files });
    const preview = await startChartPreview({ sourceDirectory });
    return readChart(preview, "square-lake").finally(() => preview.close());
  }

  it("marks generated depths as a sample", async () => {
    expect(await readSquareLake({})).toMatchObject({
      isSample: true,
      survey: { source: "Sample depths, not a survey" },
    });
  });

  it("uses a real survey where there is one", async () => {
    const band = createAreaFeature({ minDepthM: 0, maxDepthM: null }, createSquare(LAKE_CENTER, 0.01));
    const chart = await readSquareLake({
      "depths/square-lake.geojson": createCollection([band], { source: "County" }),
    });
    expect(chart).toMatchObject({ isSample: false, survey: { source: "County" } });
  });
});

describe("sample shorelines", () => {
  const { waterbodies } = createSampleSources();

  it("stay within the catalogue's chart bounds", () => {
    const outliers = loadLakeCatalog().filter(
      (lake, index) => !containsBox(lake.chartBounds, waterbodies[index]!.box),
    );
    expect(outliers).toEqual([]);
  });

  it("do not overlap", () => {
    const overlaps = waterbodies.flatMap((lake) =>
      waterbodies
        .filter((other) => other !== lake && intersectsBox(lake.box, other.box))
        .filter((other) =>
          other.shoreline
            .flat(2)
            .some((position) => isInsideRings(lake.shoreline.flat(), toCoordinate(position))),
        )
        .map((other) => [lake.lakeId, other.lakeId]),
    );
    expect(overlaps).toEqual([]);
  });
});
