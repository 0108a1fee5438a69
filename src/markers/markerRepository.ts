import type { Reader, Transaction } from "@/database/database";
import { queryIds } from "@/database/queryValues";
import { IN_JSON_ARRAY, selectJsonColumns } from "@/database/sqlFragments";

import type { Marker } from "./marker";

/** The tables behind `listed_markers`, for subscriptions. */
export const MARKER_TABLES = ["markers", "folders"] as const;

export const MARKER_COLUMNS =
  "id, name, icon, notes, lat, lon, folder_id AS folderId, source, created_at AS createdAt";

/** Inserts all `markers` with one statement. */
export async function insertMarkers(transaction: Transaction, markers: readonly Marker[]): Promise<void> {
  const rows = markers.map(({ id, name, icon, notes, lat, lon, folderId, source, createdAt }) => {
    return [id, name, icon, notes, lat, lon, folderId, source, createdAt, createdAt];
  });
  await transaction.run(
    `INSERT INTO markers (id, name, icon, notes, lat, lon, folder_id, source, created_at, updated_at)
     SELECT ${selectJsonColumns(10)} FROM json_each(?)`,
    [JSON.stringify(rows)],
  );
}

/** Returns the ids in insertion order. */
export function listAllMarkerIds(reader: Reader): Promise<string[]> {
  return queryIds(reader, "SELECT id FROM listed_markers ORDER BY key");
}

/** Returns the markers in insertion order, without those that are deleted or in a hidden folder. */
export function getMarkers(reader: Reader, markerIds: readonly string[]): Promise<Marker[]> {
  return reader.queryRows(
    `SELECT ${MARKER_COLUMNS} FROM listed_markers WHERE id ${IN_JSON_ARRAY} ORDER BY key`,
    [JSON.stringify(markerIds)],
  );
}
