import { useIsFocused } from "expo-router";

import { useMapState } from "@/map/hooks/useMap";
import { useSettings } from "@/settings/hooks/useSettings";

/** A tool or sheet shows its object outside the inner rectangle, so it suspends the expanded view. */
export function useIsExpanded(): boolean {
  const { expanded } = useSettings();
  const isToolActive = useMapState((state) => state.activeTool !== null);
  const isFocused = useIsFocused();
  return expanded && isFocused && !isToolActive;
}
