import { GARMIN_COLOR_NAMES } from "@/exchange/colors";
import { ICON_PREFIX } from "@/exchange/extensionNames";
import { writeDescription } from "@/exchange/html";
import { GARMIN_SYMBOLS } from "@/exchange/symbols";
import type { Photo } from "@/photos/photo";

import { createXmlBuilder, XML_DECLARATION, type DocumentWriter, type PointWriter } from "./documentWriter";
import { createTimeFormatter, formatDegrees } from "./pointValues";

const ROOT_START =
  '<gpx version="1.1" creator="Limpkin" xmlns="http://www.topografix.com/GPX/1/1"' +
  ' xmlns:gpx_style="http://www.topografix.com/GPX/gpx_style/0/2"' +
  ' xmlns:gpxx="http://www.garmin.com/xmlschemas/GpxExtensions/v3"' +
  ' xmlns:gpxtpx="http://www.garmin.com/xmlschemas/TrackPointExtension/v2">\n';
const SPEED_START = "<extensions><gpxtpx:TrackPointExtension><gpxtpx:speed>";
const SPEED_END = "</gpxtpx:speed></gpxtpx:TrackPointExtension></extensions>";

/** The schema's range of longitudes excludes 180. */
function formatLongitude(lon: number): string {
  return formatDegrees(lon < 179.99999995 ? lon : -180);
}

function createPointWriter(): PointWriter {
  const formatTime = createTimeFormatter();
  const chunks: string[] = [];
  let length = 0;
  let currentSegmentIndex: number | null = null;

  return {
    addPoints(points) {
      const lines = points.map(({ segmentIndex, lat, lon, elevationM, time, speedMs }) => {
        let line = `<trkpt lat="${formatDegrees(lat)}" lon="${formatLongitude(lon)}">`;
        if (elevationM !== null) line += `<ele>${elevationM}</ele>`;
        if (time !== null) line += `<time>${formatTime(time)}</time>`;
        if (speedMs !== null) line += SPEED_START + speedMs + SPEED_END;
        if (segmentIndex !== (currentSegmentIndex ??= segmentIndex)) line = `</trkseg><trkseg>\n${line}`;
        currentSegmentIndex = segmentIndex;
        return `${line}</trkpt>\n`;
      });
      const chunk = lines.join("");
      chunks.push(chunk);
      length += chunk.length;
    },
    getChunks: () => ["<trkseg>\n", ...chunks, "</trkseg>"],
    getLength: () => length,
  };
}

function toDescription(notes: string): string | undefined {
  return writeDescription({ text: notes, references: [] }) || undefined;
}

function toLinks(photos: readonly Photo[]): object[] {
  return photos.map(({ fileName }) => ({ "@_href": fileName }));
}

/** Writes GPX 1.1. Keys are in the schema's order, because Garmin's software refuses any other. */
export function createGpxWriter(): DocumentWriter {
  const buildXml = createXmlBuilder();
  const formatTime = createTimeFormatter();

  return {
    writeHeader: (title) => `${XML_DECLARATION}${ROOT_START}${buildXml({ metadata: { name: title } })}\n`,

    writeMarker({ name, notes, icon, lat, lon, createdAt }, photos) {
      const description = toDescription(notes);
      const wpt = {
        "@_lat": formatDegrees(lat),
        "@_lon": formatLongitude(lon),
        time: formatTime(createdAt),
        name,
        // Garmin units show `cmt` and most apps show `desc`. A `cmt` equal to the name means that there are no notes.
        cmt: notes === name ? undefined : description,
        desc: description,
        link: toLinks(photos),
        sym: GARMIN_SYMBOLS[icon],
        type: ICON_PREFIX + icon,
      };
      return `${buildXml({ wpt })}\n`;
    },

    writeTrackStart({ name, notes, color }, photos) {
      const extensions = {
        "gpxx:TrackExtension": { "gpxx:DisplayColor": GARMIN_COLOR_NAMES[color] },
        "gpx_style:line": { "gpx_style:color": color.slice(1) },
      };
      return `<trk>${buildXml({ name, desc: toDescription(notes), link: toLinks(photos), extensions })}`;
    },

    createPointWriter,
    trackEnd: "</trk>\n",
    footer: "</gpx>\n",
  };
}
