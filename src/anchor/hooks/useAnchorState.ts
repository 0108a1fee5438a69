import { useMemo } from "react";

import { useLocationPermissions } from "@/location/hooks/useLocation";
import { useProxySelector } from "@/ui/hooks/useProxySelector";

import type { AnchorState } from "../anchorService";
import type { AnchorCircle } from "../anchorWatch";
import { listWatchWarnings, type WatchWarning } from "../watchStatus";
import { useAnchorService } from "./useAnchorService";

export const ANCHOR_TOOL = "anchor";

/** The watch is replaced at every fix. This re-renders only when the result of `select` changes. */
export function useAnchorState<Value>(select: (state: Readonly<AnchorState>) => Value): Value {
  return useProxySelector(useAnchorService().state, select);
}

export function useIsArmed(): boolean {
  return useAnchorState((state) => state.watch !== null);
}

export function useDisplayedRadiusM(): number {
  return useAnchorState((state) => state.draft.radiusM ?? state.lastRadiusM);
}

/** The circle with the user's unfinished changes. Null while there is no anchor. */
export function useDisplayedCircle(): AnchorCircle | null {
  const anchor = useAnchorState((state) => state.draft.anchor ?? state.watch?.anchor);
  const radiusM = useDisplayedRadiusM();
  return useMemo(() => (anchor ? { anchor, radiusM } : null), [anchor, radiusM]);
}

/** Empty while disarmed. */
export function useWatchWarnings(): WatchWarning[] {
  const isBackgroundRefused = useAnchorState((state) => state.isBackgroundRefused);
  const hasSaveFailed = useAnchorState((state) => state.hasSaveFailed);
  const permissions = useLocationPermissions();
  return useIsArmed() ? listWatchWarnings({ isBackgroundRefused, hasSaveFailed }, permissions) : [];
}
