import { useEffect } from "react";
import { subscribeKey } from "valtio/utils";

import { useMap } from "@/map/hooks/useMap";
import { useObservableValue, useSystem } from "@/ui/hooks/useSystem";

import type { LocationFix } from "../locationFix";
import { usePosition } from "./useLocation";

/** Passes each fix to the map's follow mode while the app is visible, without re-rendering the caller. */
export function useFollowPosition(): void {
  const map = useMap();
  const { state } = usePosition();
  const isActive = useObservableValue(useSystem().isAppActive);

  useEffect(() => {
    if (!isActive) return;
    function updateBoatPosition(fix: LocationFix | null): void {
      if (fix) map.updateBoatPosition(fix);
    }
    updateBoatPosition(state.fix);
    return subscribeKey(state, "fix", updateBoatPosition);
  }, [isActive, map, state]);
}
