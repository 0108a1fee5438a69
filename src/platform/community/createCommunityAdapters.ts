import * as SecureStore from "expo-secure-store";

import { createHttpClient, type HttpClientDependencies } from "@/api/httpClient";
import { createHttpCommunityApi } from "@/community/communityApi";
import type { CommunityAdapters } from "@/community/communityService";
import { createHttpPlaceSearch } from "@/search/placeSearch";
import type { SearchAdapters } from "@/search/searchService";

const SESSION_KEY = "communitySession";

export function createCommunityAdapters(system: HttpClientDependencies): CommunityAdapters & SearchAdapters {
  const httpClient = createHttpClient(system);
  // iOS relaunches a recording app while the phone is locked, when the default class is unreadable.
  const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

  return {
    communityApi: createHttpCommunityApi(httpClient),
    placeSearch: createHttpPlaceSearch(httpClient),
    sessionStore: {
      readSession: () => SecureStore.getItemAsync(SESSION_KEY, options),
      writeSession: (json) => SecureStore.setItemAsync(SESSION_KEY, json, options),
      deleteSession: () => SecureStore.deleteItemAsync(SESSION_KEY, options),
    },
  };
}
