import { parsePointCollection, upsertPoints } from "../../server/points/pointImport";
import { MARINA } from "../fakes/communityFixtures";
import { setUpTestServers } from "../support/testServer";

const { lat, lon, ...properties } = MARINA;
const FEATURE = { type: "Feature", geometry: { type: "Point", coordinates: [lon, lat] }, properties };

const startServer = setUpTestServers();

function parseFeatures(...features: object[]) {
  return parsePointCollection({ type: "FeatureCollection", features });
}

it("reads a point from a feature", () => {
  expect(parseFeatures(FEATURE)).toEqual([MARINA]);
});

it("takes the feature's own id where the properties have none", () => {
  expect(parseFeatures({ ...FEATURE, id: 12, properties: { ...properties, id: undefined } })[0]?.id).toBe(
    "12",
  );
});

it.each([
  ["features[1].id", { properties: { ...properties, id: undefined } }],
  ["features[1].properties.type", { properties: { ...properties, type: "bridge" } }],
  ["features[1].properties.name", { properties: { ...properties, name: " " } }],
  ["features[1].geometry.type", { geometry: { type: "LineString", coordinates: [0, 0] } }],
  ["features[1].geometry.coordinates[1]", { geometry: { type: "Point", coordinates: [28, -181] } }],
])("names the invalid value %s", (expectedPath, changes) => {
  expect(() => parseFeatures(FEATURE, { ...FEATURE, ...changes })).toThrow(expectedPath);
});

it("refuses a repeated id", () => {
  expect(() => parseFeatures(FEATURE, FEATURE)).toThrow(`"${MARINA.id}"`);
});

it("updates an existing point and keeps its reviews", async () => {
  const { database, sendRequest, signIn } = await startServer();
  await upsertPoints(database, [MARINA]);
  const { token } = await signIn("angler@example.com");
  await sendRequest("POST", `/points/${MARINA.id}/reviews`, { token, body: { rating: 5 } });

  await upsertPoints(database, [{ ...MARINA, name: "Renamed" }]);
  expect((await sendRequest("GET", `/points/${MARINA.id}`)).json()).toMatchObject({
    name: "Renamed",
    rating: 5,
  });
});

it("writes more points than one statement can bind", async () => {
  const { database } = await startServer();
  await upsertPoints(
    database,
    Array.from({ length: 11_000 }, (_, index) => ({ ...MARINA, id: `p${index}` })),
  );
  expect(await database.selectFrom("points").select("id").execute()).toHaveLength(11_000);
});
