import { getLocationProblem, type LocationProblem } from "@/location/locationAccess";
import { isAccuracyWithinLimit, type LocationFix } from "@/location/locationFix";
import type { LocationPermissions } from "@/location/locationProvider";

import type { AnchorState } from "./anchorService";
import { type AnchorWatch, DISMISSAL_DURATION_MS, getGpsDeadline } from "./anchorWatch";

/** Shorter gaps between accurate fixes are normal. */
const GPS_WARNING_DELAY_MS = 15_000;

export type WatchStatus =
  | { kind: "disarmed" | "watching" }
  /** `remainingS` is the time until the alarm sounds if nothing changes. */
  | { kind: "gpsInterrupted" | "gpsLost" | "drag"; remainingS: number };

/** Why arming now would give an alarm that cannot be relied on, once location access is granted. */
export type ArmingObstacle = "notificationsDenied" | "noFix" | "inaccurateFix";

/** What limits a running watch. */
export type WatchWarning = LocationProblem | "notificationsDenied" | "foregroundOnly" | "unsaved";

export function getWatchStatus(watch: AnchorWatch | null, now: number): WatchStatus {
  if (!watch) return { kind: "disarmed" };
  const getRemainingS = (deadline: number): number => Math.max(0, Math.ceil((deadline - now) / 1000));

  if (watch.alarm) {
    const { cause, dismissedAt } = watch.alarm;
    const remainingS = dismissedAt === null ? 0 : getRemainingS(dismissedAt + DISMISSAL_DURATION_MS);
    return { kind: cause, remainingS: Math.min(remainingS, DISMISSAL_DURATION_MS / 1000) };
  }
  if (now - watch.lastAccurateFixAt <= GPS_WARNING_DELAY_MS) return { kind: "watching" };
  return { kind: "gpsInterrupted", remainingS: getRemainingS(getGpsDeadline(watch)) };
}

export function findFixObstacle(fix: LocationFix | null): ArmingObstacle | null {
  if (!fix) return "noFix";
  return isAccuracyWithinLimit(fix) ? null : "inaccurateFix";
}

/** Without notifications, nothing could report that the process has died. */
export function findArmingObstacle(
  permissions: LocationPermissions | null,
  fix: LocationFix | null,
): ArmingObstacle | null {
  return permissions?.notifications === "granted" ? findFixObstacle(fix) : "notificationsDenied";
}

/** Returns the warnings for an armed alarm, most serious first. */
export function listWatchWarnings(
  { isBackgroundRefused, hasSaveFailed }: Pick<AnchorState, "isBackgroundRefused" | "hasSaveFailed">,
  permissions: LocationPermissions | null,
): WatchWarning[] {
  const locationProblem = permissions && getLocationProblem(permissions);
  if (locationProblem) return [locationProblem];

  const warnings: WatchWarning[] = [];
  if (isBackgroundRefused || permissions?.scope === "whileUsing") warnings.push("foregroundOnly");
  if (permissions && permissions.notifications !== "granted") warnings.push("notificationsDenied");
  if (hasSaveFailed) warnings.push("unsaved");
  return warnings;
}
