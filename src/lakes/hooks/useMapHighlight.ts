import { useEffect } from "react";

import { type MapHighlight, mapHighlight } from "../mapHighlight";

/** Shows `highlight`, which must be memoized, while the calling sheet is mounted. */
export function useMapHighlight(highlight: MapHighlight | null): void {
  useEffect(() => {
    mapHighlight.set(highlight);
    return () => {
      // A closing sheet unmounts after its animation, when the next sheet may have set its own.
      if (mapHighlight.get() === highlight) mapHighlight.set(null);
    };
  }, [highlight]);
}
