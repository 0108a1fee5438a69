// Mapbox stores tiles in tile packs: one tile of a band's lowest zoom, with all its descendants in the band.
// Offline packs that are near each other share the base map's tile packs.
import type { BoundingBox } from "@/geo/boundingBox";
import { projectCoordinate } from "@/geo/mercator";

import type { OfflinePack } from "./offlinePack";

export const MAX_TILE_PACK_COUNT = 750;

/** The bands of zooms 6 to 10 and 11 to 14. The sizes are rough estimates for the Outdoors style. */
const ZOOM_BANDS = [
  { zoom: 6, estimatedBytes: 8e6 },
  { zoom: 11, estimatedBytes: 2e6 },
];

interface TileRange {
  minX: number;
  minY: number;
  columnCount: number;
  rowCount: number;
}

export interface TilePack {
  key: string;
  estimatedBytes: number;
}

function getTileRange([minLon, minLat, maxLon, maxLat]: BoundingBox, zoom: number): TileRange {
  const northWest = projectCoordinate({ lat: maxLat, lon: minLon });
  const southEast = projectCoordinate({ lat: minLat, lon: maxLon });
  const toIndex = (worldOffset: number): number => Math.floor(worldOffset * 2 ** zoom);
  const [minX, minY] = [toIndex(northWest.x), toIndex(northWest.y)];
  return {
    minX,
    minY,
    columnCount: toIndex(southEast.x) - minX + 1,
    rowCount: toIndex(southEast.y) - minY + 1,
  };
}

function countTilePacks(bbox: BoundingBox): number {
  return ZOOM_BANDS.map(({ zoom }) => getTileRange(bbox, zoom)).reduce(
    (count, { columnCount, rowCount }) => count + columnCount * rowCount,
    0,
  );
}

export function listTilePacks(bbox: BoundingBox): TilePack[] {
  return ZOOM_BANDS.flatMap(({ zoom, estimatedBytes }) => {
    const { minX, minY, columnCount, rowCount } = getTileRange(bbox, zoom);
    return Array.from({ length: columnCount * rowCount }, (_, index) => ({
      key: `${zoom}/${minX + (index % columnCount)}/${minY + Math.floor(index / columnCount)}`,
      estimatedBytes,
    }));
  });
}

function collectTilePackKeys(boxes: readonly BoundingBox[]): Set<string> {
  return new Set(boxes.flatMap(listTilePacks).map(({ key }) => key));
}

function sumEstimatedBytes(tilePacks: readonly TilePack[]): number {
  return tilePacks.reduce((total, { estimatedBytes }) => total + estimatedBytes, 0);
}

export function exceedsTilePackLimit(bbox: BoundingBox, storedBoxes: readonly BoundingBox[]): boolean {
  // Counting first refuses a box of a continent without listing its millions of tile packs.
  if (countTilePacks(bbox) > MAX_TILE_PACK_COUNT) return true;
  return collectTilePackKeys([bbox, ...storedBoxes]).size > MAX_TILE_PACK_COUNT;
}

/** The base map that a download of `bbox` adds to what the packs of `storedBoxes` hold. */
export function estimateBaseMapBytes(bbox: BoundingBox, storedBoxes: readonly BoundingBox[]): number {
  const storedKeys = collectTilePackKeys(storedBoxes);
  return sumEstimatedBytes(listTilePacks(bbox).filter(({ key }) => !storedKeys.has(key)));
}

/**
 * The storage that `packs` use together. Mapbox counts a shared tile pack in the size of every pack that
 * uses it, so each pack's base map bytes are apportioned to its tile packs, which are then counted once.
 */
export function getStoredBytes(packs: readonly OfflinePack[]): number {
  const bytesByTilePack = new Map<string, number>();
  let totalChartBytes = 0;

  for (const pack of packs) {
    const chartBytes = Math.min(pack.bytes, pack.chartBytes);
    totalChartBytes += chartBytes;
    const tilePacks = listTilePacks(pack.bbox);
    const scale = (pack.bytes - chartBytes) / sumEstimatedBytes(tilePacks);
    for (const { key, estimatedBytes } of tilePacks) {
      bytesByTilePack.set(key, Math.max(bytesByTilePack.get(key) ?? 0, estimatedBytes * scale));
    }
  }
  return Math.round([...bytesByTilePack.values()].reduce((total, bytes) => total + bytes, totalChartBytes));
}
