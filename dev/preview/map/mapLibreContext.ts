import type { Map as MapLibreMap } from "maplibre-gl";
import { createContext } from "react";

/** One loaded style of a map. It is replaced with the style, which drops every source and image. */
export interface LoadedStyle {
  map: MapLibreMap;
  isCurrent(): boolean;
}

export const LoadedStyleContext = createContext<LoadedStyle | null>(null);
