import type { Checkpoint } from "@/exchange/checkpoint";
import { DEFAULT_MARKER_ICON } from "@/markers/markerIcons";
import type { Photo } from "@/photos/photo";
import type { TrackPoint } from "@/tracks/track";

import type { ExportedMarker, ExportedTrack, TextChunk } from "./documentWriter";
import { EXPORT_FORMATS, type ExportFormat } from "./exportFormats";
import type { ExportPart } from "./exportPart";

export const POINT_PAGE_SIZE = 500;
/** Room for the footer, the ZIP directory and the input that the compressor still holds. */
const RESERVED_BYTES = 40_000;
/** Room for the header and one more page of points, even if each point is a segment. */
const TRACK_RESERVED_BYTES = 20_000 + POINT_PAGE_SIZE * 500;
const MAX_UTF8_BYTES_PER_CHARACTER = 3;
/** The share of a part that one photo may take, which leaves room for the header and its marker. */
const MAX_PHOTO_SHARE = 0.9;

export interface ExportWriterOptions {
  format: ExportFormat;
  title: string;
  maxFileBytes: number;
  checkpoint: Checkpoint;
  /** Starts the next file, and returns the function that appends to it. */
  openFile(): (bytes: Uint8Array) => void;
  /** Resolves to null for a photo that cannot be read. */
  readPhoto(photo: Photo): Promise<Uint8Array | null>;
  onPhotoOmitted(): void;
}

/** All markers must be added before the first track, as GPX requires. */
export interface ExportWriter {
  appendMarker(marker: ExportedMarker, photos: readonly Photo[]): Promise<void>;
  /** `readPage` resolves to the next `POINT_PAGE_SIZE` points, and to none at the end of the track. */
  addTrack(
    track: ExportedTrack,
    photos: readonly Photo[],
    readPage: () => Promise<TrackPoint[]>,
  ): Promise<void>;
  close(): Promise<void>;
}

/** Writes items to as many self-contained files as it takes to keep each one importable. */
export function createExportWriter(options: ExportWriterOptions): ExportWriter {
  const { format, title, maxFileBytes, checkpoint, openFile, readPhoto, onPhotoOmitted } = options;
  const writer = EXPORT_FORMATS[format].createWriter();
  const capacityBytes = maxFileBytes - RESERVED_BYTES;
  let currentPart: ExportPart | null = null;

  async function closePart(): Promise<void> {
    await currentPart?.writeText(writer.footer);
    await currentPart?.close(readPhoto);
    currentPart = null;
  }

  async function openPart(): Promise<ExportPart> {
    await closePart();
    currentPart = EXPORT_FORMATS[format].createPart({ writeBytes: openFile(), capacityBytes, checkpoint });
    await currentPart.writeText(writer.writeHeader(title));
    return currentPart;
  }

  /** Starts a new part if that keeps the item whole. Resolves to the photos that the part had no room for. */
  async function addItem(
    writeStart: (photos: readonly Photo[]) => string,
    body: { chunks: TextChunk[]; length: number },
    photos: readonly Photo[],
  ): Promise<readonly Photo[]> {
    const fullStart = writeStart(photos);
    const textBytes = fullStart.length * MAX_UTF8_BYTES_PER_CHARACTER + body.length;
    const mustSplit = photos.reduce((sum, { byteCount }) => sum + byteCount, textBytes) > capacityBytes;
    const requiredPhotos = mustSplit ? photos.slice(0, 1) : photos;
    const part = currentPart?.hasRoom(textBytes, requiredPhotos) ? currentPart : await openPart();

    let includedPhotos = photos;
    while (includedPhotos.length > 0 && !part.hasRoom(textBytes, includedPhotos)) {
      includedPhotos = includedPhotos.slice(0, -1);
    }
    part.addPhotos(includedPhotos);
    await part.writeText(includedPhotos === photos ? fullStart : writeStart(includedPhotos));
    for (const chunk of body.chunks) await part.writeText(chunk);
    return photos.slice(includedPhotos.length);
  }

  /** A photo that no part has room for is left out. */
  function omitOversizedPhotos(photos: readonly Photo[]): readonly Photo[] {
    return photos.filter(({ byteCount }) => {
      const isOversized = format === "kmz" && byteCount > capacityBytes * MAX_PHOTO_SHARE;
      if (isOversized) onPhotoOmitted();
      return !isOversized;
    });
  }

  /** A marker whose photos exceed one part is repeated in the next with the rest of them. */
  async function appendMarker(marker: ExportedMarker, photos: readonly Photo[]): Promise<void> {
    let remainingPhotos = omitOversizedPhotos(photos);
    let item = marker;
    do {
      const writeMarker = (linkedPhotos: readonly Photo[]): string => writer.writeMarker(item, linkedPhotos);
      remainingPhotos = await addItem(writeMarker, { chunks: [], length: 0 }, remainingPhotos);
      item = { ...marker, notes: "" };
    } while (remainingPhotos.length > 0);
  }

  return {
    appendMarker,

    /** A track that exceeds one part continues in the next, and photos with no room follow on a marker at its start. */
    async addTrack(track, photos, readPage) {
      const writeStart = (linkedPhotos: readonly Photo[]): string =>
        writer.writeTrackStart(track, linkedPhotos);
      const maxLength =
        capacityBytes - TRACK_RESERVED_BYTES - writeStart(photos).length * MAX_UTF8_BYTES_PER_CHARACTER;
      let remainingPhotos = omitOversizedPhotos(photos);
      let page = await readPage();
      const [firstPoint] = page;

      while (page.length > 0) {
        const points = writer.createPointWriter(track);
        do {
          points.addPoints(page);
          await checkpoint();
          page = await readPage();
        } while (page.length > 0 && points.getLength() < maxLength);
        const body = { chunks: [...points.getChunks(), writer.trackEnd], length: points.getLength() };
        remainingPhotos = await addItem(writeStart, body, remainingPhotos);
      }

      const [firstPhoto] = remainingPhotos;
      if (firstPoint && firstPhoto) {
        const marker = { ...firstPoint, name: track.name, notes: "", icon: DEFAULT_MARKER_ICON };
        await appendMarker({ ...marker, createdAt: firstPhoto.takenAt }, remainingPhotos);
      }
    },

    async close() {
      if (!currentPart) await openPart();
      await closePart();
    },
  };
}
