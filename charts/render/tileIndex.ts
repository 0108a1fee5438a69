import { Path2D } from "@napi-rs/canvas";
import type { Feature, Geometry } from "geojson";
import GeoJSONVT, { type LegacyFeature } from "geojson-vt";

import { TILE_SIZE_PX, type TileAddress } from "./tileGrid";

/** Coordinates within a tile run from 0 to this value. */
const TILE_EXTENT = 4096;
const UNITS_PER_PIXEL = TILE_EXTENT / TILE_SIZE_PX;
/** Wider than any stroke, so that the edges made by clipping are never seen and tiles join without seams. */
const BUFFER_PX = 24;
const MAX_INDEX_ZOOM = 20;

export interface LayeredGeometry<Layer extends string> {
  layer: Layer;
  geometry: Geometry;
  color?: string;
}

export type TileFeature<Layer extends string> = LegacyFeature & { tags: { layer: Layer; color?: string } };
export type TileIndex<Layer extends string> = (tile: TileAddress) => TileFeature<Layer>[];

/** Projects and simplifies `geometries` once, and returns a function that clips them to a tile, in order. */
export function createTileIndex<Layer extends string>(
  geometries: readonly LayeredGeometry<Layer>[],
  tolerancePx: number,
): TileIndex<Layer> {
  const features = geometries.map(({ geometry, ...properties }): Feature => ({
    type: "Feature",
    geometry,
    properties,
  }));
  const index = new GeoJSONVT(
    { type: "FeatureCollection", features },
    {
      extent: TILE_EXTENT,
      buffer: BUFFER_PX * UNITS_PER_PIXEL,
      tolerance: tolerancePx * UNITS_PER_PIXEL,
      maxZoom: MAX_INDEX_ZOOM,
    },
  );
  return ({ z, x, y }) => (index.getTile(z, x, y)?.features ?? []) as TileFeature<Layer>[];
}

/** The lines or rings of `feature`, in tile pixels. */
export function createPath(feature: LegacyFeature): Path2D {
  if (feature.type === 1) throw new TypeError("feature must be a line or a polygon, received a point");
  const path = new Path2D();
  for (const line of feature.geometry) {
    line.forEach(([x, y], index) => {
      if (index === 0) path.moveTo(x / UNITS_PER_PIXEL, y / UNITS_PER_PIXEL);
      else path.lineTo(x / UNITS_PER_PIXEL, y / UNITS_PER_PIXEL);
    });
  }
  return path;
}
