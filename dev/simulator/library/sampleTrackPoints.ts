import type { Coordinate } from "@/geo/coordinate";
import { getDistanceM, METERS_PER_DEGREE_LAT, RADIANS_PER_DEGREE } from "@/geo/distance";
import type { TrackPoint, TrackStatistics } from "@/tracks/track";

const FIX_INTERVAL_S = 2;
const POSITION_NOISE_M = 1.5;
/** The share of the difference from the leg's speed that the boat closes at each fix. */
const ACCELERATION = 0.3;

/** A leg with speed 0 is a rest, which leaves no points. The boat weaves around `headingDeg`. */
export interface SampleLeg {
  durationMin: number;
  speedMs: number;
  headingDeg?: number;
  weaveDeg?: number;
}

/** A reproducible sequence from 0 to 1 (Park–Miller). `seed` is a positive integer. */
export function createSeededRandom(seed: number): () => number {
  let state = seed;
  return () => {
    state = (state * 48_271) % 2_147_483_647;
    return state / 2_147_483_647;
  };
}

export function createSamplePoints(
  start: Coordinate,
  startTime: number,
  legs: readonly SampleLeg[],
): TrackPoint[] {
  const getRandom = createSeededRandom(legs.length + 1);
  const metersPerDegreeLon = METERS_PER_DEGREE_LAT * Math.cos(start.lat * RADIANS_PER_DEGREE);
  const points: TrackPoint[] = [];
  let [northM, eastM, elapsedS, speedMs] = [0, 0, 0, 0];

  for (const leg of legs) {
    const { headingDeg = 0, weaveDeg = 0 } = leg;
    const fixCount = (leg.durationMin * 60) / FIX_INTERVAL_S;
    for (let index = 0; index < fixCount; index++) {
      elapsedS += FIX_INTERVAL_S;
      speedMs += (leg.speedMs * (1 + 0.12 * Math.sin(elapsedS / 70)) - speedMs) * ACCELERATION;
      if (leg.speedMs === 0) continue;
      const heading =
        (headingDeg + weaveDeg * Math.sin((2 * Math.PI * index) / fixCount)) * RADIANS_PER_DEGREE;
      northM += speedMs * FIX_INTERVAL_S * Math.cos(heading);
      eastM += speedMs * FIX_INTERVAL_S * Math.sin(heading);
      points.push({
        segmentIndex: 0,
        lat: start.lat + (northM + POSITION_NOISE_M * getRandom()) / METERS_PER_DEGREE_LAT,
        lon: start.lon + (eastM + POSITION_NOISE_M * getRandom()) / metersPerDegreeLon,
        time: startTime + elapsedS * 1000,
        elevationM: 16 + getRandom(),
        speedMs,
        accuracyM: 3 + 3 * getRandom(),
      });
    }
  }
  return points;
}

export function getSampleStatistics(points: readonly TrackPoint[]): TrackStatistics {
  const startedAt = points[0]?.time ?? 0;
  const endedAt = points.at(-1)?.time ?? 0;
  return {
    startedAt,
    endedAt,
    durationS: (endedAt - startedAt) / 1000,
    distanceM: points.reduce((sum, point, index) => sum + getDistanceM(points[index - 1] ?? point, point), 0),
    maxSpeedMs: points.reduce((maximum, point) => Math.max(maximum, point.speedMs ?? 0), 0),
  };
}
