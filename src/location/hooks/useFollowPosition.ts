import { useEffect } from "react";
import { subscribeKey } from "valtio/utils";

import { useMap } from "@/map/hooks/useMap";

import type { LocationFix } from "../locationFix";
import { usePosition } from "./useLocation";

/** Passes each fix to the map's follow mode without re-rendering the caller. */
export function useFollowPosition(): void {
  const map = useMap();
  const { state } = usePosition();

  useEffect(() => {
    function updateBoatPosition(fix: LocationFix | null): void {
      if (fix) map.updateBoatPosition(fix);
    }
    updateBoatPosition(state.fix);
    return subscribeKey(state, "fix", updateBoatPosition);
  }, [map, state]);
}
