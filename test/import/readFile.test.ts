import { MAX_ELEMENT_DEPTH, MAX_RECORD_LENGTH } from "@/exchange/fileLimits";

import { findProblem, gpx, readItems, waypoint } from "./importFixtures";

const CAFE = gpx(waypoint("<name>Café</name>"));
const declareEncoding = (encoding: string) => CAFE.replace("UTF-8", encoding);

describe("a file as people save it", () => {
  it.each([
    ["a byte order mark", `\uFEFF${CAFE}`],
    ["leading blank lines", `\r\n\r\n  ${CAFE}`],
    ["NUL padding", `${CAFE}\n\0\0\0\0`],
    ["a DOCTYPE", CAFE.replace("<gpx", "<!DOCTYPE gpx [<!ELEMENT gpx ANY>]><gpx")],
    ["prefixed elements", CAFE.replace(/<(\/?)(gpx|wpt|name)/g, "<$1g:$2")],
    ["single quotes", CAFE.replaceAll('"', "'")],
    ["UTF-16LE", Buffer.from(`\uFEFF${declareEncoding("UTF-16")}`, "utf16le")],
    ["UTF-16BE", Buffer.from(`\uFEFF${declareEncoding("UTF-16")}`, "utf16le").swap16()],
    ["Latin-1", Buffer.from(declareEncoding("ISO-8859-1"), "latin1")],
    ["UTF-8 declared as UTF-16", declareEncoding("UTF-16")],
  ])("reads the same with %s", async (_, content) => {
    expect(await readItems(content)).toEqual(await readItems(CAFE));
  });

  it("reads Windows line ends in notes as plain ones", async () => {
    expect((await readItems(gpx(waypoint("<desc>One\r\nTwo</desc>")))).markers[0].notes).toBe("One\nTwo");
  });

  it("decodes a character that straddles two chunks", async () => {
    const notes = "é".repeat(20_000);
    for (const padding of ["", " "]) {
      expect((await readItems(gpx(padding + waypoint(`<desc>${notes}</desc>`)))).markers[0].notes).toBe(
        notes,
      );
    }
  });
});

describe("an unreadable file", () => {
  it.each([
    ["empty", ""],
    ["unsupportedFormat", "Shiners & ice <3"],
    ["unsupportedFormat", "<!doctype html><html><p>Sign in"],
    ["unsupportedFormat", '<?xml version="1.0"?><TrainingCenterDatabase/>'],
    ["unsupportedFormat", Uint8Array.of(0xff, 0xd8, 0xff, 0xe0, 0, 0x10)],
    ["truncated", CAFE.slice(0, -"</gpx>".length)],
    ["malformed", gpx("<wpt></name>")],
    ["malformed", gpx("<wpt lat=28 lon=81></wpt>")],
    ["malformed", gpx(waypoint("<name>< 5 ft</name>"))],
    ["malformed", gpx(waypoint("<__proto__>x</__proto__>"))],
    ["malformed", CAFE + CAFE],
    ["unescapedAmpersand", gpx(waypoint("<name>Bait & tackle</name>"))],
    ["unescapedAmpersand", `<!DOCTYPE gpx [<!ENTITY a "b">]><gpx>&a;</gpx>`],
    ["invalidEncoding", Buffer.from(CAFE, "latin1")],
    ["elementsTooDeep", gpx("<a>".repeat(MAX_ELEMENT_DEPTH))],
  ])("is refused as %s (case %#)", async (expectedProblem, content) => {
    expect((await findProblem(content))?.problem).toBe(expectedProblem);
  });

  it("is refused when one description is over the limit", async () => {
    const description = `<desc>${"a".repeat(MAX_RECORD_LENGTH + 20_000)}</desc>`;
    expect(await findProblem(gpx(waypoint(description)))).toEqual({ problem: "recordTooLarge" });
  });

  it("is refused with the line of the fault, however far into the file", async () => {
    const content = gpx(`${`${waypoint()}\n`.repeat(1000)}<wpt></trk>`);
    expect(await findProblem(content)).toEqual({ problem: "malformed", lineNumber: 1002 });
  });
});
