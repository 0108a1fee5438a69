import { useIsFocused } from "expo-router";
import { useEffect } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import type { BoundingBox } from "@/geo/boundingBox";
import type { Coordinate } from "@/geo/coordinate";
import { useTopBottomOverlay } from "@/ui/hooks/useBottomOverlay";

import { useMap } from "./useMap";

const MIN_FOCUS_ZOOM = 13;

/** Keeps `target` in view above the calling sheet or panel. It moves the camera again when `target` changes. */
export function useMapFocus(target: BoundingBox | Coordinate | null | undefined, maxZoom?: number): void {
  const map = useMap();
  const isFocused = useIsFocused();
  const { top } = useSafeAreaInsets();
  const { height } = useTopBottomOverlay();
  // Compared by value, so that a query that returns an equal target does not move the camera.
  const [west, south, east, north] = target && "lat" in target ? [target.lon, target.lat] : (target ?? []);

  useEffect(() => {
    if (!isFocused || west === undefined || south === undefined) return;
    map.setInsets({ top, bottom: height });
    if (east !== undefined && north !== undefined) map.showBounds([west, south, east, north], maxZoom);
    else map.showCoordinate({ lon: west, lat: south }, Math.max(map.state.camera.zoom, MIN_FOCUS_ZOOM));
  }, [east, height, isFocused, map, maxZoom, north, south, top, west]);
}
