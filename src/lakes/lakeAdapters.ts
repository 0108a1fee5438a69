import type { MapPacks } from "./downloads/mapPacks";

export interface RasterTiles {
  /** A tile URL template, or a mapbox:// URL. */
  url: string;
  tileSize: number;
  maxZoom: number;
}

/** Where the map's styles and tiles are hosted. */
export interface MapResources {
  /** The Mapbox account that owns the chart tilesets. */
  mapboxAccount: string;
  /** The style that every pack downloads. */
  outdoorsStyleUrl: string;
  /** Shown in the dark theme while the user chooses what to download, which needs a network. */
  darkStyleUrl: string;
  /** A font stack that the Outdoors style uses, since a pack holds the glyphs of no other. */
  labelFonts: readonly string[];
  satelliteTiles: RasterTiles;
  roadTiles: RasterTiles;
  getChartTileUrl(tilesetId: string): string;
}

export interface LakeAdapters {
  mapPacks: MapPacks;
  mapResources: MapResources;
}
