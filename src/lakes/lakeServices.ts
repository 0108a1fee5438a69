import type { Database } from "@/database/database";
import type { BoundingBox } from "@/geo/boundingBox";
import type { SystemAdapters } from "@/system/systemAdapters";

import type { Lake } from "./catalog/lakeCatalog";
import { createChartApi } from "./chart/chartApi";
import { createChartCache, type LoadedChart } from "./chart/chartCache";
import { createChartStore } from "./chart/chartStore";
import { createDownloadQueue, type DownloadQueue } from "./downloads/downloadQueue";
import type { OfflinePack, PackRequest } from "./downloads/offlinePack";
import { createLakeRequest, createRegionRequest, getRegionName } from "./downloads/packRequests";
import { createPackStore, type PackStore } from "./downloads/packStore";
import type { LakeAdapters, MapResources } from "./lakeAdapters";
import { createListingService, type ListingService } from "./listing/listingService";

export type { LakeAdapters };

export interface LakeServices
  extends
    Pick<DownloadQueue, "requestDownload" | "discardPack">,
    Pick<PackStore, "packs" | "completePacks">,
    Pick<ListingService, "listings" | "chartIndex" | "refreshIndex"> {
  /** Launch work: reconciles the packs, continues their downloads and loads the chart index. */
  start(): Promise<void>;
  mapResources: MapResources;
  /** The features of a complete lake pack. */
  loadChart(pack: OfflinePack): Promise<LoadedChart>;
  createLakeRequest(lake: Lake): PackRequest;
  createRegionRequest(id: string, bbox: BoundingBox): PackRequest;
}

type Dependencies = LakeAdapters &
  Pick<SystemAdapters, "clock" | "isOnline" | "serverUrl" | "getFreeBytes" | "logError"> & {
    database: Database;
  };

export async function createLakeServices(dependencies: Dependencies): Promise<LakeServices> {
  const { database, mapResources } = dependencies;
  const packStore = await createPackStore(dependencies);
  const chartStore = createChartStore(database);
  const parts = { ...dependencies, packStore, chartStore, chartApi: createChartApi(dependencies) };
  const downloadQueue = createDownloadQueue(parts);
  const listingService = createListingService(parts);
  const { listings } = listingService;

  return {
    packs: packStore.packs,
    completePacks: packStore.completePacks,
    listings,
    chartIndex: listingService.chartIndex,
    mapResources,
    loadChart: createChartCache(parts),
    requestDownload: downloadQueue.requestDownload,
    discardPack: downloadQueue.discardPack,
    refreshIndex: listingService.refreshIndex,
    async start() {
      await Promise.all([downloadQueue.start(), listingService.start()]);
    },
    createLakeRequest: (lake) => createLakeRequest(lake, mapResources.mapboxAccount),
    createRegionRequest(id, bbox) {
      const lakes = listings.get().map(({ lake }) => lake);
      return createRegionRequest(id, bbox, getRegionName(bbox, lakes));
    },
  };
}
