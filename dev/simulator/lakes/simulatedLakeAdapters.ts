import { CHART_TILE_SIZE } from "@/api/chartSchemas";
import type { LakeAdapters } from "@/lakes/lakeAdapters";
import { createObservableValue, type WritableValue } from "@/system/observableValue";
import type { SystemAdapters } from "@/system/systemAdapters";

import { getBaseTileUrl, getChartTileUrl, getOutdoorsStyleUrl } from "../../charts/previewUrls";
import { createSimulatedMapPacks, type SimulatedMapPacks, type SimulatedPack } from "./simulatedMapPacks";

const BASE_TILE_SIZE = 256;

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
      // A pack holds only the light style, so the dark theme dims that one, here as on a phone.
      outdoorsStyleUrl: getOutdoorsStyleUrl(tileServerUrl, "light"),
      satelliteTiles: { tiles: [getBaseTileUrl(tileServerUrl, "satellite")], tileSize: BASE_TILE_SIZE },
      roadTiles: { tiles: [getBaseTileUrl(tileServerUrl, "roads")], tileSize: BASE_TILE_SIZE },
      getChartTiles: (tilesetId) => ({
        tiles: [getChartTileUrl(tileServerUrl, tilesetId)],
        tileSize: CHART_TILE_SIZE,
      }),
    },
  };
}
