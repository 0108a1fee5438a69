import type { LakeAdapters } from "@/lakes/lakeAdapters";
import type { SystemAdapters } from "@/system/systemAdapters";

import { createMapboxPacks } from "./mapboxPacks";

/** Pinned, because a pack holds the style that it was downloaded with. */
const OUTDOORS_STYLE_URL = "mapbox://styles/mapbox/outdoors-v12";
const STREETS_TILE_URL = "https://api.mapbox.com/styles/v1/mapbox/streets-v12/tiles/512/{z}/{x}/{y}@2x";

type Dependencies = Pick<SystemAdapters, "createUuid" | "logError"> & {
  /** The public token that the map uses. */
  mapboxAccessToken: string;
  /** The account to which `npm run charts:publish` uploaded the charts. */
  mapboxAccount: string;
};

export function createLakeAdapters(dependencies: Dependencies): LakeAdapters {
  const { mapboxAccessToken, mapboxAccount } = dependencies;
  return {
    mapPacks: createMapboxPacks({ ...dependencies, styleUrl: OUTDOORS_STYLE_URL }),
    mapResources: {
      mapboxAccount,
      outdoorsStyleUrl: OUTDOORS_STYLE_URL,
      darkStyleUrl: "mapbox://styles/mapbox/dark-v11",
      labelFonts: ["DIN Pro Medium", "Arial Unicode MS Regular"],
      satelliteTiles: { url: "mapbox://mapbox.satellite", tileSize: 256, maxZoom: 19 },
      roadTiles: { url: `${STREETS_TILE_URL}?access_token=${mapboxAccessToken}`, tileSize: 512, maxZoom: 19 },
      // The map finds a tileset in the offline store only by its mapbox:// URL.
      getChartTileUrl: (tilesetId) => `mapbox://${tilesetId}`,
    },
  };
}
