import type { Database } from "@/database/database";
import { openDatabase } from "@/database/openDatabase";
import { createFolderService } from "@/folders/folderService";
import { CREATE_FOLDER_TABLES } from "@/folders/migrations";
import { createMarkerService } from "@/markers/markerService";
import { CREATE_MARKER_TABLES } from "@/markers/migrations";
import { CREATE_PHOTO_TABLES } from "@/photos/migrations";
import { createPhotoService } from "@/photos/photoService";
import { CREATE_TRACK_TABLES } from "@/tracks/migrations";
import { createTrackService } from "@/tracks/trackService";

import { openNodeConnection } from "../../dev/node/nodeConnection";
import { createMemoryFileStore, type MemoryFileStore } from "../../dev/simulator/photos/memoryFileStore";
import { createSimulatedPhotoAdapters } from "../../dev/simulator/photos/simulatedPhotoAdapters";
import { createSimulatedSystem } from "../../dev/simulator/simulatedSystem";

const MIGRATIONS = [CREATE_FOLDER_TABLES, CREATE_TRACK_TABLES, CREATE_MARKER_TABLES, CREATE_PHOTO_TABLES];

function createLibraryServices(database: Database, fileStore: MemoryFileStore) {
  const base = { ...createSimulatedSystem(), database, ...createSimulatedPhotoAdapters(), fileStore };
  const lower = { ...base, folders: createFolderService(base), photos: createPhotoService(base) };
  return { ...lower, tracks: createTrackService(lower), markers: createMarkerService(lower) };
}

export type TestLibrary = ReturnType<typeof createLibraryServices>;

/** The folder, photo, track and marker services on an empty database. */
export async function createTestLibrary(): Promise<TestLibrary> {
  return createLibraryServices(await openDatabase(openNodeConnection(), MIGRATIONS), createMemoryFileStore());
}

/** Starts new services on the same storage, as a launch after a killed process does. */
export async function restartLibrary({ database, fileStore }: TestLibrary): Promise<TestLibrary> {
  const library = createLibraryServices(database, fileStore);
  await Promise.all(
    [library.folders, library.photos, library.tracks, library.markers].map((service) => service.start()),
  );
  return library;
}
