import fc from "fast-check";

import {
  type AnchorWatch,
  applyDismissal,
  applyFix,
  applyGpsTimeout,
  createWatch,
  getGpsDeadline,
  getSoundingAlarm,
} from "@/anchor/anchorWatch";
import type { LocationFix } from "@/location/locationFix";

import { CIRCLE, createDriftFix } from "./anchorFixtures";

const RUN_OPTIONS = { seed: 20270109, numRuns: 500 };
const ARMED_WATCH = createWatch(CIRCLE, 0);

/** Half-metre drifts and whole-metre accuracies, so that no fix lies exactly on the limit. */
const stepArbitrary = fc.record({
  delayMs: fc.oneof({ weight: 9, arbitrary: fc.constant(1000) }, fc.integer({ min: 1, max: 150_000 })),
  driftM: fc.integer({ min: 0, max: 160 }).map((driftM) => driftM + 0.5),
  accuracyM: fc.constantFrom(3, 20, 50, 51, 90),
  isDismissed: fc.boolean(),
});
const traceArbitrary = fc.array(stepArbitrary, { maxLength: 80, size: "max" }).map((steps) => {
  let time = 0;
  return steps.map((step) => {
    time += step.delayMs;
    return { ...step, fix: createDriftFix(time, step.driftM, step.accuracyM) };
  });
});

function applyFixes(watch: AnchorWatch, steps: { fix: LocationFix }[]): AnchorWatch {
  return steps.map((step) => step.fix).reduce(applyFix, watch);
}

it("triggers at the fix that an independent statement of the rule selects", () => {
  fc.assert(
    fc.property(traceArbitrary, (steps) => {
      const symbols = steps.map(({ driftM, accuracyM }) => {
        if (driftM > CIRCLE.radiusM + accuracyM) return "O";
        return accuracyM <= 50 ? "i" : "-";
      });
      const match = /^.*?O-*O-*O/.exec(symbols.join(""));
      const expectedTime = match ? steps[match[0].length - 1].fix.time : null;

      const { alarm } = applyFixes(ARMED_WATCH, steps);

      expect(alarm?.cause === "drag" ? alarm.triggeredAt : null).toBe(expectedTime);
    }),
    RUN_OPTIONS,
  );
});

it("is unchanged by a repeated part of the trace", () => {
  fc.assert(
    fc.property(traceArbitrary, fc.nat(80), (steps, startIndex) => {
      const watch = applyFixes(ARMED_WATCH, steps);

      expect(applyFixes(watch, steps.slice(startIndex))).toBe(watch);
    }),
    RUN_OPTIONS,
  );
});

it("stops sounding only by dismissal", () => {
  fc.assert(
    fc.property(traceArbitrary, (steps) => {
      let watch = applyGpsTimeout(createWatch(CIRCLE, -120_000), 0);
      for (const { fix } of steps) {
        watch = applyFix(watch, fix);
        expect(getSoundingAlarm(watch)).not.toBeNull();
      }
    }),
    RUN_OPTIONS,
  );
});

it("sounds within two minutes once fixes stop, whatever came before", () => {
  fc.assert(
    fc.property(traceArbitrary, (steps) => {
      const watch = steps.reduce((previousWatch, { fix, isDismissed }) => {
        const nextWatch = applyFix(previousWatch, fix);
        return isDismissed ? applyDismissal(nextWatch, fix.time) : nextWatch;
      }, ARMED_WATCH);

      expect(getGpsDeadline(watch)).toBeLessThanOrEqual(watch.lastFixAt + 120_000);
      expect(getSoundingAlarm(applyGpsTimeout(watch, watch.lastFixAt + 120_000))).not.toBeNull();
    }),
    RUN_OPTIONS,
  );
});

it("never sounds while accurate fixes inside the radius keep arriving", () => {
  const safeStepArbitrary = fc.record({
    delayMs: fc.integer({ min: 1, max: 119_999 }),
    driftM: fc.integer({ min: 0, max: CIRCLE.radiusM }),
    accuracyM: fc.integer({ min: 1, max: 50 }),
  });

  fc.assert(
    fc.property(fc.array(safeStepArbitrary), (steps) => {
      const watch = steps.reduce(
        (previousWatch, { delayMs, driftM, accuracyM }) =>
          applyFix(previousWatch, createDriftFix(previousWatch.lastFixAt + delayMs, driftM, accuracyM)),
        ARMED_WATCH,
      );

      expect(watch.alarm).toBeNull();
    }),
    RUN_OPTIONS,
  );
});
