import { strToU8, zipSync } from "fflate";

import type { SimulatedFile } from "./simulatedFiles";

const START_TIME = Date.UTC(2026, 11, 19, 12, 5);
const SPOTS = [
  ["Hydrilla edge", "Weed Bed", 28.2661, -81.3929],
  ["Big Grassy point", "Fishing Area", 28.2342, -81.3851],
  ["Brush at 11 ft", "Brush Pile", 28.2448, -81.3978],
  ["Channel drop", "Dropoff", 28.2556, -81.3882],
  ["Lakefront ramp", "Boat Ramp", 28.2874, -81.4032],
] as const;

export function zipTextFiles(texts: Record<string, string>): Uint8Array {
  return zipSync(Object.fromEntries(Object.entries(texts).map(([name, text]) => [name, strToU8(text)])));
}

function writeTrack(name: string, color: string, pointCount: number, waveCount: number): string {
  const points = Array.from({ length: pointCount }, (_, index) => {
    const progress = index / pointCount;
    const lat = 28.275 - 0.045 * progress;
    const lon = -81.392 + 0.008 * Math.sin(progress * waveCount * Math.PI);
    const time = new Date(START_TIME + waveCount * 86_400_000 + progress * 5_400_000).toISOString();
    return `<trkpt lat="${lat.toFixed(6)}" lon="${lon.toFixed(6)}"><time>${time}</time></trkpt>\n`;
  });
  const extensions = `<extensions><DisplayColor>${color}</DisplayColor></extensions>`;
  return `<trk><name>${name}</name>${extensions}<trkseg>\n${points.join("")}</trkseg></trk>\n`;
}

function writeTrip(pointCount: number, extraElements = ""): string {
  const waypoints = SPOTS.map(
    ([name, symbol, lat, lon]) =>
      `<wpt lat="${lat}" lon="${lon}"><name>${name}</name><sym>${symbol}</sym></wpt>\n`,
  );
  const tracks =
    writeTrack("Sunrise troll", "Magenta", pointCount, 3) +
    writeTrack("Crappie drift", "Blue", pointCount, 5);
  return `<?xml version="1.0"?>\n<gpx version="1.1">\n${waypoints.join("")}${extraElements}${tracks}</gpx>\n`;
}

function createTextFile(name: string, text: string): SimulatedFile {
  return { name, bytes: strToU8(text) };
}

/** Files for trying each outcome of an import, by the label of their button in the simulator panel. */
export const SAMPLE_FILES = {
  "Zipped GPX": () => ({ name: "Toho spots.zip", bytes: zipTextFiles({ "toho.gpx": writeTrip(200) }) }),
  "With skipped": () =>
    createTextFile("Toho spots.gpx", writeTrip(200, '<wpt lat="" lon=""/><wpt lat="95" lon="0"/>')),
  Large: () => createTextFile("Whole season.gpx", writeTrip(60_000)),
  "No items": () => createTextFile("Empty trip.gpx", "<gpx/>"),
  Truncated: () => createTextFile("Half a download.gpx", writeTrip(200).slice(0, 9000)),
  "Renamed text": () => createTextFile("Shopping list.gpx", "Shiners, ice, two-stroke oil"),
  "Over 50 MB": () => ({ name: "Everything.gpx", bytes: new Uint8Array(51e6) }),
} satisfies Record<string, () => SimulatedFile>;
