import type { FeatureCollection } from "geojson";

import type { LakeChart } from "@/api/chartSchemas";
import type { SystemAdapters } from "@/system/systemAdapters";

import type { OfflinePack } from "../downloads/offlinePack";
import { toChartGeoJson } from "./chartGeoJson";
import type { ChartStore } from "./chartStore";
import { createFeatureLookup, type FeatureLookup } from "./featureLookup";
import { MAX_MOUNTED_CHART_COUNT } from "./visiblePacks";

export interface LoadedChart {
  chart: LakeChart;
  geoJson: FeatureCollection;
  findFeature: FeatureLookup;
}

type Dependencies = Pick<SystemAdapters, "logError"> & { chartStore: ChartStore };

/**
 * Returns a loader that keeps the most recently used charts, so that both maps and the info sheet share one
 * copy. The key is the pack object: it stays the same while the pack is complete, and a new download has another.
 */
export function createChartCache({
  chartStore,
  logError,
}: Dependencies): (pack: OfflinePack) => Promise<LoadedChart> {
  const charts = new Map<OfflinePack, Promise<LoadedChart>>();

  async function readChart(pack: OfflinePack): Promise<LoadedChart> {
    try {
      const chart = await chartStore.readChart(pack.id);
      if (!chart) throw new Error(`Pack ${pack.id} has no feature file`);
      let lookup: FeatureLookup | undefined;
      return {
        chart,
        geoJson: toChartGeoJson(chart),
        // The index is built at the first tap, because most charts are only looked at.
        findFeature: (position, radiusM) => (lookup ??= createFeatureLookup(chart))(position, radiusM),
      };
    } catch (error) {
      charts.delete(pack);
      logError("readChart", error);
      throw error;
    }
  }

  return (pack) => {
    const chart = charts.get(pack) ?? readChart(pack);
    charts.delete(pack);
    charts.set(pack, chart);
    const [leastRecentPack] = charts.keys();
    if (leastRecentPack && charts.size > MAX_MOUNTED_CHART_COUNT) charts.delete(leastRecentPack);
    return chart;
  };
}
