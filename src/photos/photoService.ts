import type { Database } from "@/database/database";
import { queryNumber } from "@/database/queryValues";
import { createSoftDeletion, type SoftDeletion } from "@/database/softDeletion";
import { IN_JSON_ARRAY } from "@/database/sqlFragments";
import type { Coordinate } from "@/geo/coordinate";
import type { SystemAdapters } from "@/system/systemAdapters";

import type { FileStore } from "./fileStore";
import type { Photo, PhotoOwner, PhotoOwnerKind } from "./photo";
import type { PhotoCapture } from "./photoCapture";

export interface PhotoAdapters {
  fileStore: FileStore;
  photoCapture: PhotoCapture;
}

export interface NewPhoto {
  /** The image's bytes, or the URI of a temporary file. */
  content: Uint8Array | string;
  /** Lower-case letters and digits, without the dot. */
  extension: string;
  position?: Coordinate | null;
  takenAt?: number;
}

export interface PhotoService {
  capture: PhotoCapture;
  deletion: SoftDeletion;
  start(): Promise<void>;
  addPhoto(owner: PhotoOwner, photo: NewPhoto): Promise<void>;
  /** Returns the photos of all `ownerIds` in the order in which they were added. */
  listPhotos(ownerKind: PhotoOwnerKind, ownerIds: readonly string[]): Promise<Photo[]>;
  readPhoto(photo: Photo): Promise<Uint8Array>;
  getPhotoUri(photo: Photo): string;
  /** Deletes files and rows. The foreign keys refuse to delete an owner before this has run. */
  purgeOwnerPhotos(ownerKind: PhotoOwnerKind, ownerIds: readonly string[]): Promise<void>;
  getStoredBytes(): Promise<number>;
}

type Dependencies = Pick<SystemAdapters, "clock" | "createUuid" | "logError"> &
  PhotoAdapters & { database: Database };

const OWNER_COLUMNS = { marker: "marker_id", track: "track_id" } as const;
const EXTENSION_PATTERN = /^[a-z0-9]{1,5}$/;

export function createPhotoService(dependencies: Dependencies): PhotoService {
  const { database, fileStore, clock, createUuid, logError } = dependencies;

  /** Files go first, so an interruption leaves rows that are purged again, and never a file without a row. */
  async function purgePhotos(column: string, values: readonly string[]): Promise<void> {
    const matchingPhotos = `FROM photos WHERE ${column} ${IN_JSON_ARRAY}`;
    const parameters = [JSON.stringify(values)];
    const rows = await database.queryRows<{ file_name: string }>(
      `SELECT file_name ${matchingPhotos}`,
      parameters,
    );
    if (rows.length === 0) return;
    for (const row of rows) await fileStore.deleteFile(row.file_name);
    await database.write(["photos"], (transaction) =>
      transaction.run(`DELETE ${matchingPhotos}`, parameters),
    );
  }

  async function storeFile(fileName: string, content: NewPhoto["content"]): Promise<number> {
    if (typeof content === "string") return fileStore.adoptFile(fileName, content);
    await fileStore.writeFile(fileName, content);
    return content.length;
  }

  const deletion = createSoftDeletion({
    ...dependencies,
    table: "photos",
    purgeItems: (ids) => purgePhotos("id", ids),
  });

  return {
    capture: dependencies.photoCapture,
    deletion,
    start: deletion.purgeInterruptedDeletions,

    async addPhoto(owner, { content, extension, position, takenAt = clock.now() }) {
      if (!EXTENSION_PATTERN.test(extension)) {
        throw new RangeError(`extension must match ${EXTENSION_PATTERN}, received "${extension}"`);
      }
      const id = createUuid();
      const fileName = `${id}.${extension}`;
      await database.write([], (transaction) =>
        transaction.run(
          `INSERT INTO photos (id, ${OWNER_COLUMNS[owner.kind]}, file_name, lat, lon, taken_at, is_deleted)
           VALUES (?, ?, ?, ?, ?, ?, TRUE)`,
          [id, owner.id, fileName, position?.lat ?? null, position?.lon ?? null, takenAt],
        ),
      );
      try {
        const byteCount = await storeFile(fileName, content);
        const { changes } = await database.write(["photos"], (transaction) =>
          transaction.run("UPDATE photos SET byte_count = ?, is_deleted = FALSE WHERE id = ?", [
            byteCount,
            id,
          ]),
        );
        // The owner was purged while the file was being written.
        if (changes === 0) await fileStore.deleteFile(fileName);
      } catch (error) {
        await purgePhotos("id", [id]).catch((purgeError) => logError("purgePhotos", purgeError));
        throw error;
      }
    },

    listPhotos: (ownerKind, ownerIds) =>
      database.queryRows(
        `SELECT id, ${OWNER_COLUMNS[ownerKind]} AS ownerId, file_name AS fileName, byte_count AS byteCount,
           taken_at AS takenAt
         FROM photos WHERE ${OWNER_COLUMNS[ownerKind]} ${IN_JSON_ARRAY} AND NOT is_deleted ORDER BY rowid`,
        [JSON.stringify(ownerIds)],
      ),

    readPhoto: (photo) => fileStore.readFile(photo.fileName),
    getPhotoUri: (photo) => fileStore.getFileUri(photo.fileName),
    purgeOwnerPhotos: (ownerKind, ownerIds) => purgePhotos(OWNER_COLUMNS[ownerKind], ownerIds),

    getStoredBytes: () => queryNumber(database, "SELECT total(byte_count) FROM photos"),
  };
}
