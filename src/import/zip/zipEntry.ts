import { Inflate, ZipPassThrough } from "fflate";

import type { Checkpoint } from "@/exchange/checkpoint";

import { createMemorySource, readChunks } from "../byteSource";
import { UnreadableFileError } from "../unreadableFile";
import { getDataOffset, type ZipEntry } from "./zipDirectory";

const METHOD_STORED = 0;
const METHOD_DEFLATE = 8;
/** Deflate expands at most 1,032 times, so one step yields at most 4 MB. */
const COMPRESSED_CHUNK_BYTES = 4096;
const MAX_CHUNK_BYTES = 8192;

function* inflateChunks(chunks: Iterable<Uint8Array>): Generator<Uint8Array> {
  const outputs: Uint8Array[] = [];
  const inflater = new Inflate((output) => outputs.push(output));
  for (const chunk of chunks) {
    try {
      inflater.push(chunk);
    } catch {
      throw new UnreadableFileError("archiveDamaged");
    }
    for (const output of outputs.splice(0)) yield* readChunks(createMemorySource(output), MAX_CHUNK_BYTES);
  }
}

/** Yields the entry's content. Throws as soon as it exceeds its declared size, and if its checksum differs. */
export function* readEntryChunks(entry: ZipEntry): Generator<Uint8Array> {
  if (entry.isEncrypted) throw new UnreadableFileError("archiveEncrypted");
  if (entry.method !== METHOD_STORED && entry.method !== METHOD_DEFLATE) {
    throw new UnreadableFileError("archiveCompression");
  }
  const start = getDataOffset(entry);
  const end = start + entry.compressedSize;
  if (end > entry.source.size) throw new UnreadableFileError("archiveDamaged");

  // fflate exposes its CRC-32 only through this class.
  const checksum = new ZipPassThrough(entry.name);
  checksum.ondata = () => undefined;

  const chunks = readChunks(entry.source, COMPRESSED_CHUNK_BYTES, start, end);
  for (const chunk of entry.method === METHOD_STORED ? chunks : inflateChunks(chunks)) {
    checksum.push(chunk);
    if (checksum.size > entry.inflatedSize) throw new UnreadableFileError("archiveDamaged");
    yield chunk;
  }
  checksum.push(new Uint8Array(), true);
  if (checksum.size !== entry.inflatedSize || checksum.crc !== entry.crc) {
    throw new UnreadableFileError("archiveDamaged");
  }
}

export async function readEntryBytes(entry: ZipEntry, checkpoint: Checkpoint): Promise<Uint8Array> {
  const bytes = new Uint8Array(entry.inflatedSize);
  let offset = 0;
  for (const chunk of readEntryChunks(entry)) {
    bytes.set(chunk, offset);
    offset += chunk.length;
    await checkpoint();
  }
  return bytes;
}
