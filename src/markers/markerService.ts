import { z } from "zod";

import type { Database } from "@/database/database";
import { queryBounds, queryIds, queryNumber } from "@/database/queryValues";
import { createSoftDeletion, type SoftDeletion } from "@/database/softDeletion";
import { IN_JSON_ARRAY } from "@/database/sqlFragments";
import type { FolderService } from "@/folders/folderService";
import { getItemTotals } from "@/folders/folderTotals";
import { itemNameSchema } from "@/folders/itemName";
import type { ListView } from "@/folders/listView";
import { type Coordinate, isValidCoordinate } from "@/geo/coordinate";
import type { PhotoService } from "@/photos/photoService";
import { createObservableValue, type WritableValue } from "@/system/observableValue";
import type { SystemAdapters } from "@/system/systemAdapters";
import { yieldToEventLoop } from "@/system/yieldToEventLoop";
import { formatMonthDay, formatTimeOfDay } from "@/units/time";

import type { Marker } from "./marker";
import { DEFAULT_MARKER_ICON, MARKER_ICON_IDS } from "./markerIcons";
import type { MarkerSort } from "./markerList";
import { getMarkers, insertMarkers } from "./markerRepository";

const positionSchema = z.object({ lat: z.number(), lon: z.number() }).refine(isValidCoordinate);
const markerChangesSchema = z
  .object({
    name: itemNameSchema,
    icon: z.enum(MARKER_ICON_IDS),
    notes: z.string(),
    position: positionSchema,
  })
  .partial();

export type MarkerChanges = z.infer<typeof markerChangesSchema>;

export interface MarkerService {
  /** The marker whose sheet is open, which the map highlights. */
  focusedMarker: WritableValue<Marker | null>;
  /** The marker that the Move tool works on. */
  markerToMove: WritableValue<Marker | null>;
  savedListView: WritableValue<ListView<MarkerSort> | null>;
  deletion: SoftDeletion;
  start(): Promise<void>;
  /** Saves a marker with an automatic name and the default icon. */
  placeMarker(position: Coordinate): Promise<Marker>;
  /** Undoes `placeMarker`, with no undo period of its own. */
  discardMarker(markerId: string): Promise<void>;
  getMarker(markerId: string): Promise<Marker | null>;
  updateMarker(markerId: string, changes: MarkerChanges): Promise<void>;
  countMarkers(): Promise<number>;
  /** An estimate, because the phone's SQLite cannot report the size of a table. */
  getStoredBytes(): Promise<number>;
}

type Dependencies = Pick<SystemAdapters, "clock" | "createUuid" | "logError"> & {
  database: Database;
  folders: FolderService;
  photos: PhotoService;
};

const PURGE_BATCH_SIZE = 1000;
/** The fixed-size columns and the index entries of one marker. */
const BYTES_PER_MARKER = 200;

export function createMarkerService(dependencies: Dependencies): MarkerService {
  const { database, folders, photos, clock, createUuid } = dependencies;

  /** Works in short transactions, so a recording's writes never wait long. */
  async function purgeMarkers(markerIds: readonly string[], changedTables: string[] = []): Promise<void> {
    for (let start = 0; start < markerIds.length; start += PURGE_BATCH_SIZE) {
      if (start > 0) await yieldToEventLoop();
      const batchIds = markerIds.slice(start, start + PURGE_BATCH_SIZE);
      await photos.purgeOwnerPhotos("marker", batchIds);
      await database.write(changedTables, (transaction) =>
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

  return {
    focusedMarker: createObservableValue<Marker | null>(null),
    markerToMove: createObservableValue<Marker | null>(null),
    savedListView: createObservableValue<ListView<MarkerSort> | null>(null),
    deletion,
    start: deletion.purgeInterruptedDeletions,

    async placeMarker(position) {
      const createdAt = clock.now();
      const marker: Marker = {
        ...positionSchema.parse(position),
        id: createUuid(),
        name: `Mark ${formatMonthDay(createdAt)}, ${formatTimeOfDay(createdAt)}`,
        icon: DEFAULT_MARKER_ICON,
        notes: "",
        folderId: null,
        source: "placed",
        createdAt,
      };
      await database.write(["markers"], (transaction) => insertMarkers(transaction, [marker]));
      return marker;
    },

    discardMarker: (markerId) => purgeMarkers([markerId], ["markers"]),
    getMarker: async (markerId) => (await getMarkers(database, [markerId]))[0] ?? null,

    async updateMarker(markerId, changes) {
      const { name = null, icon = null, notes = null, position } = markerChangesSchema.parse(changes);
      await database.write(["markers"], (transaction) =>
        transaction.run(
          `UPDATE markers SET name = coalesce(?, name), icon = coalesce(?, icon), notes = coalesce(?, notes),
             lat = coalesce(?, lat), lon = coalesce(?, lon), updated_at = ?
           WHERE id = ?`,
          [name, icon, notes, position?.lat ?? null, position?.lon ?? null, clock.now(), markerId],
        ),
      );
    },

    countMarkers: async () => (await getItemTotals(database, "markers", null)).itemCount,

    getStoredBytes: () =>
      queryNumber(database, "SELECT total(? + length(name) + length(notes)) FROM listed_markers", [
        BYTES_PER_MARKER,
      ]),
  };
}
