import type { Checkpoint } from "@/exchange/checkpoint";
import {
  MAX_ARCHIVE_DEPTH,
  MAX_ARCHIVE_ENTRY_COUNT,
  MAX_FILE_BYTES,
  MAX_INFLATED_BYTES,
} from "@/exchange/fileLimits";

import { createMemorySource, readChunks, type ByteSource } from "./byteSource";
import { createFileContents, type FileContents } from "./fileContents";
import { readDocument } from "./readDocument";
import { UnreadableFileError } from "./unreadableFile";
import { attachPhotos, createPhotoIndex } from "./zip/archivePhotos";
import { isZipArchive, listZipEntries, type ZipEntry } from "./zip/zipDirectory";
import { readEntryBytes, readEntryChunks } from "./zip/zipEntry";

const CHUNK_BYTES = 8192;
const MACOS_METADATA = /(?:^|\/)(?:__MACOSX\/|\._)/;
const DOCUMENT_NAME = /\.(?:gpx|kml)$/i;
const ARCHIVE_NAME = /\.(?:kmz|zip)$/i;
/** Browsers and mail apps append these to "spots.gpx". Such an entry counts if its content is GPX or KML. */
const POSSIBLE_DOCUMENT_NAME = /\.(?:xml|txt)$/i;

export interface ReadOptions {
  checkpoint: Checkpoint;
  /** Receives a fraction from 0 to 1 after each chunk. */
  onProgress?(fraction: number): void;
}

/** Totals over the archive and the archives inside it. */
interface ArchiveTotals {
  entryCount: number;
  inflatedBytes: number;
  documentCount: number;
}

function* reportProgress(
  chunks: Iterable<Uint8Array>,
  onChunk: (byteCount: number) => void,
): Generator<Uint8Array> {
  for (const chunk of chunks) {
    yield chunk;
    onChunk(chunk.length);
  }
}

function isReadable({ name }: ZipEntry): boolean {
  return [DOCUMENT_NAME, ARCHIVE_NAME, POSSIBLE_DOCUMENT_NAME].some((pattern) => pattern.test(name));
}

function addInflatedBytes(totals: ArchiveTotals, byteCount: number): void {
  totals.inflatedBytes += byteCount;
  if (totals.inflatedBytes > MAX_INFLATED_BYTES) throw new UnreadableFileError("inflatedTooLarge");
}

async function readArchive(
  source: ByteSource,
  depth: number,
  contents: FileContents,
  totals: ArchiveTotals,
  { checkpoint, onProgress }: ReadOptions,
): Promise<void> {
  if (depth > MAX_ARCHIVE_DEPTH) throw new UnreadableFileError("archiveTooDeep");
  const allEntries = await listZipEntries(source, checkpoint);
  totals.entryCount += allEntries.length;
  if (totals.entryCount > MAX_ARCHIVE_ENTRY_COUNT) throw new UnreadableFileError("tooManyEntries");

  const entries = allEntries.filter(({ name }) => !MACOS_METADATA.test(name));
  const photoIndex = createPhotoIndex(entries);
  const readableEntries = entries.filter(isReadable);
  const totalBytes = readableEntries.reduce((sum, entry) => sum + entry.inflatedSize, 0);
  addInflatedBytes(totals, totalBytes);

  let readBytes = 0;
  function advanceProgress(byteCount: number): void {
    readBytes += byteCount;
    onProgress?.(readBytes / totalBytes);
  }

  async function readEntry(entry: ZipEntry): Promise<void> {
    if (ARCHIVE_NAME.test(entry.name)) {
      const innerSource = createMemorySource(await readEntryBytes(entry, checkpoint));
      await readArchive(innerSource, depth + 1, contents, totals, { checkpoint });
      advanceProgress(entry.inflatedSize);
      return;
    }
    const links = await readDocument(
      reportProgress(readEntryChunks(entry), advanceProgress),
      contents,
      checkpoint,
    );
    totals.documentCount++;
    if (photoIndex.size > 0)
      addInflatedBytes(totals, await attachPhotos(links, entry.name, photoIndex, checkpoint));
  }

  for (const entry of readableEntries) {
    try {
      await readEntry(entry);
    } catch (error) {
      if (!(error instanceof UnreadableFileError)) throw error;
      const isOtherContent = error.problem === "unsupportedFormat" || error.problem === "empty";
      if (isOtherContent && POSSIBLE_DOCUMENT_NAME.test(entry.name)) continue;
      throw new UnreadableFileError(error.problem, { entryName: entry.name, ...error.location });
    }
  }
}

/** Reads a GPX, KML, KMZ or ZIP file, whatever its name. Rejects with `UnreadableFileError`. */
export async function readFile(source: ByteSource, options: ReadOptions): Promise<FileContents> {
  if (source.size > MAX_FILE_BYTES) throw new UnreadableFileError("fileTooLarge");
  const contents = createFileContents();

  if (isZipArchive(source.readBytes(0, 4))) {
    const totals = { entryCount: 0, inflatedBytes: 0, documentCount: 0 };
    await readArchive(source, 1, contents, totals, options);
    if (totals.documentCount === 0) throw new UnreadableFileError("archiveWithoutDocument");
    return contents;
  }

  let readBytes = 0;
  const chunks = reportProgress(readChunks(source, CHUNK_BYTES), (byteCount) => {
    readBytes += byteCount;
    options.onProgress?.(readBytes / source.size);
  });
  await readDocument(chunks, contents, options.checkpoint);
  return contents;
}
