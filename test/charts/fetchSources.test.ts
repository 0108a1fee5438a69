import fastify, { type FastifyInstance } from "fastify";

import { getLinesBox } from "@/geo/polygon";

import { fetchSources } from "../../charts/fetch/fetchSources";
import { type ChartSources, readSources } from "../../charts/sources/readSources";
import { createZippedShapefile } from "./support/shapefileFixture";
import {
  createDirectoryFactory,
  createSquare,
  getOffsetPosition,
  LAKE_CENTER,
  readDirectoryContent,
} from "./support/sourceFixtures";

const WGS84 = `GEOGCS["GCS_WGS_1984",DATUM["D_WGS_1984",SPHEROID["WGS_1984",6378137.0,298.257223563]],PRIMEM["Greenwich",0.0],UNIT["Degree",0.0174532925199433]]`;
/** EPSG:3087, the state's usual projection. Its origin, 84°W 24°N, is at easting 400,000 m. */
const FLORIDA_ALBERS = `PROJCS["NAD_1983_HARN_Florida_GDL_Albers",GEOGCS["GCS_North_American_1983_HARN",DATUM["D_North_American_1983_HARN",SPHEROID["GRS_1980",6378137.0,298.257222101]],PRIMEM["Greenwich",0.0],UNIT["Degree",0.0174532925199433]],PROJECTION["Albers"],PARAMETER["False_Easting",400000.0],PARAMETER["False_Northing",0.0],PARAMETER["Central_Meridian",-84.0],PARAMETER["Standard_Parallel_1",24.0],PARAMETER["Standard_Parallel_2",31.5],PARAMETER["Latitude_Of_Origin",24.0],UNIT["Meter",1.0]]`;

const SQUARE_SHAPE = { name: "Square Lake", ring: createSquare(LAKE_CENTER, 0.01) };
const CATALOG_LAKE = {
  id: "square-lake",
  name: "Square Lake",
  alternateNames: [],
  bbox: getLinesBox([SQUARE_SHAPE.ring]),
};
const MAX_RECORD_COUNT = 2;

const createDirectory = createDirectoryFactory();
let server: FastifyInstance;
afterEach(() => server.close());

function createRecord(RampID: string, attributes = {}): object {
  return {
    attributes: {
      RampID,
      RampName: "County Park",
      RampType: "Stand Alone Ramp",
      WaterBodyName: "Square Lake",
      AccessType: "Government Owned for General Public Use",
      Status: "Open for Business",
      TotalLanes: 2,
      isFeeRequired: "No",
      Hours: "24 Hours",
      ...attributes,
    },
    geometry: { x: -81.49, y: 28 },
  };
}

function createPager(records: object[]): (offset: number) => object {
  return (offset) => ({
    features: records.slice(offset, offset + MAX_RECORD_COUNT),
    exceededTransferLimit: offset + MAX_RECORD_COUNT < records.length,
  });
}

async function fetchFromMock({
  archive = createZippedShapefile([SQUARE_SHAPE], WGS84),
  getPage = createPager([createRecord("R1")]) as (offset: number) => object | string,
  bbox = CATALOG_LAKE.bbox,
  sourceDirectory = createDirectory(),
}): Promise<ChartSources> {
  server = fastify({ forceCloseConnections: true });
  server.get("/lakes.zip", async () => archive);
  server.get<{ Querystring: { resultOffset: string } }>("/query", async ({ query }) =>
    getPage(Number(query.resultOffset)),
  );
  const origin = await server.listen({ host: "127.0.0.1", port: 0 });
  await fetchSources({
    shorelinesUrl: new URL("/lakes.zip", origin),
    rampsUrl: new URL("/query", origin),
    catalog: [{ ...CATALOG_LAKE, bbox }],
    sourceDirectory,
    reportProgress: () => {},
  });
  return readSources(sourceDirectory);
}

