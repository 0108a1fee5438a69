import {
  type AnchorWatch,
  applyCircle,
  applyDismissal,
  applyFix,
  applyGpsTimeout,
  correctClockRollback,
  createWatch,
  getSoundingAlarm,
} from "@/anchor/anchorWatch";

import { ANCHOR, CIRCLE, createDriftFix } from "./anchorFixtures";

const ARMED_WATCH = createWatch(CIRCLE, 0);

/** Applies one fix a second after the watch's last fix. An entry is a drift, or a drift and an accuracy. */
function applyDrifts(watch: AnchorWatch, drifts: (number | [number, number])[]): AnchorWatch {
  return drifts
    .map((drift) => (Array.isArray(drift) ? drift : [drift, 5]))
    .map(([driftM, accuracyM], index) =>
      createDriftFix(watch.lastFixAt + (index + 1) * 1000, driftM, accuracyM),
    )
    .reduce(applyFix, watch);
}

const DRAGGING_WATCH = applyDrifts(ARMED_WATCH, [50, 50, 50]);
const DISMISSED_WATCH = applyDismissal(DRAGGING_WATCH, 3000);

describe("dragging", () => {
  it("triggers at the third consecutive fix outside the limit", () => {
    expect(DRAGGING_WATCH.alarm).toEqual({ cause: "drag", triggeredAt: 3000, dismissedAt: null });
  });

  it("does not trigger at the second", () => {
    expect(applyDrifts(ARMED_WATCH, [50, 50]).alarm).toBeNull();
  });

  it("adds the fix's accuracy to the radius", () => {
    expect(applyDrifts(ARMED_WATCH, [34.9, 34.9, 34.9]).alarm).toBeNull();
    expect(applyDrifts(ARMED_WATCH, [35.1, 35.1, 35.1]).alarm?.cause).toBe("drag");
  });

  it("resets the count at a fix of exactly 50 m inside the limit", () => {
    expect(applyDrifts(ARMED_WATCH, [50, 50, [0, 50], 50, 50]).alarm).toBeNull();
  });

  it("keeps the count at a fix worse than 50 m inside the limit", () => {
    expect(applyDrifts(ARMED_WATCH, [50, 50, [0, 51], 50]).alarm?.triggeredAt).toBe(4000);
  });

  it("counts a fix worse than 50 m outside the limit", () => {
    expect(applyDrifts(ARMED_WATCH, [50, [200, 100], 50]).alarm?.triggeredAt).toBe(3000);
  });

  it("ignores fixes dated before arming", () => {
    const staleFixes = [-3000, -2000, -1000].map((time) => createDriftFix(time, 500));

    expect(staleFixes.reduce(applyFix, ARMED_WATCH)).toBe(ARMED_WATCH);
  });

  it("keeps sounding when the boat returns", () => {
    expect(applyDrifts(DRAGGING_WATCH, [0]).alarm).toBe(DRAGGING_WATCH.alarm);
  });
});

describe("lost GPS", () => {
  it("triggers after exactly two minutes", () => {
    expect(applyGpsTimeout(ARMED_WATCH, 119_999).alarm).toBeNull();
    expect(applyGpsTimeout(ARMED_WATCH, 120_000).alarm?.cause).toBe("gpsLost");
  });

  it("is not postponed by fixes worse than 50 m", () => {
    expect(applyDrifts(ARMED_WATCH, Array(120).fill([0, 80])).alarm?.cause).toBe("gpsLost");
  });

  it("triggers for a gap that ended before the process saw it", () => {
    const watch = applyFix(ARMED_WATCH, createDriftFix(300_000, 0));

    expect(watch.alarm).toEqual({ cause: "gpsLost", triggeredAt: 120_000, dismissedAt: null });
  });

  it("gives way to a drag alarm", () => {
    const fixes = [121_000, 122_000, 123_000].map((time) => createDriftFix(time, 50));

    expect(fixes.reduce(applyFix, ARMED_WATCH).alarm?.cause).toBe("drag");
  });

  it("does not replace a sounding drag alarm", () => {
    expect(applyGpsTimeout(DRAGGING_WATCH, 600_000).alarm?.cause).toBe("drag");
  });
});

describe("dismissal", () => {
  it("stays silent for two minutes outside the limit, then sounds again", () => {
    expect(getSoundingAlarm(applyDrifts(DISMISSED_WATCH, Array(119).fill(50)))).toBeNull();
    expect(getSoundingAlarm(applyDrifts(DISMISSED_WATCH, Array(120).fill(50)))?.cause).toBe("drag");
  });

  it("ends when the boat returns, so a second drag sounds at once", () => {
    expect(getSoundingAlarm(applyDrifts(DISMISSED_WATCH, [0, 50, 50, 50]))?.triggeredAt).toBe(7000);
  });

  it("silences lost GPS for two minutes", () => {
    const watch = applyDismissal(applyGpsTimeout(ARMED_WATCH, 130_000), 130_000);

    expect(getSoundingAlarm(applyGpsTimeout(watch, 249_999))).toBeNull();
    expect(getSoundingAlarm(applyGpsTimeout(watch, 250_000))?.cause).toBe("gpsLost");
  });
});

describe("changing the circle", () => {
  it("discards the fixes counted against the previous circle", () => {
    const watch = applyCircle(applyDrifts(ARMED_WATCH, [50, 50]), { anchor: ANCHOR, radiusM: 40 });

    expect(applyDrifts(watch, [50, 50]).alarm).toBeNull();
  });

  it("ends a dismissed drag alarm", () => {
    expect(applyCircle(DISMISSED_WATCH, CIRCLE).alarm).toBeNull();
  });

  it.each([9, 301, NaN])("rejects a radiusM of %d", (radiusM) => {
    expect(() => createWatch({ anchor: ANCHOR, radiusM }, 0)).toThrow(
      `radiusM must be from 10 to 300, received ${radiusM}`,
    );
  });

  it("rejects an invalid anchor", () => {
    expect(() => applyCircle(ARMED_WATCH, { anchor: { lat: NaN, lon: 0 }, radiusM: 30 })).toThrow(
      "anchor must",
    );
  });
});

it("still detects dragging after the clock is set back by an hour", () => {
  const watch = correctClockRollback(ARMED_WATCH, -3_600_000);

  expect(applyDrifts(watch, [50, 50, 50]).alarm?.triggeredAt).toBe(-3_597_000);
});
