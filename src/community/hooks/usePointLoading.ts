import { useEffect, useRef } from "react";

import { isServerFailure } from "@/api/httpClient";
import type { BoundingBox } from "@/geo/boundingBox";
import { useObservableValue, useSystem } from "@/ui/hooks/useSystem";
import { showToast } from "@/ui/toast";

import { useCommunityService } from "./useCommunityService";

const RETRY_DELAY_MS = 30_000;

/** Loads the points in `bounds` into the cache, and retries for as long as that fails. */
export function usePointLoading(bounds: BoundingBox): void {
  const { loadPoints } = useCommunityService();
  const system = useSystem();
  const isOnline = useObservableValue(system.isOnline);
  const isAppActive = useObservableValue(system.isAppActive);
  const hasReportedFailure = useRef(false);

  useEffect(() => {
    if (!isOnline || !isAppActive) return;
    let isCancelled = false;
    let cancelRetry: (() => void) | undefined;

    async function attemptLoad(): Promise<void> {
      try {
        await loadPoints(bounds);
        hasReportedFailure.current = false;
      } catch (error) {
        if (!isServerFailure(error)) system.logError("loadPoints", error);
        if (isCancelled) return;
        cancelRetry = system.clock.schedule(attemptLoad, RETRY_DELAY_MS);
        // Once for each outage: an empty layer must not pass for water without hazards.
        if (!hasReportedFailure.current)
          showToast({ message: "Couldn't update community spots. Some may be missing." });
        hasReportedFailure.current = true;
      }
    }

    void attemptLoad();
    return () => {
      isCancelled = true;
      cancelRetry?.();
    };
  }, [bounds, isAppActive, isOnline, loadPoints, system]);
}
