import { subscribe } from "valtio/vanilla";

import type { SystemAdapters } from "@/system/systemAdapters";

import { isLocationGranted, type LocationAccess } from "./locationAccess";
import type { LocationTask } from "./locationTask";
import type { PositionService } from "./positionService";

/** Android's quick settings can switch location off and on without deactivating the app. */
const PERMISSION_POLL_INTERVAL_MS = 5000;

type Dependencies = Pick<SystemAdapters, "isAppActive" | "clock" | "logError"> & {
  locationAccess: LocationAccess;
  locationTask: LocationTask;
  position: PositionService;
};

/**
 * Restarts location updates whenever the app becomes active, a permission changes or fixes stall. A registered
 * task does not prove that fixes arrive, and starting a running one again is harmless.
 */
export async function startLocationMonitor(dependencies: Dependencies): Promise<void> {
  const { isAppActive, clock, logError, locationAccess, locationTask, position } = dependencies;
  let appliedPermissionsJson: string | null = null;
  let cancelPoll: (() => void) | undefined;

  function logFailure(error: unknown): void {
    logError("restart of location updates", error);
  }

  async function applyPermissions(): Promise<void> {
    const { permissions } = locationAccess.state;
    const permissionsJson = JSON.stringify(permissions);
    if (!permissions || !isAppActive.get() || permissionsJson === appliedPermissionsJson) return;
    appliedPermissionsJson = permissionsJson;

    const isAvailable = permissions.areServicesEnabled && isLocationGranted(permissions);
    await Promise.all([
      position.setWatching(isAvailable),
      isAvailable && locationTask.synchronizeUpdates(),
    ]).catch((error) => {
      // The next poll tries again.
      appliedPermissionsJson = null;
      logFailure(error);
    });
  }

  async function pollPermissions(): Promise<void> {
    cancelPoll?.();
    cancelPoll = clock.schedule(pollPermissions, PERMISSION_POLL_INTERVAL_MS);
    await locationAccess
      .refreshPermissions()
      .then(applyPermissions)
      .then(locationTask.restartIfStalled)
      .catch(logFailure);
  }

  async function handleActivityChange(isActive: boolean): Promise<void> {
    appliedPermissionsJson = null;
    if (isActive) return pollPermissions();
    cancelPoll?.();
    await position.setWatching(false).catch(logFailure);
  }

  subscribe(locationAccess.state, applyPermissions);
  isAppActive.subscribe(handleActivityChange);
  await handleActivityChange(isAppActive.get());
}
