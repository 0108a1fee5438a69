export interface ChartPalette {
  land: string;
  marsh: string;
  /** A lake without a survey. A gap in a survey takes the shallowest colour, so that it never looks deep. */
  water: string;
  /** Evenly spaced stops, shallow to deep, between which a band's `shade` interpolates. */
  depthColors: readonly string[];
  shoreline: string;
  contour: string;
  /** Lake names and depth figures. */
  label: string;
  labelHalo: string;
}

/** The chart builder draws the tiles in the light palette; the app draws its vector layers in either. */
export const CHART_PALETTES: Record<"light" | "dark", ChartPalette> = {
  light: {
    land: "#F1ECDC",
    marsh: "#D5E3BF",
    water: "#B1DBEC",
    depthColors: ["#DDF1F6", "#C8E7F1", "#B1DBEC", "#99CDE5", "#82BEDD", "#6DB0D5"],
    shoreline: "#2C6480",
    contour: "#4F93B4",
    label: "#123F56",
    labelHalo: "#DDF1F6",
  },
  dark: {
    land: "#1C2326",
    marsh: "#1F3029",
    water: "#11303E",
    depthColors: ["#173F4E", "#143745", "#11303E", "#0E2936", "#0C232F", "#0A1D28"],
    shoreline: "#5C93A8",
    contour: "#3A6678",
    label: "#A9CBD8",
    labelHalo: "#0A1D28",
  },
};

/**
 * The camera zoom from which the app draws a chart's features in place of its tiles. In the light theme that
 * is where the tiles start to blur. Raster paint can only approximate the dark palette, so there the tiles
 * serve the overview alone.
 */
export const VECTOR_CHART_MIN_ZOOM = { light: 14, dark: 10 } as const;

/** Inverts the lightness of the tiles and keeps their hue, so that shorelines and names stay legible. */
export const DARK_RASTER_PAINT = {
  "raster-brightness-min": 0.72,
  "raster-brightness-max": 0.03,
  "raster-hue-rotate": 180,
  "raster-saturation": -0.2,
} as const;
