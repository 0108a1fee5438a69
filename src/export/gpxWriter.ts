import { strToU8 } from "fflate";

import { GARMIN_COLOR_NAMES } from "@/exchange/colors";
import { ICON_PREFIX } from "@/exchange/extensionNames";
import { writeDescription } from "@/exchange/html";
import { GARMIN_SYMBOLS } from "@/exchange/symbols";
import type { Photo } from "@/photos/photo";

import { createXmlBuilder, XML_DECLARATION, type DocumentWriter, type PointWriter } from "./documentWriter";
import { createTimeFormatter } from "./timeFormatter";

const ROOT_START =
  '<gpx version="1.1" creator="Limpkin" xmlns="http://www.topografix.com/GPX/1/1"' +
  ' xmlns:gpxx="http://www.garmin.com/xmlschemas/GpxExtensions/v3"' +
  ' xmlns:gpxtpx="http://www.garmin.com/xmlschemas/TrackPointExtension/v2">\n';
const STYLE_NAMESPACE = "http://www.topografix.com/GPX/gpx_style/0/2";
const SPEED_START = "<extensions><gpxtpx:TrackPointExtension><gpxtpx:speed>";
const SPEED_END = "</gpxtpx:speed></gpxtpx:TrackPointExtension></extensions>";
const POINT_END = "</trkpt>\n";

/** The schema's range of longitudes excludes 180, and its decimals exclude the exponent of `String(1e-7)`. */
function formatLongitude(lon: number): string {
  return (lon < 179.99999995 ? lon : -180).toFixed(7);
}

/** Elevations and speeds repeat along a track, and formatting a number costs more than looking it up. */
function cacheByValue(format: (value: number) => string): (value: number) => string {
  const texts = new Map<number, string>();
  return (value) => {
    let text = texts.get(value);
    if (text === undefined) texts.set(value, (text = format(value)));
    return text;
  };
}

function createPointWriter(): PointWriter {
  const formatTime = createTimeFormatter("<time>", "</time>");
  // `join` gives a flat string, where `+` gives a tree that would be walked at each use.
  const formatElevation = cacheByValue((elevationM) => ['"><ele>', elevationM, "</ele>"].join(""));
  const formatSpeed = cacheByValue((speedMs) => [SPEED_START, speedMs, SPEED_END, POINT_END].join(""));
  const chunks: Uint8Array[] = [];
  let length = 0;
  let currentSegmentIndex: number | undefined;

  return {
    addPoints(points) {
      currentSegmentIndex ??= points[0]?.segmentIndex;
      let text = "";
      for (const { segmentIndex, lat, lon, elevationM, time, speedMs } of points) {
        if (segmentIndex !== currentSegmentIndex) text += "</trkseg><trkseg>\n";
        currentSegmentIndex = segmentIndex;
        text += '<trkpt lat="' + lat.toFixed(7) + '" lon="' + formatLongitude(lon);
        text += elevationM === null ? '">' : formatElevation(elevationM);
        if (time !== null) text += formatTime(time);
        text += speedMs === null ? POINT_END : formatSpeed(speedMs);
      }
      chunks.push(strToU8(text));
      length += text.length;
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
        "@_lat": lat.toFixed(7),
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
        // Some readers find this element only without a prefix.
        line: { "@_xmlns": STYLE_NAMESPACE, color: color.slice(1) },
      };
      return `<trk>${buildXml({ name, desc: toDescription(notes), link: toLinks(photos), extensions })}`;
    },

    createPointWriter,
    trackEnd: "</trk>\n",
    footer: "</gpx>\n",
  };
}
