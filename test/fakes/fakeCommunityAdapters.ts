import { NetworkError } from "@/api/httpClient";
import type { Place } from "@/api/searchSchemas";
import type { CommunityAdapters } from "@/community/communityService";
import type { SearchAdapters } from "@/search/searchService";
import type { SystemAdapters } from "@/system/systemAdapters";

import { createFakeCommunityServer, type FakeCommunityServer } from "./fakeCommunityServer";

export const FAKE_PLACES: Place[] = [
  { name: "Orlando, Florida, United States", lat: 28.53834, lon: -81.37924 },
  { name: "Ormond Beach, Florida, United States", lat: 29.28581, lon: -81.05589 },
];

export interface FakeCommunityAdapters extends Pick<CommunityAdapters, "communityApi">, SearchAdapters {
  communityServer: FakeCommunityServer;
}

export function createFakeCommunityAdapters(
  system: Pick<SystemAdapters, "clock" | "isOnline">,
): FakeCommunityAdapters {
  const communityServer = createFakeCommunityServer(system);
  return {
    communityServer,
    communityApi: communityServer.api,
    placeSearch: {
      async searchPlaces(query) {
        if (!system.isOnline.get()) throw new NetworkError("The device is offline");
        return FAKE_PLACES.filter(({ name }) => name.toLowerCase().startsWith(query.toLowerCase()));
      },
    },
  };
}
