import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";

import { createFileAdapters } from "@/platform/files/createFileAdapters";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("expo-crypto", () => ({ randomUUID: () => jest.requireActual("node:crypto").randomUUID() }));

const BYTES = Uint8Array.of(1, 2, 3, 4);
const adapters = createFileAdapters();

function createFile(...path: ConstructorParameters<typeof File>): File {
  const file = new File(...path);
  file.create({ intermediates: true });
  file.write(BYTES);
  return file;
}

describe("picking", () => {
  it("offers every type, and lets only iOS copy the file", async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });
    await adapters.pickFile();
    expect(getDocumentAsync).toHaveBeenCalledWith({
      type: "*/*",
      copyToCacheDirectory: Platform.OS === "ios",
    });
  });

  it("gives null when the picker is closed", async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });
    expect(await adapters.pickFile()).toBeNull();
  });

  it("gives the display name, not the copy's", async () => {
    const assets = [{ uri: "content://documents/7", name: "Toho.gpx", lastModified: 0 }];
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets });
    expect((await adapters.pickFile())?.name).toBe("Toho.gpx");
  });
});

describe("an incoming file", () => {
  it.each([
    ["file:///var/Inbox/Toho%20spots%20%232.gpx", "Toho spots #2.gpx"],
    ["content://com.android.externalstorage.documents/document/primary%3ADownload%2FToho.KMZ", "Toho.KMZ"],
    ["content://com.google.android.gm.sapi/me@example.com/message/%23msg-f%3A17/0.1?type=a.gpx", null],
    ["content://media/external/file/100%", null],
  ])("at %s is named %s", (uri, expectedName) => {
    expect(adapters.getIncomingFile(uri).name).toBe(expectedName);
  });

  it("is read at any offset", async () => {
    const source = await adapters.getIncomingFile(createFile(Paths.cache, "read.gpx").uri).open();
    expect([source.size, ...source.readBytes(2, 5), ...source.readBytes(0, 1)]).toEqual([4, 3, 4, 1]);
  });

  it("is read whole from a content provider", async () => {
    jest.spyOn(File.prototype, "bytes").mockResolvedValueOnce(BYTES);
    const source = await adapters.getIncomingFile("content://mail/1").open();
    expect(source.readBytes(0, source.size)).toEqual(BYTES);
  });

  it.each([
    [Paths.document, "Inbox", false],
    [Paths.cache, "DocumentPicker", false],
    [Paths.document, "SQLite", true],
    [Paths.document, "Inbox/../photos", true],
  ])("is deleted on release only if it is a temporary copy (case %#)", (root, directory, isKept) => {
    const file = createFile(root, directory, "released.gpx");
    adapters.getIncomingFile(`${root.uri}${directory}/released.gpx`).release();
    expect(file.exists).toBe(isKept);
  });
});

describe("an output file", () => {
  function writeOutput(fileName: string): File {
    const output = adapters.createOutputFile();
    output.write(BYTES.subarray(0, 2));
    output.write(BYTES.subarray(2));
    return new File(output.finish(fileName));
  }

  it("holds its writes in order under its final name", async () => {
    const file = writeOutput("Troll.gpx");
    expect([file.name, await file.bytes()]).toEqual(["Troll.gpx", BYTES]);
  });

  it("does not replace an earlier export of the same name", () => {
    expect(writeOutput("Same.gpx").uri).not.toBe(writeOutput("Same.gpx").uri);
  });

  it("is deleted with all the others", () => {
    const file = writeOutput("Old.gpx");
    adapters.deleteOutputFiles();
    expect(file.exists).toBe(false);
  });

  it("is shared with its MIME type and UTI", async () => {
    await adapters.shareFile("file:///a.kmz", "kmz");
    expect(shareAsync).toHaveBeenCalledWith("file:///a.kmz", {
      mimeType: "application/vnd.google-earth.kmz",
      UTI: "com.google.earth.kmz",
    });
  });
});
