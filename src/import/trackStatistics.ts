import type { Checkpoint } from "@/exchange/checkpoint";
import { getDistanceM } from "@/geo/distance";
import { MAX_SPEED_MS, type TrackStatistics } from "@/tracks/track";

import type { FileTrack } from "./fileContents";
import type { PointBuffer } from "./pointBuffer";

/** A speed from positions is averaged over at least this long, so that one stray fix is not the top speed. */
const SPEED_WINDOW_MS = 10_000;
const POINTS_PER_CHECKPOINT = 1024;

function raiseMaxSpeed(maxSpeedMs: number | null, speedMs: number | null): number | null {
  return speedMs === null || speedMs > MAX_SPEED_MS ? maxSpeedMs : Math.max(maxSpeedMs ?? 0, speedMs);
}

/** Distance and duration are summed within segments. Reported speeds take precedence over speeds from positions. */
export async function computeTrackStatistics(
  track: FileTrack,
  points: PointBuffer,
  checkpoint: Checkpoint,
): Promise<TrackStatistics> {
  let distanceM = 0;
  let durationMs = 0;
  let startedAt = Infinity;
  let endedAt = -Infinity;
  let maxReportedSpeedMs: number | null = null;
  let maxDerivedSpeedMs: number | null = null;

  for (const { start, end } of track.segments) {
    let previous = points.get(start);
    let previousTime: number | null = null;
    let speedWindow: { time: number; distanceM: number } | null = null;

    for (let index = start; index < end; index++) {
      if (index % POINTS_PER_CHECKPOINT === 0) await checkpoint();
      const point = points.get(index);
      distanceM += getDistanceM(previous, point);
      previous = point;
      maxReportedSpeedMs = raiseMaxSpeed(maxReportedSpeedMs, point.speedMs);

      const { time } = point;
      if (time === null) continue;
      startedAt = Math.min(startedAt, time);
      endedAt = Math.max(endedAt, time);
      durationMs += Math.max(0, time - (previousTime ?? time));
      previousTime = time;

      speedWindow ??= { time, distanceM };
      if (time - speedWindow.time >= SPEED_WINDOW_MS) {
        const speedMs = ((distanceM - speedWindow.distanceM) * 1000) / (time - speedWindow.time);
        maxDerivedSpeedMs = raiseMaxSpeed(maxDerivedSpeedMs, speedMs);
        speedWindow = { time, distanceM };
      }
    }
  }

  const hasTimes = startedAt <= endedAt;
  return {
    distanceM,
    startedAt: hasTimes ? startedAt : null,
    endedAt: hasTimes ? endedAt : null,
    // Times out of order could otherwise add up to more than the whole span.
    durationS: hasTimes ? Math.min(durationMs, endedAt - startedAt) / 1000 : null,
    maxSpeedMs: maxReportedSpeedMs || maxDerivedSpeedMs,
  };
}
