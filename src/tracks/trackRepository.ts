import type { Reader, SqlValue, Transaction } from "@/database/database";
import { queryBounds, queryIds, queryNumber } from "@/database/queryValues";
import { IN_JSON_ARRAY } from "@/database/sqlFragments";

import type { Track, TrackState, TrackStatistics } from "./track";
import { getSealedChunkCount, sealChunks } from "./trackChunks";
import { getDefaultTrackColor, type TrackColor } from "./trackColors";
import { countTrackPoints, readPointsFromChunk } from "./trackPoints";
import { createThumbnailPath, readThumbnailPoints } from "./trackThumbnail";

/** The tables behind `listed_tracks`, for subscriptions. Appending points changes neither. */
export const TRACK_TABLES = ["tracks", "folders"] as const;

export type NewTrack = Pick<Track, "id" | "name" | "color" | "state" | "source"> &
  Partial<Pick<Track, "notes" | "folderId" | "isVisible" | "startedAt">> & { createdAt: number };

type TrackRow = Omit<Track, "isVisible" | "bounds"> & { isVisible: number; bounds: string | null };

/** Resolves to the track's key. */
export async function insertTrackRow(transaction: Transaction, track: NewTrack): Promise<number> {
  const { id, name, color, state, source, createdAt } = track;
  const { notes = "", folderId = null, isVisible = true, startedAt = null } = track;
  const { lastInsertRowId } = await transaction.run(
    `INSERT INTO tracks (id, name, color, notes, folder_id, is_visible, state, source, started_at, created_at, updated_at)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`,
    [id, name, color, notes, folderId, Number(isVisible), state, source, startedAt, createdAt, createdAt],
  );
  return lastInsertRowId;
}

export async function getNextTrackColor(reader: Reader): Promise<TrackColor> {
  return getDefaultTrackColor(await queryNumber(reader, "SELECT max(key) FROM tracks"));
}

export async function setTrackState(
  transaction: Transaction,
  trackKey: number,
  state: Exclude<TrackState, "finished">,
): Promise<void> {
  await transaction.run("UPDATE tracks SET state = ? WHERE key = ?", [state, trackKey]);
}

/** Seals the last chunk and stores the statistics, bounds and thumbnail. Reads a bounded number of points. */
export async function finishTrack(
  transaction: Transaction,
  trackKey: number,
  { startedAt, endedAt, distanceM, durationS, maxSpeedMs }: TrackStatistics,
): Promise<void> {
  const pointCount = await countTrackPoints(transaction, trackKey);
  const firstChunkIndex = getSealedChunkCount(pointCount);
  const tailPoints = await readPointsFromChunk(transaction, trackKey, firstChunkIndex);
  if (pointCount > 0) await sealChunks(transaction, trackKey, { firstChunkIndex, chunkCount: 1 }, tailPoints);

  const bounds = await queryBounds(
    transaction,
    `SELECT min(min_lon) AS minLon, min(min_lat) AS minLat, max(max_lon) AS maxLon, max(max_lat) AS maxLat
     FROM track_chunks WHERE track_key = ?`,
    [trackKey],
  );
  const thumbnailPath = createThumbnailPath(
    firstChunkIndex === 0 ? tailPoints : await readThumbnailPoints(transaction, trackKey, pointCount),
  );
  const boundsJson = bounds && JSON.stringify(bounds);
  await transaction.run(
    `UPDATE tracks SET state = 'finished', started_at = ?, ended_at = ?, distance_m = ?, duration_s = round(?),
       max_speed_ms = ?, point_count = ?, bounds_json = ?, thumbnail_path = ?
     WHERE key = ?`,
    [startedAt, endedAt, distanceM, durationS, maxSpeedMs, pointCount, boundsJson, thumbnailPath, trackKey],
  );
}

/** `clauses` is the SQL that follows `FROM listed_tracks`. */
export async function queryTracks(reader: Reader, clauses: string, parameters: SqlValue[]): Promise<Track[]> {
  const rows = await reader.queryRows<TrackRow>(
    `SELECT key, id, name, color, notes, folder_id AS folderId, is_visible AS isVisible, state, source, date,
       started_at AS startedAt, ended_at AS endedAt, distance_m AS distanceM, duration_s AS durationS,
       max_speed_ms AS maxSpeedMs, point_count AS pointCount, bounds_json AS bounds, thumbnail_path AS thumbnailPath
     FROM listed_tracks ${clauses}`,
    parameters,
  );
  return rows.map((row) => ({
    ...row,
    isVisible: row.isVisible === 1,
    bounds: row.bounds === null ? null : JSON.parse(row.bounds),
  }));
}

/** Returns the tracks in insertion order, without those that are deleted or in a hidden folder. */
export function getTracks(reader: Reader, trackIds: readonly string[]): Promise<Track[]> {
  return queryTracks(reader, `WHERE id ${IN_JSON_ARRAY} ORDER BY key`, [JSON.stringify(trackIds)]);
}

/** Returns the ids in insertion order. */
export function listFinishedTrackIds(reader: Reader): Promise<string[]> {
  return queryIds(reader, "SELECT id FROM listed_tracks WHERE state = 'finished' ORDER BY key");
}
