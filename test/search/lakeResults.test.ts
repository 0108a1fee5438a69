import { loadLakeCatalog } from "@/lakes/catalog/lakeCatalog";
import type { OfflinePack } from "@/lakes/downloads/offlinePack";
import { attachPacks, createListings } from "@/lakes/listing/lakeListings";
import { selectLakeResults } from "@/search/lakeResults";
import type { PlaceResults } from "@/search/searchService";

const PACKS = [
  { lakeId: "lake-tohopekaliga-osceola", state: "complete" },
  { lakeId: "east-lake-tohopekaliga-osceola", state: "downloading" },
  { lakeId: "lake-george-volusia", state: "complete" },
] as OfflinePack[];
const LISTINGS = attachPacks(createListings(loadLakeCatalog(), null), PACKS);
const CENTER = { lat: 28.21, lon: -81.39 };

function selectNames(text: string, status: PlaceResults["status"]) {
  const { kind, listings } = selectLakeResults(LISTINGS, { text, status, center: CENTER });
  return { kind, names: listings.map(({ lake }) => lake.name) };
}

it("suggests the lakes nearest to the map's centre before there is a query", () => {
  expect(selectNames("", "idle").names[0]).toBe("Lake Tohopekaliga");
});

it("lists matching lakes online whether or not they are downloaded", () => {
  expect(selectNames("toho", "loading").names).toEqual(["Lake Tohopekaliga", "East Lake Tohopekaliga"]);
});

it("holds back all but four matches online", () => {
  const results = selectLakeResults(LISTINGS, { text: "polk", status: "ready", center: CENTER });
  expect(results.listings).toHaveLength(4);
  expect(results.remainingListings.length).toBeGreaterThan(0);
});

it("lists only completely downloaded matches offline", () => {
  expect(selectNames("toho", "offline")).toEqual({ kind: "downloadedMatches", names: ["Lake Tohopekaliga"] });
});

it("offers the other downloaded lakes when none matches offline", () => {
  expect(selectNames("Orlando", "offline")).toEqual({
    kind: "downloaded",
    names: ["Lake Tohopekaliga", "Lake George"],
  });
});
