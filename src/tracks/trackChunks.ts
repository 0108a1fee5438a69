// A chunk is the simplified geometry of the points from sequence `chunkIndex * CHUNK_SIZE` up to and including
// the first point of the next chunk. It is sealed, which means stored, once that last point exists.
import type { Reader, Transaction } from "@/database/database";
import { selectJsonColumns } from "@/database/sqlFragments";
import { getBoundingBox } from "@/geo/boundingBox";
import type { LonLat } from "@/geo/coordinate";

import type { SegmentPoint } from "./track";
import { decodeLines, encodeLines, simplifyLine, splitIntoDrawableLines } from "./trackLines";

export const CHUNK_SIZE = 256;
const DETAIL_TOLERANCE_M = 1.5;
const OVERVIEW_TOLERANCE_M = 12;

export function getSealedChunkCount(pointCount: number): number {
  return Math.max(0, Math.floor((pointCount - 1) / CHUNK_SIZE));
}

function createChunkRow(chunkIndex: number, points: readonly SegmentPoint[]): (number | string)[] {
  const detailLines = splitIntoDrawableLines(points).map((line) => simplifyLine(line, DETAIL_TOLERANCE_M));
  const overviewLines = detailLines.map((line) => simplifyLine(line, OVERVIEW_TOLERANCE_M));
  return [
    chunkIndex,
    ...(getBoundingBox(points) ?? []),
    encodeLines(overviewLines),
    encodeLines(detailLines),
  ];
}

/** Stores `chunkCount` chunks. `points` starts at the first point of chunk `firstChunkIndex`. */
export async function sealChunks(
  transaction: Transaction,
  trackKey: number,
  { firstChunkIndex, chunkCount }: { firstChunkIndex: number; chunkCount: number },
  points: readonly SegmentPoint[],
): Promise<void> {
  const rows = Array.from({ length: chunkCount }, (_, offset) =>
    createChunkRow(
      firstChunkIndex + offset,
      points.slice(offset * CHUNK_SIZE, (offset + 1) * CHUNK_SIZE + 1),
    ),
  );
  await transaction.run(`REPLACE INTO track_chunks SELECT ?, ${selectJsonColumns(7)} FROM json_each(?)`, [
    trackKey,
    JSON.stringify(rows),
  ]);
}

/** Returns the detailed lines of each sealed chunk from `firstChunkIndex` on. */
export async function readSealedChunks(
  reader: Reader,
  trackKey: number,
  firstChunkIndex = 0,
): Promise<LonLat[][][]> {
  const rows = await reader.queryRows<{ detail_lines: string }>(
    "SELECT detail_lines FROM track_chunks WHERE track_key = ? AND chunk_index >= ? ORDER BY chunk_index",
    [trackKey, firstChunkIndex],
  );
  return rows.map((row) => decodeLines(row.detail_lines));
}
