import type { MapLayer } from "@/map/mapRenderer";

const LINE_LAYOUT = { "line-cap": "round", "line-join": "round" };

/** The casing and the line, which takes its colour from the feature's `color` property. */
export function createTrackLineLayers(idPrefix: string): [casing: MapLayer, line: MapLayer] {
  return [
    {
      id: `${idPrefix}-casing`,
      type: "line",
      layout: LINE_LAYOUT,
      paint: { "line-color": "#FFFFFF", "line-width": 6.5 },
    },
    {
      id: `${idPrefix}-line`,
      type: "line",
      layout: LINE_LAYOUT,
      paint: { "line-color": ["get", "color"], "line-width": 3.5 },
    },
  ];
}
