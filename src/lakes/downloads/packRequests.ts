import { CHART_MAX_ZOOM, CHART_MIN_ZOOM, getTilesetId } from "@/api/chartSchemas";
import { type BoundingBox, getBoxCenter } from "@/geo/boundingBox";
import { getDistanceToBoxM } from "@/geo/boxDistance";

import type { Lake } from "../catalog/lakeCatalog";
import type { PackRequest } from "./offlinePack";

const PACK_ZOOM_RANGE = { minZoom: CHART_MIN_ZOOM, maxZoom: CHART_MAX_ZOOM };
const MAX_LANDMARK_DISTANCE_M = 25_000;

/** A lake's pack has the lake's id. */
export function createLakeRequest(lake: Lake, mapboxAccount: string): PackRequest {
  return {
    ...PACK_ZOOM_RANGE,
    id: lake.id,
    kind: "lake",
    lakeId: lake.id,
    name: lake.name,
    bbox: lake.chartBounds,
    tilesetId: getTilesetId(mapboxAccount, lake.id),
    chartBytes: lake.sizeBytes,
  };
}

/** "Near Lake Weir", or the coordinates of the centre where no charted lake is near. */
export function getRegionName(bbox: BoundingBox, lakes: readonly Lake[]): string {
  const center = getBoxCenter(bbox);
  const [nearest] = lakes
    .map((lake) => ({ lake, distanceM: getDistanceToBoxM(center, lake.bbox) }))
    .sort((a, b) => a.distanceM - b.distanceM);
  if (nearest && nearest.distanceM <= MAX_LANDMARK_DISTANCE_M) return `Near ${nearest.lake.name}`;
  return `Region at ${center.lat.toFixed(2)}, ${center.lon.toFixed(2)}`;
}

export function createRegionRequest(id: string, bbox: BoundingBox, name: string): PackRequest {
  return { ...PACK_ZOOM_RANGE, id, kind: "topo", lakeId: null, name, bbox, tilesetId: null, chartBytes: 0 };
}
