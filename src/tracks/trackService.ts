import type { Database } from "@/database/database";
import { queryBounds, queryIds } from "@/database/queryValues";
import { createSoftDeletion, type SoftDeletion } from "@/database/softDeletion";
import type { FolderService } from "@/folders/folderService";
import type { PhotoService } from "@/photos/photoService";
import type { SystemAdapters } from "@/system/systemAdapters";
import { yieldToEventLoop } from "@/system/yieldToEventLoop";

export interface TrackService {
  /** Ignores the track that is being recorded. */
  deletion: SoftDeletion;
  start(): Promise<void>;
}

type Dependencies = Pick<SystemAdapters, "clock" | "logError"> & {
  database: Database;
  folders: FolderService;
  photos: PhotoService;
};

const PURGE_BATCH_POINT_COUNT = 10_000;

export function createTrackService(dependencies: Dependencies): TrackService {
  const { database, folders, photos } = dependencies;

  /** Resolves to true when the track is gone. */
  function purgePointBatch(trackId: string): Promise<boolean> {
    return database.write([], async (transaction) => {
      const { changes } = await transaction.run(
        `DELETE FROM track_points WHERE (track_key, sequence) IN (
           SELECT track_key, sequence FROM track_points JOIN tracks ON key = track_key WHERE id = ? LIMIT ?)`,
        [trackId, PURGE_BATCH_POINT_COUNT],
      );
      if (changes === PURGE_BATCH_POINT_COUNT) return false;
      await transaction.run("DELETE FROM tracks WHERE id = ?", [trackId]);
      return true;
    });
  }

  /** Works in short transactions, so a recording's writes never wait long. */
  async function purgeTracks(trackIds: readonly string[]): Promise<void> {
    await photos.purgeOwnerPhotos("track", trackIds);
    for (const trackId of trackIds) {
      while (!(await purgePointBatch(trackId))) await yieldToEventLoop();
    }
  }

  const deletion = createSoftDeletion({
    ...dependencies,
    table: "tracks",
    deletableCondition: "state = 'finished'",
    purgeItems: purgeTracks,
  });

  folders.addContent({
    purgeFolderItems: async (folderId) =>
      purgeTracks(await queryIds(database, "SELECT id FROM tracks WHERE folder_id = ?", [folderId])),
    getFolderBounds: (folderId) =>
      queryBounds(
        database,
        `SELECT min(bounds_json ->> 0) AS minLon, min(bounds_json ->> 1) AS minLat,
           max(bounds_json ->> 2) AS maxLon, max(bounds_json ->> 3) AS maxLat
         FROM listed_tracks WHERE folder_id = ?`,
        [folderId],
      ),
  });

  return { deletion, start: deletion.purgeInterruptedDeletions };
}
