import { findNearestTrackColor } from "@/exchange/colors";
import { findMarkerIcon } from "@/exchange/symbols";
import { itemNameSchema, MAX_NAME_LENGTH } from "@/folders/itemName";
import type { MarkerIconId } from "@/markers/markerIcons";
import { getDefaultTrackColor, type TrackColor } from "@/tracks/trackColors";

import { getStyleValue, type FileItem, type FileMarker, type FileTrack } from "./fileContents";

const FILE_EXTENSIONS = /(?:\.(?:gpx|kml|kmz|zip|xml|txt|bin))+$/i;

interface ItemText {
  name: string;
  notes: string;
}

/** Replaces line breaks, the indentation after them and other control characters with one space. */
function toSingleLine(text: string): string {
  return text.replace(/[\0-\x1f][\0- ]*/g, " ").trim();
}

function shortenName(name: string): string {
  if (name.length <= MAX_NAME_LENGTH) return name;
  const characters = [...name.slice(0, 2 * MAX_NAME_LENGTH + 1)];
  return characters.length <= MAX_NAME_LENGTH
    ? name
    : `${characters.slice(0, MAX_NAME_LENGTH - 1).join("")}…`;
}

/** A name that is too long is shortened, and starts the notes in full. */
function getItemText(item: FileItem, defaultName: string): ItemText {
  const fullName = toSingleLine(item.name) || defaultName;
  const name = itemNameSchema.parse(shortenName(fullName));
  const notes = item.notes.replace(/\0/g, "");
  return { name, notes: name === fullName ? notes : `${fullName}\n\n${notes}`.trimEnd() };
}

/** `index` is the marker's position among the markers of its file. */
export function getMarkerFields(marker: FileMarker, index: number): ItemText & { icon: MarkerIconId } {
  const icon = findMarkerIcon(getStyleValue(marker.style, "symbol") ?? "");
  return { ...getItemText(marker, `Marker ${index + 1}`), icon };
}

/** `index` is the track's position among the tracks of its file. */
export function getTrackFields(track: FileTrack, index: number): ItemText & { color: TrackColor } {
  const fileColor = getStyleValue(track.style, "color");
  const color = fileColor ? findNearestTrackColor(fileColor) : getDefaultTrackColor(index);
  return { ...getItemText(track, `Track ${index + 1}`), color };
}

/** Android's "Open with" often gives no file name, and the document's own title then stands in. */
export function getFolderName(fileName: string | null, title: string): string {
  const names = [fileName ?? "", title].map((name) => toSingleLine(name).replace(FILE_EXTENSIONS, "").trim());
  return shortenName(names.find((name) => name !== "") ?? "Imported");
}
