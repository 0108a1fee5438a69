import { useEffect } from "react";

import type { WritableValue } from "@/system/observableValue";

/** Publishes the item of an open sheet to the map's layers. */
export function useFocusedItem<Item>(focusedItem: WritableValue<Item | null>, item: Item): void {
  useEffect(() => {
    focusedItem.set(item);
    return () => {
      // A closing sheet can unmount after the next one has mounted.
      if (focusedItem.get() === item) focusedItem.set(null);
    };
  }, [focusedItem, item]);
}
