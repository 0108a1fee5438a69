import type { Coordinate } from "@/geo/coordinate";

import { MAP_LEVELS, type MapLevel, type MapPress } from "./mapRenderer";

export interface PressHandler {
  /** Handlers are asked from the top level down. While a tool is active, only the "tool" level is asked. */
  level: MapLevel;
  /** Returns true when it has handled the press. `zoom` is that of the view that was pressed. */
  onPress?(press: MapPress, zoom: number): boolean | Promise<boolean>;
  onLongPress?(coordinate: Coordinate): void;
}

export interface PressHandlers {
  /** Returns a function that removes the handler. */
  add(handler: PressHandler): () => void;
  dispatchPress(press: MapPress, zoom: number): Promise<void>;
  dispatchLongPress(coordinate: Coordinate): void;
}

export function createPressHandlers(isToolActive: () => boolean): PressHandlers {
  const handlers = new Set<PressHandler>();

  function listEligibleHandlers(): PressHandler[] {
    return [...handlers]
      .filter((handler) => !isToolActive() || handler.level === "tool")
      .sort((a, b) => MAP_LEVELS.indexOf(b.level) - MAP_LEVELS.indexOf(a.level));
  }

  return {
    add(handler) {
      handlers.add(handler);
      return () => {
        handlers.delete(handler);
      };
    },
    async dispatchPress(press, zoom) {
      for (const handler of listEligibleHandlers()) {
        if (await handler.onPress?.(press, zoom)) return;
      }
    },
    dispatchLongPress(coordinate) {
      listEligibleHandlers()
        .find((handler) => handler.onLongPress)
        ?.onLongPress?.(coordinate);
    },
  };
}
