import type { ChartIndex, LakeChart } from "@/api/chartSchemas";
import type { Database } from "@/database/database";

/**
 * The feature files and the chart index, which were validated when they were fetched. A feature file is
 * a row that references its pack, so the two are deleted in one transaction.
 */
export interface ChartStore {
  saveChart(packId: string, chart: LakeChart): Promise<void>;
  readChart(packId: string): Promise<LakeChart | null>;
  /** The packs that have a feature file. */
  listPackIds(): Promise<string[]>;
  saveIndex(index: ChartIndex): Promise<void>;
  readIndex(): Promise<ChartIndex | null>;
}

export function createChartStore(database: Database): ChartStore {
  async function queryJson<Value>(sql: string, parameters: string[] = []): Promise<Value | null> {
    const row = await database.queryRow<{ json: string }>(sql, parameters);
    return row && (JSON.parse(row.json) as Value);
  }

  return {
    async saveChart(packId, chart) {
      await database.write(["chart_features"], (transaction) =>
        transaction.run("REPLACE INTO chart_features VALUES (?, ?)", [packId, JSON.stringify(chart)]),
      );
    },

    readChart: (packId) =>
      queryJson("SELECT features_json AS json FROM chart_features WHERE pack_id = ?", [packId]),

    async listPackIds() {
      const rows = await database.queryRows<{ pack_id: string }>("SELECT pack_id FROM chart_features");
      return rows.map((row) => row.pack_id);
    },

    async saveIndex(index) {
      await database.write(["chart_index"], (transaction) =>
        transaction.run("REPLACE INTO chart_index VALUES (1, ?)", [JSON.stringify(index)]),
      );
    },

    readIndex: () => queryJson("SELECT index_json AS json FROM chart_index"),
  };
}
