import { PURGE_DELAY_MS } from "@/database/softDeletion";

import { createTestLibrary, restartLibrary } from "../support/createTestLibrary";
import { addTestMarker, countRows, expireUndo, JPEG_PHOTO } from "../support/libraryFixtures";

async function createLibraryWithPhotoMarker() {
  const library = await createTestLibrary();
  const { id } = await addTestMarker(library);
  await library.photos.addPhoto({ kind: "marker", id }, JPEG_PHOTO);
  return { ...library, id };
}

describe("editing", () => {
  it("saves a new marker at the position, named after the time", async () => {
    const { markers } = await createTestLibrary();

    const { id } = await markers.placeMarker({ lat: 28.266112, lon: -81.392874 });

    expect(await markers.getMarker(id)).toMatchObject({
      lat: 28.266112,
      lon: -81.392874,
      name: expect.stringMatching(/^Mark Jan \d+, \d+:\d\d [AP]M$/),
    });
  });

  it("changes only the given fields", async () => {
    const library = await createTestLibrary();
    const marker = await addTestMarker(library, { notes: "Swim jig" });

    await library.markers.updateMarker(marker.id, { icon: "fish" });

    expect(await library.markers.getMarker(marker.id)).toEqual({ ...marker, icon: "fish" });
  });

  it("accepts a name of 80 emoji", async () => {
    const { markers, id } = await createLibraryWithPhotoMarker();

    await markers.updateMarker(id, { name: "🐟".repeat(80) });

    expect((await markers.getMarker(id))?.name).toBe("🐟".repeat(80));
  });

  it.each([{ name: " " }, { name: "x".repeat(81) }, { position: { lat: 91, lon: 0 } }])(
    "refuses %j",
    async (changes) => {
      const { markers, id } = await createLibraryWithPhotoMarker();

      await expect(markers.updateMarker(id, changes)).rejects.toThrow();
    },
  );
});

describe("deletion", () => {
  it("hides the marker at once", async () => {
    const { markers, id } = await createLibraryWithPhotoMarker();

    await markers.deletion.deleteItems([id]);

    expect(await markers.getMarker(id)).toBeNull();
    expect(await markers.countMarkers()).toBe(0);
  });

  it("restores the marker and its photo file on undo", async () => {
    const library = await createLibraryWithPhotoMarker();
    await library.markers.deletion.deleteItems([library.id]);

    await library.markers.deletion.undoDeletion();
    await expireUndo(library);

    expect(await library.markers.countMarkers()).toBe(1);
    expect(library.fileStore.files.size).toBe(1);
  });

  it("deletes the photo file once undo has expired", async () => {
    const library = await createLibraryWithPhotoMarker();
    await library.markers.deletion.deleteItems([library.id]);

    await expireUndo(library);

    expect(await countRows(library, "markers")).toBe(0);
    expect(library.fileStore.files.size).toBe(0);
  });

  it("completes a deletion after the process was killed", async () => {
    const library = await createLibraryWithPhotoMarker();
    await library.markers.deletion.deleteItems([library.id]);

    const restartedLibrary = await restartLibrary(library);

    expect(await countRows(restartedLibrary, "markers")).toBe(0);
    expect(library.fileStore.files.size).toBe(0);
  });

  it("undoes every marker that was deleted in a row", async () => {
    const library = await createTestLibrary();
    const markers = [
      await addTestMarker(library),
      await addTestMarker(library),
      await addTestMarker(library),
    ];
    for (const { id } of markers) {
      await library.markers.deletion.deleteItems([id]);
      library.phone.system.clock.advance(PURGE_DELAY_MS - 1);
    }

    await library.markers.deletion.undoDeletion();

    expect(await library.markers.countMarkers()).toBe(3);
  });

  it("keeps the marker for the next launch when its file cannot be deleted", async () => {
    const library = await createLibraryWithPhotoMarker();
    jest.spyOn(library.fileStore, "deleteFile").mockRejectedValueOnce(new Error("I/O error"));
    await library.markers.deletion.deleteItems([library.id]);
    await expireUndo(library);

    await restartLibrary(library);

    expect(
      library.phone.system.loggedErrors.filter(({ operation }) => operation === "purge markers"),
    ).toHaveLength(1);
    expect(library.fileStore.files.size).toBe(0);
  });
});
