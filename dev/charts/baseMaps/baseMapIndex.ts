import type { BoundingBox } from "@/geo/boundingBox";
import { unprojectPoint } from "@/geo/mercator";

import { listAreas } from "../../../charts/render/chartLayers";
import type { TileAddress } from "../../../charts/render/tileGrid";
import { createTileIndex, type TileFeature } from "../../../charts/render/tileIndex";
import type { ChartSources } from "../../../charts/sources/readSources";
import { loadBoundaries } from "./boundaries";
import { listTerrain } from "./sampleTerrain";

/** In drawing order. */
export const BASE_LAYERS = [
  "wood",
  "elevationContour",
  "county",
  "road",
  "highway",
  "sea",
  "lake",
  "marsh",
] as const;

export type BaseLayer = (typeof BASE_LAYERS)[number];
export type BaseTile = Record<BaseLayer, TileFeature<BaseLayer>[]>;

const TOLERANCE_PX = 0.3;

function getTileBox({ z, x, y }: TileAddress): BoundingBox {
  const northWest = unprojectPoint({ x: x / 2 ** z, y: y / 2 ** z });
  const southEast = unprojectPoint({ x: (x + 1) / 2 ** z, y: (y + 1) / 2 ** z });
  return [northWest.lon, southEast.lat, southEast.lon, northWest.lat];
}

/** Returns a function that gives a tile's features by layer. All three base maps draw from it. */
export function createBaseMapIndex({ waterbodies, marshes }: ChartSources): (tile: TileAddress) => BaseTile {
  const { sea, countyLines } = loadBoundaries();
  const listFixedFeatures = createTileIndex<BaseLayer>(
    [
      { layer: "county", geometry: countyLines },
      { layer: "sea", geometry: sea },
      ...listAreas(
        "lake",
        waterbodies.flatMap(({ shoreline }) => shoreline),
      ),
      ...listAreas("marsh", marshes),
    ],
    TOLERANCE_PX,
  );

  return (tile) => {
    const terrain = listTerrain(getTileBox(tile), tile.z, waterbodies);
    const features = [...createTileIndex<BaseLayer>(terrain, TOLERANCE_PX)(tile), ...listFixedFeatures(tile)];
    const layers = BASE_LAYERS.map((layer) => [layer, features.filter(({ tags }) => tags.layer === layer)]);
    return Object.fromEntries(layers) as BaseTile;
  };
}
