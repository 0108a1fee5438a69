import { useEffect, useId } from "react";
import { proxy, useSnapshot } from "valtio";

/** A sheet, tool panel or control bar that covers the bottom of the map. */
export interface BottomOverlay {
  height: number;
  /** The distance from the bottom of the screen that a toast must leave clear. */
  toastOffset: number;
}

const NO_OVERLAY: BottomOverlay = { height: 0, toastOffset: 0 };

const overlays = proxy<Record<"controls" | "sheet", Record<string, BottomOverlay>>>({
  controls: {},
  sheet: {},
});

export function useRegisterBottomOverlay(
  kind: keyof typeof overlays,
  { height, toastOffset }: BottomOverlay,
): void {
  const id = useId();

  useEffect(() => {
    overlays[kind][id] = { height, toastOffset };
  }, [height, id, kind, toastOffset]);

  useEffect(
    () => () => {
      delete overlays[kind][id];
    },
    [id, kind],
  );
}

/** The last opened sheet, or else the map screen's own controls. */
export function useTopBottomOverlay(): BottomOverlay {
  const { controls, sheet } = useSnapshot(overlays);
  return Object.values(sheet).at(-1) ?? Object.values(controls).at(-1) ?? NO_OVERLAY;
}
