import type { Database } from "@/database/database";
import { isAccuracyWithinLimit, type LocationFix } from "@/location/locationFix";
import type { SystemAdapters } from "@/system/systemAdapters";

import { saveDisarmed, saveWatch } from "./anchorRepository";
import type { AnchorWatch } from "./anchorWatch";

/** While only the fix times change, the watch and one point of the swing are stored at this interval. */
const SAVE_INTERVAL_MS = 5_000;
/** Shorter than the fix interval, so a busy database never delays the next fix. The write itself continues. */
const WRITE_WAIT_TIMEOUT_MS = 500;

export interface WatchWriter {
  /** Stores `watch` if a restart would otherwise behave differently. `newFixes` are the fixes that it has just applied. Never rejects. */
  writeWatch(watch: AnchorWatch | null, newFixes: readonly LocationFix[]): Promise<void>;
}

export type WriterDependencies = Pick<SystemAdapters, "clock" | "logError"> & { database: Database };

function isSaveDue(watch: AnchorWatch | null, savedWatch: AnchorWatch | null): boolean {
  if (!watch || !savedWatch) return watch !== savedWatch;
  return (
    watch.anchor !== savedWatch.anchor ||
    watch.radiusM !== savedWatch.radiusM ||
    watch.alarm !== savedWatch.alarm ||
    watch.outsideFixCount !== savedWatch.outsideFixCount ||
    Math.abs(watch.lastFixAt - savedWatch.lastFixAt) >= SAVE_INTERVAL_MS
  );
}

/** Returns accurate fixes at least SAVE_INTERVAL_MS apart, ending with the newest. */
function sampleSwingFixes(fixes: readonly LocationFix[]): LocationFix[] {
  const samples: LocationFix[] = [];
  for (const fix of fixes.filter(isAccuracyWithinLimit).reverse()) {
    if ((samples.at(-1)?.time ?? Infinity) - fix.time >= SAVE_INTERVAL_MS) samples.push(fix);
  }
  return samples.reverse();
}

export function createWatchWriter(
  { database, clock, logError }: WriterDependencies,
  storedWatch: AnchorWatch | null,
  onWriteSettled: (hasFailed: boolean) => void,
): WatchWriter {
  let savedWatch = storedWatch;
  let hasFailed = false;

  async function runWrite(watch: AnchorWatch | null, newFixes: readonly LocationFix[]): Promise<void> {
    try {
      await (watch ? saveWatch(database, watch, sampleSwingFixes(newFixes)) : saveDisarmed(database));
      hasFailed = false;
    } catch (error) {
      if (!hasFailed) logError("saveAnchorWatch", error);
      hasFailed = true;
    }
    onWriteSettled(hasFailed);
  }

  return {
    async writeWatch(watch, newFixes) {
      if (!hasFailed && !isSaveDue(watch, savedWatch)) return;
      savedWatch = watch;
      await new Promise<void>((resolve) => {
        const cancelTimeout = clock.schedule(resolve, WRITE_WAIT_TIMEOUT_MS);
        void runWrite(watch, newFixes).then(cancelTimeout).then(resolve);
      });
    },
  };
}
