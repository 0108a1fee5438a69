import { readdirSync } from "node:fs";

import { fireEvent, screen } from "expo-router/testing-library";

import { loadSmallSample } from "../../dev/simulator/library/loadSmallSample";
import { createSimulatedPhone } from "../../dev/node/simulatedPhone";
import { createFakeCommunityAdapters } from "../fakes/fakeCommunityAdapters";
import { createFakeMapRenderer, renderApp, settleApp } from "../support/renderApp";

const MARINA = { id: "marina-1", type: "marina", name: "Test marina", lat: 28.2, lon: -81.4, summary: "" };
const PHOTO = { content: new Uint8Array([255, 216, 255]), extension: "jpg" };

/** For each route: its URL, and a text that only its loaded screen shows. */
const ROUTES = {
  index: ["/", "Record"],
  menu: ["/menu", "Units, GPS and storage"],
  search: ["/search", "Search"],
  "map-mode": ["/map-mode", "Satellite"],
  "lakes/index": ["/lakes", "Topographic map"],
  "lakes/[id]": ["/lakes/lake-apopka-orange", "Lake Apopka"],
  "regions/[id]": ["/regions/unknown", /region/i],
  "chart-feature": ["/chart-feature?lat=28.2&lon=-81.4&radiusM=20", /chart/i],
  "tracks/index": ["/tracks", "Morning troll"],
  "tracks/[id]": ["/tracks/TRACK_ID", "Top speed"],
  "markers/index": ["/markers", "Hydrilla edge"],
  "markers/[id]": ["/markers/MARKER_ID", "Position"],
  camera: ["/camera?kind=marker&id=MARKER_ID", /camera|photo/i],
  photos: ["/photos?kind=marker&id=MARKER_ID&index=0", "Photo 1 of 1"],
  import: ["/import", "Import"],
  share: ["/share?scope=all", /KMZ/],
  "community/[id]/index": ["/community/marina-1", "Test marina"],
  "community/[id]/review": ["/community/marina-1/review", /review/i],
  "sign-in": ["/sign-in", "Email"],
  account: ["/account", /account/i],
  settings: ["/settings", "Keep screen on"],
  about: ["/about", /1\.0\.0/],
};

async function launchWithData() {
  const phone = createSimulatedPhone();
  const community = createFakeCommunityAdapters(phone.system);
  community.communityServer.points.set(MARINA.id, MARINA);
  Object.assign(phone.adapters, community);
  const services = await phone.launch();
  await loadSmallSample({ ...services.adapters, ...services }, [PHOTO]);
  await phone.runFor(2);
  return services;
}

async function resolveUrl({ database }, url) {
  const track = await database.queryRow("SELECT id FROM tracks");
  const photo = await database.queryRow("SELECT marker_id FROM photos");
  return url.replace("TRACK_ID", track.id).replace("MARKER_ID", photo.marker_id);
}

/** React Native throws for these on a phone, and neither a browser nor the test renderer does. */
function findUnwrappedStrings(node, isInsideText = false) {
  if (typeof node === "string") return isInsideText ? [] : [node];
  const children = Array.isArray(node) ? node : (node?.children ?? []);
  return children.flatMap((child) =>
    findUnwrappedStrings(child, isInsideText || /Text|TSpan/.test(node.type)),
  );
}

beforeEach(() => jest.useRealTimers());

it("has a case for every route file", () => {
  const routeNames = readdirSync("src/app", { recursive: true })
    .filter((fileName) => /^[^_+].*\.tsx$/.test(fileName))
    .map((fileName) => fileName.replace(".tsx", ""));

  expect(routeNames.sort()).toEqual(Object.keys(ROUTES).sort());
});

it.each(Object.entries(ROUTES))("renders %s", async (_name, [url, expectedText]) => {
  const services = await launchWithData();

  await renderApp(services, { initialUrl: await resolveUrl(services, url) });

  expect(screen.getAllByText(expectedText)).not.toHaveLength(0);
  expect(screen.queryByText("Try again")).toBeNull();
  expect(findUnwrappedStrings(screen.toJSON())).toEqual([]);
});

it.each([
  ["Record", "Waiting for GPS"],
  ["Measure", /Tap/],
  ["Anchor", "Test sound"],
])("renders the map screen after a tap on %s", async (label, expectedText) => {
  await renderApp(await launchWithData());

  fireEvent.press(screen.getByLabelText(label));
  await settleApp();

  expect(screen.getByText(expectedText)).toBeTruthy();
  expect(findUnwrappedStrings(screen.toJSON())).toEqual([]);
});

describe("a render error", () => {
  function failToRender() {
    throw new Error("Simulated render failure");
  }

  beforeEach(() => jest.spyOn(console, "error").mockImplementation(() => undefined));
  afterEach(() => jest.mocked(console.error).mockRestore());

  it("in the map leaves Record available", async () => {
    await renderApp(await launchWithData(), {
      renderer: { ...createFakeMapRenderer(), MapView: failToRender },
    });

    expect(screen.getByText("Couldn't show the map")).toBeTruthy();
    expect(screen.getByLabelText("Record")).toBeTruthy();
  });

  it("in a screen shows the failure screen", async () => {
    const services = await launchWithData();
    Object.defineProperty(services.tracks, "countTracks", { get: failToRender });

    await renderApp(services, { initialUrl: "/menu" });

    expect(screen.getByText("Something went wrong on this screen")).toBeTruthy();
  });
});
