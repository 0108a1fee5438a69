// The addresses of the chart preview server. This module also runs in the browser.

/** `tilesetId` is `ACCOUNT.LAKE_ID`; the account is ignored. */
export function getChartTileUrl(baseUrl: string, tilesetId: string): string {
  return `${baseUrl}/tiles/${tilesetId}/{z}/{x}/{y}.png`;
}

/** Raster tiles for a `tileSize` of 256, at any zoom. */
export function getBaseTileUrl(baseUrl: string, baseMap: "satellite" | "roads"): string {
  return `${baseUrl}/${baseMap}/{z}/{x}/{y}.jpg`;
}

/** A complete vector style that stands in for Mapbox Outdoors. It needs no glyphs or sprites. */
export function getOutdoorsStyleUrl(baseUrl: string, theme: "light" | "dark"): string {
  return `${baseUrl}/outdoors/${theme}.json`;
}
