const LOW_FREE_SPACE_BYTES = 100_000_000;

/** Unknown free space (null) does not count as low. */
export function isFreeSpaceLow(freeBytes: number | null): boolean {
  return freeBytes !== null && freeBytes < LOW_FREE_SPACE_BYTES;
}
