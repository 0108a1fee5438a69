import { createServiceContext } from "@/ui/createServiceContext";
import { useProxySelector } from "@/ui/hooks/useProxySelector";

import type { MapController, MapState } from "../mapController";
import type { MapRegion } from "../mapRegion";
import type { MapRenderer } from "../mapRenderer";

export const [MapContext, useMap] = createServiceContext<MapController>("MapContext");

/** Available to map layers only. */
export const [MapRendererContext, useMapRenderer] = createServiceContext<MapRenderer>("MapRendererContext");

/** Available to map layers only; each map of the expanded view has its own. */
export const [MapRegionContext, useMapRegion] = createServiceContext<MapRegion>("MapRegionContext");

export function useMapState<Value>(select: (state: Readonly<MapState>) => Value): Value {
  return useProxySelector(useMap().state, select);
}

export function useIsToolActive(tool: string): boolean {
  return useMapState((state) => state.activeTool === tool);
}
