import { CHART_MAX_ZOOM, CHART_MIN_ZOOM } from "@/api/chartSchemas";
import type { BoundingBox } from "@/geo/boundingBox";
import { projectCoordinate } from "@/geo/mercator";

export const TILE_SIZE_PX = 512;

/** XYZ scheme: y counts from the north. */
export interface TileAddress {
  z: number;
  x: number;
  y: number;
}

/** Every tile of the chart's zoom range that touches `bounds`. */
export function listChartTiles([minLon, minLat, maxLon, maxLat]: BoundingBox): TileAddress[] {
  const northWest = projectCoordinate({ lat: maxLat, lon: minLon });
  const southEast = projectCoordinate({ lat: minLat, lon: maxLon });
  const tiles: TileAddress[] = [];
  for (let z = CHART_MIN_ZOOM; z <= CHART_MAX_ZOOM; z++) {
    const tileCount = 2 ** z;
    for (let x = Math.floor(northWest.x * tileCount); x < southEast.x * tileCount; x++) {
      for (let y = Math.floor(northWest.y * tileCount); y < southEast.y * tileCount; y++) {
        tiles.push({ z, x, y });
      }
    }
  }
  return tiles;
}
