import type { Reader } from "@/database/database";
import { getDistanceM } from "@/geo/distance";
import { yieldToEventLoop } from "@/system/yieldToEventLoop";

import type { Track, TrackPoint } from "./track";
import { readTrackPoints } from "./trackPoints";

/** About one for every two pixels of the chart. */
const BUCKET_COUNT = 160;
const PAGE_SIZE = 2000;
const REST_SPEED_MS = 0.25;
/** GPS noise makes a slow boat appear to stop for a fix or two. */
const MIN_REST_DURATION_MS = 10_000;

export interface SpeedSample {
  time: number;
  speedMs: number;
}

export interface SpeedSeries {
  startTime: number;
  endTime: number;
  /** A gap in the recording separates one line from the next. */
  lines: SpeedSample[][];
}

type TimedPoint = TrackPoint & { time: number };

/** The samples that represent one interval of the chart. */
interface Bucket {
  index: number;
  startsLine: boolean;
  peak: SpeedSample;
  firstRest?: SpeedSample;
  lastRest?: SpeedSample;
}

/** The recorder stores no points at rest, so a rest appears as a long interval with a short distance. */
function getIntervalSamples(previous: TimedPoint | null, point: TimedPoint): SpeedSample[] {
  const { time, speedMs } = point;
  if (previous?.segmentIndex !== point.segmentIndex) return speedMs === null ? [] : [{ time, speedMs }];

  const averageSpeedMs = (1000 * getDistanceM(previous, point)) / (time - previous.time);
  if (speedMs !== null && averageSpeedMs >= REST_SPEED_MS) return [{ time, speedMs }];
  return [
    { time: previous.time + 1, speedMs: averageSpeedMs },
    { time: time - 1, speedMs: averageSpeedMs },
    { time, speedMs: speedMs ?? averageSpeedMs },
  ];
}

function toLines(buckets: readonly Bucket[]): SpeedSample[][] {
  const lines: SpeedSample[][] = [];
  for (const { startsLine, peak, firstRest = peak, lastRest = peak } of buckets) {
    if (startsLine) lines.push([]);
    lines.at(-1)?.push(...[...new Set([firstRest, peak, lastRest])].sort((a, b) => a.time - b.time));
  }
  return lines;
}

function createDownsampler(
  bucketMs: number,
  maxSpeedMs: number,
): { buckets: Bucket[]; addPoint(point: TimedPoint): void } {
  const buckets: Bucket[] = [];
  let previous: TimedPoint | null = null;
  let isAfterGap = true;
  let restStart: { bucket: Bucket; sample: SpeedSample } | null = null;

  function addRestSample(bucket: Bucket, sample: SpeedSample): void {
    restStart ??= { bucket, sample };
    if (sample.time - restStart.sample.time < MIN_REST_DURATION_MS) return;
    restStart.bucket.firstRest ??= restStart.sample;
    bucket.lastRest = sample;
  }

  function addSample(sample: SpeedSample): void {
    // The statistics reject position spikes, and the chart must agree with them.
    sample.speedMs = Math.min(sample.speedMs, maxSpeedMs);
    const index = Math.floor(sample.time / bucketMs);
    let bucket = buckets.at(-1);
    if (isAfterGap || bucket?.index !== index) {
      bucket = { index, startsLine: isAfterGap, peak: sample };
      buckets.push(bucket);
      isAfterGap = false;
    }
    if (sample.speedMs > bucket.peak.speedMs) bucket.peak = sample;
    if (sample.speedMs < REST_SPEED_MS) addRestSample(bucket, sample);
    else restStart = null;
  }

  return {
    buckets,
    addPoint(point) {
      if (previous && point.time <= previous.time) return;
      // A gap that is narrower than a bucket would not be visible.
      if (
        previous &&
        point.segmentIndex !== previous.segmentIndex &&
        point.time - previous.time >= bucketMs
      ) {
        isAfterGap = true;
      }
      getIntervalSamples(previous, point).forEach(addSample);
      previous = point;
    },
  };
}

/**
 * Reduces a track to a few hundred samples that keep its peaks, rests and gaps, reading a page at a time.
 * Resolves to null if the track has no speeds to show, or once `signal` is aborted.
 */
export async function readSpeedSeries(
  reader: Reader,
  track: Pick<Track, "key" | "pointCount" | "startedAt" | "endedAt" | "maxSpeedMs">,
  signal?: AbortSignal,
): Promise<SpeedSeries | null> {
  const { startedAt: startTime, endedAt: endTime } = track;
  if (startTime === null || endTime === null || endTime <= startTime) return null;

  const { buckets, addPoint } = createDownsampler(
    (endTime - startTime) / BUCKET_COUNT,
    track.maxSpeedMs ?? Infinity,
  );
  const isInRange = (point: TrackPoint): point is TimedPoint =>
    point.time !== null && point.time >= startTime && point.time <= endTime;

  for (let firstSequence = 0; firstSequence < track.pointCount; firstSequence += PAGE_SIZE) {
    if (firstSequence > 0) await yieldToEventLoop();
    if (signal?.aborted) return null;
    const points = await readTrackPoints(reader, track.key, { firstSequence, limit: PAGE_SIZE });
    points.filter(isInRange).forEach(addPoint);
  }
  return buckets.length > 1 ? { startTime, endTime, lines: toLines(buckets) } : null;
}
