import type { Settings } from "@/settings/settingsService";

export type MapMode = Settings["mapMode"];

export const MAP_MODE_LABELS: Record<MapMode, string> = {
  offline: "Offline",
  satellite: "Satellite",
  roads: "Roads",
};

/** Satellite and Roads need a network. The selection is kept, so that it returns with the network. */
export function getEffectiveMapMode(selectedMode: MapMode, isOnline: boolean): MapMode {
  return isOnline ? selectedMode : "offline";
}
