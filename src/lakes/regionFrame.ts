import { type BoundingBox, getBoundingBox } from "@/geo/boundingBox";
import { type Camera, type ScreenPoint, type Size, unprojectFromScreen } from "@/map/camera";

/** Wide enough that two corner handles never overlap. */
const MIN_FRAME_SIZE = 72;

/** A rectangle on the screen. It stays there while the map moves under it. */
export interface Frame {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export interface Corner {
  name: string;
  xEdge: "left" | "right";
  yEdge: "top" | "bottom";
}

export const CORNERS: readonly Corner[] = [
  { name: "Top left corner", xEdge: "left", yEdge: "top" },
  { name: "Top right corner", xEdge: "right", yEdge: "top" },
  { name: "Bottom right corner", xEdge: "right", yEdge: "bottom" },
  { name: "Bottom left corner", xEdge: "left", yEdge: "bottom" },
];

export function getCornerPoint(frame: Frame, { xEdge, yEdge }: Corner): ScreenPoint {
  return { x: frame[xEdge], y: frame[yEdge] };
}

/** Moves a corner to `point`, within `limits` and without passing the opposite corner. */
export function moveCorner(
  frame: Frame,
  { xEdge, yEdge }: Corner,
  { x, y }: ScreenPoint,
  limits: Frame,
): Frame {
  const edges: Frame = {
    left: Math.min(Math.max(x, limits.left), frame.right - MIN_FRAME_SIZE),
    right: Math.max(Math.min(x, limits.right), frame.left + MIN_FRAME_SIZE),
    top: Math.min(Math.max(y, limits.top), frame.bottom - MIN_FRAME_SIZE),
    bottom: Math.max(Math.min(y, limits.bottom), frame.top + MIN_FRAME_SIZE),
  };
  return { ...frame, [xEdge]: edges[xEdge], [yEdge]: edges[yEdge] };
}

/** The smallest box that contains the frame, also on a rotated map. It ends at the antimeridian. */
export function getFrameBounds(frame: Frame, camera: Camera, size: Size): BoundingBox {
  const corners = CORNERS.map((corner) => unprojectFromScreen(getCornerPoint(frame, corner), camera, size));
  const [west, south, east, north] = getBoundingBox(corners)!;
  return [Math.max(-180, west), south, Math.min(180, east), north];
}
