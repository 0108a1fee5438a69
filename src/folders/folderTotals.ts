import type { Reader } from "@/database/database";
import { formatCount } from "@/units/measurements";

export type ItemTable = "tracks" | "markers";

export interface ItemTotals {
  itemCount: number;
  distanceM: number;
}

export interface FolderSummary {
  id: string;
  name: string;
  trackCount: number;
  markerCount: number;
}

/** A null `folderId` totals every listed item. */
export async function getItemTotals(
  reader: Reader,
  itemTable: ItemTable,
  folderId: string | null,
): Promise<ItemTotals> {
  const totals = await reader.queryRow<ItemTotals>(
    `SELECT total(item_count) AS itemCount, total(distance_m) AS distanceM FROM ${itemTable}_totals
     WHERE folder_id = coalesce(?, folder_id) AND folder_id NOT IN (SELECT id FROM folders WHERE is_hidden)`,
    [folderId],
  );
  return totals ?? { itemCount: 0, distanceM: 0 };
}

/** Returns the published folders, newest first. */
export function listFolderSummaries(reader: Reader): Promise<FolderSummary[]> {
  return reader.queryRows(
    `SELECT id, name, coalesce(tracks_totals.item_count, 0) AS trackCount,
       coalesce(markers_totals.item_count, 0) AS markerCount
     FROM folders
       LEFT JOIN tracks_totals ON tracks_totals.folder_id = id
       LEFT JOIN markers_totals ON markers_totals.folder_id = id
     WHERE NOT is_hidden ORDER BY folders.rowid DESC`,
  );
}

/** "2 tracks and 5 markers", or "" for an empty folder. */
export function describeFolderItems({ trackCount, markerCount }: FolderSummary): string {
  const parts = [
    trackCount && formatCount(trackCount, "track"),
    markerCount && formatCount(markerCount, "marker"),
  ];
  return parts.filter(Boolean).join(" and ");
}
