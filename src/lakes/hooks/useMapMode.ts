import { useIsToolActive } from "@/map/hooks/useMap";
import { useSettings } from "@/settings/hooks/useSettings";
import { useObservableValue, useSystem } from "@/ui/hooks/useSystem";

import { mapHighlight, REGION_TOOL } from "../mapHighlight";
import { getEffectiveMapMode, type MapMode } from "../mapMode";

export function useIsOnline(): boolean {
  return useObservableValue(useSystem().isOnline);
}

export function useEffectiveMapMode(): MapMode {
  return getEffectiveMapMode(useSettings().mapMode, useIsOnline());
}

/** True while the user is choosing what to download. Offline mode then shows the online base map, not the grid. */
export function useIsPreviewingBaseMap(): boolean {
  const highlight = useObservableValue(mapHighlight);
  const isDrawingRegion = useIsToolActive(REGION_TOOL);
  const isPreviewingArea = highlight?.type === "area" && !highlight.isDownloaded;
  return useIsOnline() && (isDrawingRegion || isPreviewingArea);
}
