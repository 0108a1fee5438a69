import type { LayerSpecification, StyleSpecification } from "maplibre-gl";
import { fromGeojsonVt } from "vt-pbf";

import { CHART_PALETTES } from "@/map/chartPalette";

import { BASE_LAYERS, type BaseLayer, type BaseTile } from "./baseMapIndex";

const SOURCE_ID = "outdoors";
const SOURCE_MAX_ZOOM = 14;

const TERRAIN_COLORS = {
  light: { wood: "#E8EAD1", contour: "#DFD5B8", county: "#CFC6B0", road: "#FFFDF7", highway: "#F3D9A4" },
  dark: { wood: "#1B2725", contour: "#283134", county: "#374347", road: "#2C373B", highway: "#45443A" },
};

function createFillLayer(id: BaseLayer, color: string): LayerSpecification {
  return { id, type: "fill", source: SOURCE_ID, "source-layer": id, paint: { "fill-color": color } };
}

/** `width` applies at zoom 12. */
function createLineLayer(id: BaseLayer, color: string, width: number): LayerSpecification {
  return {
    id: `${id}Line`,
    type: "line",
    source: SOURCE_ID,
    "source-layer": id,
    layout: { "line-cap": "round", "line-join": "round" },
    paint: {
      "line-color": color,
      "line-width": ["interpolate", ["linear"], ["zoom"], 7, width / 2.5, 12, width, 17, width * 2],
    },
  };
}

export function createOutdoorsStyle(baseUrl: string, theme: "light" | "dark"): StyleSpecification {
  const palette = CHART_PALETTES[theme];
  const colors = TERRAIN_COLORS[theme];
  const tiles = [`${baseUrl}/outdoors/{z}/{x}/{y}.pbf`];
  return {
    version: 8,
    sources: { [SOURCE_ID]: { type: "vector", tiles, maxzoom: SOURCE_MAX_ZOOM } },
    layers: [
      { id: "land", type: "background", paint: { "background-color": palette.land } },
      createFillLayer("wood", colors.wood),
      createLineLayer("elevationContour", colors.contour, 0.6),
      createLineLayer("county", colors.county, 1),
      createLineLayer("road", colors.road, 2),
      createLineLayer("highway", colors.highway, 2.6),
      createFillLayer("sea", palette.water),
      createFillLayer("lake", palette.water),
      createFillLayer("marsh", palette.marsh),
      createLineLayer("lake", palette.contour, 0.6),
    ],
  };
}

export function encodeVectorTile(tile: BaseTile): Buffer {
  const layers = Object.fromEntries(BASE_LAYERS.map((layer) => [layer, { features: tile[layer] }]));
  return Buffer.from(fromGeojsonVt(layers, { version: 2 }));
}
