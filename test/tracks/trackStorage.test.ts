import fc from "fast-check";

import { getBoundingBox } from "@/geo/boundingBox";
import { CHUNK_SIZE, readSealedChunks } from "@/tracks/trackChunks";
import {
  appendTrackPoints,
  deleteLastTrackPoint,
  readTrackPoints,
  readPointsFromChunk,
} from "@/tracks/trackPoints";
import { getNextTrackColor, getTracks } from "@/tracks/trackRepository";

import { createTestLibrary } from "../support/createTestLibrary";
import { addTestTrack, createTrackPoints } from "../support/libraryFixtures";

it("reads back every field of a point", async () => {
  const library = await createTestLibrary();
  const points = createTrackPoints(3);
  const { key } = await addTestTrack(library, { points });

  expect(await readTrackPoints(library.database, key, { firstSequence: 0, limit: 9 })).toEqual(points);
});

it("keeps absent values null", async () => {
  const library = await createTestLibrary();
  const points = createTrackPoints(1, () => ({
    time: null,
    elevationM: null,
    speedMs: null,
    accuracyM: null,
  }));
  const { key } = await addTestTrack(library, { points });

  expect(await readTrackPoints(library.database, key, { firstSequence: 0, limit: 9 })).toEqual(points);
});

it("reads a page of points", async () => {
  const library = await createTestLibrary();
  const points = createTrackPoints(10);
  const { key } = await addTestTrack(library, { points });

  expect(await readTrackPoints(library.database, key, { firstSequence: 4, limit: 3 })).toEqual(
    points.slice(4, 7),
  );
});

it("stores the same chunks however the points are batched", async () => {
  const library = await createTestLibrary();
  const { database } = library;
  const batchSizes = fc.array(fc.integer({ min: 0, max: 2 * CHUNK_SIZE + 2 }), { maxLength: 6 });

  await fc.assert(
    fc.asyncProperty(batchSizes, async (sizes) => {
      const pointCount = sizes.reduce((sum, size) => sum + size, 0);
      const points = createTrackPoints(pointCount, (index) => ({ segmentIndex: Math.floor(index / 300) }));
      const whole = await addTestTrack(library, { state: "recording", points });
      const batched = await addTestTrack(library, { state: "recording" });
      for (const size of sizes) {
        await database.write([], (transaction) =>
          appendTrackPoints(transaction, batched.key, points.splice(0, size)),
        );
      }

      expect(await readSealedChunks(database, batched.key)).toEqual(
        await readSealedChunks(database, whole.key),
      );
    }),
    { seed: 4, numRuns: 40 },
  );
});

it("starts the tail where the last sealed chunk ends", async () => {
  const library = await createTestLibrary();
  const { key } = await addTestTrack(library, {
    state: "recording",
    points: createTrackPoints(CHUNK_SIZE + 10),
  });

  const [chunk] = await readSealedChunks(library.database, key);
  const tail = await readPointsFromChunk(library.database, key, 1);

  expect(tail).toHaveLength(10);
  expect([tail[0]?.lon, tail[0]?.lat]).toEqual(chunk?.[0]?.at(-1));
});

it("draws no line between segments", async () => {
  const library = await createTestLibrary();
  const points = createTrackPoints(4, (index) => ({ segmentIndex: index < 2 ? 0 : 1 }));
  const { key } = await addTestTrack(library, { points });

  const positions = points.map(({ lon, lat }) => [lon, lat]);
  expect(await readSealedChunks(library.database, key)).toEqual([
    [positions.slice(0, 2), positions.slice(2)],
  ]);
});

it("draws no line around the world at the antimeridian", async () => {
  const library = await createTestLibrary();
  const longitudes = [179.8, 179.9, -179.9, -179.8];
  const { key } = await addTestTrack(library, {
    points: createTrackPoints(4, (index) => ({ lon: longitudes[index] })),
  });

  const [lines] = await readSealedChunks(library.database, key);
  expect(lines).toHaveLength(2);
});

it("unseals the chunk whose last point is deleted", async () => {
  const library = await createTestLibrary();
  const { key } = await addTestTrack(library, {
    state: "recording",
    points: createTrackPoints(CHUNK_SIZE + 1),
  });

  await library.database.write([], (transaction) => deleteLastTrackPoint(transaction, key));

  expect(await readSealedChunks(library.database, key)).toEqual([]);
  expect(await readPointsFromChunk(library.database, key, 0)).toHaveLength(CHUNK_SIZE);
});

it.each([0, 1, CHUNK_SIZE, CHUNK_SIZE + 1, 1000])(
  "stores the bounds of a track of %i points",
  async (pointCount) => {
    const library = await createTestLibrary();
    const points = createTrackPoints(pointCount);
    const { id } = await addTestTrack(library, { points });

    expect(await getTracks(library.database, [id])).toMatchObject([
      { pointCount, bounds: getBoundingBox(points) },
    ]);
  },
);

it("draws a northward line as a centred vertical thumbnail", async () => {
  const library = await createTestLibrary();
  const { id } = await addTestTrack(library, { points: createTrackPoints(1000, () => ({ lon: -81 })) });

  expect(await getTracks(library.database, [id])).toMatchObject([{ thumbnailPath: "M50 100L50 0h0" }]);
});

it("gives 12 consecutive tracks 12 different colours", async () => {
  const library = await createTestLibrary();
  const colors = new Set<string>();
  for (let index = 0; index < 12; index++) {
    colors.add(await getNextTrackColor(library.database));
    await addTestTrack(library);
  }

  expect(colors.size).toBe(12);
});
