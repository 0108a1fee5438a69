import { proxy, ref } from "valtio/vanilla";

import type { Database, Transaction } from "@/database/database";
import type { LocationFix } from "@/location/locationFix";
import type { SettingsService } from "@/settings/settingsService";
import type { SystemAdapters } from "@/system/systemAdapters";
import { setTrackState } from "@/tracks/trackRepository";

import { createLiveTrack, type LiveTrack } from "./liveTrack";
import { applyFixes, getLastFixTime, type PointChanges, restoreCheckpoint } from "./recordingProgress";
import {
  deleteSegmentsFrom,
  finishRecording,
  getRecording,
  insertRecording,
  type Recording,
  savePointChanges,
  saveProgress,
} from "./recordingRepository";
import { isPaused, type Timeline } from "./timeline";

/** An hour of fixes at the default interval. */
const MAX_UNSAVED_FIX_COUNT = 1800;

export interface StoreState {
  /** As last committed. */
  recording: Recording | null;
  hasWriteFailed: boolean;
}

/** Commits each change of the recording in one transaction. Its methods must not run concurrently. */
export interface RecordingStore {
  state: Readonly<StoreState>;
  liveLines: LiveTrack["lines"];
  /** Starts keeping `liveLines` current, which a headless process does not need. */
  enableLiveLines(): Promise<void>;
  createRecording(startedAt: number): Promise<Recording>;
  /** Never rejects. Fixes that cannot be written are kept, and written with the next change. */
  saveFixes(fixes: readonly LocationFix[]): Promise<void>;
  updateTimeline(getTimeline: (timeline: Timeline) => Timeline): Promise<void>;
  finishAt(time: number): Promise<void>;
  /** `stoppedAt` is the time at which the user was told that recording stopped, if it did. */
  finishAtLastFix(stoppedAt: number | null): Promise<void>;
}

export type StoreDependencies = Pick<SystemAdapters, "createUuid" | "logError"> & {
  database: Database;
  settings: SettingsService;
};

type Change = (transaction: Transaction, recording: Recording) => Promise<Recording | null>;

export async function createRecordingStore(dependencies: StoreDependencies): Promise<RecordingStore> {
  const { database, settings, createUuid, logError } = dependencies;
  const storedRecording = await getRecording(database);
  const state = proxy<StoreState>({
    recording: storedRecording && ref(storedRecording),
    hasWriteFailed: false,
  });
  const liveTrack = createLiveTrack(database);
  let areLiveLinesEnabled = false;
  let unsavedFixes: LocationFix[] = [];

  async function publishRecording(recording: Recording | null, changes?: PointChanges): Promise<void> {
    state.recording = recording && ref(recording);
    if (!areLiveLinesEnabled) return;
    await liveTrack
      .update(recording?.trackKey ?? null, changes)
      .catch((error) => logError("liveTrack.update", error));
  }

  /** Stores the unsaved fixes, then applies `change`, which must save or finish the recording. */
  async function commitChange(changedTables: readonly string[], change: Change): Promise<void> {
    const { recording, changes } = await database
      .write(changedTables, async (transaction) => {
        const stored = await getRecording(transaction);
        if (!stored) return { recording: null };
        const { progress, changes } = applyFixes(stored.progress, unsavedFixes, settings.values.gpsIntervalS);
        await savePointChanges(transaction, stored.trackKey, changes);
        return { recording: await change(transaction, { ...stored, progress }), changes };
      })
      .catch((error: unknown) => {
        state.hasWriteFailed = true;
        throw error;
      });
    unsavedFixes = [];
    state.hasWriteFailed = false;
    await publishRecording(recording, changes);
  }

  return {
    state,
    liveLines: liveTrack.lines,

    enableLiveLines() {
      areLiveLinesEnabled = true;
      return publishRecording(state.recording);
    },

    async createRecording(startedAt) {
      const recording = await database.write(["tracks"], (transaction) =>
        insertRecording(transaction, createUuid(), startedAt),
      );
      await publishRecording(recording);
      return recording;
    },

    async saveFixes(fixes) {
      unsavedFixes = unsavedFixes.concat(fixes);
      try {
        await commitChange(["track_points"], async (transaction, recording) => {
          await saveProgress(transaction, recording);
          return recording;
        });
      } catch (error) {
        unsavedFixes = unsavedFixes.slice(-MAX_UNSAVED_FIX_COUNT);
        logError("saveFixes", error);
      }
    },

    updateTimeline: (getTimeline) =>
      commitChange(["tracks"], async (transaction, { progress, ...track }) => {
        const timeline = getTimeline(progress.timeline);
        const recording = { ...track, progress: { ...progress, timeline } };
        await saveProgress(transaction, recording);
        await setTrackState(transaction, track.trackKey, isPaused(timeline) ? "paused" : "recording");
        return recording;
      }),

    finishAt: (time) =>
      commitChange(["tracks"], async (transaction, recording) => {
        await finishRecording(transaction, recording, time);
        return null;
      }),

    finishAtLastFix: (stoppedAt) =>
      commitChange(["tracks"], async (transaction, recording) => {
        const progress = restoreCheckpoint(recording.progress, stoppedAt);
        await deleteSegmentsFrom(transaction, recording.trackKey, progress.filter.segmentCount);
        await finishRecording(transaction, { ...recording, progress }, getLastFixTime(progress));
        return null;
      }),
  };
}
