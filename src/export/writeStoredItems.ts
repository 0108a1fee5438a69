import type { Database } from "@/database/database";
import type { ItemSelection } from "@/folders/folderService";
import { getMarkers } from "@/markers/markerRepository";
import type { Photo, PhotoOwnerKind } from "@/photos/photo";
import type { PhotoService } from "@/photos/photoService";
import { readTrackPoints } from "@/tracks/trackPoints";
import { getTracks } from "@/tracks/trackRepository";

import { POINT_PAGE_SIZE, type ExportWriter } from "./exportWriter";

const ITEM_BATCH_SIZE = 200;

/** Reads in short queries, so that a recording's writes never wait long. */
export async function writeStoredItems(
  { database, photos }: { database: Database; photos: PhotoService },
  { trackIds, markerIds }: ItemSelection,
  writer: ExportWriter,
  onWritten: (itemCount: number, pointCount: number) => void,
): Promise<void> {
  async function forEachItem<Item extends { id: string }>(
    kind: PhotoOwnerKind,
    ids: readonly string[],
    getItems: (reader: Database, ids: readonly string[]) => Promise<Item[]>,
    addItem: (item: Item, photos: Photo[]) => Promise<void>,
  ): Promise<void> {
    for (let start = 0; start < ids.length; start += ITEM_BATCH_SIZE) {
      const batchIds = ids.slice(start, start + ITEM_BATCH_SIZE);
      const batchPhotos = await photos.listPhotos(kind, batchIds);
      for (const item of await getItems(database, batchIds)) {
        await addItem(
          item,
          batchPhotos.filter(({ ownerId }) => ownerId === item.id),
        );
        onWritten(1, 0);
      }
    }
  }

  await forEachItem("marker", markerIds, getMarkers, writer.appendMarker);
  await forEachItem("track", trackIds, getTracks, (track, trackPhotos) => {
    let firstSequence = 0;
    return writer.addTrack(track, trackPhotos, async () => {
      const page = await readTrackPoints(database, track.key, { firstSequence, limit: POINT_PAGE_SIZE });
      firstSequence += page.length;
      onWritten(0, page.length);
      return page;
    });
  });
}
