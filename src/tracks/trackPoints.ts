import type { Reader, Transaction } from "@/database/database";
import { queryNumber } from "@/database/queryValues";
import { IN_JSON_ARRAY, selectJsonColumns } from "@/database/sqlFragments";

import type { SegmentPoint, TrackPoint } from "./track";
import { CHUNK_SIZE, getSealedChunkCount, sealChunks } from "./trackChunks";

const SEGMENT_POINT_COLUMNS = "segment_index AS segmentIndex, lat_e7 / 1e7 AS lat, lon_e7 / 1e7 AS lon";

function scaleToInteger(value: number | null, factor: number): number | null {
  return value === null ? null : Math.round(value * factor);
}

export function countTrackPoints(reader: Reader, trackKey: number): Promise<number> {
  return queryNumber(reader, "SELECT max(sequence) + 1 FROM track_points WHERE track_key = ?", [trackKey]);
}

/** Returns the points from the start of chunk `chunkIndex` to the end of the track. */
export function readPointsFromChunk(
  reader: Reader,
  trackKey: number,
  chunkIndex: number,
): Promise<SegmentPoint[]> {
  return reader.queryRows(
    `SELECT ${SEGMENT_POINT_COLUMNS} FROM track_points WHERE track_key = ? AND sequence >= ? ORDER BY sequence`,
    [trackKey, chunkIndex * CHUNK_SIZE],
  );
}

export function readPointsAt(
  reader: Reader,
  trackKey: number,
  sequences: readonly number[],
): Promise<SegmentPoint[]> {
  return reader.queryRows(
    `SELECT ${SEGMENT_POINT_COLUMNS} FROM track_points
     WHERE track_key = ? AND sequence ${IN_JSON_ARRAY} ORDER BY sequence`,
    [trackKey, JSON.stringify(sequences)],
  );
}

/** Takes two statements, and two more when it seals chunks. Resolves to the track's new point count. */
export async function appendTrackPoints(
  transaction: Transaction,
  trackKey: number,
  points: readonly TrackPoint[],
): Promise<number> {
  const previousPointCount = await countTrackPoints(transaction, trackKey);
  const pointCount = previousPointCount + points.length;

  const firstChunkIndex = getSealedChunkCount(previousPointCount);
  const chunkCount = getSealedChunkCount(pointCount) - firstChunkIndex;
  if (chunkCount > 0) {
    const unsealedPoints = await readPointsFromChunk(transaction, trackKey, firstChunkIndex);
    await sealChunks(transaction, trackKey, { firstChunkIndex, chunkCount }, unsealedPoints.concat(points));
  }

  const rows = points.map((point) => [
    point.segmentIndex,
    Math.round(point.lat * 1e7),
    Math.round(point.lon * 1e7),
    point.time,
    scaleToInteger(point.elevationM, 100),
    scaleToInteger(point.speedMs, 100),
    scaleToInteger(point.accuracyM, 10),
  ]);
  await transaction.run(
    `INSERT INTO track_points SELECT ?, ? + key, ${selectJsonColumns(7)} FROM json_each(?)`,
    [trackKey, previousPointCount, JSON.stringify(rows)],
  );
  return pointCount;
}

/** Also unseals the chunk that ended at that point. Resolves to the track's new point count. */
export async function deleteLastTrackPoint(transaction: Transaction, trackKey: number): Promise<number> {
  const pointCount = Math.max(0, (await countTrackPoints(transaction, trackKey)) - 1);
  await transaction.run("DELETE FROM track_points WHERE track_key = ? AND sequence = ?", [
    trackKey,
    pointCount,
  ]);
  await transaction.run("DELETE FROM track_chunks WHERE track_key = ? AND chunk_index >= ?", [
    trackKey,
    getSealedChunkCount(pointCount),
  ]);
  return pointCount;
}

/** Sequences run from 0 without gaps, so the next page starts at `firstSequence + limit`. */
export function readTrackPoints(
  reader: Reader,
  trackKey: number,
  { firstSequence, limit }: { firstSequence: number; limit: number },
): Promise<TrackPoint[]> {
  return reader.queryRows(
    `SELECT ${SEGMENT_POINT_COLUMNS}, time, elevation_cm / 100.0 AS elevationM, speed_cms / 100.0 AS speedMs,
       accuracy_dm / 10.0 AS accuracyM
     FROM track_points WHERE track_key = ? AND sequence >= ? ORDER BY sequence LIMIT ?`,
    [trackKey, firstSequence, limit],
  );
}
