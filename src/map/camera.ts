import { type BoundingBox, getBoundingBox } from "@/geo/boundingBox";
import type { Coordinate } from "@/geo/coordinate";
import { EARTH_RADIUS_M, RADIANS_PER_DEGREE } from "@/geo/distance";
import { projectCoordinate, unprojectPoint } from "@/geo/mercator";

export const MIN_ZOOM = 4;
export const MAX_ZOOM = 19;
/** The expanded view's outer map: 8 times the width, 64 times the area. */
export const OVERVIEW_ZOOM_OFFSET = -3;
const WORLD_SIZE_AT_ZOOM_0 = 512;

export interface Camera {
  center: Coordinate;
  zoom: number;
  bearingDeg: number;
}

export interface Size {
  width: number;
  height: number;
}

/** Density-independent pixels from the top left corner of the map. */
export interface ScreenPoint {
  x: number;
  y: number;
}

/** The heights that controls and sheets cover. */
export interface Insets {
  top: number;
  bottom: number;
}

function getWorldSize(zoom: number): number {
  return WORLD_SIZE_AT_ZOOM_0 * 2 ** zoom;
}

function rotatePoint({ x, y }: ScreenPoint, angleDeg: number): ScreenPoint {
  const sine = Math.sin(angleDeg * RADIANS_PER_DEGREE);
  const cosine = Math.cos(angleDeg * RADIANS_PER_DEGREE);
  return { x: x * cosine - y * sine, y: x * sine + y * cosine };
}

export function clampZoom(zoom: number): number {
  return Math.max(MIN_ZOOM, Math.min(MAX_ZOOM, zoom));
}

export function getMetersPerPixel({ center, zoom }: Camera): number {
  return (2 * Math.PI * EARTH_RADIUS_M * Math.cos(center.lat * RADIANS_PER_DEGREE)) / getWorldSize(zoom);
}

export function projectToScreen(coordinate: Coordinate, camera: Camera, size: Size): ScreenPoint {
  const point = projectCoordinate(coordinate);
  const center = projectCoordinate(camera.center);
  const worldSize = getWorldSize(camera.zoom);
  const offset = rotatePoint(
    { x: (point.x - center.x) * worldSize, y: (point.y - center.y) * worldSize },
    -camera.bearingDeg,
  );
  return { x: size.width / 2 + offset.x, y: size.height / 2 + offset.y };
}

export function unprojectFromScreen({ x, y }: ScreenPoint, camera: Camera, size: Size): Coordinate {
  const center = projectCoordinate(camera.center);
  const worldSize = getWorldSize(camera.zoom);
  const offset = rotatePoint({ x: x - size.width / 2, y: y - size.height / 2 }, camera.bearingDeg);
  return unprojectPoint({ x: center.x + offset.x / worldSize, y: center.y + offset.y / worldSize });
}

export function getVisibleBounds(camera: Camera, size: Size): BoundingBox {
  const corners = [0, size.width].flatMap((x) => [0, size.height].map((y) => ({ x, y })));
  return getBoundingBox(corners.map((corner) => unprojectFromScreen(corner, camera, size))) ?? [0, 0, 0, 0];
}

/** Shifts `camera` so that its centre appears midway between the insets. */
export function centerBetweenInsets(camera: Camera, { top, bottom }: Insets): Camera {
  const center = unprojectFromScreen({ x: 0, y: (bottom - top) / 2 }, camera, { width: 0, height: 0 });
  return { ...camera, center };
}

/** The north-up camera at which `box` fills `size`, up to `maxZoom`. */
export function getCameraForBounds(box: BoundingBox, size: Size, maxZoom: number): Camera {
  const northWest = projectCoordinate({ lon: box[0], lat: box[3] });
  const southEast = projectCoordinate({ lon: box[2], lat: box[1] });
  const worldSize = Math.min(
    size.width / (southEast.x - northWest.x),
    size.height / (southEast.y - northWest.y),
  );
  return {
    center: unprojectPoint({ x: (northWest.x + southEast.x) / 2, y: (northWest.y + southEast.y) / 2 }),
    zoom: clampZoom(Math.min(maxZoom, Math.log2(worldSize / WORLD_SIZE_AT_ZOOM_0))),
    bearingDeg: 0,
  };
}
