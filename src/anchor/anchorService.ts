import { proxy, ref } from "valtio/vanilla";

import type { Coordinate } from "@/geo/coordinate";
import type { LocationFix } from "@/location/locationFix";
import type { LocationConsumer, LocationRequest } from "@/location/locationTask";
import type { KeepAwake } from "@/system/keepAwake";
import type { SystemAdapters } from "@/system/systemAdapters";

import { createAlarmNotifier, type NotifierDependencies, REPOST_INTERVAL_MS } from "./alarmNotifier";
import { type AlarmOutput, TONE_DURATION_MS } from "./alarmOutput";
import { listSwingPoints, loadWatch } from "./anchorRepository";
import {
  type AnchorCircle,
  type AnchorWatch,
  applyCircle,
  applyDismissal,
  applyFix,
  applyGpsTimeout,
  correctClockRollback,
  createWatch,
  getGpsDeadline,
  getSoundingAlarm,
} from "./anchorWatch";
import { createFixSource, type FixSourceDependencies } from "./fixSource";
import { createWatchWriter, type WriterDependencies } from "./watchWriter";

const LOCATION_REQUEST: LocationRequest = { intervalS: 1, label: "Anchor alarm on" };

export interface AnchorAdapters {
  alarmOutput: AlarmOutput;
  keepAwake: KeepAwake;
}

export interface AnchorState {
  /** Null while disarmed. */
  watch: AnchorWatch | null;
  /** The radius of the current or the previous watch. */
  lastRadiusM: number;
  /** What the user is adjusting in the panel. It is drawn, but has no effect on the watch. */
  draft: Partial<AnchorCircle>;
  /** The system refused the background task, so fixes arrive only while the app is open. */
  isBackgroundRefused: boolean;
  /** The last write failed. The alarm works, but a restart would lose the latest change. */
  hasSaveFailed: boolean;
  isTestingSound: boolean;
}

export interface AnchorService {
  /** A valtio proxy. */
  state: Readonly<AnchorState>;
  locationConsumer: LocationConsumer;
  /** Resumes a stored watch, and checks it again whenever the app becomes active. */
  start(): Promise<void>;
  /** Starts a watch at `clock.now()`. Throws a RangeError for an invalid circle. */
  armAlarm(circle: AnchorCircle): Promise<void>;
  disarmAlarm(): Promise<void>;
  /** Moves the anchor or changes the radius of the running watch. */
  updateCircle(changes: Partial<AnchorCircle>): Promise<void>;
  setDraft(draft: Partial<AnchorCircle>): void;
  dismissAlarm(): Promise<void>;
  /** Plays the tone and posts a notification once. Resolves to false if either failed. */
  startSoundTest(): Promise<boolean>;
  stopSoundTest(): Promise<void>;
  /** The boat's positions in the last 30 minutes, oldest first. */
  listSwingPoints(): Promise<Coordinate[]>;
}

type Dependencies = Pick<SystemAdapters, "isAppActive"> &
  NotifierDependencies &
  WriterDependencies &
  FixSourceDependencies;

export async function createAnchorService(dependencies: Dependencies): Promise<AnchorService> {
  const { database, clock, isAppActive } = dependencies;
  const stored = await loadWatch(database);
  const state = proxy<AnchorState>({
    watch: stored.watch && ref(stored.watch),
    lastRadiusM: stored.radiusM,
    draft: ref<Partial<AnchorCircle>>({}),
    isBackgroundRefused: false,
    hasSaveFailed: false,
    isTestingSound: false,
  });
  const notifier = createAlarmNotifier(dependencies);
  const writer = createWatchWriter(dependencies, stored.watch, (hasFailed) => {
    state.hasSaveFailed = hasFailed;
  });
  const fixSource = createFixSource(dependencies, (fixes) => void processFixes(fixes));
  let cancelCheck: (() => void) | undefined;
  let cancelTestTimeout: (() => void) | undefined;

  /** Memory changes first, and the output does not wait for the database. */
  async function commitWatch(
    watch: AnchorWatch | null,
    newFixes: readonly LocationFix[] = [],
  ): Promise<void> {
    state.watch = watch && ref(watch);
    cancelCheck?.();
    if (watch) {
      state.lastRadiusM = watch.radiusM;
      // Android runs no timers in the background; there the fixes and the notifier's watchdog do this work.
      const remainingMs = getSoundingAlarm(watch) ? Infinity : getGpsDeadline(watch) - clock.now();
      cancelCheck = clock.schedule(() => void processFixes([]), Math.min(remainingMs, REPOST_INTERVAL_MS));
    }
    await Promise.all([notifier.synchronizeOutput(watch), writer.writeWatch(watch, newFixes)]);
  }

  async function processFixes(fixes: readonly LocationFix[]): Promise<void> {
    // The output is left alone here: after a lost write, the watchdog is all that remains of the watch.
    if (!state.watch) return writer.writeWatch(null, []);
    const now = clock.now();
    const watch = correctClockRollback(state.watch, now);
    const newFixes = fixes.filter((fix) => fix.time > watch.lastFixAt);
    await commitWatch(applyGpsTimeout(newFixes.reduce(applyFix, watch), now), newFixes);
  }

  async function synchronizeFixSource(): Promise<void> {
    state.isBackgroundRefused = await fixSource.synchronizeSource(state.watch !== null);
  }

  async function resumeWatch(): Promise<void> {
    if (state.watch) await Promise.all([processFixes([]), synchronizeFixSource()]);
    else await commitWatch(null);
  }

  async function stopSoundTest(): Promise<void> {
    cancelTestTimeout?.();
    state.isTestingSound = false;
    await notifier.stopTest();
  }

  return {
    state,
    locationConsumer: { getLocationRequest: () => (state.watch ? LOCATION_REQUEST : null), processFixes },

    async start() {
      isAppActive.subscribe((isActive) => {
        if (isActive) void resumeWatch();
      });
      await resumeWatch();
    },

    async armAlarm(circle) {
      await Promise.all([commitWatch(createWatch(circle, clock.now())), synchronizeFixSource()]);
    },

    async disarmAlarm() {
      await Promise.all([commitWatch(null), synchronizeFixSource()]);
    },

    async updateCircle(changes) {
      if (state.watch) await commitWatch(applyCircle(state.watch, { ...state.watch, ...changes }));
    },

    setDraft(draft) {
      state.draft = ref(draft);
    },

    async dismissAlarm() {
      if (state.watch) await commitWatch(applyDismissal(state.watch, clock.now()));
    },

    startSoundTest() {
      cancelTestTimeout?.();
      cancelTestTimeout = clock.schedule(() => void stopSoundTest(), TONE_DURATION_MS);
      state.isTestingSound = true;
      return notifier.startTest();
    },

    stopSoundTest,
    listSwingPoints: () => listSwingPoints(database),
  };
}
