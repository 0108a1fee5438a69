import type { ChartIndexEntry } from "@/api/chartSchemas";
import { loadLakeCatalog } from "@/lakes/catalog/lakeCatalog";
import { createListings } from "@/lakes/listing/lakeListings";
import { sortByDistance, sortByName } from "@/lakes/listing/lakeOrder";
import { filterLakes } from "@/lakes/listing/lakeSearch";

import { createTestPhone, KISSIMMEE, launchLakeApp, TOHO } from "./lakeTestApp";

const listings = createListings(loadLakeCatalog(), null);

function searchNames(text: string): string[] {
  return filterLakes(listings, text).map(({ lake }) => lake.name);
}

afterEach(() => jest.restoreAllMocks());

describe("search", () => {
  it.each([
    ["the start of a name", "okeech", "Lake Okeechobee"],
    ["another name", "west lake toho", "Lake Tohopekaliga"],
    ["words in another order and case", "APOPKA lake", "Lake Apopka"],
    ["a name ahead of a county of that name", "orange", "Orange Lake"],
  ])("finds %s", (_description, text, expectedName) => {
    expect(searchNames(text)[0]).toBe(expectedName);
  });

  it("finds a lake by a county that it is not filed under", () => {
    expect(searchNames("glades")).toContain("Lake Okeechobee");
  });

  it("reads 'Lake County' as the county", () => {
    const expectedListings = listings.filter(({ lake }) => lake.counties.includes("Lake"));

    expect(filterLakes(listings, "Lake County")).toEqual(expectedListings);
  });

  it("tells lakes of one name apart by county", () => {
    expect(filterLakes(listings, "jackson, leon")).toMatchObject([
      { lake: { name: "Lake Jackson", county: "Leon" } },
    ]);
  });

  it("returns every lake for blank text", () => {
    expect(searchNames("  ")).toHaveLength(209);
  });

  it("treats pattern characters as text", () => {
    expect(searchNames("[a-z]*")).toEqual([]);
  });
});

describe("order", () => {
  it("puts a large lake first from its own shore", () => {
    expect(sortByDistance(listings, { lat: 27.2, lon: -80.83 })[0]?.lake.name).toBe("Lake Okeechobee");
  });

  it("sorts by name without the leading 'Lake'", () => {
    const names = ["Lake Apopka", "Cypress Lake", "Lake George", "Orange Lake"];
    const sortedListings = sortByName(listings.filter(({ lake }) => names.includes(lake.name)));

    expect([...new Set(sortedListings.map(({ lake }) => lake.name))]).toEqual(names);
  });
});

describe("chart index", () => {
  const indexEntry: ChartIndexEntry = {
    id: TOHO,
    sizeBytes: 1234,
    chartBounds: [-81.5, 28.1, -81.3, 28.3],
    outline: [],
    hasSurvey: true,
    isSample: false,
  };

  async function createPhoneWithIndex() {
    const phone = await createTestPhone();
    phone.server.index = { lakes: [indexEntry] };
    return phone;
  }

  it("overrides the catalogue's size", async () => {
    const app = await (await createPhoneWithIndex()).launchApp();

    expect(app.getListing(TOHO).lake.sizeBytes).toBe(1234);
  });

  it("is cached for a launch without a network", async () => {
    const phone = await createPhoneWithIndex();
    await phone.launchApp();
    const offlineApp = await phone.launchApp({ isOnline: false });

    expect(offlineApp.getListing(TOHO).indexEntry).toEqual(indexEntry);
  });

  it("is fetched when the network returns", async () => {
    const app = await (await createPhoneWithIndex()).launchApp({ isOnline: false });
    app.system.isOnline.set(true);
    await app.advanceSteps(0);

    expect(app.getListing(TOHO).indexEntry).toEqual(indexEntry);
  });
});

it("keeps the listings of other lakes while one downloads", async () => {
  const app = await launchLakeApp();
  const otherListing = app.getListing(KISSIMMEE);
  await app.downloadLake(TOHO);

  expect(app.getListing(KISSIMMEE)).toBe(otherListing);
});
