import { proxy } from "valtio/vanilla";
import { subscribeKey } from "valtio/vanilla/utils";

import type { LocationAccess } from "@/location/locationAccess";
import type { LocationConsumer, LocationRequest, LocationTask } from "@/location/locationTask";
import { waitUntilTrue } from "@/system/observableValue";
import { createSerialQueue } from "@/system/serialQueue";
import type { SystemAdapters } from "@/system/systemAdapters";

import { areFixesOverdue, getLastFixTime, getStopTime } from "./recordingProgress";
import type { Recording } from "./recordingRepository";
import { createRecordingStore, type RecordingStore, type StoreDependencies } from "./recordingStore";
import { isPaused, pauseTimeline, resumeTimeline } from "./timeline";

export type StartResult = "started" | "noAccess" | "serviceRefused";

export interface RecoveryState {
  /** A track that was recording when the previous process ended. `stoppedAt` is null if fixes kept coming. */
  offer: { stoppedAt: number | null } | null;
}

/** Every command is idempotent, and rejects if its transaction fails. */
export interface Recorder extends Pick<RecordingStore, "state" | "liveLines"> {
  recovery: Readonly<RecoveryState>;
  locationConsumer: LocationConsumer;
  start(): Promise<void>;
  startRecording(): Promise<StartResult>;
  pauseRecording(): Promise<void>;
  /** Continues after a pause, or accepts the recovery offer. */
  resumeRecording(): Promise<StartResult>;
  /** Resolves to the finished track's id. A track that is offered for recovery ends at its last fix. */
  stopRecording(): Promise<string | null>;
  dismissGap(): Promise<void>;
}

type Dependencies = StoreDependencies &
  Pick<SystemAdapters, "clock" | "isAppActive"> & {
    locationTask: LocationTask;
    locationAccess: LocationAccess;
  };

function isRunning(recording: Recording | null): recording is Recording {
  return recording !== null && !isPaused(recording.progress.timeline);
}

export async function createRecorder(dependencies: Dependencies): Promise<Recorder> {
  const { settings, clock, isAppActive, logError, locationTask, locationAccess } = dependencies;
  const store = await createRecordingStore(dependencies);
  const { state } = store;
  const recovery = proxy<RecoveryState>({ offer: null });
  const enqueue = createSerialQueue();
  let needsRecovery = isRunning(state.recording);
  let isStarting = false;

  function getLocationRequest(): LocationRequest | null {
    if (!isStarting && !isRunning(state.recording)) return null;
    // Starting updates before the user has answered would add today's position to yesterday's trip.
    const isPassive = needsRecovery && !isStarting;
    return { intervalS: settings.values.gpsIntervalS, label: "Recording track", isPassive };
  }

  function synchronizeUpdates(): Promise<boolean> {
    return locationTask.synchronizeUpdates().then(
      () => true,
      (error) => {
        logError("synchronizeUpdates", error);
        return false;
      },
    );
  }

  function endRecovery(): void {
    needsRecovery = false;
    recovery.offer = null;
  }

  /** The service starts before `save` runs, so a refused start never shows as recording. */
  async function startUpdates(
    isNeeded: () => boolean,
    save: (time: number) => Promise<unknown>,
  ): Promise<StartResult> {
    if (!isNeeded()) return "started";
    if (!(await locationAccess.requestAccess("recording"))) return "noAccess";

    return enqueue(async () => {
      if (!isNeeded()) return "started";
      const time = clock.now();
      isStarting = true;
      try {
        if (!(await synchronizeUpdates())) return "serviceRefused";
        await save(time);
        endRecovery();
        return "started";
      } finally {
        isStarting = false;
        if (!isRunning(state.recording)) await synchronizeUpdates();
      }
    });
  }

  async function saveResume(time: number): Promise<void> {
    const { recording } = state;
    if (!isRunning(recording)) return store.updateTimeline((timeline) => resumeTimeline(timeline, time));
    if (areFixesOverdue(recording.progress, time, settings.values.gpsIntervalS)) {
      await store.updateTimeline((timeline) => ({ ...timeline, restartedAt: time }));
    }
  }

  async function offerRecovery(): Promise<void> {
    if (!needsRecovery || !state.recording) return;
    const { progress } = state.recording;
    const now = clock.now();
    const stoppedAt = getStopTime(progress, now, settings.values.gpsIntervalS);
    recovery.offer = { stoppedAt };
    if (stoppedAt === null) return;
    // The offer tells of the gap. A fix that the system delivers before the answer starts a new segment.
    const restartedAt = stoppedAt === getLastFixTime(progress) ? now : null;
    await store.updateTimeline((timeline) => ({ ...timeline, restartedAt, gap: null }));
  }

  return {
    state,
    recovery,
    liveLines: store.liveLines,
    locationConsumer: {
      getLocationRequest,
      processFixes: (fixes) =>
        enqueue(async () => {
          if (state.recording) await store.saveFixes(fixes);
        }),
    },

    async start() {
      subscribeKey(settings.values, "gpsIntervalS", synchronizeUpdates);
      // iOS also mounts the UI in a background launch, long before the user sees the offer.
      await waitUntilTrue(isAppActive);
      await Promise.all([enqueue(store.enableLiveLines), enqueue(offerRecovery)]);
    },

    startRecording: () => startUpdates(() => state.recording === null, store.createRecording),

    resumeRecording: () =>
      startUpdates(
        () => state.recording !== null && (needsRecovery || !isRunning(state.recording)),
        saveResume,
      ),

    pauseRecording: () =>
      enqueue(async () => {
        if (!isRunning(state.recording)) return;
        await store.updateTimeline((timeline) => pauseTimeline(timeline, clock.now()));
        endRecovery();
        await synchronizeUpdates();
      }),

    stopRecording: () =>
      enqueue(async () => {
        const { recording } = state;
        if (!recording) return null;
        if (needsRecovery) await store.finishAtLastFix(recovery.offer?.stoppedAt ?? null);
        else await store.finishAt(clock.now());
        endRecovery();
        await synchronizeUpdates();
        return recording.trackId;
      }),

    dismissGap: () => enqueue(() => store.updateTimeline((timeline) => ({ ...timeline, gap: null }))),
  };
}
