import { Zip, ZipPassThrough, zipSync } from "fflate";

import { MAX_ARCHIVE_ENTRY_COUNT, MAX_INFLATED_BYTES } from "@/exchange/fileLimits";

import { zipTextFiles } from "../../dev/simulator/files/sampleFiles";
import { findProblem, gpx, kml, placemark, readItems, toBytes, waypoint } from "./importFixtures";

const SPOT = gpx(waypoint("<name>Spot</name>"));
const DIRECTORY_SIGNATURE = Buffer.from("PK\x01\x02");

/** Changes a field of the first entry's central directory header. */
function patchDirectory(bytes: Uint8Array, fieldOffset: number, value: number, byteCount: number): Buffer {
  const buffer = Buffer.from(bytes);
  buffer.writeUIntLE(value, buffer.indexOf(DIRECTORY_SIGNATURE) + fieldOffset, byteCount);
  return buffer;
}

async function readNames(bytes: Uint8Array) {
  return (await readItems(bytes)).markers.map(({ name }) => name);
}

async function readPhotos(body: string, otherFiles: Record<string, string>, documentName = "doc.kml") {
  const { markers } = await readItems(zipTextFiles({ [documentName]: kml(body), ...otherFiles }));
  return markers[0].photos;
}

const describeImage = (source: string) => `<description><![CDATA[<img src="${source}">]]></description>`;

describe("entries", () => {
  it("reads every GPX and KML in order, whatever its case or directory", async () => {
    const bytes = zipTextFiles({ "b/SPOTS.GPX": SPOT, "a.Kml": kml(placemark("<name>Pin</name>")) });
    expect(await readNames(bytes)).toEqual(["Spot", "Pin"]);
  });

  it("ignores macOS metadata and other content", async () => {
    const bytes = zipTextFiles({
      "__MACOSX/a.gpx": "x",
      "._a.gpx": "x",
      "read me.txt": "Hi",
      "a.gpx.xml": SPOT,
    });
    expect(await readNames(bytes)).toEqual(["Spot"]);
  });

  it("reads a KMZ inside a ZIP", async () => {
    const inner = zipTextFiles({ "doc.kml": kml(placemark("<name>Pin</name>")) });
    expect(await readNames(zipSync({ "map.kmz": inner }))).toEqual(["Pin"]);
  });

  it("reads a stored entry whose sizes follow its data", async () => {
    const chunks: Uint8Array[] = [];
    const zip = new Zip((_, chunk) => chunks.push(chunk));
    const entry = new ZipPassThrough("a.gpx");
    zip.add(entry);
    entry.push(toBytes(SPOT), true);
    zip.end();
    expect(await readNames(Buffer.concat(chunks))).toEqual(["Spot"]);
  });

  it("reads a size from a ZIP64 field", async () => {
    const size = Buffer.alloc(8);
    size.writeUInt32LE(SPOT.length);
    // fflate refuses to write field 1, so field 2 is renumbered.
    const zipped = zipSync({ "a.gpx": [toBytes(SPOT), { extra: { 2: size } }] });
    const bytes = patchDirectory(zipped, 46 + "a.gpx".length, 1, 2);
    expect(await readNames(patchDirectory(bytes, 24, 0xffffffff, 4))).toEqual(["Spot"]);
  });
});

describe("photos", () => {
  it.each(["files/Big bass.jpg", "./files/Big%20bass.JPG", "files\\big bass.jpg"])(
    "finds the photo at %s",
    async (source) => {
      const photos = await readPhotos(placemark(describeImage(source)), { "files/Big bass.jpg": "x" });
      expect(photos).toEqual(["files/Big bass.jpg"]);
    },
  );

  it("resolves a photo from the document's directory", async () => {
    const files = { "a.jpg": "x", "trip/a.jpg": "x" };
    expect(await readPhotos(placemark(describeImage("a.jpg")), files, "trip/doc.kml")).toEqual([
      "trip/a.jpg",
    ]);
  });

  it("does not take a style's icon for a photo", async () => {
    const style = '<Style id="s"><IconStyle><Icon><href>icon.jpg</href></Icon></IconStyle></Style>';
    expect(await readPhotos(style + placemark(describeImage("icon.jpg")), { "icon.jpg": "x" })).toEqual([]);
  });

  it("does not take a logo in every description for a photo", async () => {
    expect(await readPhotos(placemark(describeImage("logo.png")).repeat(11), { "logo.png": "x" })).toEqual(
      [],
    );
  });

  it("finds the photo that a zipped GPX links to", async () => {
    const bytes = zipTextFiles({ "a.gpx": gpx(waypoint('<link href="a.jpg"/>')), "a.jpg": "x" });
    expect((await readItems(bytes)).markers[0].photos).toEqual(["a.jpg"]);
  });
});

describe("an unreadable archive", () => {
  const archive = zipTextFiles({ "a.gpx": SPOT });

  it.each([
    ["archiveWithoutDocument", zipTextFiles({ "a.txt": "Hi" })],
    ["archiveEncrypted", patchDirectory(archive, 8, 1, 2)],
    ["archiveCompression", patchDirectory(archive, 10, 12, 2)],
    ["archiveDamaged", patchDirectory(archive, 16, 0, 4)],
    ["archiveDamaged", patchDirectory(archive, 24, 10, 4)],
    ["inflatedTooLarge", patchDirectory(archive, 24, MAX_INFLATED_BYTES + 1, 4)],
    ["archiveTooDeep", zipSync({ "b.zip": zipSync({ "c.zip": archive }) })],
  ])("is refused as %s (case %#)", async (expectedProblem, bytes) => {
    expect((await findProblem(bytes))?.problem).toBe(expectedProblem);
  });

  it("is refused when it has too many entries", async () => {
    const names = Array.from({ length: MAX_ARCHIVE_ENTRY_COUNT + 1 }, (_, index) => [`${index}.gpx`, ""]);
    expect(await findProblem(zipTextFiles(Object.fromEntries(names)))).toEqual({ problem: "tooManyEntries" });
  });

  it("is refused as a whole, naming the entry, when one document is malformed", async () => {
    const bytes = zipTextFiles({ "a.gpx": SPOT, "b.gpx": gpx("<wpt>") });
    expect(await findProblem(bytes)).toEqual({ problem: "malformed", entryName: "b.gpx", lineNumber: 2 });
  });
});
