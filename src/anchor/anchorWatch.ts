// The alarm's state machine. Every function is pure and returns the next watch.
import { type Coordinate, isValidCoordinate } from "@/geo/coordinate";
import { getDistanceM } from "@/geo/distance";
import { isAccuracyWithinLimit, type LocationFix } from "@/location/locationFix";

export const MIN_RADIUS_M = 10;
export const MAX_RADIUS_M = 300;
export const DEFAULT_RADIUS_M = 50;
export const GPS_TIMEOUT_MS = 120_000;
/** A dismissed alarm sounds again after this long if its cause persists. */
export const DISMISSAL_DURATION_MS = 120_000;
const TRIGGER_FIX_COUNT = 3;
/** A valid fix is never dated further ahead than this, so a larger offset means that the clock was set back. */
const MAX_CLOCK_SKEW_MS = 60_000;

export type AlarmCause = "drag" | "gpsLost";

export interface Alarm {
  cause: AlarmCause;
  /** The time of the triggering fix, or the time at which the GPS timeout expired. */
  triggeredAt: number;
  /** Null while the alarm sounds. */
  dismissedAt: number | null;
}

export interface AnchorCircle {
  anchor: Coordinate;
  radiusM: number;
}

export interface AnchorWatch extends AnchorCircle {
  /** Both times start at the time of arming. */
  lastFixAt: number;
  lastAccurateFixAt: number;
  /** Consecutive fixes outside the limit, at most TRIGGER_FIX_COUNT. */
  outsideFixCount: number;
  /** Distance from the anchor to the last fix that was accurate or outside the limit. */
  driftM: number | null;
  alarm: Alarm | null;
}

function validateCircle({ anchor, radiusM }: AnchorCircle): AnchorCircle {
  if (!(radiusM >= MIN_RADIUS_M && radiusM <= MAX_RADIUS_M)) {
    throw new RangeError(`radiusM must be from ${MIN_RADIUS_M} to ${MAX_RADIUS_M}, received ${radiusM}`);
  }
  if (!isValidCoordinate(anchor)) {
    throw new RangeError(`anchor must be a valid coordinate, received ${anchor.lat}, ${anchor.lon}`);
  }
  return { anchor: { lat: anchor.lat, lon: anchor.lon }, radiusM };
}

export function createWatch(circle: AnchorCircle, armedAt: number): AnchorWatch {
  return {
    ...validateCircle(circle),
    lastFixAt: armedAt,
    lastAccurateFixAt: armedAt,
    outsideFixCount: 0,
    driftM: null,
    alarm: null,
  };
}

export function getSoundingAlarm(watch: AnchorWatch | null): Alarm | null {
  return watch?.alarm?.dismissedAt === null ? watch.alarm : null;
}

/** The time at which the "GPS lost" alarm sounds unless an accurate fix arrives first. */
export function getGpsDeadline({ lastAccurateFixAt, alarm }: AnchorWatch): number {
  const dismissalEndsAt = (alarm?.dismissedAt ?? -Infinity) + DISMISSAL_DURATION_MS;
  return Math.max(lastAccurateFixAt + GPS_TIMEOUT_MS, dismissalEndsAt);
}

/** Without this, a clock that was set back would make every new fix look old and postpone the GPS deadline. */
export function correctClockRollback(watch: AnchorWatch, now: number): AnchorWatch {
  const latestTime = Math.max(watch.lastFixAt, watch.alarm?.dismissedAt ?? -Infinity);
  if (latestTime <= now + MAX_CLOCK_SKEW_MS) return watch;
  return { ...watch, lastFixAt: now, lastAccurateFixAt: now, alarm: getSoundingAlarm(watch) };
}

export function applyGpsTimeout(watch: AnchorWatch, now: number): AnchorWatch {
  const deadline = getGpsDeadline(watch);
  if (getSoundingAlarm(watch) || now < deadline) return watch;
  return { ...watch, alarm: { cause: "gpsLost", triggeredAt: deadline, dismissedAt: null } };
}

function canTriggerDragAlarm(alarm: Alarm | null, time: number): boolean {
  if (alarm?.cause !== "drag") return true;
  return alarm.dismissedAt !== null && time >= alarm.dismissedAt + DISMISSAL_DURATION_MS;
}

export function applyFix(previousWatch: AnchorWatch, fix: LocationFix): AnchorWatch {
  if (fix.time <= previousWatch.lastFixAt) return previousWatch;

  const watch = { ...applyGpsTimeout(previousWatch, fix.time), lastFixAt: fix.time };
  const isAccurate = isAccuracyWithinLimit(fix);
  if (isAccurate) watch.lastAccurateFixAt = fix.time;

  const driftM = getDistanceM(watch.anchor, fix);
  if (driftM <= watch.radiusM + fix.accuracyM) {
    // An inaccurate fix does not prove that the boat is inside, so it never resets the count.
    return isAccurate ? { ...watch, driftM, outsideFixCount: 0, alarm: getSoundingAlarm(watch) } : watch;
  }

  const outsideFixCount = Math.min(watch.outsideFixCount + 1, TRIGGER_FIX_COUNT);
  const isTriggered = outsideFixCount === TRIGGER_FIX_COUNT && canTriggerDragAlarm(watch.alarm, fix.time);
  const alarm: Alarm | null = isTriggered
    ? { cause: "drag", triggeredAt: fix.time, dismissedAt: null }
    : watch.alarm;
  return { ...watch, driftM, outsideFixCount, alarm };
}

export function applyDismissal(watch: AnchorWatch, now: number): AnchorWatch {
  const alarm = getSoundingAlarm(watch);
  return alarm ? { ...watch, alarm: { ...alarm, dismissedAt: now } } : watch;
}

/** Fixes counted against the previous circle no longer count, and a dismissed drag alarm can trigger at once. */
export function applyCircle(watch: AnchorWatch, circle: AnchorCircle): AnchorWatch {
  const alarm = watch.alarm?.cause === "drag" ? getSoundingAlarm(watch) : watch.alarm;
  return { ...watch, ...validateCircle(circle), outsideFixCount: 0, driftM: null, alarm };
}
