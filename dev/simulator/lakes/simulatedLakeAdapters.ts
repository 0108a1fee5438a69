import type { LakeAdapters } from "@/lakes/lakeAdapters";
import { createObservableValue, type WritableValue } from "@/system/observableValue";
import type { SystemAdapters } from "@/system/systemAdapters";

import { getBaseTileUrl, getChartTileUrl, getOutdoorsStyleUrl } from "../../charts/previewUrls";
import { createSimulatedMapPacks, type SimulatedMapPacks, type SimulatedPack } from "./simulatedMapPacks";

const BASE_TILES = { tileSize: 256, maxZoom: 19 };

export interface SimulatedLakeAdapters extends LakeAdapters {
  mapPacks: SimulatedMapPacks;
  storedPacks: WritableValue<readonly SimulatedPack[]>;
}

type Dependencies = Pick<SystemAdapters, "clock" | "isOnline"> & {
  /** The base URL of the chart preview server. Not needed where no map is drawn. */
  tileServerUrl?: string;
  storedPacks?: SimulatedLakeAdapters["storedPacks"];
};

export function createSimulatedLakeAdapters({
  clock,
  isOnline,
  tileServerUrl = "",
  storedPacks = createObservableValue<readonly SimulatedPack[]>([]),
}: Dependencies): SimulatedLakeAdapters {
  return {
    storedPacks,
    mapPacks: createSimulatedMapPacks({ clock, isOnline, storedPacks }),
    mapResources: {
      mapboxAccount: "preview",
      outdoorsStyleUrl: getOutdoorsStyleUrl(tileServerUrl, "light"),
      darkStyleUrl: getOutdoorsStyleUrl(tileServerUrl, "dark"),
      // Without glyphs in the style, MapLibre draws text in the page's fonts.
      labelFonts: ["Inter_600SemiBold"],
      satelliteTiles: { ...BASE_TILES, url: getBaseTileUrl(tileServerUrl, "satellite") },
      roadTiles: { ...BASE_TILES, url: getBaseTileUrl(tileServerUrl, "roads") },
      getChartTileUrl: (tilesetId) => getChartTileUrl(tileServerUrl, tilesetId),
    },
  };
}
