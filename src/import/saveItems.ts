import type { Database, Transaction } from "@/database/database";
import type { Checkpoint } from "@/exchange/checkpoint";
import type { FolderService } from "@/folders/folderService";
import type { Marker } from "@/markers/marker";
import { insertMarkers } from "@/markers/markerRepository";
import type { PhotoOwner } from "@/photos/photo";
import type { PhotoService } from "@/photos/photoService";
import type { SystemAdapters } from "@/system/systemAdapters";
import type { TrackPoint } from "@/tracks/track";
import { appendTrackPoints } from "@/tracks/trackPoints";
import { finishTrack, insertTrackRow } from "@/tracks/trackRepository";

import { countTrackPoints, type FileItem, type FileTrack } from "./fileContents";
import type { ImportPreview, PreviewMarker, PreviewTrack } from "./importPreview";
import { getMarkerFields, getTrackFields } from "./itemFields";
import type { PointBuffer } from "./pointBuffer";
import type { ZipEntry } from "./zip/zipDirectory";
import { readEntryBytes } from "./zip/zipEntry";

/** The time that a write takes, in units of one track point. A transaction stays short, so a GPS fix never waits long. */
const COST = { transaction: 1024, marker: 4, track: 50, photo: 2000 };

export type SaveDependencies = Pick<SystemAdapters, "clock" | "createUuid" | "logError"> & {
  database: Database;
  folders: FolderService;
  photos: PhotoService;
};

export type ChosenItems = Pick<ImportPreview, "folderName" | "tracks" | "markers" | "points" | "photoCount">;

interface Write {
  cost: number;
  run(transaction: Transaction): Promise<unknown>;
}

function* readPointPages({ segments }: FileTrack, points: PointBuffer): Generator<TrackPoint[]> {
  let page: TrackPoint[] = [];
  for (const [segmentIndex, { start, end }] of segments.entries()) {
    for (let index = start; index < end; index++) {
      const { lat, lon, time, elevationM, speedMs } = points.get(index);
      page.push({ segmentIndex, lat, lon, time, elevationM, speedMs, accuracyM: null });
      if (page.length === COST.transaction) {
        yield page;
        page = [];
      }
    }
  }
  if (page.length > 0) yield page;
}

function getTotalCost({ tracks, markers, photoCount }: ChosenItems): number {
  const trackCost = tracks.reduce((sum, { item }) => sum + COST.track + countTrackPoints(item), 0);
  return trackCost + markers.length * COST.marker + photoCount * COST.photo;
}

async function fillFolder(
  { database, photos, clock, createUuid }: SaveDependencies,
  folderId: string,
  items: ChosenItems,
  checkpoint: Checkpoint,
  onProgress: (fraction: number) => void,
): Promise<void> {
  const importedAt = clock.now();
  const pendingPhotos: { owner: PhotoOwner; entry: ZipEntry }[] = [];
  const totalCost = getTotalCost(items);
  let completedCost = 0;

  function createItemId(kind: PhotoOwner["kind"], item: FileItem): string {
    const id = createUuid();
    for (const entry of item.photos ?? []) pendingPhotos.push({ owner: { kind, id }, entry });
    return id;
  }

  function toMarker({ item, index }: PreviewMarker): Marker {
    const { lat, lon, time } = item;
    const id = createItemId("marker", item);
    return {
      ...getMarkerFields(item, index),
      id,
      lat,
      lon,
      folderId,
      source: "imported",
      createdAt: time ?? importedAt,
    };
  }

  function* listTrackWrites({ item, index, statistics }: PreviewTrack): Generator<Write> {
    const id = createItemId("track", item);
    const track = { ...getTrackFields(item, index), id, folderId, createdAt: importedAt };
    let key = 0;
    yield {
      cost: 0,
      run: async (transaction) =>
        (key = await insertTrackRow(transaction, { ...track, state: "finished", source: "imported" })),
    };
    for (const page of readPointPages(item, items.points)) {
      yield { cost: page.length, run: (transaction) => appendTrackPoints(transaction, key, page) };
    }
    yield { cost: COST.track, run: (transaction) => finishTrack(transaction, key, statistics) };
  }

  function* listWrites(): Generator<Write> {
    const batchSize = COST.transaction / COST.marker;
    for (let start = 0; start < items.markers.length; start += batchSize) {
      const markers = items.markers.slice(start, start + batchSize).map(toMarker);
      yield { cost: markers.length * COST.marker, run: (transaction) => insertMarkers(transaction, markers) };
    }
    for (const track of items.tracks) yield* listTrackWrites(track);
  }

  async function completeStep(cost: number): Promise<void> {
    completedCost += cost;
    onProgress(completedCost / totalCost);
    await checkpoint();
  }

  for (const { writes, cost } of groupWrites(listWrites())) {
    await database.write([], async (transaction) => {
      for (const write of writes) await write.run(transaction);
    });
    await completeStep(cost);
  }
  for (const { owner, entry } of pendingPhotos) {
    const extension = entry.name.slice(entry.name.lastIndexOf(".") + 1).toLowerCase();
    await photos.addPhoto(owner, { content: await readEntryBytes(entry, checkpoint), extension });
    await completeStep(COST.photo);
  }
}

function* groupWrites(writes: Iterable<Write>): Generator<{ writes: Write[]; cost: number }> {
  let group = { writes: [] as Write[], cost: 0 };
  for (const write of writes) {
    group.writes.push(write);
    group.cost += write.cost;
    if (group.cost >= COST.transaction) {
      yield group;
      group = { writes: [], cost: 0 };
    }
  }
  if (group.writes.length > 0) yield group;
}

/** Fills a hidden folder and publishes it with one statement, so the import is all or nothing. Resolves to its id. */
export async function saveItems(
  dependencies: SaveDependencies,
  items: ChosenItems,
  checkpoint: Checkpoint,
  onProgress: (fraction: number) => void,
): Promise<string> {
  const { folders, logError } = dependencies;
  const folderId = await folders.createPendingFolder(items.folderName);
  try {
    await fillFolder(dependencies, folderId, items, checkpoint, onProgress);
    await folders.publishFolder(folderId);
    return folderId;
  } catch (error) {
    // If this fails too, the folder stays hidden and the next launch purges it.
    await folders
      .deleteFolderWithItems(folderId)
      .catch((purgeError) => logError("discardImport", purgeError));
    throw error;
  }
}
