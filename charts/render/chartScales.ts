/** What one scale of a chart shows. Lengths are in tile pixels, two to a point. */
export interface ChartScale {
  name: "overview" | "general" | "detail";
  /** Smaller bends and islands are left out. */
  tolerancePx: number;
  shorelineWidthPx: number;
  /** How far the land fades out beyond the shoreline. */
  landFringePx: number;
  /** Depth bands are merged into this many tones. Null keeps every band. */
  toneCount: number | null;
  contours: "none" | "major" | "all";
  hasMarshSymbols: boolean;
  maxFontSizePx: number;
}

const OVERVIEW: ChartScale = {
  name: "overview",
  tolerancePx: 1,
  shorelineWidthPx: 1.5,
  landFringePx: 3,
  toneCount: 3,
  contours: "none",
  hasMarshSymbols: false,
  maxFontSizePx: 28,
};

const GENERAL: ChartScale = {
  name: "general",
  tolerancePx: 0.5,
  shorelineWidthPx: 2,
  landFringePx: 7,
  toneCount: null,
  contours: "major",
  hasMarshSymbols: false,
  maxFontSizePx: 30,
};

const DETAIL: ChartScale = {
  name: "detail",
  tolerancePx: 0,
  shorelineWidthPx: 2.2,
  landFringePx: 10,
  toneCount: null,
  contours: "all",
  hasMarshSymbols: true,
  maxFontSizePx: 34,
};

const GENERAL_MIN_ZOOM = 11;
const DETAIL_MIN_ZOOM = 14;

export function getChartScale(tileZoom: number): ChartScale {
  if (tileZoom >= DETAIL_MIN_ZOOM) return DETAIL;
  return tileZoom >= GENERAL_MIN_ZOOM ? GENERAL : OVERVIEW;
}
