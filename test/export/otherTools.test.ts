import { gpx, kml } from "@tmcw/togeojson";
import { DOMParser } from "@xmldom/xmldom";
import { strFromU8, unzipSync } from "fflate";

import { addTestMarker, addTestTrack, createTrackPoints } from "../support/libraryFixtures";
import { exportEverything, launchExportApp } from "./exportFixtures";

it.each([
  ["gpx", gpx, (bytes: Uint8Array) => bytes],
  ["kmz", kml, (bytes: Uint8Array) => unzipSync(bytes)["doc.kml"]],
] as const)("writes %s that togeojson reads", async (format, convert, getDocument) => {
  const app = await launchExportApp();
  await addTestMarker(app, { name: "Bait & tackle" });
  await addTestTrack(app, { name: "Troll", color: "#1479E6", points: createTrackPoints(2) });
  const [file] = await exportEverything(app, format);

  const { features } = convert(
    new DOMParser().parseFromString(strFromU8(getDocument(file.bytes)), "text/xml"),
  );

  const findFeature = (name: string) => features.find(({ properties }) => properties.name === name);
  expect(findFeature("Bait & tackle").geometry).toEqual({ type: "Point", coordinates: [-81.4, 28.2] });
  expect(findFeature("Troll")).toMatchObject({
    geometry: {
      type: "LineString",
      coordinates: [
        [-81, 28, 16.25],
        [-80.99995, 28.0001, 16.25],
      ],
    },
    properties: {
      stroke: expect.stringMatching(/^#1479e6$/i),
      coordinateProperties: { times: ["2027-01-09T12:00:00Z", "2027-01-09T12:00:02Z"] },
    },
  });
});
