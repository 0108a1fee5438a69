import { readSpeedSeries } from "@/tracks/speedSeries";
import type { TrackPoint } from "@/tracks/track";

import { createTestLibrary } from "../support/createTestLibrary";
import { addTestTrack, createTrackPoints, START_TIME } from "../support/libraryFixtures";

const HOUR_MS = 3_600_000;

async function readSeries(points: TrackPoint[], signal?: AbortSignal) {
  const library = await createTestLibrary();
  const track = await library.tracks.getTrack((await addTestTrack(library, { points })).id);
  return readSpeedSeries(library.database, track!, signal);
}

function getTimeWithHourAfter(lastIndex: number, index: number): number {
  return START_TIME + index * 2000 + (index > lastIndex ? HOUR_MS : 0);
}

it("keeps a one-point peak among 10,000 points", async () => {
  const series = await readSeries(
    createTrackPoints(10_000, (index) => ({ speedMs: index === 4321 ? 20 : 5 })),
  );

  expect(series?.lines[0]).toContainEqual({ time: START_TIME + 4321 * 2000, speedMs: 20 });
});

it("reduces a long track to a few hundred samples", async () => {
  const series = await readSeries(createTrackPoints(10_000));

  expect(series?.lines.flat().length).toBeLessThan(200);
});

it("shows a rest for its whole length", async () => {
  const series = await readSeries(
    createTrackPoints(200, (index) => ({ time: getTimeWithHourAfter(99, index) })),
  );

  const [restStart, restEnd] = series?.lines[0]?.filter((sample) => sample.speedMs < 0.1) ?? [];
  expect(restEnd!.time - restStart!.time).toBeGreaterThan(HOUR_MS);
});

it("does not take one repeated position for a rest", async () => {
  const series = await readSeries(
    createTrackPoints(2000, (index) => ({ lat: 28 + Math.floor(index / 2) / 1e4, lon: -81 })),
  );

  expect(series?.lines.flat().filter((sample) => sample.speedMs < 1)).toEqual([]);
});

it("breaks the line at a gap between segments", async () => {
  const series = await readSeries(
    createTrackPoints(200, (index) => ({
      time: getTimeWithHourAfter(99, index),
      segmentIndex: index > 99 ? 1 : 0,
    })),
  );

  expect(series?.lines).toHaveLength(2);
});

it("derives speed from positions when the points have none", async () => {
  const series = await readSeries(createTrackPoints(3, () => ({ speedMs: null, lon: -81 })));

  expect(series?.lines[0]?.[0]?.speedMs).toBeCloseTo(5.56, 2);
});

it("skips points whose time does not advance", async () => {
  const series = await readSeries(
    createTrackPoints(10, (index) => ({ speedMs: null, time: START_TIME + Math.floor(index / 2) * 2000 })),
  );

  expect(series?.lines.flat().every((sample) => Number.isFinite(sample.speedMs))).toBe(true);
});

it("has no series for a track without times", async () => {
  expect(await readSeries(createTrackPoints(10, () => ({ time: null })))).toBeNull();
});

it("stops reading when aborted", async () => {
  expect(await readSeries(createTrackPoints(10), AbortSignal.abort())).toBeNull();
});
