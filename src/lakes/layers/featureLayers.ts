import { CHART_PALETTES, type ChartPalette, VECTOR_CHART_MIN_ZOOM } from "@/map/chartPalette";
import type { MapLayer } from "@/map/mapRenderer";
import type { DepthUnit } from "@/units/measurements";

import type { ChartFeatureKind } from "../chart/chartGeoJson";

/** Ramps appear at this zoom, and a chart answers taps from it. */
export const FEATURE_MIN_ZOOM = 10;
const DEPTH_LABEL_MIN_ZOOM = 11;
/** The first whole zoom at which the tiles have every contour. Below it they have the major ones. */
const MINOR_DEPTH_LABEL_MIN_ZOOM = 13;
const RAMP_NAME_MIN_ZOOM = 13.5;
const IMAGERY_COLORS = { contour: "#FFFFFF", label: "#FFFFFF", labelHalo: "#0A1D28" };

export const RAMP_IMAGE = "chart-ramp";

export interface FeatureLayerOptions {
  sourceId: string;
  theme: "light" | "dark";
  /** Over satellite imagery only the lines and symbols are drawn. */
  isOverImagery: boolean;
  hasSurvey: boolean;
  depthUnit: DepthUnit;
  labelFonts: readonly string[];
}

function filterKind(kind: ChartFeatureKind): readonly unknown[] {
  return ["==", ["get", "kind"], kind];
}

function interpolateByZoom(...stops: number[]): readonly unknown[] {
  return ["interpolate", ["linear"], ["zoom"], ...stops];
}

function getStyle({ theme, isOverImagery }: FeatureLayerOptions): { palette: ChartPalette; minzoom: number } {
  return isOverImagery
    ? { palette: { ...CHART_PALETTES.dark, ...IMAGERY_COLORS }, minzoom: FEATURE_MIN_ZOOM }
    : { palette: CHART_PALETTES[theme], minzoom: VECTOR_CHART_MIN_ZOOM[theme] };
}

/** The layers that take the place of the raster tiles. */
function createShapeLayers(options: FeatureLayerOptions): MapLayer[] {
  const { sourceId, isOverImagery, hasSurvey } = options;
  const { palette, minzoom } = getStyle(options);
  const { depthColors } = palette;
  const shadeStops = depthColors.flatMap((color, index) => [index / (depthColors.length - 1), color]);

  function createFillLayer(kind: ChartFeatureKind, color: unknown): MapLayer {
    const layout = { visibility: isOverImagery ? "none" : "visible" };
    return {
      id: `${sourceId}-${kind}`,
      type: "fill",
      minzoom,
      filter: filterKind(kind),
      layout,
      paint: { "fill-color": color },
    };
  }

  function createLineLayer(kind: ChartFeatureKind, color: string, width: number): MapLayer {
    return {
      id: `${sourceId}-${kind}-line`,
      type: "line",
      minzoom,
      filter: filterKind(kind),
      layout: { "line-join": "round" },
      paint: {
        "line-color": color,
        "line-width": interpolateByZoom(10, 0.6 * width, 14, width, 18, 1.6 * width),
        "line-opacity": isOverImagery ? 0.6 : 1,
      },
    };
  }

  return [
    // A gap in a survey takes the shallowest colour, so that it never looks deep.
    createFillLayer("water", hasSurvey ? depthColors[0] : palette.water),
    createFillLayer("band", ["interpolate", ["linear"], ["get", "shade"], ...shadeStops]),
    createLineLayer("contour", palette.contour, 0.8),
    createFillLayer("marsh", palette.marsh),
    createLineLayer("water", palette.shoreline, 1.2),
  ];
}

function createSymbolLayers(options: FeatureLayerOptions): MapLayer[] {
  const { sourceId, depthUnit, labelFonts } = options;
  const { palette, minzoom } = getStyle(options);
  const depthLabel = ["get", depthUnit];
  const majorDepthLabel = ["case", ["get", "isMajor"], depthLabel, ""];

  function createLayer(kind: ChartFeatureKind, layerMinZoom: number, layout: object): MapLayer {
    return {
      id: `${sourceId}-${kind}-symbol`,
      type: "symbol",
      level: "chartSymbol",
      minzoom: layerMinZoom,
      filter: filterKind(kind),
      layout: { "text-font": labelFonts, ...layout },
      paint: { "text-color": palette.label, "text-halo-color": palette.labelHalo, "text-halo-width": 1 },
    };
  }

  return [
    createLayer("contour", DEPTH_LABEL_MIN_ZOOM, {
      "symbol-placement": "line",
      "symbol-spacing": 220,
      "text-field": ["step", ["zoom"], majorDepthLabel, MINOR_DEPTH_LABEL_MIN_ZOOM, depthLabel],
      "text-size": interpolateByZoom(12, 11, 16, 13),
      "text-padding": 8,
    }),
    createLayer("name", minzoom, {
      "text-field": ["get", "name"],
      "text-size": interpolateByZoom(10, 11, 14, 15),
    }),
    createLayer("ramp", FEATURE_MIN_ZOOM, {
      "icon-image": RAMP_IMAGE,
      "icon-size": interpolateByZoom(10, 0.7, 13, 1),
      "icon-allow-overlap": true,
      "text-field": ["step", ["zoom"], "", RAMP_NAME_MIN_ZOOM, ["get", "name"]],
      "text-size": 11,
      "text-anchor": "top",
      "text-offset": [0, 1.4],
      "text-optional": true,
    }),
  ];
}

/** Always the same layers with the same properties, because the native map keeps a property that is left out. */
export function createFeatureLayers(options: FeatureLayerOptions): MapLayer[] {
  return [...createShapeLayers(options), ...createSymbolLayers(options)];
}
