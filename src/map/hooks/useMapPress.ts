import { useEffect } from "react";

import type { PressHandler } from "../pressHandlers";
import { useMap } from "./useMap";

/** Registers a handler for taps and long presses on the map, for as long as the component is mounted. */
export function useMapPress({ level, onPress, onLongPress }: PressHandler): void {
  const { pressHandlers } = useMap();
  useEffect(
    () => pressHandlers.add({ level, onPress, onLongPress }),
    [level, onLongPress, onPress, pressHandlers],
  );
}
