import { CHUNK_SIZE } from "@/tracks/trackChunks";
import { type MapTrack, readMapTracksJson, readTrackFeatures, WORLD_BOUNDS } from "@/tracks/trackFeatures";

import { createTestLibrary, type TestLibrary } from "../support/createTestLibrary";
import { addTestTrack, createTrackPoints } from "../support/libraryFixtures";

async function readLines(
  { database }: TestLibrary,
  options: Partial<Parameters<typeof readTrackFeatures>[2]> = {},
) {
  const tracks: MapTrack[] = JSON.parse(await readMapTracksJson(database));
  const { features } = await readTrackFeatures(database, tracks, {
    resolution: "detail",
    bounds: WORLD_BOUNDS,
    ...options,
  });
  return features.map((feature) => feature.geometry.coordinates);
}

it("joins the chunks of a segment into one line across pages", async () => {
  const library = await createTestLibrary();
  const points = createTrackPoints(210 * CHUNK_SIZE);
  await addTestTrack(library, { points });
  await addTestTrack(library, { points: createTrackPoints(2) });

  const [longTrack, shortTrack] = await readLines(library);

  expect(longTrack).toHaveLength(1);
  expect(longTrack?.[0]?.at(-1)).toEqual([points.at(-1)?.lon, points.at(-1)?.lat]);
  expect(shortTrack).toHaveLength(1);
});

it("omits hidden and unfinished tracks", async () => {
  const library = await createTestLibrary();
  await addTestTrack(library, { points: createTrackPoints(300), isVisible: false });
  await addTestTrack(library, { points: createTrackPoints(300), state: "recording" });

  expect(await readLines(library)).toEqual([]);
});

it("omits chunks outside the bounds", async () => {
  const library = await createTestLibrary();
  const points = createTrackPoints(3 * CHUNK_SIZE);
  await addTestTrack(library, { points });

  const [lines] = await readLines(library, { bounds: [-82, 27, -80, 28.001] });

  expect(lines?.[0]?.at(-1)?.[1]).toBe(points[CHUNK_SIZE]?.lat);
});

it("has fewer vertices in the overview", async () => {
  const library = await createTestLibrary();
  await addTestTrack(library, { points: createTrackPoints(1000) });

  const overview = await readLines(library, { resolution: "overview" });

  expect(overview.flat(2).length).toBeLessThan((await readLines(library)).flat(2).length / 2);
});

it("describes the map's tracks with the same text after a rename", async () => {
  const library = await createTestLibrary();
  const { id } = await addTestTrack(library);
  const previousJson = await readMapTracksJson(library.database);

  await library.tracks.updateTracks([id], { name: "Renamed" });

  expect(await readMapTracksJson(library.database)).toBe(previousJson);
});
