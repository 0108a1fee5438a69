import { z } from "zod";

import type { Database } from "@/database/database";
import { queryBounds, queryIds, queryNumber } from "@/database/queryValues";
import { createSoftDeletion, type SoftDeletion } from "@/database/softDeletion";
import { IN_JSON_ARRAY } from "@/database/sqlFragments";
import type { FolderService } from "@/folders/folderService";
import { getItemTotals } from "@/folders/folderTotals";
import { itemNameSchema } from "@/folders/itemName";
import type { ListView } from "@/folders/listView";
import type { PhotoService } from "@/photos/photoService";
import { createObservableValue, type WritableValue } from "@/system/observableValue";
import type { SystemAdapters } from "@/system/systemAdapters";
import { yieldToEventLoop } from "@/system/yieldToEventLoop";

import type { Track } from "./track";
import { TRACK_COLORS } from "./trackColors";
import type { TrackSort } from "./trackList";
import { getTracks } from "./trackRepository";

const trackChangesSchema = z
  .object({ name: itemNameSchema, color: z.enum(TRACK_COLORS), notes: z.string(), isVisible: z.boolean() })
  .partial();

export type TrackChanges = z.infer<typeof trackChangesSchema>;

export interface TrackService {
  /** The track whose sheet is open, which the map highlights. */
  focusedTrack: WritableValue<Track | null>;
  savedListView: WritableValue<ListView<TrackSort> | null>;
  /** Ignores the track that is being recorded. */
  deletion: SoftDeletion;
  start(): Promise<void>;
  getTrack(trackId: string): Promise<Track | null>;
  updateTracks(trackIds: readonly string[], changes: TrackChanges): Promise<void>;
  countTracks(): Promise<number>;
  /** An estimate, because the phone's SQLite cannot report the size of a table. */
  getStoredBytes(): Promise<number>;
}

type Dependencies = Pick<SystemAdapters, "clock" | "logError"> & {
  database: Database;
  folders: FolderService;
  photos: PhotoService;
};

const PURGE_BATCH_POINT_COUNT = 10_000;
/** Measured by the library benchmark, with the simplified lines. */
const BYTES_PER_POINT = 42;

export function createTrackService(dependencies: Dependencies): TrackService {
  const { database, folders, photos, clock } = dependencies;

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

  return {
    focusedTrack: createObservableValue<Track | null>(null),
    savedListView: createObservableValue<ListView<TrackSort> | null>(null),
    deletion,
    start: deletion.purgeInterruptedDeletions,
    getTrack: async (trackId) => (await getTracks(database, [trackId]))[0] ?? null,

    async updateTracks(trackIds, changes) {
      const { name = null, color = null, notes = null, isVisible } = trackChangesSchema.parse(changes);
      const visibility = isVisible === undefined ? null : Number(isVisible);
      await database.write(["tracks"], (transaction) =>
        transaction.run(
          `UPDATE tracks SET name = coalesce(?, name), color = coalesce(?, color), notes = coalesce(?, notes),
             is_visible = coalesce(?, is_visible), updated_at = ?
           WHERE id ${IN_JSON_ARRAY}`,
          [name, color, notes, visibility, clock.now(), JSON.stringify(trackIds)],
        ),
      );
    },

    countTracks: async () => (await getItemTotals(database, "tracks", null)).itemCount,

    async getStoredBytes() {
      const pointCount = await queryNumber(database, "SELECT total(point_count) FROM listed_tracks");
      return pointCount * BYTES_PER_POINT;
    },
  };
}
