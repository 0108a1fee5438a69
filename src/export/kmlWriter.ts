import { HAS_TIME_ARRAY_NAME, ICON_PREFIX, SPEED_ARRAY_NAME } from "@/exchange/extensionNames";
import { writeDescription } from "@/exchange/html";
import { MARKER_ICON_IDS, MARKER_ICONS } from "@/markers/markerIcons";
import type { Photo } from "@/photos/photo";
import { TRACK_COLORS } from "@/tracks/trackColors";

import { createXmlBuilder, XML_DECLARATION, type DocumentWriter } from "./documentWriter";
import { createKmlPointWriter, POINT_SCHEMA_ID } from "./kmlPointWriter";
import { createTimeFormatter } from "./timeFormatter";

const ROOT_START =
  '<kml xmlns="http://www.opengis.net/kml/2.2" xmlns:gx="http://www.google.com/kml/ext/2.2">\n';
/** Google Earth's white pin, which takes the style's colour. */
const PIN_URL = "https://maps.google.com/mapfiles/kml/paddle/wht-blank.png";
const LINE_WIDTH = 4;

export function getPhotoEntryName({ fileName }: Photo): string {
  return `files/${fileName}`;
}

/** KML writes AABBGGRR. */
function toKmlColor(color: string): string {
  return `ff${color.slice(5, 7)}${color.slice(3, 5)}${color.slice(1, 3)}`.toLowerCase();
}

function getLineStyleId(color: string): string {
  return `line-${color.slice(1)}`;
}

function listStyles(): object[] {
  const iconStyles = MARKER_ICON_IDS.map((icon) => ({
    "@_id": ICON_PREFIX + icon,
    IconStyle: {
      color: toKmlColor(MARKER_ICONS[icon].color),
      Icon: { href: PIN_URL },
      hotSpot: { "@_x": 0.5, "@_y": 0, "@_xunits": "fraction", "@_yunits": "fraction" },
    },
  }));
  const lineStyles = TRACK_COLORS.map((color) => ({
    "@_id": getLineStyleId(color),
    LineStyle: { color: toKmlColor(color), width: LINE_WIDTH },
  }));
  return [...iconStyles, ...lineStyles];
}

const POINT_SCHEMA = {
  "@_id": POINT_SCHEMA_ID,
  "gx:SimpleArrayField": [
    { "@_name": SPEED_ARRAY_NAME, "@_type": "float", displayName: "Speed (m/s)" },
    { "@_name": HAS_TIME_ARRAY_NAME, "@_type": "bool", displayName: "Time is known" },
  ],
};

function toDescription(notes: string, photos: readonly Photo[]): string | undefined {
  return writeDescription({ text: notes, references: photos.map(getPhotoEntryName) }) || undefined;
}

/** Writes the KML 2.2 document of a KMZ. Keys are in the schema's order. */
export function createKmlWriter(): DocumentWriter {
  const buildXml = createXmlBuilder();
  const formatTime = createTimeFormatter();

  return {
    writeHeader: (title) =>
      `${XML_DECLARATION}${ROOT_START}<Document>${buildXml({ name: title, Style: listStyles(), Schema: POINT_SCHEMA })}\n`,

    writeMarker({ name, notes, icon, lat, lon, createdAt }, photos) {
      const Placemark = {
        name,
        description: toDescription(notes, photos),
        TimeStamp: { when: formatTime(createdAt) },
        styleUrl: `#${ICON_PREFIX}${icon}`,
        Point: { coordinates: `${lon.toFixed(7)},${lat.toFixed(7)}` },
      };
      return `${buildXml({ Placemark })}\n`;
    },

    writeTrackStart: ({ name, notes, color }, photos) =>
      `<Placemark>${buildXml({ name, description: toDescription(notes, photos), styleUrl: `#${getLineStyleId(color)}` })}`,

    createPointWriter: ({ startedAt }) => createKmlPointWriter(startedAt),
    trackEnd: "</Placemark>\n",
    footer: "</Document>\n</kml>\n",
  };
}
