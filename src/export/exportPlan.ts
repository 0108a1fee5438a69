import type { Database } from "@/database/database";
import { queryIds } from "@/database/queryValues";
import { IN_JSON_ARRAY } from "@/database/sqlFragments";
import type { ItemSelection } from "@/folders/folderService";
import { listAllMarkerIds } from "@/markers/markerRepository";
import { listFinishedTrackIds } from "@/tracks/trackRepository";
import { formatMonthDay } from "@/units/time";

export type ExportScope = ItemSelection | "everything";

/** What an export will hold. It leaves out deleted items and the track that is being recorded. */
export interface ExportPlan extends ItemSelection {
  /** The name of a single item, or else the app's name and the date. */
  title: string;
  pointCount: number;
  photoCount: number;
  photoBytes: number;
  /** Chosen tracks that are left out because they have no points, so that no file could restore them. */
  emptyTrackCount: number;
}

interface Totals {
  name: string | null;
  pointCount: number;
  photoCount: number;
  photoBytes: number;
}

function keepSelected(existingIds: string[], selectedIds: readonly string[] | undefined): string[] {
  const selection = new Set(selectedIds);
  return selectedIds ? existingIds.filter((id) => selection.has(id)) : existingIds;
}

export async function createExportPlan(
  database: Database,
  scope: ExportScope,
  now: number,
): Promise<ExportPlan> {
  const selection = scope === "everything" ? undefined : scope;
  const chosenTrackIds = keepSelected(await listFinishedTrackIds(database), selection?.trackIds);
  const trackIds = keepSelected(
    chosenTrackIds,
    await queryIds(database, "SELECT id FROM tracks WHERE point_count > 0"),
  );
  const markerIds = keepSelected(await listAllMarkerIds(database), selection?.markerIds);

  const totals = await database.queryRow<Totals>(
    `WITH chosen_tracks AS (SELECT id, name, point_count FROM tracks WHERE id ${IN_JSON_ARRAY}),
       chosen_markers AS (SELECT id, name FROM markers WHERE id ${IN_JSON_ARRAY})
     SELECT coalesce((SELECT name FROM chosen_tracks), (SELECT name FROM chosen_markers)) AS name,
       (SELECT total(point_count) FROM chosen_tracks) AS pointCount,
       count(*) AS photoCount, total(byte_count) AS photoBytes
     FROM photos
     WHERE NOT is_deleted
       AND (track_id IN (SELECT id FROM chosen_tracks) OR marker_id IN (SELECT id FROM chosen_markers))`,
    [JSON.stringify(trackIds), JSON.stringify(markerIds)],
  );
  const { name = null, pointCount = 0, photoCount = 0, photoBytes = 0 } = totals ?? {};

  const isSingleItem = selection !== undefined && trackIds.length + markerIds.length === 1;
  const datedTitle = `Limpkin ${selection ? "" : "backup "}${formatMonthDay(now)} ${new Date(now).getFullYear()}`;
  return {
    trackIds,
    markerIds,
    title: isSingleItem && name ? name : datedTitle,
    pointCount,
    photoCount,
    photoBytes,
    emptyTrackCount: chosenTrackIds.length - trackIds.length,
  };
}
