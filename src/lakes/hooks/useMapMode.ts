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

/** While the user chooses what to download, Offline mode shows the online base map in place of the grid. */
export function useIsPreviewingBaseMap(): boolean {
  const highlight = useObservableValue(mapHighlight);
  const isDrawingRegion = useIsToolActive(REGION_TOOL);
  const isPreviewingArea = highlight?.type === "area" && !highlight.isDownloaded;
  const isOnline = useIsOnline();
  return useSettings().mapMode === "offline" && isOnline && (isDrawingRegion || isPreviewingArea);
}
