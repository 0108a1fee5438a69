import { createHash } from "node:crypto";

import { createNoise2D } from "simplex-noise";

export type Noise = (x: number, y: number) => number;

/** A number from 0 to 1 that depends only on `seed`, so that samples are the same on every run. */
export function hashToFraction(seed: string): number {
  return createHash("md5").update(seed).digest().readUInt32BE() / 2 ** 32;
}

/** Fractal noise from about -1 to 1, whose largest features are about one unit wide. */
export function createFractalNoise(seed: string, octaveCount: number): Noise {
  let sequence = 0;
  const getNoise = createNoise2D(() => hashToFraction(`${seed}:${sequence++}`));
  return (x, y) => {
    let sum = 0;
    for (let frequency = 1; frequency < 2 ** octaveCount; frequency *= 2) {
      sum += getNoise((x + frequency) * frequency, y * frequency) / frequency;
    }
    return sum * 0.7;
  };
}
