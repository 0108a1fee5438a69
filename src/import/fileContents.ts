import type { Coordinate } from "@/geo/coordinate";

import { PointBuffer } from "./pointBuffer";
import type { ZipEntry } from "./zip/zipDirectory";

const MAX_STYLE_DEPTH = 8;

/** KML may define a style after its use, so items point to shared objects that are resolved when reading has ended. */
export interface ItemStyle {
  /** A GPX symbol name, or the URL of a KML icon. */
  symbol?: string;
  /** "#RRGGBB". */
  color?: string;
  parent?: ItemStyle;
}

export interface FileItem {
  /** As written: possibly blank or long. */
  name: string;
  notes: string;
  style: ItemStyle;
  photos?: ZipEntry[];
}

export interface FileMarker extends FileItem, Coordinate {
  time: number | null;
}

/** A half-open range of indexes in `FileContents.points`. */
export interface PointRange {
  start: number;
  end: number;
}

export interface FileTrack extends FileItem {
  segments: PointRange[];
}

export interface FileContents {
  /** The first title that a document gives itself. */
  title: string;
  markers: FileMarker[];
  tracks: FileTrack[];
  points: PointBuffer;
  /** Markers, track points and tracks with no valid position. */
  invalidCount: number;
  /** Polygons, overlays, models and network links. */
  unsupportedCount: number;
  hasNetworkLink: boolean;
}

/** The links in one document that may point to files in the same archive. */
export interface DocumentLinks {
  referencesByItem: Map<FileItem, string[]>;
  iconReferences: Set<string>;
}

export function createFileContents(): FileContents {
  return {
    title: "",
    markers: [],
    tracks: [],
    points: new PointBuffer(),
    invalidCount: 0,
    unsupportedCount: 0,
    hasNetworkLink: false,
  };
}

export function createDocumentLinks(): DocumentLinks {
  return { referencesByItem: new Map(), iconReferences: new Set() };
}

/** The depth limit ends a cycle of style references. */
export function getStyleValue(style: ItemStyle, key: "symbol" | "color"): string | undefined {
  let current: ItemStyle | undefined = style;
  for (let depth = 0; current && depth < MAX_STYLE_DEPTH; depth++, current = current.parent) {
    if (current[key]) return current[key];
  }
  return undefined;
}

export function countTrackPoints({ segments }: FileTrack): number {
  return segments.reduce((count, { start, end }) => count + end - start, 0);
}
