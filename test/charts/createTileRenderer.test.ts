import type { LakeChart, Survey } from "@/api/chartSchemas";
import { type LonLat, toLonLat } from "@/geo/coordinate";
import { unprojectPoint } from "@/geo/mercator";
import { CHART_PALETTES } from "@/map/chartPalette";

import { getChartScale } from "../../charts/render/chartScales";
import { createTileRenderer, type TileRenderer } from "../../charts/render/createTileRenderer";
import { createWaterbody, type Waterbody } from "../../charts/sources/readSources";
import { createSquare, getOffsetPosition, LAKE_CENTER } from "./support/sourceFixtures";
import { decodeRows, getColorAt, locatePixel, TRANSPARENT } from "./support/tilePixels";

const PALETTE = CHART_PALETTES.light;
const SHORE_RING = createSquare(LAKE_CENTER, 0.05);
const WATER_POSITION = getOffsetPosition(0.03, 0.03);

function createRenderer(overrides: Partial<LakeChart> = {}, waterbodies: Waterbody[] = []): TileRenderer {
  const chart: LakeChart = {
    id: "square-lake",
    name: "Square Lake",
    chartBounds: [-81.56, 27.94, -81.44, 28.06],
    isSample: false,
    labelPosition: LAKE_CENTER,
    shoreline: [[SHORE_RING]],
    marshes: [],
    ramps: [],
    survey: null,
    ...overrides,
  };
  return createTileRenderer(chart, waterbodies);
}

function createSurvey(content: Partial<Survey>): Survey {
  return { source: null, surveyYear: null, datum: null, bands: [], contours: [], ...content };
}

describe("colours", () => {
  it("fills a lake without a survey with one water colour", async () => {
    const { tile } = locatePixel(WATER_POSITION, 14);
    expect(new Set(decodeRows(await createRenderer()(tile)).flat())).toEqual(new Set([PALETTE.water]));
  });

  it("fills an island with the land colour", async () => {
    const render = createRenderer({ shoreline: [[SHORE_RING, createSquare(WATER_POSITION, 0.005)]] });
    expect(await getColorAt(render, WATER_POSITION, 14)).toBe(PALETTE.land);
  });

  it("fills marsh with the marsh colour", async () => {
    const render = createRenderer({ marshes: [[createSquare(WATER_POSITION, 0.005)]] });
    expect(await getColorAt(render, WATER_POSITION, 12)).toBe(PALETTE.marsh);
  });

  const bands = [{ minDepthM: 9, maxDepthM: null, shade: 1, polygon: [createSquare(WATER_POSITION, 0.005)] }];

  it("fills the deepest band with the last depth colour", async () => {
    const render = createRenderer({ survey: createSurvey({ bands }) });
    expect(await getColorAt(render, WATER_POSITION, 14)).toBe(PALETTE.depthColors.at(-1));
  });

  it("fills a gap in a survey with the shallowest colour", async () => {
    const render = createRenderer({ survey: createSurvey({ bands }) });
    expect(await getColorAt(render, getOffsetPosition(-0.03), 14)).toBe(PALETTE.depthColors[0]);
  });
});

describe("overlap", () => {
  const fringePosition = getOffsetPosition(0.0502);

  it("leaves the base map visible away from the shore", async () => {
    expect(await getColorAt(createRenderer(), getOffsetPosition(0.052), 14)).toBe(TRANSPARENT);
  });

  it("paints a fringe of land along the shore", async () => {
    expect(await getColorAt(createRenderer(), fringePosition, 14)).not.toBe(TRANSPARENT);
  });

  it("paints no fringe over an adjacent lake", async () => {
    const neighbor = createWaterbody("east-lake", [[createSquare(getOffsetPosition(0.06), 0.01)]]);
    expect(await getColorAt(createRenderer({}, [neighbor]), fringePosition, 14)).toBe(TRANSPARENT);
  });

  it("paints no land over a lake on an island", async () => {
    const pond = createWaterbody(null, [[createSquare(WATER_POSITION, 0.002)]]);
    const render = createRenderer({ shoreline: [[SHORE_RING, createSquare(WATER_POSITION, 0.005)]] }, [pond]);
    expect(await getColorAt(render, WATER_POSITION, 14)).toBe(TRANSPARENT);
  });
});

describe("tile edges", () => {
  it("continues a straight shore from one tile into the next without a seam", async () => {
    const render = createRenderer();
    const { tile } = locatePixel(getOffsetPosition(0, 0.05), 14);
    const westRows = decodeRows(await render(tile));
    const eastRows = decodeRows(await render({ ...tile, x: tile.x + 1 }));
    expect(westRows.map((row) => row.at(-1))).toContain(PALETTE.shoreline);
    expect(eastRows.map((row) => row[0])).toEqual(westRows.map((row) => row.at(-1)));
  });

  it("draws a name at a tile corner on all four tiles", async () => {
    const { x, y, z } = locatePixel(LAKE_CENTER, 14).tile;
    const render = createRenderer({
      labelPosition: toLonLat(unprojectPoint({ x: x / 2 ** z, y: y / 2 ** z })),
    });
    for (const tile of [
      { x, y },
      { x: x - 1, y },
      { x, y: y - 1 },
      { x: x - 1, y: y - 1 },
    ]) {
      expect(decodeRows(await render({ ...tile, z })).flat()).toContain(PALETTE.label);
    }
  });

  it("omits a name that does not fit in the lake", async () => {
    const render = createRenderer({ shoreline: [[createSquare(LAKE_CENTER, 0.001)]] });
    expect(decodeRows(await render(locatePixel(LAKE_CENTER, 14).tile)).flat()).not.toContain(PALETTE.label);
  });
});

describe("scales", () => {
  it.each([
    [10, "overview"],
    [11, "general"],
    [13, "general"],
    [14, "detail"],
  ])("uses at zoom %i the %s scale", (zoom, name) => {
    expect(getChartScale(zoom).name).toBe(name);
  });

  const contours = [1, 2].map((depthM) => ({
    depthM,
    isMajor: depthM === 2,
    line: [getOffsetPosition(depthM / 200, 0.02), getOffsetPosition(depthM / 200, 0.04)] as LonLat[],
  }));

  it.each([
    [10, [false, false]],
    [12, [false, true]],
    [14, [true, true]],
  ])("draws at zoom %i the minor and major contours: %j", async (zoom, expected) => {
    const render = createRenderer({ survey: createSurvey({ contours }) });
    const colors = await Promise.all(
      [1, 2].map((depthM) => getColorAt(render, getOffsetPosition(depthM / 200, 0.03), zoom)),
    );
    expect(colors.map((color) => color !== PALETTE.depthColors[0])).toEqual(expected);
  });
});
