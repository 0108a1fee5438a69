import { useSafeAreaInsets } from "react-native-safe-area-context";

import { closeAllSheets } from "@/ui/sheetNavigation";

import type { MapController } from "../mapController";
import { useMap } from "./useMap";

/** The search row with its chip. The bottom bar is lower, and gets the same inset to keep the object centred. */
const TOP_CONTROLS_HEIGHT = 120;

/** Returns a function that closes every sheet, and returns the map ready to frame something without them. */
export function useRevealMap(): () => MapController {
  const map = useMap();
  const inset = useSafeAreaInsets().top + TOP_CONTROLS_HEIGHT;

  return () => {
    closeAllSheets();
    // The measured insets include the closing sheet until its animation ends.
    map.setInsets({ top: inset, bottom: inset });
    return map;
  };
}
