import { createCanvas, PngFilter } from "@napi-rs/canvas";

import type { LakeChart } from "@/api/chartSchemas";
import { intersectsBox } from "@/geo/boundingBox";

import type { Waterbody } from "../sources/readSources";
import { type ChartLayer, listChartGeometries } from "./chartLayers";
import { type ChartScale, getChartScale } from "./chartScales";
import { createLabelLayout, isLabelOnTile, type LakeLabel, paintLabel } from "./lakeLabel";
import { paintFeature } from "./paintFeature";
import { TILE_SIZE_PX, type TileAddress } from "./tileGrid";
import { createTileIndex, type TileFeature, type TileIndex } from "./tileIndex";

/** A ring that covers the whole tile is clipped to a square, with a few more vertices along its sides. */
const MAX_UNIFORM_VERTEX_COUNT = 12;

/** Returns a PNG that is transparent except for the lake and a fringe of land. */
export type TileRenderer = (tile: TileAddress) => Promise<Buffer>;

function paintTile(
  tile: TileAddress,
  features: readonly TileFeature<ChartLayer>[],
  label: LakeLabel | null,
): Promise<Buffer> {
  const canvas = createCanvas(TILE_SIZE_PX, TILE_SIZE_PX);
  const context = canvas.getContext("2d");
  for (const feature of features) paintFeature(context, feature, getChartScale(tile.z));
  if (label) paintLabel(context, label, tile);
  // Flat colours compress better, and twice as fast, without row filters.
  return canvas.encode("png", { filters: PngFilter.None });
}

export function createTileRenderer(chart: LakeChart, waterbodies: readonly Waterbody[]): TileRenderer {
  const neighbors = waterbodies
    .filter(({ lakeId, box }) => lakeId !== chart.id && intersectsBox(box, chart.chartBounds))
    .flatMap(({ shoreline }) => shoreline);
  const layOutLabel = createLabelLayout(chart);
  const indexes = new Map<ChartScale, TileIndex<ChartLayer>>();
  /** Most tiles of a large lake are empty or all water, so each such image is encoded once. */
  const uniformTiles = new Map<string, Promise<Buffer>>();

  function listFeatures(tile: TileAddress): TileFeature<ChartLayer>[] {
    const scale = getChartScale(tile.z);
    const index =
      indexes.get(scale) ?? createTileIndex(listChartGeometries(chart, neighbors, scale), scale.tolerancePx);
    indexes.set(scale, index);
    const features = index(tile);
    return features.every(({ tags }) => tags.layer === "neighbor") ? [] : features;
  }

  return (tile) => {
    const features = listFeatures(tile);
    const label = layOutLabel(tile.z);
    if (label && isLabelOnTile(label, tile)) return paintTile(tile, features, label);
    if (features.some(({ geometry }) => geometry.flat().length > MAX_UNIFORM_VERTEX_COUNT)) {
      return paintTile(tile, features, null);
    }
    const key = JSON.stringify([getChartScale(tile.z).name, features]);
    const image = uniformTiles.get(key) ?? paintTile(tile, features, null);
    uniformTiles.set(key, image);
    return image;
  };
}
