import { readFile } from "node:fs/promises";
import path from "node:path";

import { CHART_INDEX_FILE_NAME } from "@/api/chartSchemas";

/** The output of the chart builder as JSON text. A file that does not exist is null. */
export interface ChartFiles {
  readIndex(): Promise<string | null>;
  readLakeChart(lakeId: string): Promise<string | null>;
}

/** Reads on every request, so that a new build is served without a restart. */
export function openChartDirectory(outputDirectory: string): ChartFiles {
  async function readOutputFile(fileName: string): Promise<string | null> {
    try {
      return await readFile(path.join(outputDirectory, fileName), "utf8");
    } catch (error) {
      if ((error as NodeJS.ErrnoException).code === "ENOENT") return null;
      throw error;
    }
  }

  return {
    readIndex: () => readOutputFile(CHART_INDEX_FILE_NAME),
    readLakeChart: (lakeId) => readOutputFile(`${lakeId}.json`),
  };
}
