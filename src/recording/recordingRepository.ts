import type { Reader, Transaction } from "@/database/database";
import { queryNumber } from "@/database/queryValues";
import type { TrackColor } from "@/tracks/trackColors";
import { appendTrackPoints, deleteLastTrackPoint } from "@/tracks/trackPoints";
import { finishTrack, getNextTrackColor, insertTrackRow } from "@/tracks/trackRepository";

import { getDefaultTrackName } from "./defaultTrackName";
import {
  createProgress,
  getStatistics,
  type PointChanges,
  type RecordingProgress,
} from "./recordingProgress";

export interface Recording {
  trackKey: number;
  trackId: string;
  color: TrackColor;
  progress: RecordingProgress;
}

export async function getRecording(reader: Reader): Promise<Recording | null> {
  const row = await reader.queryRow<Omit<Recording, "progress"> & { progressJson: string }>(
    `SELECT track_key AS trackKey, tracks.id AS trackId, color, progress_json AS progressJson
     FROM recording JOIN tracks ON tracks.key = track_key`,
  );
  if (!row) return null;
  const { progressJson, ...track } = row;
  return { ...track, progress: JSON.parse(progressJson) };
}

export async function saveProgress(
  transaction: Transaction,
  { trackKey, progress }: Recording,
): Promise<void> {
  await transaction.run("REPLACE INTO recording VALUES (1, ?, ?)", [trackKey, JSON.stringify(progress)]);
}

export async function insertRecording(
  transaction: Transaction,
  trackId: string,
  startedAt: number,
): Promise<Recording> {
  const color = await getNextTrackColor(transaction);
  const trackKey = await insertTrackRow(transaction, {
    id: trackId,
    name: getDefaultTrackName(startedAt),
    color,
    state: "recording",
    source: "recorded",
    startedAt,
    createdAt: startedAt,
  });
  const recording = { trackKey, trackId, color, progress: createProgress(startedAt) };
  await saveProgress(transaction, recording);
  return recording;
}

export async function savePointChanges(
  transaction: Transaction,
  trackKey: number,
  changes: PointChanges,
): Promise<void> {
  if (changes.deletesLastPoint) await deleteLastTrackPoint(transaction, trackKey);
  if (changes.points.length > 0) await appendTrackPoints(transaction, trackKey, changes.points);
}

export async function deleteSegmentsFrom(
  transaction: Transaction,
  trackKey: number,
  segmentIndex: number,
): Promise<void> {
  const pointCount = await queryNumber(
    transaction,
    "SELECT count(*) FROM track_points WHERE track_key = ? AND segment_index >= ?",
    [trackKey, segmentIndex],
  );
  for (let index = 0; index < pointCount; index++) await deleteLastTrackPoint(transaction, trackKey);
}

export async function finishRecording(
  transaction: Transaction,
  recording: Recording,
  stoppedAt: number,
): Promise<void> {
  await finishTrack(transaction, recording.trackKey, getStatistics(recording.progress, stoppedAt));
  await transaction.run("DELETE FROM recording");
}
