import { useSafeAreaInsets } from "react-native-safe-area-context";

import { closeAllSheets } from "@/ui/sheetNavigation";

import type { MapController } from "../mapController";
import { useMap } from "./useMap";

/** About what the search row with its chip and the bottom bar cover. */
const CONTROL_INSETS = { top: 120, bottom: 76 };

/** Returns a function that closes every sheet, and returns the map ready to frame something without them. */
export function useRevealMap(): () => MapController {
  const map = useMap();
  const { top, bottom } = useSafeAreaInsets();

  return () => {
    closeAllSheets();
    // The measured insets include the closing sheet until its animation ends.
    map.setInsets({ top: top + CONTROL_INSETS.top, bottom: bottom + CONTROL_INSETS.bottom });
    return map;
  };
}
