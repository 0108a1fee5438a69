import fc from "fast-check";

import { MARKER_ICON_IDS } from "@/markers/markerIcons";
import { TRACK_COLORS } from "@/tracks/trackColors";

import { addTestMarker, addTestTrack, START_TIME } from "../support/libraryFixtures";
import { exportEverything, importOnAnotherPhone, launchExportApp, readLibrary } from "./exportFixtures";

const awkwardText = [
  "&",
  "&amp;",
  "<b>",
  "<",
  "]]>",
  "<!--",
  '"',
  "'",
  "007",
  " ",
  "$&",
  "\\",
  "é",
  "🎣",
  "a",
];
const name = fc
  .string({ unit: fc.constantFrom(...awkwardText), minLength: 1, maxLength: 12 })
  .map((text) => text.trim() || "a");
const notes = fc.string({
  unit: fc.oneof(
    fc.constantFrom(...awkwardText, "\n", "\r", "\t"),
    fc.string({ unit: "grapheme", maxLength: 2 }),
  ),
});
const degrees = (limit: number) =>
  fc.integer({ min: -limit * 1e7, max: limit * 1e7 - 1 }).map((value) => value / 1e7);
const hundredths = (min: number) => fc.option(fc.integer({ min, max: 4000 }).map((value) => value / 100));
const time = fc.integer({ min: 0, max: 1e9 }).map((offsetMs) => START_TIME + offsetMs);
const photos = fc.array(fc.uint8Array({ minLength: 1 }), { maxLength: 2 });

const marker = fc.record({
  name,
  notes,
  icon: fc.constantFrom(...MARKER_ICON_IDS),
  lat: degrees(90),
  lon: degrees(180),
  createdAt: time,
  photos,
});
const point = (pointTime: fc.Arbitrary<number | null>) =>
  fc.record({
    lat: degrees(90),
    lon: degrees(180),
    elevationM: hundredths(-4000),
    time: pointTime,
    speedMs: hundredths(0),
    accuracyM: fc.constant(null),
  });
const segments = (segmentPoint) =>
  fc.array(fc.array(segmentPoint, { minLength: 1, maxLength: 4 }), { minLength: 1, maxLength: 3 });
const track = fc.record({
  name,
  notes,
  color: fc.constantFrom(...TRACK_COLORS),
  segments: segments(point(fc.option(time, { freq: 3 }))),
  photos,
});

async function createLibrary(markers, tracks) {
  const app = await launchExportApp();
  async function addPhotos(owner, contents) {
    for (const content of contents) await app.photos.addPhoto(owner, { content, extension: "jpg" });
  }
  for (const { photos, ...fields } of markers) {
    await addPhotos({ kind: "marker", id: (await addTestMarker(app, fields)).id }, photos);
  }
  for (const { photos, segments, ...fields } of tracks) {
    const points = segments.flatMap((segment, segmentIndex) =>
      segment.map((value) => ({ ...value, segmentIndex })),
    );
    const startedAt = points.find((value) => value.time !== null)?.time ?? null;
    // KML has no speeds for a line without times.
    if (startedAt === null) for (const value of points) value.speedMs = null;
    await addPhotos(
      { kind: "track", id: (await addTestTrack(app, { ...fields, points, startedAt })).id },
      photos,
    );
  }
  return app;
}

const removePhotos = (items) => items.map((item) => ({ ...item, photos: [] }));

it.each([
  ["kmz", (items) => items],
  ["gpx", removePhotos],
] as const)("restores every field that %s carries", async (format, keepCarried) => {
  const items = [
    fc.array(marker, { minLength: 1, maxLength: 4 }),
    fc.array(track, { maxLength: 3 }),
  ] as const;
  await fc.assert(
    fc.asyncProperty(...items, async (markers, tracks) => {
      const app = await createLibrary(markers, tracks);
      const original = await readLibrary(app);
      const restored = await importOnAnotherPhone(await exportEverything(app, format));
      app.phone.connection.close();
      expect(restored).toEqual({
        markers: keepCarried(original.markers),
        tracks: keepCarried(original.tracks),
      });
    }),
    { seed: 5, numRuns: 60 },
  );
});

it.each(["kmz", "gpx"] as const)("restores notes that equal the name from %s", async (format) => {
  const app = await launchExportApp();
  await addTestMarker(app, { name: "Dock", notes: "Dock" });
  expect((await importOnAnotherPhone(await exportEverything(app, format))).markers[0].notes).toBe("Dock");
});
