import { useCallback, useSyncExternalStore } from "react";
import { subscribe } from "valtio";

import { createServiceContext } from "@/ui/createServiceContext";

import type { MapController, MapState } from "../mapController";
import type { MapRegion } from "../mapRegion";
import type { MapRenderer } from "../mapRenderer";

export const [MapContext, useMap] = createServiceContext<MapController>("MapContext");

/** Available to map layers only. */
export const [MapRendererContext, useMapRenderer] = createServiceContext<MapRenderer>("MapRendererContext");

/** Available to map layers only; each map of the expanded view has its own. */
export const [MapRegionContext, useMapRegion] = createServiceContext<MapRegion>("MapRegionContext");

/** Re-renders only when the result of `select` changes, so it must be a primitive or a stable object. */
export function useMapState<Value>(select: (state: Readonly<MapState>) => Value): Value {
  const { state } = useMap();
  const subscribeToState = useCallback((listener: () => void) => subscribe(state, listener), [state]);
  return useSyncExternalStore(subscribeToState, () => select(state));
}

export function useIsToolActive(tool: string): boolean {
  return useMapState((state) => state.activeTool === tool);
}
