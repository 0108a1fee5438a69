import { useMap } from "@/map/hooks/useMap";
import { closeAllSheets } from "@/ui/sheetNavigation";

import { ANCHOR_TOOL } from "./useAnchorState";

export function useOpenAnchorPanel(): () => void {
  const map = useMap();
  return () => {
    closeAllSheets();
    map.setActiveTool(ANCHOR_TOOL);
  };
}
