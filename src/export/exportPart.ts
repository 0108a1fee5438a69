import { strToU8, Zip, ZipDeflate } from "fflate";

import type { Checkpoint } from "@/exchange/checkpoint";
import { MAX_ARCHIVE_ENTRY_COUNT, MAX_INFLATED_BYTES } from "@/exchange/fileLimits";
import type { Photo } from "@/photos/photo";

import type { TextChunk } from "./documentWriter";
import { getPhotoEntryName } from "./kmlWriter";

const DEFLATE_STEP_BYTES = 8192;
/** Level 1 is nearly twice as fast as the default, and its output is about a tenth larger. */
const TEXT_LEVEL = 1;
/** Photos are compressed already. Java's ZipInputStream refuses a streamed entry with the "stored" method. */
const PHOTO_LEVEL = 0;

/** One output file. Text is written at once; photos follow it when the part is closed. */
export interface ExportPart {
  hasRoom(textBytes: number, photos: readonly Photo[]): boolean;
  writeText(text: TextChunk): Promise<void>;
  addPhotos(photos: readonly Photo[]): void;
  /** `readPhoto` resolves to null for a photo that must be left out. */
  close(readPhoto: (photo: Photo) => Promise<Uint8Array | null>): Promise<void>;
}

export interface PartOptions {
  writeBytes(bytes: Uint8Array): void;
  capacityBytes: number;
  checkpoint: Checkpoint;
}

function toBytes(text: TextChunk): Uint8Array {
  return typeof text === "string" ? strToU8(text) : text;
}

export function createGpxPart({ writeBytes, capacityBytes, checkpoint }: PartOptions): ExportPart {
  let fileBytes = 0;

  return {
    hasRoom: (textBytes) => fileBytes + textBytes <= capacityBytes,
    async writeText(text) {
      const bytes = toBytes(text);
      fileBytes += bytes.length;
      writeBytes(bytes);
      await checkpoint();
    },
    addPhotos: () => undefined,
    close: async () => undefined,
  };
}

/** The photo, its two ZIP headers and its deflate block headers. */
function getZippedPhotoBytes({ byteCount }: Photo): number {
  return byteCount + Math.ceil(byteCount / 1000) + 300;
}

export function createKmzPart({ writeBytes, capacityBytes, checkpoint }: PartOptions): ExportPart {
  const pendingPhotos: Photo[] = [];
  let pendingPhotoBytes = 0;
  let fileBytes = 0;

  const zip = new Zip((error, bytes) => {
    if (error) throw error;
    fileBytes += bytes.length;
    writeBytes(bytes);
  });
  // Google Earth reads the first KML entry of a KMZ.
  const document = new ZipDeflate("doc.kml", { level: TEXT_LEVEL });
  zip.add(document);

  async function deflateBytes(entry: ZipDeflate, bytes: Uint8Array): Promise<void> {
    for (let offset = 0; offset < bytes.length; offset += DEFLATE_STEP_BYTES) {
      entry.push(bytes.subarray(offset, offset + DEFLATE_STEP_BYTES));
      await checkpoint();
    }
  }

  function sumPhotoBytes(photos: readonly Photo[]): number {
    return photos.reduce((sum, photo) => sum + getZippedPhotoBytes(photo), 0);
  }

  return {
    hasRoom(textBytes, photos) {
      const addedBytes = pendingPhotoBytes + textBytes + sumPhotoBytes(photos);
      return (
        fileBytes + addedBytes <= capacityBytes &&
        document.size + addedBytes <= MAX_INFLATED_BYTES - DEFLATE_STEP_BYTES &&
        pendingPhotos.length + photos.length < MAX_ARCHIVE_ENTRY_COUNT
      );
    },
    writeText: (text) => deflateBytes(document, toBytes(text)),
    addPhotos(photos) {
      pendingPhotos.push(...photos);
      pendingPhotoBytes += sumPhotoBytes(photos);
    },
    async close(readPhoto) {
      document.push(new Uint8Array(), true);
      for (const photo of pendingPhotos) {
        const bytes = await readPhoto(photo);
        if (!bytes) continue;
        const entry = new ZipDeflate(getPhotoEntryName(photo), { level: PHOTO_LEVEL });
        zip.add(entry);
        await deflateBytes(entry, bytes);
        entry.push(new Uint8Array(), true);
      }
      zip.end();
    },
  };
}
