import { applyDismissal, applyGpsTimeout, createWatch } from "@/anchor/anchorWatch";
import { findArmingObstacle, getWatchStatus, listWatchWarnings } from "@/anchor/watchStatus";

import { GRANTED_PERMISSIONS } from "../../dev/simulator/simulatedLocation";
import { CIRCLE, createDriftFix } from "./anchorFixtures";

const WATCH = createWatch(CIRCLE, 0);
const HEALTHY_STATE = { isBackgroundRefused: false, hasSaveFailed: false };

it("counts down to the alarm once accurate fixes have stopped for 15 s", () => {
  expect(getWatchStatus(WATCH, 15_000)).toEqual({ kind: "watching" });
  expect(getWatchStatus(WATCH, 20_000)).toEqual({ kind: "gpsInterrupted", remainingS: 100 });
});

it("counts down to the end of a dismissal", () => {
  const watch = applyDismissal(applyGpsTimeout(WATCH, 130_000), 130_000);

  expect(getWatchStatus(watch, 160_000)).toEqual({ kind: "gpsLost", remainingS: 90 });
});

it.each([
  [null, "granted", createDriftFix(0, 0, 50)],
  ["inaccurateFix", "granted", createDriftFix(0, 0, 51)],
  ["noFix", "granted", null],
  ["notificationsDenied", "denied", createDriftFix(0, 0)],
  ["notificationsDenied", "undetermined", createDriftFix(0, 0)],
])("finds the arming obstacle %s with notifications %s", (expected, notifications, fix) => {
  expect(findArmingObstacle({ ...GRANTED_PERMISSIONS, notifications }, fix)).toBe(expected);
});

it.each([
  [[], {}, {}],
  [["foregroundOnly"], {}, { scope: "whileUsing" }],
  [["foregroundOnly"], { isBackgroundRefused: true }, {}],
  [["notificationsDenied", "unsaved"], { hasSaveFailed: true }, { notifications: "denied" }],
  [["denied"], { isBackgroundRefused: true }, { scope: "denied" }],
])("lists the warnings %j for %j and %j", (expected, state, permissions) => {
  expect(
    listWatchWarnings({ ...HEALTHY_STATE, ...state }, { ...GRANTED_PERMISSIONS, ...permissions }),
  ).toEqual(expected);
});
