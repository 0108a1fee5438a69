import type { ChartIndex } from "@/api/chartSchemas";
import { createObservableValue } from "@/system/observableValue";
import type { ObservableValue, SystemAdapters } from "@/system/systemAdapters";

import { loadLakeCatalog } from "../catalog/lakeCatalog";
import type { ChartApi } from "../chart/chartApi";
import type { ChartStore } from "../chart/chartStore";
import type { PackStore } from "../downloads/packStore";
import { attachPacks, createListings, type LakeListing } from "./lakeListings";

export interface ListingService {
  /** Every lake of the catalogue, largest first. */
  listings: ObservableValue<readonly LakeListing[]>;
  /** Null until it has been fetched once. */
  chartIndex: ObservableValue<ChartIndex | null>;
  /** Applies the cached chart index, then fetches a newer one as soon as there is a network. */
  start(): Promise<void>;
  /** Fetches the chart index unless this run already has. Never rejects. */
  refreshIndex(): Promise<void>;
}

type Dependencies = Pick<SystemAdapters, "isOnline" | "logError"> & {
  packStore: PackStore;
  chartStore: ChartStore;
  chartApi: ChartApi;
};

export function createListingService(dependencies: Dependencies): ListingService {
  const { packStore, chartStore, chartApi, isOnline, logError } = dependencies;
  const { packs } = packStore;
  const catalog = loadLakeCatalog();
  const listings = createObservableValue(attachPacks(createListings(catalog, null), packs.get()));
  const chartIndex = createObservableValue<ChartIndex | null>(null);
  let indexRequest: Promise<void> | null = null;

  packs.subscribe((changedPacks) => listings.set(attachPacks(listings.get(), changedPacks)));
  chartIndex.subscribe((index) => listings.set(attachPacks(createListings(catalog, index), packs.get())));

  async function fetchIndex(): Promise<void> {
    const index = await chartApi.fetchChartIndex();
    chartIndex.set(index);
    await chartStore.saveIndex(index);
  }

  async function refreshIndex(): Promise<void> {
    if (!isOnline.get()) return;
    indexRequest ??= fetchIndex().catch((error) => {
      indexRequest = null;
      logError("fetchChartIndex", error);
    });
    await indexRequest;
  }

  return {
    listings,
    chartIndex,
    refreshIndex,
    async start() {
      const cachedIndex = await chartStore.readIndex();
      chartIndex.set(chartIndex.get() ?? cachedIndex);
      isOnline.subscribe(() => void refreshIndex());
      void refreshIndex();
    },
  };
}
