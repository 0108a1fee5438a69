import { randomBytes } from "node:crypto";

import { strFromU8, unzipSync } from "fflate";

import { createFileName } from "@/export/fileName";
import { createElementParser, listChildren, listDescendants } from "@/import/xml/xmlElement";

import { addTestMarker, addTestTrack, createTrackPoints, JPEG_PHOTO } from "../support/libraryFixtures";
import { exportEverything, importOnAnotherPhone, launchExportApp, readLibrary } from "./exportFixtures";

const MAX_FILE_BYTES = 500_000;

async function createFullLibrary() {
  const app = await launchExportApp();
  const track = await addTestTrack(app, { name: "Troll", notes: "Windy", points: createTrackPoints(2) });
  const marker = await addTestMarker(app, { name: "Dock", notes: "Deep" });
  await app.photos.addPhoto({ kind: "track", id: track.id }, JPEG_PHOTO);
  await app.photos.addPhoto({ kind: "marker", id: marker.id }, JPEG_PHOTO);
  return { app, track, marker };
}

/** Returns the names of the children of the first element called `name`. */
function listChildNames(bytes: Uint8Array, name: string): string[] {
  const root = createElementParser()(strFromU8(bytes).replace(/^<\?.*\n/, ""));
  const element = [root, ...listDescendants(root)].find((candidate) => candidate.name === name);
  return listChildren(element).map((child) => child.name);
}

async function addPhotos(app, owner, count: number, byteCount: number) {
  for (let index = 0; index < count; index++) {
    await app.photos.addPhoto(owner, { content: new Uint8Array(randomBytes(byteCount)), extension: "jpg" });
  }
}

async function exportInParts(app, format) {
  const files = await exportEverything(app, format, { maxFileBytes: MAX_FILE_BYTES });
  expect(files.length).toBeGreaterThan(1);
  expect(Math.max(...files.map(({ bytes }) => bytes.length))).toBeLessThanOrEqual(MAX_FILE_BYTES);
  return importOnAnotherPhone(files);
}

describe("documents", () => {
  it.each([
    ["gpx", ["metadata", "wpt", "trk"]],
    ["wpt", ["time", "name", "cmt", "desc", "link", "sym", "type"]],
    ["trk", ["name", "desc", "link", "extensions", "trkseg"]],
    ["trkpt", ["ele", "time", "extensions"]],
  ])("writes the children of GPX %s in the schema's order", async (name, expectedNames) => {
    const [file] = await exportEverything((await createFullLibrary()).app, "gpx");
    expect(listChildNames(file.bytes, name)).toEqual(expectedNames);
  });

  it.each([
    ["Placemark", ["name", "description", "TimeStamp", "styleUrl", "Point"]],
    ["Track", ["when", "when", "coord", "coord", "ExtendedData"]],
  ])("writes the children of KML %s in the schema's order", async (name, expectedNames) => {
    const [file] = await exportEverything((await createFullLibrary()).app, "kmz");
    expect(listChildNames(unzipSync(file.bytes)["doc.kml"], name)).toEqual(expectedNames);
  });

  it("puts doc.kml first in a KMZ, and the photos under files/", async () => {
    const [file] = await exportEverything((await createFullLibrary()).app, "kmz");
    const photoName = expect.stringMatching(/^files\/[\w-]+\.jpg$/);
    expect(Object.keys(unzipSync(file.bytes))).toEqual(["doc.kml", photoName, photoName]);
  });

  it("links a photo by its file name in GPX", async () => {
    const { app, marker } = await createFullLibrary();
    const [photo] = await app.photos.listPhotos("marker", [marker.id]);
    const [file] = await exportEverything(app, "gpx");
    expect(strFromU8(file.bytes)).toContain(`<link href="${photo.fileName}"/>`);
  });

  it("leaves out the control characters that XML cannot hold", async () => {
    const app = await launchExportApp();
    await addTestMarker(app, { name: "Be\x07ll" });
    expect(strFromU8((await exportEverything(app, "gpx"))[0].bytes)).toContain("<name>Bell</name>");
  });
});

describe("plans", () => {
  it("names a single item's file after it", async () => {
    const { app, marker } = await createFullLibrary();
    expect(await app.exporter.planExport({ trackIds: [], markerIds: [marker.id] })).toEqual({
      title: "Dock",
      trackIds: [],
      markerIds: [marker.id],
      pointCount: 0,
      photoCount: 1,
      photoBytes: 3,
      emptyTrackCount: 0,
    });
  });

  it("counts a track with no points as left out, with its photo", async () => {
    const app = await launchExportApp();
    await app.photos.addPhoto({ kind: "track", id: (await addTestTrack(app)).id }, JPEG_PHOTO);
    expect(await app.exporter.planExport("everything")).toMatchObject({
      trackIds: [],
      photoCount: 0,
      emptyTrackCount: 1,
    });
  });

  it("leaves out the track that is being recorded", async () => {
    const { app, track } = await createFullLibrary();
    await addTestTrack(app, { state: "recording", points: createTrackPoints(2) });
    expect((await app.exporter.planExport("everything")).trackIds).toEqual([track.id]);
  });
});

