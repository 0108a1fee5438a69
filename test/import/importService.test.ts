import { getMarkers, listAllMarkerIds } from "@/markers/markerRepository";
import { getTracks, listFinishedTrackIds } from "@/tracks/trackRepository";

import { SAMPLE_FILES, zipTextFiles } from "../../dev/simulator/files/sampleFiles";
import { launchTestApp } from "../support/launchTestApp";
import { gpx, kml, placemark, toBytes, waypoint } from "./importFixtures";

const TABLES = ["folders", "tracks", "track_points", "markers", "photos"];
const LONG_TRIP = gpx(`${waypoint()}<rte>${'<rtept lat="28" lon="-81"/>'.repeat(20_000)}</rte>`);

async function openFile(
  content: string | Uint8Array,
  name = "Trip.gpx",
  platform: "ios" | "android" = "ios",
) {
  const app = await launchTestApp();
  await app.importer.openUri(app.phone.files.offerFile({ name, bytes: toBytes(content) }, platform));
  return app;
}

async function countAllRows({ database }) {
  const sql = `SELECT ${TABLES.map((table) => `(SELECT count(*) FROM ${table})`).join(" + ")} AS count`;
  return (await database.queryRow(sql)).count;
}

async function listNames({ database }) {
  const tracks = await getTracks(database, await listFinishedTrackIds(database));
  const markers = await getMarkers(database, await listAllMarkerIds(database));
  return [...tracks, ...markers].map(({ name }) => name);
}

/** Resolves once a save is partly done. */
function waitUntilSaving({ importer }) {
  return new Promise<void>((resolve) =>
    importer.state.subscribe((state) => state.status === "saving" && state.progress > 0.2 && resolve()),
  );
}

describe("previewing", () => {
  it("stores nothing until the import is confirmed", async () => {
    const app = await openFile(SAMPLE_FILES["Zipped GPX"]().bytes);
    expect(app.importer.state.get()).toMatchObject({
      preview: { tracks: { length: 2 }, markers: { length: 5 } },
    });
    expect(await countAllRows(app)).toBe(0);
  });

  it("decides the format from the content", async () => {
    const { importer } = await openFile(kml(placemark()), "Spots.GPX");
    expect(importer.state.get()).toMatchObject({ preview: { markers: { length: 1 } } });
  });

  it("refuses a file over 50 MB without opening it", async () => {
    const open = jest.fn();
    const getIncomingFile = () => ({ name: "Big.gpx", getSize: () => 50_000_001, open, release: jest.fn() });
    const { importer } = await launchTestApp({ adapters: { getIncomingFile } });
    await importer.openUri("file:///Big.gpx");
    expect(importer.state.get()).toMatchObject({ message: expect.stringContaining("over the 50 MB limit") });
    expect(open).not.toHaveBeenCalled();
  });

  it("explains a file that can no longer be opened", async () => {
    const { importer } = await launchTestApp();
    await importer.openUri("content://mail/expired");
    expect(importer.state.get()).toMatchObject({ message: expect.stringContaining("couldn't be opened") });
  });

  it("keeps the preview when the picker is closed without a file", async () => {
    const { importer } = await openFile(gpx(waypoint()));
    await importer.chooseFile();
    expect(importer.state.get().status).toBe("previewing");
  });

  it("stops reading on cancel", async () => {
    const { importer, phone } = await launchTestApp();
    importer.state.subscribe(
      (state) => state.status === "reading" && state.progress > 0 && importer.cancel(),
    );
    await importer.openUri(phone.files.offerFile({ name: "a.gpx", bytes: toBytes(LONG_TRIP) }, "ios"));
    expect(importer.state.get()).toEqual({ status: "idle" });
  });
});

