import type { Database } from "@/database/database";
import { queryBounds, queryIds } from "@/database/queryValues";
import { createSoftDeletion, type SoftDeletion } from "@/database/softDeletion";
import { IN_JSON_ARRAY } from "@/database/sqlFragments";
import type { FolderService } from "@/folders/folderService";
import type { PhotoService } from "@/photos/photoService";
import type { SystemAdapters } from "@/system/systemAdapters";
import { yieldToEventLoop } from "@/system/yieldToEventLoop";

export interface MarkerService {
  deletion: SoftDeletion;
  start(): Promise<void>;
}

type Dependencies = Pick<SystemAdapters, "clock" | "createUuid" | "logError"> & {
  database: Database;
  folders: FolderService;
  photos: PhotoService;
};

const PURGE_BATCH_SIZE = 1000;

export function createMarkerService(dependencies: Dependencies): MarkerService {
  const { database, folders, photos } = dependencies;

  /** Works in short transactions, so a recording's writes never wait long. */
  async function purgeMarkers(markerIds: readonly string[]): Promise<void> {
    for (let start = 0; start < markerIds.length; start += PURGE_BATCH_SIZE) {
      if (start > 0) await yieldToEventLoop();
      const batchIds = markerIds.slice(start, start + PURGE_BATCH_SIZE);
      await photos.purgeOwnerPhotos("marker", batchIds);
      await database.write([], (transaction) =>
        transaction.run(`DELETE FROM markers WHERE id ${IN_JSON_ARRAY}`, [JSON.stringify(batchIds)]),
      );
    }
  }

  const deletion = createSoftDeletion({ ...dependencies, table: "markers", purgeItems: purgeMarkers });

  folders.addContent({
    purgeFolderItems: async (folderId) =>
      purgeMarkers(await queryIds(database, "SELECT id FROM markers WHERE folder_id = ?", [folderId])),
    getFolderBounds: (folderId) =>
      queryBounds(
        database,
        `SELECT min(lon) AS minLon, min(lat) AS minLat, max(lon) AS maxLon, max(lat) AS maxLat
         FROM listed_markers WHERE folder_id = ?`,
        [folderId],
      ),
  });

  return { deletion, start: deletion.purgeInterruptedDeletions };
}
