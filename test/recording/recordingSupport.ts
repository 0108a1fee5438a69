import { getDistanceM } from "@/geo/distance";
import { getRecordingStatus } from "@/recording/recordingStatus";
import { readTrackPoints } from "@/tracks/trackPoints";
import { queryTracks } from "@/tracks/trackRepository";

import { flushPromises } from "../support/flushPromises";
import { launchTestApp } from "../support/launchTestApp";

export const BOAT_SPEED_MS = 2;

/** An app on a boat that heads north at `BOAT_SPEED_MS`. */
export async function launchOnMovingBoat(options?) {
  const app = await launchTestApp(options);
  app.phone.updateBoat({ speedMs: BOAT_SPEED_MS, headingDeg: 0, isRoaming: false });
  return app;
}

export async function startRecordingFor(durationS, options?) {
  const app = await launchOnMovingBoat(options);
  await app.recorder.startRecording();
  await app.phone.runFor(durationS);
  return app;
}

export function listTracks({ database }) {
  return queryTracks(database, "ORDER BY key", []);
}

export async function readOnlyTrack(services) {
  const tracks = await listTracks(services);
  expect(tracks).toHaveLength(1);
  const points = await readTrackPoints(services.database, tracks[0].key, { firstSequence: 0, limit: 1e6 });
  return { ...tracks[0], points, segmentCount: new Set(points.map((point) => point.segmentIndex)).size };
}

export function sumDistanceM(points) {
  return points
    .slice(1)
    .reduce(
      (sum, point, index) =>
        sum + (point.segmentIndex === points[index].segmentIndex ? getDistanceM(points[index], point) : 0),
      0,
    );
}

export function getStatus({ recorder, locationAccess, settings, adapters }) {
  return getRecordingStatus({
    progress: recorder.state.recording.progress,
    hasWriteFailed: recorder.state.hasWriteFailed,
    permissions: locationAccess.state.permissions,
    intervalS: settings.values.gpsIntervalS,
    now: adapters.clock.now(),
  });
}

export function updatePermissions({ location }, changes) {
  location.permissions.set({ ...location.permissions.get(), ...changes });
}

export async function reactivateApp(phone) {
  phone.foreground.set("lockScreen");
  phone.foreground.set("app");
  await flushPromises();
}

export function expectWithin(actual, expected, tolerance) {
  expect(actual).toBeGreaterThanOrEqual(expected - tolerance);
  expect(actual).toBeLessThanOrEqual(expected + tolerance);
}