describe("saving", () => {
  it.each([
    ["the file", "ios", "<metadata><name>Title</name></metadata>", "Toho spots"],
    [
      "the document's title when the file has no name",
      "android",
      "<metadata><name>Title</name></metadata>",
      "Title",
    ],
    ["nothing when neither has a name", "android", "", "Imported"],
  ] as const)("names the folder after %s", async (_, platform, metadata, expectedName) => {
    const { importer, folders } = await openFile(gpx(metadata + waypoint()), "Toho spots.GPX.xml", platform);
    await importer.importItems();
    expect(await folders.listFolders()).toMatchObject([{ name: expectedName }]);
  });

  it("saves only the chosen items", async () => {
    const app = await openFile(SAMPLE_FILES["Zipped GPX"]().bytes);
    await app.importer.importItems(({ index }) => index === 1);
    expect(await listNames(app)).toEqual(["Crappie drift", "Big Grassy point"]);
  });

  it("saves once when the import is confirmed twice", async () => {
    const app = await openFile(gpx(waypoint()));
    await Promise.all([app.importer.importItems(), app.importer.importItems()]);
    expect(await listNames(app)).toEqual(["Marker 1"]);
  });

  it("measures distance and duration within segments only", async () => {
    const point = (lat: number, time: string) =>
      `<trkpt lat="${lat}" lon="0"><time>2027-01-09T${time}Z</time></trkpt>`;
    const segments = [point(0, "12:00") + point(0.01, "12:10"), point(5, "13:00") + point(5.01, "13:05")];
    const { importer, database } = await openFile(
      gpx(`<trk><trkseg>${segments.join("</trkseg><trkseg>")}</trkseg></trk>`),
    );
    await importer.importItems();
    expect(await getTracks(database, await listFinishedTrackIds(database))).toMatchObject([
      { distanceM: expect.closeTo(2223.9, 1), durationS: 900, maxSpeedMs: expect.closeTo(3.71, 2) },
    ]);
  });

  it("stores a photo under a name of its own, never its archive path", async () => {
    const bytes = zipTextFiles({
      "a.gpx": gpx(waypoint('<link href="../../evil.jpg"/>')),
      "../../evil.jpg": "x",
    });
    const { importer, phone } = await openFile(bytes);
    await importer.importItems();
    expect([...phone.adapters.fileStore.files.keys()]).toEqual([
      expect.stringMatching(/^[\da-f-]{36}\.jpg$/),
    ]);
  });

  it("finishes a save before it reads the next file", async () => {
    const app = await openFile(LONG_TRIP);
    void app.importer.importItems();
    await app.importer.openUri(app.phone.files.offerFile(SAMPLE_FILES["Zipped GPX"](), "ios"));
    expect(await listNames(app)).toEqual(["Track 1", "Marker 1"]);
    expect(app.importer.state.get()).toMatchObject({ status: "previewing", fileName: "Toho spots.zip" });
  });

  it("lets another write through while it runs", async () => {
    const app = await openFile(LONG_TRIP);
    const saving = app.importer.importItems();
    await waitUntilSaving(app);
    await app.database.write([], async () => undefined);
    expect(app.importer.state.get()).toMatchObject({ status: "saving", progress: expect.closeTo(0.25, 0.5) });
    await saving;
  });
});

describe("all or nothing", () => {
  it("shows no item before the save ends", async () => {
    const app = await openFile(LONG_TRIP);
    const saving = app.importer.importItems();
    await waitUntilSaving(app);
    expect(await listNames(app)).toEqual([]);
    await saving;
  });

  it("returns to the preview with nothing stored after a cancel", async () => {
    const app = await openFile(LONG_TRIP);
    void waitUntilSaving(app).then(app.importer.cancel);
    await app.importer.importItems();
    expect(app.importer.state.get().status).toBe("previewing");
    expect(await countAllRows(app)).toBe(0);
  });

  it("leaves nothing after the app is killed", async () => {
    const app = await openFile(LONG_TRIP);
    void app.importer.importItems();
    await waitUntilSaving(app);
    await app.phone.killProcess();
    expect(await countAllRows(await app.phone.launch())).toBe(0);
  });

  it("reports full storage, and can be tried again", async () => {
    const app = await openFile(gpx(waypoint()));
    app.phone.system.freeBytes.set(0);
    await app.importer.importItems();
    expect(app.importer.state.get()).toMatchObject({ status: "previewing", failure: "storageFull" });

    app.phone.system.freeBytes.set(1e9);
    await app.importer.importItems();
    expect(await listNames(app)).toEqual(["Marker 1"]);
  });

  it("stores nothing when a photo turns out to be damaged", async () => {
    const bytes = zipTextFiles({ "a.jpg": "photo bytes", "a.gpx": gpx(waypoint('<link href="a.jpg"/>')) });
    bytes[38] ^= 1;
    const app = await openFile(bytes);
    await app.importer.importItems();
    expect(app.importer.state.get().status).toBe("unreadable");
    expect(await countAllRows(app)).toBe(0);
  });
});
