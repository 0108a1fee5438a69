import { useMapState } from "@/map/hooks/useMap";
import { useSettings } from "@/settings/hooks/useSettings";

/** A tool needs one scale across the screen, so it suspends the expanded view. */
export function useIsExpanded(): boolean {
  const { expanded } = useSettings();
  const isToolActive = useMapState((state) => state.activeTool !== null);
  return expanded && !isToolActive;
}
