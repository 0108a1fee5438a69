import { HttpError, NetworkError } from "@/api/httpClient";
import type { Place } from "@/api/searchSchemas";
import { createSearchService, DEBOUNCE_DELAY_MS } from "@/search/searchService";

import { createSimulatedSystem } from "../../dev/simulator/simulatedSystem";
import { createFakeCommunityAdapters, FAKE_PLACES } from "../fakes/fakeCommunityAdapters";
import { flushPromises } from "../support/flushPromises";

function createTestSearch() {
  const system = createSimulatedSystem();
  const { placeSearch } = createFakeCommunityAdapters(system);
  const search = createSearchService({ ...system, placeSearch });

  async function finishDebounce(): Promise<void> {
    system.clock.advance(DEBOUNCE_DELAY_MS);
    await flushPromises();
  }
  async function runSearch(query: string): Promise<void> {
    search.setQuery(query);
    await finishDebounce();
  }
  return { ...system, search, searchSpy: jest.spyOn(placeSearch, "searchPlaces"), finishDebounce, runSearch };
}

it("sends one request when typing pauses", async () => {
  const { search, searchSpy, clock, runSearch } = createTestSearch();
  search.setQuery("Or");
  clock.advance(DEBOUNCE_DELAY_MS - 1);
  await runSearch("Orl");

  expect(searchSpy.mock.calls).toEqual([["Orl"]]);
  expect(search.results.get()).toEqual({ status: "ready", places: [FAKE_PLACES[0]] });
});

it("sends no request for fewer than 2 characters", async () => {
  const { search, searchSpy, runSearch } = createTestSearch();
  await runSearch(" O ");
  expect([search.results.get().status, searchSpy.mock.calls]).toEqual(["idle", []]);
});

it("ignores a response that arrives after a newer one", async () => {
  const { search, searchSpy, runSearch } = createTestSearch();
  let resolveSlowRequest = (_places: Place[]): void => undefined;
  searchSpy.mockReturnValueOnce(new Promise((resolve) => (resolveSlowRequest = resolve)));
  await runSearch("Or");
  await runSearch("Orl");

  resolveSlowRequest(FAKE_PLACES);
  await flushPromises();
  expect(search.results.get().places).toEqual([FAKE_PLACES[0]]);
});

it("keeps the previous places while the next query loads", async () => {
  const { search, runSearch } = createTestSearch();
  await runSearch("Or");
  search.setQuery("Orl");
  expect(search.results.get()).toEqual({ status: "loading", places: FAKE_PLACES });
});

it("reports offline at once, and searches on reconnection", async () => {
  const { search, isOnline, finishDebounce } = createTestSearch();
  isOnline.set(false);
  search.setQuery("Orlando");
  expect(search.results.get().status).toBe("offline");

  isOnline.set(true);
  await finishDebounce();
  expect(search.results.get().status).toBe("ready");
});

it.each([
  [new NetworkError("timeout"), "offline"],
  [new HttpError(500, "Internal server error"), "failed"],
])("reports %s as %s", async (error, expectedStatus) => {
  const { search, searchSpy, runSearch } = createTestSearch();
  searchSpy.mockRejectedValueOnce(error);
  await runSearch("Orlando");
  expect(search.results.get().status).toBe(expectedStatus);
});
