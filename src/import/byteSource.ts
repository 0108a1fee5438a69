/** Random access to a file, so that a large one is never in memory as a whole. */
export interface ByteSource {
  size: number;
  /** Returns fewer than `length` bytes only at the end of the source. */
  readBytes(offset: number, length: number): Uint8Array;
}

export function createMemorySource(bytes: Uint8Array): ByteSource {
  return { size: bytes.length, readBytes: (offset, length) => bytes.subarray(offset, offset + length) };
}

export function* readChunks(
  source: ByteSource,
  chunkSize: number,
  start = 0,
  end = source.size,
): Generator<Uint8Array> {
  for (let offset = start; offset < end; offset += chunkSize) {
    yield source.readBytes(offset, Math.min(chunkSize, end - offset));
  }
}
