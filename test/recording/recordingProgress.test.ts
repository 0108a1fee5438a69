import fc from "fast-check";

import { applyFixes, createProgress, getStatistics } from "@/recording/recordingProgress";
import { pauseTimeline, resumeTimeline } from "@/recording/timeline";

import { createFix, START_TIME } from "../support/fixes";

function recordFixes(fixes, { intervalS = 1, progress: initialProgress = createProgress(START_TIME) } = {}) {
  const { progress, changes } = applyFixes(initialProgress, fixes, intervalS);
  return {
    progress,
    changes,
    offsetsS: changes.points.map(({ time }) => (time - START_TIME) / 1000),
    segmentIndexes: changes.points.map(({ segmentIndex }) => segmentIndex),
    distanceM: progress.filter.distanceM,
  };
}

function createPausedProgress(pausedS, resumedS) {
  const progress = createProgress(START_TIME);
  const paused = pauseTimeline(progress.timeline, START_TIME + pausedS * 1000);
  return { ...progress, timeline: resumeTimeline(paused, START_TIME + resumedS * 1000) };
}

describe("filtering", () => {
  it("drops a fix with an accuracy worse than 50 m", () => {
    const fixes = [
      createFix(0, 0),
      createFix(1, 5, { accuracyM: 50.1 }),
      createFix(2, 10, { accuracyM: 50 }),
    ];
    expect(recordFixes(fixes).offsetsS).toEqual([0, 2]);
  });

  it("downsamples to the interval despite timing jitter", () => {
    const fixes = [0, 1.02, 1.97, 3.01, 3.95, 5].map((offsetS) => createFix(offsetS, offsetS * 5));
    expect(recordFixes(fixes, { intervalS: 2 }).offsetsS).toEqual([0, 1.97, 3.95]);
  });

  it("drops a fix less than 2 m from the last accepted point", () => {
    expect(recordFixes([createFix(0, 0), createFix(1, 1.9), createFix(2, 2.1)]).offsetsS).toEqual([0, 2]);
  });

  it("drops drift within 10 m while the receiver reports rest", () => {
    const fixes = [createFix(0, 0), createFix(1, 9, { speedMs: 0.2 }), createFix(2, 11, { speedMs: 0.2 })];
    expect(recordFixes(fixes).offsetsS).toEqual([0, 2]);
  });

  it("widens the stationary radius to the fix's accuracy", () => {
    const fixes = [createFix(0, 0), createFix(1, 25, { speedMs: 0, accuracyM: 30 })];
    expect(recordFixes(fixes).offsetsS).toEqual([0]);
  });

  it("drops a fix that implies more than 40 m/s", () => {
    const fixes = [createFix(0, 0), createFix(1, 39), createFix(2, 81), createFix(3, 50)];
    expect(recordFixes(fixes).offsetsS).toEqual([0, 1, 3]);
  });

  it("times a jump from the last stationary fix", () => {
    const fixes = [createFix(0, 0), createFix(100, 0), createFix(101, 500)];
    expect(recordFixes(fixes).offsetsS).toEqual([0]);
  });

  it("replaces a far-off first fix", () => {
    const result = recordFixes([createFix(0, 5000), createFix(1, 0), createFix(2, 5)]);
    expect(result).toMatchObject({ offsetsS: [1, 2], segmentIndexes: [0, 0], distanceM: expect.closeTo(5) });
  });

  it("starts a new segment with three outliers that agree", () => {
    const fixes = [createFix(0, 0), createFix(1, 5), createFix(2, 900), createFix(3, 905), createFix(4, 910)];
    expect(recordFixes(fixes)).toMatchObject({
      segmentIndexes: [0, 0, 1, 1, 1],
      distanceM: expect.closeTo(15),
    });
  });

  it("drops three outliers that disagree", () => {
    const fixes = [
      createFix(0, 0),
      createFix(1, 5),
      createFix(2, 900),
      createFix(3, 2000),
      createFix(4, 900),
    ];
    expect(recordFixes(fixes).offsetsS).toEqual([0, 1]);
  });

  it("ignores a fix dated before the start", () => {
    expect(recordFixes([createFix(-1, 0), createFix(0, 5)]).offsetsS).toEqual([0]);
  });
});

