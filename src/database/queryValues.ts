import type { BoundingBox } from "@/geo/boundingBox";

import type { Reader, SqlValue } from "./database";

/** Runs an aggregate query that selects one number. Returns 0 for NULL. */
export async function queryNumber(reader: Reader, sql: string, parameters: SqlValue[] = []): Promise<number> {
  const row = await reader.queryRow<Record<string, number | null>>(sql, parameters);
  return Object.values(row ?? {})[0] ?? 0;
}

/** Runs a query that selects a column named `id`. */
export async function queryIds(reader: Reader, sql: string, parameters: SqlValue[] = []): Promise<string[]> {
  const rows = await reader.queryRows<{ id: string }>(sql, parameters);
  return rows.map((row) => row.id);
}

/** Runs a query that selects `minLon`, `minLat`, `maxLon` and `maxLat`. Returns null if they are NULL. */
export async function queryBounds(
  reader: Reader,
  sql: string,
  parameters: SqlValue[],
): Promise<BoundingBox | null> {
  type Row = { minLon: number | null; minLat: number; maxLon: number; maxLat: number };
  const row = await reader.queryRow<Row>(sql, parameters);
  return row && row.minLon !== null ? [row.minLon, row.minLat, row.maxLon, row.maxLat] : null;
}
