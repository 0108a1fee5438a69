import type { MapPacks } from "./downloads/mapPacks";

/** A raster source's address, as in the style specification: a TileJSON URL or tile URL templates. */
export type TileAddress = ({ url: string } | { tiles: string[] }) & { tileSize: number };

/** Where the map's styles and tiles are hosted. */
export interface MapResources {
  /** The Mapbox account that owns the chart tilesets. */
  mapboxAccount: string;
  /** The style that every pack downloads. */
  outdoorsStyleUrl: string;
  satelliteTiles: TileAddress;
  roadTiles: TileAddress;
  getChartTiles(tilesetId: string): TileAddress;
}

export interface LakeAdapters {
  mapPacks: MapPacks;
  mapResources: MapResources;
}
