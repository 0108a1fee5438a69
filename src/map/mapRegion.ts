import { type BoundingBox, containsBox } from "@/geo/boundingBox";

import { type Camera, getVisibleBounds, type Size } from "./camera";

/** The area for which layers load data. It is larger than the view, so that it changes rarely. */
export interface MapRegion {
  bounds: BoundingBox;
  /** The view's zoom, rounded down. */
  zoomLevel: number;
}

/** Returns `previousRegion` itself for as long as it covers the view. */
export function getMapRegion(previousRegion: MapRegion | null, camera: Camera, size: Size): MapRegion {
  const zoomLevel = Math.floor(camera.zoom);
  if (
    previousRegion?.zoomLevel === zoomLevel &&
    containsBox(previousRegion.bounds, getVisibleBounds(camera, size))
  ) {
    return previousRegion;
  }
  return { zoomLevel, bounds: getVisibleBounds({ ...camera, zoom: camera.zoom - 1 }, size) };
}
