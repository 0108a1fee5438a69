import { PNG } from "pngjs";

import { type LonLat, toCoordinate } from "@/geo/coordinate";
import { projectCoordinate } from "@/geo/mercator";

import { TILE_SIZE_PX, type TileAddress } from "../../../charts/render/tileGrid";

export const TRANSPARENT = "transparent";

export function locatePixel(position: LonLat, z: number): { tile: TileAddress; column: number; row: number } {
  const point = projectCoordinate(toCoordinate(position));
  const [x, y] = [point.x * 2 ** z, point.y * 2 ** z];
  return {
    tile: { z, x: Math.floor(x), y: Math.floor(y) },
    column: Math.floor((x % 1) * TILE_SIZE_PX),
    row: Math.floor((y % 1) * TILE_SIZE_PX),
  };
}

/** Every pixel as "#RRGGBB" if opaque, TRANSPARENT, or "#RRGGBBAA". */
export function decodeRows(image: Uint8Array): string[][] {
  const { data, width, height } = PNG.sync.read(Buffer.from(image));
  return Array.from({ length: height }, (_, row) =>
    Array.from({ length: width }, (_, column) => {
      const offset = (row * width + column) * 4;
      const alpha = data[offset + 3];
      const hex = data.toString("hex", offset, offset + (alpha === 255 ? 3 : 4));
      return alpha === 0 ? TRANSPARENT : `#${hex.toUpperCase()}`;
    }),
  );
}

export async function getColorAt(
  loadTile: (tile: TileAddress) => Promise<Uint8Array>,
  position: LonLat,
  z: number,
): Promise<string | undefined> {
  const { tile, column, row } = locatePixel(position, z);
  return decodeRows(await loadTile(tile))[row]?.[column];
}
