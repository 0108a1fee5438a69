import type { LocationFix } from "@/location/locationFix";
import type { TrackPoint, TrackStatistics } from "@/tracks/track";

import { endSegment, filterFix, type FilterState, INITIAL_FILTER_STATE } from "./fixFilter";
import { addFixTime, createTimeline, measureTimeline, type Timeline } from "./timeline";

/** Batches are late by a few seconds even when all is well. */
const DELIVERY_TOLERANCE_MS = 20_000;
const CHECKPOINT_GAP_MS = 10 * 60_000;
const CHECKPOINT_LIFETIME_MS = 2 * 60_000;

/** All that the recorder knows besides the points. It is stored as JSON, so a change needs a migration. */
export interface RecordingProgress {
  timeline: Timeline;
  filter: FilterState;
  lastAccuracyM: number | null;
  /**
   * The state before a long gap that has only just ended. Opening the app restores its location task, perhaps
   * at home the next day, and Finish must not add those few fixes to the trip.
   */
  checkpoint: { timeline: Timeline; filter: FilterState; expiresAt: number } | null;
}

export interface PointChanges {
  /** The stored last point must be deleted before `points` are appended. */
  deletesLastPoint: boolean;
  points: TrackPoint[];
}

export function createProgress(startedAt: number): RecordingProgress {
  return {
    timeline: createTimeline(startedAt),
    filter: INITIAL_FILTER_STATE,
    lastAccuracyM: null,
    checkpoint: null,
  };
}

function getNextCheckpoint(
  { timeline, filter, checkpoint }: RecordingProgress,
  fixTime: number,
): RecordingProgress["checkpoint"] {
  if (fixTime - (timeline.lastFixAt ?? timeline.startedAt) > CHECKPOINT_GAP_MS) {
    return { timeline, filter, expiresAt: fixTime + CHECKPOINT_LIFETIME_MS };
  }
  return checkpoint && fixTime <= checkpoint.expiresAt ? checkpoint : null;
}

/** The progress as it was at `stoppedAt` if the checkpoint is from then, otherwise `progress` itself. */
export function restoreCheckpoint(progress: RecordingProgress, stoppedAt: number | null): RecordingProgress {
  if (!progress.checkpoint) return progress;
  const { timeline, filter } = progress.checkpoint;
  const restored = { ...progress, timeline, filter, checkpoint: null };
  return getLastFixTime(restored) === stoppedAt ? restored : progress;
}

/** The result does not depend on how the fixes are divided into calls. */
export function applyFixes(
  initialProgress: RecordingProgress,
  fixes: readonly LocationFix[],
  intervalS: number,
): { progress: RecordingProgress; changes: PointChanges } {
  let progress = initialProgress;
  const changes: PointChanges = { deletesLastPoint: false, points: [] };

  for (const fix of fixes) {
    const step = addFixTime(progress.timeline, fix.time);
    if (!step) continue;
    const result = filterFix(
      step.endsSegment ? endSegment(progress.filter) : progress.filter,
      fix,
      intervalS,
    );
    progress = {
      timeline: step.timeline,
      filter: result.state,
      lastAccuracyM: fix.accuracyM,
      checkpoint: getNextCheckpoint(progress, fix.time),
    };

    if (result.replacesLastPoint) {
      if (changes.points.length > 0) changes.points.pop();
      else changes.deletesLastPoint = true;
    }
    changes.points.push(...result.points);
  }
  return { progress, changes };
}

export function getLastFixTime({ timeline }: RecordingProgress): number {
  return timeline.lastFixAt ?? timeline.startedAt;
}

export function areFixesOverdue(progress: RecordingProgress, now: number, intervalS: number): boolean {
  return now - getLastFixTime(progress) > intervalS * 1000 + DELIVERY_TOLERANCE_MS;
}

/** When recording stopped before a cold launch at `now`, or null if it went on. */
export function getStopTime(progress: RecordingProgress, now: number, intervalS: number): number | null {
  if (areFixesOverdue(progress, now, intervalS)) return getLastFixTime(progress);
  // The system can restore the task at launch, and deliver a fix before the UI has mounted.
  const { gap } = progress.timeline;
  return gap && now - gap.endedAt <= DELIVERY_TOLERANCE_MS ? gap.startedAt : null;
}

export function getStatistics({ timeline, filter }: RecordingProgress, stoppedAt: number): TrackStatistics {
  const { durationS, endedAt } = measureTimeline(timeline, stoppedAt);
  return {
    startedAt: timeline.startedAt,
    endedAt,
    durationS,
    distanceM: filter.distanceM,
    // One inaccurate position inflates a derived speed, so it counts only if the receiver never reported one.
    maxSpeedMs: filter.maxReportedSpeedMs || filter.maxDerivedSpeedMs,
  };
}
