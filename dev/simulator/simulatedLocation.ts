import type { LocationFix } from "@/location/locationFix";
import type {
  BackgroundUpdateOptions,
  LocationPermissions,
  LocationProvider,
} from "@/location/locationProvider";
import { createObservableValue, type WritableValue } from "@/system/observableValue";

import type { SimulatedSystem } from "./simulatedSystem";

const ANDROID_BACKGROUND_BATCH_SIZE = 3;
const APPROXIMATE_ACCURACY_M = 2000;

export const GRANTED_PERMISSIONS: LocationPermissions = {
  areServicesEnabled: true,
  scope: "always",
  isPrecise: true,
  notifications: "granted",
};

export const FRESH_INSTALL_PERMISSIONS: LocationPermissions = {
  ...GRANTED_PERMISSIONS,
  scope: "undetermined",
  notifications: "undetermined",
};

/** The registration survives the process. `isDelivering` is false for a task that no longer gets fixes. */
export type BackgroundTask = BackgroundUpdateOptions & { isDelivering: boolean };

export interface SimulatedLocation extends LocationProvider {
  permissions: WritableValue<LocationPermissions>;
  /** What the user answers in the system's dialogs. */
  dialogAnswers: WritableValue<LocationPermissions>;
  backgroundTask: WritableValue<BackgroundTask | null>;
  /** Connects a new app process, which replaces the previous one. */
  connectProcess(processBatch: (batch: LocationFix[]) => Promise<void>): void;
  /** The receiver produces `fix`. Resolves once the app has handled whatever the platform delivers. */
  emitFix(fix: LocationFix): Promise<void>;
  /** Delivers the fixes that Android is holding back. */
  flushBatch(): Promise<void>;
  /** Delivers the task's fixes from `operation` as one batch. */
  deliverAsBatch(operation: () => Promise<void>): Promise<void>;
  /** Ends delivery and keeps the registration, as after a reboot, an app update or a battery manager's kill. */
  stallBackgroundTask(): void;
}

/** Refuses, throttles, batches and reorders as expo-location does on the system's platform. */
export function createSimulatedLocation({ platform, isAppActive }: SimulatedSystem): SimulatedLocation {
  const permissions = createObservableValue(GRANTED_PERMISSIONS);
  const dialogAnswers = createObservableValue(GRANTED_PERMISSIONS);
  const backgroundTask = createObservableValue<BackgroundTask | null>(null);
  const watchers = new Set<(fix: LocationFix) => void>();
  let processBatch: ((batch: LocationFix[]) => Promise<void>) | null = null;
  let pendingBatch: LocationFix[] = [];
  let lastQueuedTime = -Infinity;
  let isBatching = false;
  let cachedFix: LocationFix | null = null;

  function isGranted(): boolean {
    return ["whileUsing", "always"].includes(permissions.get().scope);
  }

  function updatePermissions(changes: Partial<LocationPermissions>): void {
    permissions.set({ ...permissions.get(), ...changes });
  }

  function stallBackgroundTask(): void {
    const task = backgroundTask.get();
    if (task) backgroundTask.set({ ...task, isDelivering: false });
    pendingBatch = [];
  }

  async function flushBatch(): Promise<void> {
    const batch = pendingBatch.reverse();
    pendingBatch = [];
    if (batch.length > 0) await processBatch?.(batch);
  }

  async function deliverToTask(fix: LocationFix, { intervalS }: BackgroundTask): Promise<void> {
    if (platform === "android" && fix.time - lastQueuedTime < intervalS * 1000) return;
    lastQueuedTime = fix.time;
    pendingBatch.push(fix);
    if (isBatching) return;
    const isHeldBack = platform === "android" && !isAppActive.get() && intervalS > 1;
    if (!isHeldBack || pendingBatch.length >= ANDROID_BACKGROUND_BATCH_SIZE) await flushBatch();
  }

  permissions.subscribe(() => {
    if (!isGranted()) stallBackgroundTask();
  });
  isAppActive.subscribe(flushBatch);

  return {
    permissions,
    dialogAnswers,
    backgroundTask,
    flushBatch,
    stallBackgroundTask,

    async deliverAsBatch(operation) {
      isBatching = true;
      await operation();
      isBatching = false;
      await flushBatch();
    },

    connectProcess(newProcessBatch) {
      processBatch = newProcessBatch;
      watchers.clear();
    },

    async emitFix(receiverFix) {
      if (!permissions.get().areServicesEnabled) return;
      cachedFix = receiverFix;
      if (!isGranted()) return;
      const fix = permissions.get().isPrecise
        ? receiverFix
        : { ...receiverFix, accuracyM: APPROXIMATE_ACCURACY_M };
      for (const watcher of watchers) watcher(fix);
      const task = backgroundTask.get();
      if (task?.isDelivering) await deliverToTask(fix, task);
    },

    getPermissions: async () => permissions.get(),

    async requestForegroundPermission() {
      const { scope, isPrecise } = dialogAnswers.get();
      updatePermissions({ scope: scope === "always" ? "whileUsing" : scope, isPrecise });
    },

    async requestBackgroundPermission() {
      if (dialogAnswers.get().scope === "always") updatePermissions({ scope: "always" });
    },

    async requestNotificationPermission() {
      updatePermissions({ notifications: dialogAnswers.get().notifications });
    },

    async startBackgroundUpdates(options) {
      const { areServicesEnabled } = permissions.get();
      if (!isGranted()) throw new Error("Foreground location permission is not granted");
      if (platform === "ios" && !areServicesEnabled) throw new Error("Location services are disabled");
      if (platform === "android" && !isAppActive.get()) {
        throw new Error("A foreground service cannot be started while the app is in the background");
      }
      // With location off, Android resolves but subscribes to nothing.
      backgroundTask.set({ ...options, isDelivering: areServicesEnabled });
      // iOS begins with a cached fix, which can be old.
      if (platform === "ios" && cachedFix) pendingBatch.push(cachedFix);
    },

    async stopBackgroundUpdates() {
      backgroundTask.set(null);
      pendingBatch = [];
    },

    async watchPosition(listener) {
      if (!isGranted()) throw new Error("Foreground location permission is not granted");
      watchers.add(listener);
      if (cachedFix && permissions.get().isPrecise) listener(cachedFix);
      return () => {
        watchers.delete(listener);
      };
    },
  };
}
