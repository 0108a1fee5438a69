import { listAllMarkerIds } from "@/markers/markerRepository";
import { listFinishedTrackIds } from "@/tracks/trackRepository";

import { createTestLibrary, restartLibrary, type TestLibrary } from "../support/createTestLibrary";
import {
  addTestMarker,
  addTestTrack,
  countRows,
  createTrackPoints,
  JPEG_PHOTO,
} from "../support/libraryFixtures";

async function createFilledPendingFolder(pointCount = 3) {
  const library = await createTestLibrary();
  const folderId = await library.folders.createPendingFolder("Toho spots");
  const track = await addTestTrack(library, {
    folderId,
    points: createTrackPoints(pointCount, () => ({ lon: -81 })),
  });
  const marker = await addTestMarker(library, { folderId, lat: 28.2, lon: -81.4 });
  await library.photos.addPhoto({ kind: "marker", id: marker.id }, JPEG_PHOTO);
  await library.photos.addPhoto({ kind: "track", id: track.id }, JPEG_PHOTO);
  return { ...library, folderId, itemIds: [track.id, marker.id] };
}

async function listItemIds({ database }: TestLibrary) {
  return [...(await listFinishedTrackIds(database)), ...(await listAllMarkerIds(database))];
}

async function expectEmptyStorage(library: TestLibrary) {
  for (const table of ["folders", "tracks", "track_points", "track_chunks", "markers", "photos"]) {
    expect({ table, rowCount: await countRows(library, table) }).toEqual({ table, rowCount: 0 });
  }
  expect(library.fileStore.files.size).toBe(0);
}

it("hides a pending folder and its items", async () => {
  const library = await createFilledPendingFolder();

  expect(await library.folders.listFolders()).toEqual([]);
  expect(await listItemIds(library)).toEqual([]);
});

it("shows the items once the folder is published", async () => {
  const library = await createFilledPendingFolder();

  await library.folders.publishFolder(library.folderId);

  expect(await listItemIds(library)).toEqual(library.itemIds);
});

it("purges an interrupted import at the next launch", async () => {
  await expectEmptyStorage(await restartLibrary(await createFilledPendingFolder(25_000)));
});

it("keeps an import that began before start", async () => {
  const library = await createFilledPendingFolder();

  await library.folders.start();
  await library.folders.publishFolder(library.folderId);

  expect(await listItemIds(library)).toEqual(library.itemIds);
});

it("deletes a folder with its items and photo files", async () => {
  const library = await createFilledPendingFolder();
  await library.folders.publishFolder(library.folderId);

  await library.folders.deleteFolderWithItems(library.folderId);

  await expectEmptyStorage(library);
});

it("deletes a folder and keeps its items", async () => {
  const library = await createFilledPendingFolder();
  await library.folders.publishFolder(library.folderId);

  await library.folders.deleteFolderKeepingItems(library.folderId);

  expect(await library.folders.listFolders()).toEqual([]);
  expect(await listItemIds(library)).toEqual(library.itemIds);
});

it("renames a folder", async () => {
  const { folders, folderId } = await createFilledPendingFolder();
  await folders.publishFolder(folderId);

  await folders.renameFolder(folderId, " Dad's spots ");

  expect(await folders.listFolders()).toEqual([
    { id: folderId, name: "Dad's spots", trackCount: 1, markerCount: 1 },
  ]);
});

it("bounds the tracks and markers of a folder", async () => {
  const { folders, folderId } = await createFilledPendingFolder();
  await folders.publishFolder(folderId);

  expect(await folders.getFolderBounds(folderId)).toEqual([-81.4, 28, -81, 28.2]);
});
