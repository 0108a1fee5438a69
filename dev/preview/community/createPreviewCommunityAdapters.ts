import { createHttpClient, type HttpClientDependencies } from "@/api/httpClient";
import { createHttpCommunityApi } from "@/community/communityApi";
import type { CommunityAdapters } from "@/community/communityService";
import { createHttpPlaceSearch } from "@/search/placeSearch";
import type { SearchAdapters } from "@/search/searchService";
import { systemClock } from "@/system/clock";

export const SESSION_STORAGE_KEY = "limpkin.secureStore.communitySession";

/** The real HTTP client, with localStorage in place of the keychain. */
export function createPreviewCommunityAdapters({
  serverUrl,
  isOnline,
}: Omit<HttpClientDependencies, "clock">): CommunityAdapters & SearchAdapters {
  // The server answers in real time, so the request timeout must not follow the simulator's time scale.
  const httpClient = createHttpClient({ serverUrl, isOnline, clock: systemClock });

  return {
    communityApi: createHttpCommunityApi(httpClient),
    placeSearch: createHttpPlaceSearch(httpClient),
    sessionStore: {
      readSession: async () => localStorage.getItem(SESSION_STORAGE_KEY),
      writeSession: async (json) => localStorage.setItem(SESSION_STORAGE_KEY, json),
      deleteSession: async () => localStorage.removeItem(SESSION_STORAGE_KEY),
    },
  };
}
