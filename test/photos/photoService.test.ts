import { createTestLibrary, restartLibrary } from "../support/createTestLibrary";
import { flushPromises } from "../support/flushPromises";
import { addTestMarker, countRows, expireUndo, JPEG_PHOTO } from "../support/libraryFixtures";

async function createLibraryWithOwner() {
  const library = await createTestLibrary();
  const owner = { kind: "marker", id: (await addTestMarker(library)).id } as const;
  return { ...library, owner, listPhotos: () => library.photos.listPhotos(owner.kind, [owner.id]) };
}

it("stores a temporary file in the app's storage", async () => {
  const { photos, fileStore, owner, listPhotos } = await createLibraryWithOwner();
  fileStore.temporaryFiles.set("file:///cache/1.jpg", JPEG_PHOTO.content);

  await photos.addPhoto(owner, { content: "file:///cache/1.jpg", extension: "jpg" });

  const [photo] = await listPhotos();
  expect(await photos.readPhoto(photo!)).toEqual(JPEG_PHOTO.content);
});

it("totals the stored bytes", async () => {
  const { photos, owner } = await createLibraryWithOwner();
  await photos.addPhoto(owner, JPEG_PHOTO);
  await photos.addPhoto(owner, JPEG_PHOTO);

  expect(await photos.getStoredBytes()).toBe(2 * JPEG_PHOTO.content.length);
});

it("refuses an extension that could leave the directory", async () => {
  const { photos, owner } = await createLibraryWithOwner();

  await expect(photos.addPhoto(owner, { ...JPEG_PHOTO, extension: "/../db" })).rejects.toThrow(RangeError);
});

it("leaves no file or row when the disk fills during a write", async () => {
  const library = await createLibraryWithOwner();
  jest.spyOn(library.fileStore, "writeFile").mockImplementation(async (fileName, bytes) => {
    library.fileStore.files.set(fileName, bytes.slice(0, 1));
    throw new Error("ENOSPC");
  });

  await expect(library.photos.addPhoto(library.owner, JPEG_PHOTO)).rejects.toThrow("ENOSPC");

  expect(library.fileStore.files.size).toBe(0);
  expect(await countRows(library, "photos")).toBe(0);
});

it("leaves no file when the process is killed during a write", async () => {
  const library = await createLibraryWithOwner();
  jest.spyOn(library.fileStore, "writeFile").mockImplementation((fileName, bytes) => {
    library.fileStore.files.set(fileName, bytes);
    return new Promise(() => undefined);
  });
  void library.photos.addPhoto(library.owner, JPEG_PHOTO);
  await flushPromises();
  expect(library.fileStore.files.size).toBe(1);

  await restartLibrary(library);

  expect(library.fileStore.files.size).toBe(0);
});

it("leaves no file when the owner is purged during a write", async () => {
  const library = await createLibraryWithOwner();
  jest.spyOn(library.fileStore, "writeFile").mockImplementation(async (fileName, bytes) => {
    await library.markers.discardMarker(library.owner.id);
    library.fileStore.files.set(fileName, bytes);
  });

  await library.photos.addPhoto(library.owner, JPEG_PHOTO);

  expect(library.fileStore.files.size).toBe(0);
});

it("keeps a removed photo's file until undo has expired", async () => {
  const library = await createLibraryWithOwner();
  await library.photos.addPhoto(library.owner, JPEG_PHOTO);

  await library.photos.deletion.deleteItems((await library.listPhotos()).map((photo) => photo.id));
  expect(await library.listPhotos()).toEqual([]);
  expect(library.fileStore.files.size).toBe(1);

  await expireUndo(library);
  expect(library.fileStore.files.size).toBe(0);
});
