import { type LocationFix, selectValidFixes } from "@/location/locationFix";
import type { LocationProvider } from "@/location/locationProvider";
import type { LocationTask } from "@/location/locationTask";
import { createSerialQueue } from "@/system/serialQueue";
import type { SystemAdapters } from "@/system/systemAdapters";

export interface FixSource {
  /** Resolves to true if the system refused the background task and fixes now come from the foreground only. */
  synchronizeSource(isArmed: boolean): Promise<boolean>;
}

export type FixSourceDependencies = Pick<SystemAdapters, "clock" | "logError"> & {
  locationTask: LocationTask;
  locationProvider: LocationProvider;
};

/** Requests fixes from the shared background task, and falls back to foreground fixes. Never rejects. */
export function createFixSource(
  { locationTask, locationProvider, clock, logError }: FixSourceDependencies,
  onForegroundFixes: (fixes: readonly LocationFix[]) => void,
): FixSource {
  const enqueue = createSerialQueue();
  let stopForegroundFixes: (() => void) | null = null;

  async function startForegroundFixes(): Promise<void> {
    try {
      stopForegroundFixes = await locationProvider.watchPosition((fix) =>
        onForegroundFixes(selectValidFixes([fix], clock.now())),
      );
    } catch (error) {
      // With no source of fixes the "GPS lost" alarm follows, so this failure is not silent.
      logError("watchPosition", error);
    }
  }

  return {
    synchronizeSource: (isArmed) =>
      enqueue(async () => {
        stopForegroundFixes?.();
        stopForegroundFixes = null;
        try {
          await locationTask.synchronizeUpdates();
          return false;
        } catch (error) {
          logError("synchronizeUpdates", error);
          if (isArmed) await startForegroundFixes();
          return isArmed;
        }
      }),
  };
}
