import { strToU8 } from "fflate";

import { createCheckpoint } from "@/exchange/checkpoint";
import { createMemorySource } from "@/import/byteSource";
import type { FileContents } from "@/import/fileContents";
import { getMarkerFields, getTrackFields } from "@/import/itemFields";
import { readFile } from "@/import/readFile";
import { UnreadableFileError } from "@/import/unreadableFile";

export const gpx = (body: string) =>
  `<?xml version="1.0" encoding="UTF-8"?>\n<gpx version="1.1">${body}</gpx>`;
export const kml = (body: string) => `<kml><Document>${body}</Document></kml>`;
export const waypoint = (body = "") => `<wpt lat="28.2" lon="-81.4">${body}</wpt>`;
export const placemark = (body = "") =>
  `<Placemark>${body}<Point><coordinates>-81.4,28.2</coordinates></Point></Placemark>`;

export function toBytes(content: string | Uint8Array): Uint8Array {
  return typeof content === "string" ? strToU8(content) : content;
}

/** The items as they would be saved, as plain values. */
export function summarizeContents({ markers, tracks, points, invalidCount, unsupportedCount }: FileContents) {
  return {
    invalidCount,
    unsupportedCount,
    markers: markers.map((marker, index) => ({
      ...getMarkerFields(marker, index),
      lat: marker.lat,
      lon: marker.lon,
      time: marker.time,
      photos: marker.photos?.map(({ name }) => name) ?? [],
    })),
    tracks: tracks.map((track, index) => ({
      ...getTrackFields(track, index),
      segments: track.segments.map(({ start, end }) =>
        Array.from({ length: end - start }, (_, offset) => points.get(start + offset)),
      ),
    })),
  };
}

export async function readItems(content: string | Uint8Array) {
  return summarizeContents(
    await readFile(createMemorySource(toBytes(content)), { checkpoint: createCheckpoint() }),
  );
}

/** Resolves to the problem and its location, or to null for a readable file. */
export async function findProblem(content: string | Uint8Array) {
  try {
    await readItems(content);
    return null;
  } catch (error) {
    if (!(error instanceof UnreadableFileError)) throw error;
    return { problem: error.problem, ...error.location };
  }
}
