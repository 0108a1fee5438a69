import { proxy, ref } from "valtio/vanilla";

import type { Coordinate } from "@/geo/coordinate";

export interface MeasureService {
  /** A valtio proxy. `points` is replaced on each change, and its elements are not proxied. */
  state: { readonly points: readonly Coordinate[] };
  addPoint(point: Coordinate): void;
  removeLastPoint(): void;
  clearPoints(): void;
}

export function createMeasureService(): MeasureService {
  const state = proxy<{ points: readonly Coordinate[] }>({ points: ref([]) });

  return {
    state,
    addPoint({ lat, lon }) {
      const lastPoint = state.points.at(-1);
      if (lastPoint?.lat === lat && lastPoint.lon === lon) return;
      state.points = ref([...state.points, { lat, lon }]);
    },
    removeLastPoint() {
      state.points = ref(state.points.slice(0, -1));
    },
    clearPoints() {
      state.points = ref([]);
    },
  };
}
