/** A longer time without a valid fix ends the segment, and is left out of the duration. */
const MAX_FIX_GAP_MS = 120_000;

export interface TimeSpan {
  startedAt: number;
  endedAt: number;
}

/**
 * The times of a recording. Batches arrive late, so a pause or restart is only noted when it happens, and
 * takes effect when the first fix after it arrives.
 */
export interface Timeline {
  startedAt: number;
  lastFixAt: number | null;
  /** The duration up to `countedUntil`. */
  durationMs: number;
  countedUntil: number;
  /** Pauses that no fix has passed yet. Only the last can be open. */
  pauses: { startedAt: number; endedAt: number | null }[];
  /** When the app was opened again after its updates had stopped. */
  restartedAt: number | null;
  /** The last long gap between fixes, until the user dismisses its notice. */
  gap: TimeSpan | null;
}

export function createTimeline(startedAt: number): Timeline {
  return {
    startedAt,
    lastFixAt: null,
    durationMs: 0,
    countedUntil: startedAt,
    pauses: [],
    restartedAt: null,
    gap: null,
  };
}

export function isPaused({ pauses }: Timeline): boolean {
  return pauses.at(-1)?.endedAt === null;
}

export function pauseTimeline(timeline: Timeline, time: number): Timeline {
  return { ...timeline, pauses: [...timeline.pauses, { startedAt: time, endedAt: null }] };
}

export function resumeTimeline(timeline: Timeline, time: number): Timeline {
  return {
    ...timeline,
    pauses: timeline.pauses.map((pause) => ({ ...pause, endedAt: pause.endedAt ?? time })),
  };
}

/** The time of the latest start, resume or restart that no fix has followed, or null if there is none. */
export function getWaitingSince({ startedAt, lastFixAt, pauses, restartedAt }: Timeline): number | null {
  return restartedAt ?? pauses.at(-1)?.endedAt ?? (lastFixAt === null ? startedAt : null);
}

function isRestartedBy({ restartedAt }: Timeline, time: number): boolean {
  return restartedAt !== null && time >= restartedAt;
}

function isInterruptedBy(timeline: Timeline, time: number): boolean {
  return time - timeline.countedUntil > MAX_FIX_GAP_MS || isRestartedBy(timeline, time);
}

function countUntil(timeline: Timeline, time: number): Timeline {
  if (time <= timeline.countedUntil) return timeline;
  return {
    ...timeline,
    durationMs: timeline.durationMs + (isInterruptedBy(timeline, time) ? 0 : time - timeline.countedUntil),
    countedUntil: time,
    restartedAt: isRestartedBy(timeline, time) ? null : timeline.restartedAt,
  };
}

function skipPausesEndedBy(timeline: Timeline, time: number): Timeline {
  let result = timeline;
  for (const { startedAt, endedAt } of timeline.pauses) {
    if (endedAt === null || endedAt > time) break;
    result = { ...countUntil(result, startedAt), countedUntil: endedAt, pauses: result.pauses.slice(1) };
  }
  return result;
}

/** Returns null for a fix that was processed before, or that is dated before the start or within a pause. */
export function addFixTime(
  timeline: Timeline,
  time: number,
): { timeline: Timeline; endsSegment: boolean } | null {
  if (time < timeline.startedAt || (timeline.lastFixAt !== null && time <= timeline.lastFixAt)) return null;

  const resumed = skipPausesEndedBy(timeline, time);
  if (resumed.pauses.some((pause) => pause.startedAt < time)) return null;

  const isInterrupted = isInterruptedBy(resumed, time);
  // A slow first fix is normal, and the recovery prompt has already told of a restart.
  const isReportableGap = isInterrupted && getWaitingSince(timeline) === null;
  const gap = isReportableGap ? { startedAt: resumed.countedUntil, endedAt: time } : resumed.gap;
  return {
    timeline: { ...countUntil(resumed, time), lastFixAt: time, gap },
    endsSegment: isInterrupted || resumed !== timeline,
  };
}

/** The duration without pauses and interruptions, and the time at which the counted part ends. */
export function measureTimeline(timeline: Timeline, now: number): { durationS: number; endedAt: number } {
  const resumed = skipPausesEndedBy(timeline, now);
  const time = resumed.pauses[0]?.startedAt ?? now;
  return {
    durationS: countUntil(resumed, time).durationMs / 1000,
    endedAt: isInterruptedBy(resumed, time) ? resumed.countedUntil : Math.max(time, resumed.countedUntil),
  };
}
