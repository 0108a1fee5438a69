import { strFromU8 } from "fflate";

import type { Checkpoint } from "@/exchange/checkpoint";
import { MAX_ARCHIVE_ENTRY_COUNT } from "@/exchange/fileLimits";

import type { ByteSource } from "../byteSource";
import { UnreadableFileError } from "../unreadableFile";

// Record layouts are from PKWARE's APPNOTE.TXT, sections 4.3 and 4.5.3. fflate's own readers do not serve here:
// `Unzip` ignores the directory, so it accepts a truncated archive, and `unzipSync` cannot yield.
const END_RECORD = { signature: 0x06054b50, size: 22 };
const ZIP64_LOCATOR = { signature: 0x07064b50, size: 20 };
const ZIP64_END_RECORD = { signature: 0x06064b50, size: 56 };
const DIRECTORY_HEADER = { signature: 0x02014b50, size: 46 };
const LOCAL_HEADER = { signature: 0x04034b50, size: 30 };
const MAX_COMMENT_BYTES = 0xffff;
const ZIP64_FIELD_ID = 1;
const ZIP64_PLACEHOLDER = 0xffffffff;

export interface ZipEntry {
  source: ByteSource;
  /** Only ever compared with other names and shown in messages; never used as a file path. */
  name: string;
  isEncrypted: boolean;
  method: number;
  crc: number;
  inflatedSize: number;
  compressedSize: number;
  headerOffset: number;
}

function readView(source: ByteSource, offset: number, length: number): DataView {
  if (offset < 0 || offset + length > source.size) throw new UnreadableFileError("archiveDamaged");
  const bytes = source.readBytes(offset, length);
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
}

function readRecord(source: ByteSource, offset: number, layout: typeof END_RECORD): DataView {
  const view = readView(source, offset, layout.size);
  if (view.getUint32(0, true) !== layout.signature) throw new UnreadableFileError("archiveDamaged");
  return view;
}

function getUint64(view: DataView, offset: number): number {
  return view.getUint32(offset, true) + view.getUint32(offset + 4, true) * 2 ** 32;
}

function findEndRecordOffset(source: ByteSource): number {
  const tailOffset = Math.max(0, source.size - END_RECORD.size - MAX_COMMENT_BYTES);
  const tail = readView(source, tailOffset, source.size - tailOffset);
  for (let offset = tail.byteLength - END_RECORD.size; offset >= 0; offset--) {
    if (tail.getUint32(offset, true) === END_RECORD.signature) return tailOffset + offset;
  }
  throw new UnreadableFileError("truncated");
}

function locateDirectory(source: ByteSource): { entryCount: number; offset: number } {
  const endOffset = findEndRecordOffset(source);
  if (endOffset >= ZIP64_LOCATOR.size) {
    const locator = readView(source, endOffset - ZIP64_LOCATOR.size, ZIP64_LOCATOR.size);
    if (locator.getUint32(0, true) === ZIP64_LOCATOR.signature) {
      const record = readRecord(source, getUint64(locator, 8), ZIP64_END_RECORD);
      return { entryCount: getUint64(record, 32), offset: getUint64(record, 48) };
    }
  }
  const record = readRecord(source, endOffset, END_RECORD);
  return { entryCount: record.getUint16(10, true), offset: record.getUint32(16, true) };
}

/** Streaming archivers write ZIP64 fields even for small files. */
function applyZip64Field(entry: ZipEntry, extra: DataView): void {
  for (let offset = 0; offset + 4 <= extra.byteLength; offset += 4 + extra.getUint16(offset + 2, true)) {
    if (extra.getUint16(offset, true) !== ZIP64_FIELD_ID) continue;
    let valueOffset = offset + 4;
    for (const key of ["inflatedSize", "compressedSize", "headerOffset"] as const) {
      if (entry[key] !== ZIP64_PLACEHOLDER || valueOffset + 8 > extra.byteLength) continue;
      entry[key] = getUint64(extra, valueOffset);
      valueOffset += 8;
    }
  }
}

export function isZipArchive(head: Uint8Array): boolean {
  return head[0] === 0x50 && head[1] === 0x4b && (head[2] === 3 || head[2] === 5 || head[2] === 7);
}

export async function listZipEntries(source: ByteSource, checkpoint: Checkpoint): Promise<ZipEntry[]> {
  const directory = locateDirectory(source);
  if (directory.entryCount > MAX_ARCHIVE_ENTRY_COUNT) throw new UnreadableFileError("tooManyEntries");

  const entries: ZipEntry[] = [];
  for (let offset = directory.offset; entries.length < directory.entryCount;) {
    const header = readRecord(source, offset, DIRECTORY_HEADER);
    const nameOffset = offset + DIRECTORY_HEADER.size;
    const nameLength = header.getUint16(28, true);
    const extraLength = header.getUint16(30, true);
    const entry: ZipEntry = {
      source,
      name: strFromU8(source.readBytes(nameOffset, nameLength)).replace(/\\/g, "/"),
      isEncrypted: (header.getUint16(8, true) & 1) === 1,
      method: header.getUint16(10, true),
      crc: header.getInt32(16, true),
      compressedSize: header.getUint32(20, true),
      inflatedSize: header.getUint32(24, true),
      headerOffset: header.getUint32(42, true),
    };
    applyZip64Field(entry, readView(source, nameOffset + nameLength, extraLength));
    entries.push(entry);
    offset = nameOffset + nameLength + extraLength + header.getUint16(32, true);
    await checkpoint();
  }
  return entries;
}

export function getDataOffset({ source, headerOffset }: ZipEntry): number {
  const header = readRecord(source, headerOffset, LOCAL_HEADER);
  return headerOffset + LOCAL_HEADER.size + header.getUint16(26, true) + header.getUint16(28, true);
}
