import { getLocationProblem, type LocationProblem } from "@/location/locationAccess";
import { MAX_ACCURACY_M } from "@/location/locationFix";
import type { LocationPermissions } from "@/location/locationProvider";

import { areFixesOverdue, getLastFixTime, type RecordingProgress } from "./recordingProgress";
import { getWaitingSince, isPaused } from "./timeline";

export type RecordingStatus =
  | { kind: "paused" }
  | { kind: "noAccess"; problem: LocationProblem }
  | { kind: "writeFailed" }
  | { kind: "waitingForFix" }
  | { kind: "gpsLost"; durationS: number }
  | { kind: "gpsWeak" | "recording"; accuracyM: number };

interface StatusInputs {
  progress: RecordingProgress;
  hasWriteFailed: boolean;
  permissions: LocationPermissions | null;
  intervalS: number;
  now: number;
}

/** Judges by the fixes that were stored, since the map's own fixes say nothing about the background task. */
export function getRecordingStatus({
  progress,
  hasWriteFailed,
  permissions,
  intervalS,
  now,
}: StatusInputs): RecordingStatus {
  const problem = permissions && getLocationProblem(permissions);
  const accuracyM = progress.lastAccuracyM;

  if (isPaused(progress.timeline)) return { kind: "paused" };
  if (problem) return { kind: "noAccess", problem };
  if (hasWriteFailed) return { kind: "writeFailed" };
  if (accuracyM === null || getWaitingSince(progress.timeline) !== null) return { kind: "waitingForFix" };
  if (areFixesOverdue(progress, now, intervalS)) {
    return { kind: "gpsLost", durationS: (now - getLastFixTime(progress)) / 1000 };
  }
  return { kind: accuracyM > MAX_ACCURACY_M ? "gpsWeak" : "recording", accuracyM };
}
