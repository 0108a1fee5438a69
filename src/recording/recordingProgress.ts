import type { LocationFix } from "@/location/locationFix";
import type { TrackPoint, TrackStatistics } from "@/tracks/track";

import { endSegment, filterFix, type FilterState, INITIAL_FILTER_STATE } from "./fixFilter";
import { addFixTime, createTimeline, measureTimeline, type Timeline } from "./timeline";

/** Batches are late by a few seconds even when all is well. */
const DELIVERY_TOLERANCE_MS = 20_000;

/** All that the recorder knows besides the points. It is stored as JSON, so a change needs a migration. */
export interface RecordingProgress {
  timeline: Timeline;
  filter: FilterState;
  lastAccuracyM: number | null;
}

export interface PointChanges {
  /** The stored last point must be deleted before `points` are appended. */
  deletesLastPoint: boolean;
  points: TrackPoint[];
}

export function createProgress(startedAt: number): RecordingProgress {
  return { timeline: createTimeline(startedAt), filter: INITIAL_FILTER_STATE, lastAccuracyM: null };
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
    progress = { timeline: step.timeline, filter: result.state, lastAccuracyM: fix.accuracyM };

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
  const averageSpeedMs = durationS > 0 ? filter.distanceM / durationS : 0;
  return {
    startedAt: timeline.startedAt,
    endedAt,
    durationS,
    distanceM: filter.distanceM,
    // Some Android receivers always report a speed of 0.
    maxSpeedMs: filter.maxSpeedMs || averageSpeedMs,
  };
}
