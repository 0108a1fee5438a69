import {
  CHART_INDEX_PATH,
  type ChartIndex,
  chartIndexSchema,
  getLakeChartPath,
  type LakeChart,
  lakeChartSchema,
} from "@/api/chartSchemas";
import { createHttpClient, type HttpClientDependencies } from "@/api/httpClient";

/** A surveyed lake's features are megabytes, and the signal at a boat ramp is weak. */
const LAKE_CHART_TIMEOUT_MS = 120_000;

export interface ChartApi {
  fetchChartIndex(): Promise<ChartIndex>;
  fetchLakeChart(lakeId: string): Promise<LakeChart>;
}

export function createChartApi(dependencies: HttpClientDependencies): ChartApi {
  const { requestJson } = createHttpClient(dependencies);
  return {
    fetchChartIndex: () => requestJson(CHART_INDEX_PATH, chartIndexSchema),
    fetchLakeChart: (lakeId) =>
      requestJson(getLakeChartPath(lakeId), lakeChartSchema, { timeoutMs: LAKE_CHART_TIMEOUT_MS }),
  };
}
