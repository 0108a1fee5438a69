import { getDistanceM } from "@/geo/distance";
import { isAccuracyWithinLimit, type LocationFix } from "@/location/locationFix";
import { MAX_SPEED_MS, type TrackPoint } from "@/tracks/track";

const INTERVAL_TOLERANCE_MS = 500;
const MIN_STEP_M = 2;
const STATIONARY_SPEED_MS = 0.5;
const STATIONARY_RADIUS_M = 10;
const OUTLIERS_FOR_NEW_SEGMENT = 3;

interface Segment {
  lastPoint: LocationFix;
  /** The time of the last accepted or stationary fix. */
  lastMatchAt: number;
  /** False while the segment is one point that no other fix has agreed with. */
  isConfirmed: boolean;
  /** Consecutive fixes that were too far from `lastPoint`, but agree with each other. */
  outliers: LocationFix[];
}

export interface FilterState {
  /** Null when the next accepted fix starts a segment. */
  segment: Segment | null;
  segmentCount: number;
  lastSampleAt: number | null;
  distanceM: number;
  maxReportedSpeedMs: number;
  maxDerivedSpeedMs: number;
}

export interface FilterResult {
  state: FilterState;
  points: TrackPoint[];
  /** The first of `points` takes over from the track's last point. */
  replacesLastPoint: boolean;
}

export const INITIAL_FILTER_STATE: FilterState = {
  segment: null,
  segmentCount: 0,
  lastSampleAt: null,
  distanceM: 0,
  maxReportedSpeedMs: 0,
  maxDerivedSpeedMs: 0,
};

function toTrackPoint(fix: LocationFix, segmentIndex: number, speedMs: number | null): TrackPoint {
  const { lat, lon, time, elevationM, accuracyM } = fix;
  return { lat, lon, time, elevationM, accuracyM, speedMs, segmentIndex };
}

function getReportedSpeedMs({ speedMs }: LocationFix): number | null {
  return speedMs !== null && speedMs <= MAX_SPEED_MS ? speedMs : null;
}

function isStationary(fix: LocationFix, distanceM: number): boolean {
  if (distanceM < MIN_STEP_M) return true;
  const isSlow = fix.speedMs !== null && fix.speedMs < STATIONARY_SPEED_MS;
  return isSlow && distanceM <= Math.max(STATIONARY_RADIUS_M, fix.accuracyM);
}

function isReachable(distanceM: number, durationMs: number): boolean {
  return distanceM <= (MAX_SPEED_MS * durationMs) / 1000;
}

function dropFix(state: FilterState): FilterResult {
  return { state, points: [], replacesLastPoint: false };
}

function startSegment(state: FilterState, fix: LocationFix): FilterResult {
  const segment = { lastPoint: fix, lastMatchAt: fix.time, isConfirmed: false, outliers: [] };
  return {
    state: { ...state, segment, segmentCount: state.segmentCount + 1 },
    points: [toTrackPoint(fix, state.segmentCount, getReportedSpeedMs(fix))],
    replacesLastPoint: false,
  };
}

function extendSegment(
  state: FilterState,
  lastPoint: LocationFix,
  fix: LocationFix,
  distanceM: number,
): FilterResult {
  const derivedSpeedMs = distanceM / ((fix.time - lastPoint.time) / 1000);
  const reportedSpeedMs = getReportedSpeedMs(fix);
  return {
    state: {
      ...state,
      segment: { lastPoint: fix, lastMatchAt: fix.time, isConfirmed: true, outliers: [] },
      distanceM: state.distanceM + distanceM,
      maxReportedSpeedMs: Math.max(state.maxReportedSpeedMs, reportedSpeedMs ?? 0),
      maxDerivedSpeedMs: Math.max(state.maxDerivedSpeedMs, derivedSpeedMs),
    },
    // Android reports an unknown speed as 0, and this fix has moved.
    points: [toTrackPoint(fix, state.segmentCount - 1, reportedSpeedMs || derivedSpeedMs)],
    replacesLastPoint: false,
  };
}

function handleOutlier(state: FilterState, segment: Segment, fix: LocationFix): FilterResult {
  if (!segment.isConfirmed) {
    return {
      ...startSegment({ ...state, segmentCount: state.segmentCount - 1 }, fix),
      replacesLastPoint: true,
    };
  }

  const previous = segment.outliers.at(-1);
  const isConsistent =
    previous !== undefined && isReachable(getDistanceM(previous, fix), fix.time - previous.time);
  const outliers = isConsistent ? [...segment.outliers, fix] : [fix];
  if (outliers.length < OUTLIERS_FOR_NEW_SEGMENT)
    return dropFix({ ...state, segment: { ...segment, outliers } });

  const result = dropFix(endSegment(state));
  for (const outlier of outliers) {
    const step = filterSample(result.state, outlier);
    result.state = step.state;
    result.points.push(...step.points);
  }
  return result;
}

function filterSample(state: FilterState, fix: LocationFix): FilterResult {
  const { segment } = state;
  if (!segment) return startSegment(state, fix);

  const distanceM = getDistanceM(segment.lastPoint, fix);
  if (isStationary(fix, distanceM)) {
    return dropFix({
      ...state,
      segment: { ...segment, lastMatchAt: fix.time, isConfirmed: true, outliers: [] },
    });
  }
  if (!isReachable(distanceM, fix.time - segment.lastMatchAt)) return handleOutlier(state, segment, fix);
  return extendSegment(state, segment.lastPoint, fix, distanceM);
}

export function endSegment(state: FilterState): FilterState {
  return { ...state, segment: null };
}

/** Drops a fix that is inaccurate, too soon, stationary or impossibly far away. Fixes must ascend in time. */
export function filterFix(state: FilterState, fix: LocationFix, intervalS: number): FilterResult {
  if (!isAccuracyWithinLimit(fix)) return dropFix(state);

  // iOS delivers a fix every second, whatever interval was requested.
  const isTooSoon =
    state.lastSampleAt !== null && fix.time - state.lastSampleAt < intervalS * 1000 - INTERVAL_TOLERANCE_MS;
  if (isTooSoon) return dropFix(state);

  return filterSample({ ...state, lastSampleAt: fix.time }, fix);
}