describe("shorelines", () => {
  it("separates a catalogue lake from a distant lake of the same name", async () => {
    const namesake = { name: "Square Lake", ring: createSquare(getOffsetPosition(1), 0.01) };
    const { waterbodies } = await fetchFromMock({
      archive: createZippedShapefile([namesake, SQUARE_SHAPE], WGS84),
    });
    expect(waterbodies).toMatchObject([
      { lakeId: "square-lake", box: [-81.51, 27.99, -81.49, 28.01] },
      { lakeId: null, box: [-80.51, 27.99, -80.49, 28.01] },
    ]);
  });

  it("joins the shapes of one lake", async () => {
    const shapes = [-0.005, 0.005].map((eastDeg) => ({
      ...SQUARE_SHAPE,
      ring: createSquare(getOffsetPosition(eastDeg), 0.004),
    }));
    const { lakes } = await fetchFromMock({ archive: createZippedShapefile(shapes, WGS84) });
    expect(lakes[0]?.shoreline).toHaveLength(2);
  });

  it("converts a projected shapefile to WGS84", async () => {
    const archive = createZippedShapefile(
      [{ ...SQUARE_SHAPE, ring: createSquare([400_000, 0], 1000) }],
      FLORIDA_ALBERS,
    );
    const { waterbodies } = await fetchFromMock({ archive, bbox: [-84.01, 23.99, -83.99, 24.01] });
    // At 24°N, 1 km is 0.00983° of longitude and 0.00903° of latitude.
    const expectedBox = [-84.00983, 23.99097, -83.99017, 24.00903];
    expect(waterbodies[0]?.box).toEqual(expectedBox.map((degrees) => expect.closeTo(degrees, 4)));
  });

  it.each([
    ["has no .prj", createZippedShapefile([SQUARE_SHAPE], null), /lakes\.zip: .*exactly one \.prj/],
    ["has an unreadable .prj", createZippedShapefile([SQUARE_SHAPE], "Albers"), /lakes\.zip: .*Albers/],
    ["is not a ZIP archive", Buffer.from("<html>Moved</html>"), /lakes\.zip: invalid zip/],
    [
      "lacks a catalogue lake",
      createZippedShapefile([{ ...SQUARE_SHAPE, name: "Pond" }], WGS84),
      /for square-lake/,
    ],
  ])("fails if the download %s", async (_, archive, expectedMessage) => {
    await expect(fetchFromMock({ archive })).rejects.toThrow(expectedMessage);
  });
});

describe("ramps", () => {
  it("reads every page when the service caps the page size", async () => {
    const ids = ["R1", "R2", "R3", "R4", "R5"];
    const { ramps } = await fetchFromMock({ getPage: createPager(ids.map((id) => createRecord(id))) });
    expect(ramps.map(({ id }) => id)).toEqual(ids);
  });

  it("keeps lanes, hours and fee", async () => {
    const { ramps } = await fetchFromMock({});
    expect(ramps).toMatchObject([
      { laneCount: 2, hours: "24 Hours", feeRequired: "No", position: [-81.49, 28] },
    ]);
  });

  it.each(["Unknown", " "])("reads the hours %j as missing", async (Hours) => {
    const { ramps } = await fetchFromMock({ getPage: createPager([createRecord("R1", { Hours })]) });
    expect(ramps).toMatchObject([{ hours: null }]);
  });

  it("omits closed and restricted ramps", async () => {
    const records = [
      createRecord("closed", { Status: "Temporarily Closed" }),
      createRecord("restricted", { AccessType: "Government Owned for Restricted Public Use" }),
      createRecord("open"),
    ];
    expect((await fetchFromMock({ getPage: createPager(records) })).ramps).toMatchObject([{ id: "open" }]);
  });

  it.each([
    [
      "reports an error with status 200",
      () => ({ error: { code: 400, message: "Invalid query" } }),
      "ArcGIS error 400: Invalid query",
    ],
    ["answers with status 500", () => new Error("Outage"), "failed: HTTP 500"],
    ["answers with HTML", () => "<html></html>", "invalid JSON"],
    [
      "ignores the offset",
      () => ({ features: [createRecord("R1")], exceededTransferLimit: true }),
      "paging did not advance",
    ],
    ["has no ramps", () => ({ features: [] }), "none of 0 records"],
    [
      "ignores outSR",
      createPager([{ ...createRecord("R1"), geometry: { x: 640_000, y: 440_000 } }]),
      "(R1): geometry",
    ],
  ])("fails if the service %s", async (_, getPage, expectedMessage) => {
    await expect(fetchFromMock({ getPage })).rejects.toThrow(expectedMessage);
  });

  it("keeps the earlier shorelines when the ramps fail", async () => {
    const sourceDirectory = createDirectory({ "lakes.geojson": "earlier" });
    const contentBefore = readDirectoryContent(sourceDirectory);
    await expect(fetchFromMock({ sourceDirectory, getPage: () => new Error("Outage") })).rejects.toThrow();
    expect(readDirectoryContent(sourceDirectory)).toEqual(contentBefore);
  });
});