describe("segments", () => {
  it("ends a segment after more than 120 s without a valid fix", () => {
    const fixes = [createFix(0, 0), createFix(120, 100), createFix(241, 200)];
    expect(recordFixes(fixes)).toMatchObject({ segmentIndexes: [0, 0, 1], distanceM: expect.closeTo(100) });
  });

  it("keeps a segment while only inaccurate fixes arrive", () => {
    const fixes = [createFix(0, 0), createFix(100, 50, { accuracyM: 80 }), createFix(200, 100)];
    expect(recordFixes(fixes).segmentIndexes).toEqual([0, 0]);
  });

  it("assigns late fixes to the right side of a pause", () => {
    const fixes = [createFix(0, 0), createFix(10, 20), createFix(15, 30), createFix(20, 40)];
    const result = recordFixes(fixes, { progress: createPausedProgress(10, 20) });
    expect(result).toMatchObject({ offsetsS: [0, 10, 20], segmentIndexes: [0, 0, 1] });
  });
});

describe("statistics", () => {
  it("leaves pauses out of the duration", () => {
    const { progress } = recordFixes([createFix(5, 0), createFix(700, 9)], {
      progress: createPausedProgress(10, 690),
    });
    expect(getStatistics(progress, START_TIME + 705_000).durationS).toBe(25);
  });

  it("ends at the last fix when GPS was lost long before the stop", () => {
    const { progress } = recordFixes([createFix(0, 0), createFix(30, 60)]);
    expect(getStatistics(progress, START_TIME + 3_600_000)).toMatchObject({
      durationS: 30,
      endedAt: START_TIME + 30_000,
    });
  });

  it("takes the top speed from the receiver when it reports one", () => {
    const { progress } = recordFixes([createFix(0, 0), createFix(1, 30, { speedMs: 3 }), createFix(2, 60)]);
    expect(getStatistics(progress, START_TIME).maxSpeedMs).toBe(3);
  });

  it("derives the top speed from positions when the receiver reports none", () => {
    const { progress } = recordFixes([createFix(0, 0), createFix(2, 30)]);
    expect(getStatistics(progress, START_TIME).maxSpeedMs).toBeCloseTo(15);
  });
});

describe("any sequence of fixes", () => {
  const stepArbitrary = fc.record({
    delayS: fc.constantFrom(0.4, 1, 1, 2, 2, 5, 130, 700),
    offsetM: fc.oneof(fc.integer({ min: 0, max: 40 }), fc.integer({ min: 3000, max: 3040 })),
    accuracyM: fc.constantFrom(4, 4, 20, 80),
    speedMs: fc.constantFrom(null, 0, 2),
  });
  const fixesArbitrary = fc.array(stepArbitrary, { maxLength: 60, size: "max" }).map((steps) => {
    let offsetS = 0;
    return steps.map(({ delayS, offsetM, ...overrides }) =>
      createFix((offsetS += delayS), offsetM, overrides),
    );
  });

  it("gives the same track in one batch as one at a time with repeats and restarts", () => {
    const property = fc.property(fixesArbitrary, (fixes) => {
      let progress = createProgress(START_TIME);
      const points = [];
      for (const index of fixes.keys()) {
        const result = recordFixes(fixes.slice(Math.max(0, index - 2), index + 1), { progress });
        if (result.changes.deletesLastPoint) points.pop();
        points.push(...result.changes.points);
        progress = JSON.parse(JSON.stringify(result.progress));
      }

      const expected = recordFixes(fixes);
      expect({ points, progress }).toEqual({ points: expected.changes.points, progress: expected.progress });
    });
    fc.assert(property, { seed: 1 });
  });

  it("never gives a top speed above 40 m/s", () => {
    const property = fc.property(
      fixesArbitrary,
      (fixes) => getStatistics(recordFixes(fixes).progress, START_TIME).maxSpeedMs <= 40,
    );
    fc.assert(property, { seed: 2 });
  });
});
