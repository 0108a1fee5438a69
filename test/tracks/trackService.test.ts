import { getItemTotals } from "@/folders/folderTotals";
import type { TrackColor } from "@/tracks/trackColors";
import { listSelectableTrackIds, listTracks } from "@/tracks/trackList";

import { createTestLibrary } from "../support/createTestLibrary";
import {
  addTestTrack,
  countRows,
  createTrackPoints,
  expireUndo,
  JPEG_PHOTO,
} from "../support/libraryFixtures";

it("edits the name, colour, notes and visibility", async () => {
  const library = await createTestLibrary();
  const { id } = await addTestTrack(library);
  const changes = { name: "Morning troll", color: "#1479E6", notes: "Wind east", isVisible: false } as const;

  await library.tracks.updateTracks([id], changes);

  expect(await library.tracks.getTrack(id)).toMatchObject(changes);
});

it("refuses a colour outside the palette", async () => {
  const library = await createTestLibrary();
  const { id } = await addTestTrack(library);

  await expect(library.tracks.updateTracks([id], { color: "#123456" as TrackColor })).rejects.toThrow();
});

it.each(["recording", "paused"] as const)("does not delete a %s track", async (state) => {
  const library = await createTestLibrary();
  const { id } = await addTestTrack(library, { state });

  await library.tracks.deletion.deleteItems([id]);
  await expireUndo(library);

  expect(await library.tracks.getTrack(id)).toMatchObject({ state });
});

it("does not select the track being recorded", async () => {
  const library = await createTestLibrary();
  await addTestTrack(library, { state: "recording" });
  const finished = await addTestTrack(library);

  expect(await listSelectableTrackIds(library.database, null)).toEqual([finished.id]);
});

it("purges only the deleted track's points and photos", async () => {
  const library = await createTestLibrary();
  await addTestTrack(library, { points: createTrackPoints(7) });
  const { id } = await addTestTrack(library, { points: createTrackPoints(300) });
  await library.photos.addPhoto({ kind: "track", id }, JPEG_PHOTO);

  await library.tracks.deletion.deleteItems([id]);
  await expireUndo(library);

  expect(await countRows(library, "track_points")).toBe(7);
  expect(library.fileStore.files.size).toBe(0);
});

it("keeps the totals right through a deletion and its purge", async () => {
  const library = await createTestLibrary();
  await addTestTrack(library, { distanceM: 1000 });
  const { id } = await addTestTrack(library, { distanceM: 250.5 });

  await library.tracks.deletion.deleteItems([id]);
  await expireUndo(library);

  expect(await getItemTotals(library.database, "tracks", null)).toEqual({ itemCount: 1, distanceM: 1000 });
});

it.each([
  ["date", ["Crappie drift", "bass run", "Alligator Lake"]],
  ["name", ["Alligator Lake", "bass run", "Crappie drift"]],
] as const)("sorts by %s", async (sort, expectedNames) => {
  const library = await createTestLibrary();
  await addTestTrack(library, { name: "bass run", createdAt: 2 });
  await addTestTrack(library, { name: "Crappie drift", startedAt: 3 });
  await addTestTrack(library, { name: "Alligator Lake", startedAt: 1 });

  const tracks = await listTracks(library.database, { folderId: null, sort, limit: 50 });

  expect(tracks.map((track) => track.name)).toEqual(expectedNames);
});