describe("parts", () => {
  it.each([
    ["gpx", 7],
    ["kmz", 60],
  ])("splits a large %s export between whole items", async (format, trackCount) => {
    const app = await launchExportApp();
    for (let index = 0; index < trackCount; index++)
      await addTestTrack(app, { points: createTrackPoints(900) });
    expect(await exportInParts(app, format)).toEqual(await readLibrary(app));
  });

  it.each(["gpx", "kmz"])("continues a track that exceeds one %s part in the next", async (format) => {
    const app = await launchExportApp();
    await addTestTrack(app, { points: createTrackPoints(40_000) });
    const { tracks } = await exportInParts(app, format);
    expect(tracks.flatMap(({ points }) => points)).toEqual((await readLibrary(app)).tracks[0].points);
  });

  it("repeats a marker whose photos exceed one part", async () => {
    const app = await launchExportApp();
    await addPhotos(app, { kind: "marker", id: (await addTestMarker(app)).id }, 5, 200_000);
    const { markers } = await exportInParts(app, "kmz");
    expect(markers.flatMap(({ photos }) => photos)).toEqual((await readLibrary(app)).markers[0].photos);
  });

  it("fills the current part with a marker that must be split anyway", async () => {
    const app = await launchExportApp();
    await addTestMarker(app);
    await addPhotos(app, { kind: "marker", id: (await addTestMarker(app)).id }, 3, 200_000);
    expect(await exportEverything(app, "kmz", { maxFileBytes: MAX_FILE_BYTES })).toHaveLength(2);
  });

  it("keeps a track's surplus photos on a marker at its start", async () => {
    const app = await launchExportApp();
    const { id } = await addTestTrack(app, { name: "Troll", points: createTrackPoints(2) });
    await addPhotos(app, { kind: "track", id }, 3, 200_000);
    expect(await exportInParts(app, "kmz")).toMatchObject({
      tracks: [{ photos: { length: 2 } }],
      markers: [{ name: "Troll", lat: 28, photos: { length: 1 } }],
    });
  });
});

describe("outcomes", () => {
  async function writeKmz(app, options?) {
    return app.exporter.writeFiles(await app.exporter.planExport("everything"), "kmz", options);
  }

  it("reports photos whose files are missing, and exports the rest", async () => {
    const { app } = await createFullLibrary();
    app.phone.adapters.fileStore.files.clear();
    expect(await writeKmz(app)).toMatchObject({ status: "written", omittedPhotoCount: 2 });
  });

  it("reports a photo that is larger than a part", async () => {
    const { app, marker } = await createFullLibrary();
    await addPhotos(app, { kind: "marker", id: marker.id }, 1, MAX_FILE_BYTES);
    expect(await writeKmz(app, { maxFileBytes: MAX_FILE_BYTES })).toMatchObject({ omittedPhotoCount: 1 });
  });

  it("reports progress up to the end", async () => {
    const onProgress = jest.fn();
    await writeKmz((await createFullLibrary()).app, { onProgress });
    expect(onProgress.mock.lastCall[0]).toBeGreaterThan(0.98);
  });

  it("leaves no file after a cancel", async () => {
    const { app } = await createFullLibrary();
    const controller = new AbortController();
    const result = await writeKmz(app, { signal: controller.signal, onProgress: () => controller.abort() });
    expect([result.status, app.phone.files.outputFiles.size]).toEqual(["cancelled", 0]);
  });

  it("deletes earlier exports at the next launch", async () => {
    const { app } = await createFullLibrary();
    await writeKmz(app);
    await app.phone.launch();
    expect(app.phone.files.outputFiles.size).toBe(0);
  });
});

it.each([
  ["../../Bob's 1/2 oz: jig?", "Bob's 1 2 oz jig.gpx"],
  ["...", "Limpkin.gpx"],
  ["CON", "Limpkin CON.gpx"],
  ["🐟".repeat(80), `${"🐟".repeat(50)}.gpx`],
])("makes a safe file name of %s", (title, expectedName) => {
  expect(createFileName(title, "gpx", 0, 1)).toBe(expectedName);
});
