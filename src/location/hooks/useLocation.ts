import { useSnapshot } from "valtio";

import { createServiceContext } from "@/ui/createServiceContext";
import { useNow } from "@/ui/hooks/useSystem";

import type { LocationAccess } from "../locationAccess";
import type { LocationFix } from "../locationFix";
import type { LocationPermissions } from "../locationProvider";
import { isFixCurrent, type PositionService } from "../positionService";

export const [LocationAccessContext, useLocationAccess] =
  createServiceContext<LocationAccess>("LocationAccessContext");
export const [PositionContext, usePosition] = createServiceContext<PositionService>("PositionContext");

export function useLocationPermissions(): LocationPermissions | null {
  return useSnapshot(useLocationAccess().state).permissions;
}

/** Null when there is no recent fix. Re-renders every second, so keep it out of lists. */
export function useCurrentFix(): LocationFix | null {
  const { fix } = useSnapshot(usePosition().state);
  return isFixCurrent(fix, useNow()) ? fix : null;
}

/** Null when there is no recent fix. */
export function useCurrentSpeedMs(): number | null {
  const { speedMs } = useSnapshot(usePosition().state);
  return useCurrentFix() ? speedMs : null;
}
