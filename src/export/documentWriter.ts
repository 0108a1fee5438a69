import { XMLBuilder } from "fast-xml-parser";

import type { Marker } from "@/markers/marker";
import type { Photo } from "@/photos/photo";
import type { Track, TrackPoint } from "@/tracks/track";

export type ExportedMarker = Pick<Marker, "name" | "notes" | "icon" | "lat" | "lon" | "createdAt">;
export type ExportedTrack = Pick<Track, "name" | "notes" | "color" | "startedAt">;

/** Text, or its UTF-8 bytes. */
export type TextChunk = string | Uint8Array;

/** Turns one track's points into text, a page at a time. */
export interface PointWriter {
  addPoints(points: readonly TrackPoint[]): void;
  /** The text so far, in order, with every element closed. */
  getChunks(): TextChunk[];
  /** The size of the points' text in bytes. */
  getLength(): number;
}

/** A document is its header, markers, tracks and footer. A track is its start, its points and its end. */
export interface DocumentWriter {
  writeHeader(title: string): string;
  writeMarker(marker: ExportedMarker, photos: readonly Photo[]): string;
  writeTrackStart(track: ExportedTrack, photos: readonly Photo[]): string;
  createPointWriter(track: ExportedTrack): PointWriter;
  trackEnd: string;
  footer: string;
}

export const XML_DECLARATION = '<?xml version="1.0" encoding="UTF-8"?>\n';

/** XML 1.0 has no way to write these, not even as references. */
const ILLEGAL_CHARACTERS = /[\0-\x08\x0b\x0c\x0e-\x1f\ufffe\uffff]/g;

/** Returns a function that writes elements in key order. Keys that start with "@_" are attributes. */
export function createXmlBuilder(): (elements: object) => string {
  const builder = new XMLBuilder({ ignoreAttributes: false, suppressEmptyNode: true });
  return (elements) => builder.build(elements).replace(ILLEGAL_CHARACTERS, "");
}
