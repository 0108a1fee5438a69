import { existsSync } from "node:fs";
import path from "node:path";

import { CHART_INDEX_FILE_NAME, type ChartIndexEntry, chartIndexSchema } from "@/api/chartSchemas";

import { readSourceFile } from "../sources/parseSource";

export function getMbtilesPath(outputDirectory: string, lakeId: string): string {
  return path.join(outputDirectory, `${lakeId}.mbtiles`);
}

/** The lakes that have been built into `outputDirectory`. */
export function readIndexEntries(outputDirectory: string): ChartIndexEntry[] {
  const filePath = path.join(outputDirectory, CHART_INDEX_FILE_NAME);
  return existsSync(filePath) ? readSourceFile(chartIndexSchema, filePath).lakes : [];
}

/** The lakes named by `lakeIds`, or all of `lakes` if there is no such option. */
export function selectLakes<Lake extends { id: string }>(
  lakes: readonly Lake[],
  lakeIds: readonly string[] | undefined,
  fileName: string,
): Lake[] {
  const unknownId = lakeIds?.find((lakeId) => !lakes.some(({ id }) => id === lakeId));
  if (unknownId !== undefined) throw new Error(`${fileName} has no lake with the id "${unknownId}"`);
  return lakes.filter(({ id }) => lakeIds?.includes(id) ?? true);
}
