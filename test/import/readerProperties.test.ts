import fc from "fast-check";
import { XMLValidator } from "fast-xml-parser";

import { createDocumentLinks, createFileContents } from "@/import/fileContents";
import { readPointElement, readPointRun } from "@/import/gpx/gpxPoints";
import { createDocumentScanner } from "@/import/readDocument";
import { createElementParser } from "@/import/xml/xmlElement";

import { zipTextFiles } from "../../dev/simulator/files/sampleFiles";
import { findProblem, gpx, kml, summarizeContents } from "./importFixtures";

const OPTIONS = { seed: 5, numRuns: 300 };

const join = (...parts: (fc.Arbitrary<string> | string)[]) =>
  fc
    .tuple(...parts.map((part) => (typeof part === "string" ? fc.constant(part) : part)))
    .map((texts) => texts.join(""));
const repeat = (part: fc.Arbitrary<string>) =>
  fc.array(part, { maxLength: 5 }).map((texts) => texts.join(""));
const element = (name: string, ...content: (fc.Arbitrary<string> | string)[]) =>
  join(`<${name}>`, ...content, `</${name}>`);

const space = fc.constantFrom("", " ", "\n  ", "\r\n\t");
const decimal = fc.oneof(
  { weight: 6, arbitrary: fc.double({ min: -95, max: 95, noNaN: true }).map(String) },
  fc.constantFrom("", " 1 ", "x", "+2.", "&#49;"),
);
const time = fc.constantFrom("2027-01-09T12:00:00Z", " 2027-01-09T12:00:01.5-05:00 ", "", "<![CDATA[2026]]>");
const text = repeat(
  fc.constantFrom("a", " ", "é", "&amp;", "&#x41;", "<![CDATA[</trk>]]>", "<!-- <wpt> -->", ">"),
);

const pointChild = fc.oneof(
  element("ele", decimal),
  element("time", time),
  element("g:time", time),
  element("speed", decimal),
  element("name", text),
  element("extensions", space, element("x:Point", element("x:speed", decimal), element("x:ele", decimal))),
  fc.constantFrom("<!-- </trkpt> -->", '<link href="a>b"/>'),
);
const attributes = fc.oneof(
  join(' lat="', decimal, '" lon="', decimal, '"', space),
  join(' lon="', decimal, '"\n lat = "', decimal, '"'),
  join(" lat='", decimal, "' lon='", decimal, "'"),
);
const point = (name: string) =>
  fc.oneof(
    join(`<${name}`, attributes, "/>"),
    join(`<${name}`, attributes, ">", repeat(join(space, pointChild)), `</${name}>`),
  );

const gpxDocument = repeat(
  fc.oneof(
    point("wpt"),
    element("rte", repeat(point("rtept"))),
    element("trk", element("name", text), repeat(element("trkseg", repeat(join(space, point("trkpt")))))),
  ),
).map(gpx);

const tuple = join(decimal, space, ",", space, decimal, fc.oneof(fc.constant(""), join(",", decimal)), " ");
const geometry = fc.oneof(
  element("Point", element("coordinates", tuple)),
  element("LineString", element("coordinates", repeat(tuple))),
  element("gx:Track", repeat(fc.oneof(element("when", time), element("gx:coord", decimal, " ", decimal)))),
);
const kmlDocument = repeat(
  element("Placemark", element("name", text), element("MultiGeometry", repeat(geometry))),
).map(kml);
const anyDocument = fc.oneof(gpxDocument, kmlDocument);

function scanInChunks(document: string, chunkLength: number) {
  const contents = createFileContents();
  const scanner = createDocumentScanner(contents, createDocumentLinks());
  for (let index = 0; index < document.length; index += chunkLength) {
    scanner.write(document.slice(index, index + chunkLength));
  }
  scanner.end();
  return summarizeContents(contents);
}

it("gives the same items for every chunk length", () => {
  fc.assert(
    fc.property(anyDocument, fc.integer({ min: 1, max: 90 }), (document, chunkLength) => {
      expect(scanInChunks(document, chunkLength)).toEqual(scanInChunks(document, Infinity));
    }),
    OPTIONS,
  );
});

it("reads a point on the fast path as fast-xml-parser does", () => {
  const parseElement = createElementParser();
  fc.assert(
    fc.property(point("trkpt"), (xml) => {
      const points: unknown[] = [];
      const endIndex = readPointRun(xml, 0, (filePoint) => points.push(filePoint));
      fc.pre(endIndex > 0);
      expect({ points, endIndex }).toEqual({
        points: [readPointElement(parseElement(xml))],
        endIndex: xml.length,
      });
    }),
    OPTIONS,
  );
});

it("refuses a document that is cut anywhere", async () => {
  await fc.assert(
    fc.asyncProperty(anyDocument, fc.nat(), async (document, seed) => {
      expect(await findProblem(document.slice(0, seed % document.length))).not.toBeNull();
    }),
    OPTIONS,
  );
});

it("refuses an archive that is cut anywhere", async () => {
  await fc.assert(
    fc.asyncProperty(anyDocument, fc.nat(), async (document, seed) => {
      const bytes = zipTextFiles({ "a.gpx": document, "b.jpg": "photo" });
      expect(await findProblem(bytes.subarray(0, seed % bytes.length))).not.toBeNull();
    }),
    OPTIONS,
  );
});

it("refuses every damaged document that fast-xml-parser's validator refuses", async () => {
  await fc.assert(
    fc.asyncProperty(
      anyDocument,
      fc.nat(),
      fc.constantFrom("", "<", ">", "&", '"', "/"),
      async (document, seed, insertion) => {
        const index = seed % document.length;
        const damaged = document.slice(0, index) + insertion + document.slice(index + 1);
        fc.pre(XMLValidator.validate(damaged) !== true);
        expect(await findProblem(damaged)).not.toBeNull();
      },
    ),
    OPTIONS,
  );
});
