import { NetworkError } from "@/api/httpClient";
import { type Place, placeQuerySchema } from "@/api/searchSchemas";
import { createObservableValue, type WritableValue } from "@/system/observableValue";
import type { ObservableValue, SystemAdapters } from "@/system/systemAdapters";

import type { PlaceSearch } from "./placeSearch";

export const DEBOUNCE_DELAY_MS = 250;

export interface SearchAdapters {
  placeSearch: PlaceSearch;
}

export type SearchDependencies = SearchAdapters & Pick<SystemAdapters, "clock" | "isOnline" | "logError">;

/** While loading, `places` holds the previous answer, so the list does not flash between keystrokes. */
export interface PlaceResults {
  status: "idle" | "loading" | "ready" | "offline" | "failed";
  places: readonly Place[];
}

export interface SearchService {
  results: ObservableValue<PlaceResults>;
  /** The chosen result, which the map labels until it is cleared. */
  selectedPlace: WritableValue<Place | null>;
  /** Searches once typing pauses, and again whenever connectivity changes. An empty query ends the search. */
  setQuery(query: string): void;
  retrySearch(): void;
}

export function createSearchService({
  placeSearch,
  clock,
  isOnline,
  logError,
}: SearchDependencies): SearchService {
  const results = createObservableValue<PlaceResults>({ status: "idle", places: [] });
  let currentQuery: string | undefined;
  let latestSearchId = 0;
  let cancelDebounce: (() => void) | undefined;

  async function fetchResults(query: string): Promise<PlaceResults> {
    try {
      return { status: "ready", places: await placeSearch.searchPlaces(query) };
    } catch (error) {
      if (error instanceof NetworkError) return { status: "offline", places: [] };
      logError("searchPlaces", error);
      return { status: "failed", places: [] };
    }
  }

  function startSearch(): void {
    const query = currentQuery;
    const searchId = ++latestSearchId;
    cancelDebounce?.();
    if (query === undefined) return results.set({ status: "idle", places: [] });
    if (!isOnline.get()) return results.set({ status: "offline", places: [] });

    results.set({ status: "loading", places: results.get().places });
    cancelDebounce = clock.schedule(async () => {
      const fetchedResults = await fetchResults(query);
      if (searchId === latestSearchId) results.set(fetchedResults);
    }, DEBOUNCE_DELAY_MS);
  }

  isOnline.subscribe(startSearch);

  return {
    results,
    selectedPlace: createObservableValue<Place | null>(null),
    setQuery(query) {
      const validQuery = placeQuerySchema.safeParse(query).data;
      if (validQuery === currentQuery) return;
      currentQuery = validQuery;
      startSearch();
    },
    retrySearch: startSearch,
  };
}
