import { type Camera, OVERVIEW_ZOOM_OFFSET } from "./camera";
import type { MapViewHandle } from "./mapRenderer";

/** "detail" is the only map, or the inner map of the expanded view. "overview" is the outer one. */
export type MapViewRole = "detail" | "overview";

export const ZOOM_OFFSETS: Record<MapViewRole, number> = { detail: 0, overview: OVERVIEW_ZOOM_OFFSET };

export function toViewCamera(camera: Camera, role: MapViewRole): Camera {
  return { ...camera, zoom: camera.zoom + ZOOM_OFFSETS[role] };
}

export interface CameraLink {
  /** Pass null when the view unmounts. */
  attachView(role: MapViewRole, view: MapViewHandle | null): void;
  setPrimaryView(role: MapViewRole): void;
  reportCamera(role: MapViewRole, viewCamera: Camera, isGesture: boolean): void;
  setCamera(camera: Camera, durationMs: number): void;
}

/**
 * Keeps the two maps of the expanded view aligned. Only the primary view, the one touched last, is listened
 * to, so the secondary view's echo of a change cannot feed back.
 */
export function createCameraLink(onChange: (camera: Camera, isGesture: boolean) => void): CameraLink {
  const views: Record<MapViewRole, MapViewHandle | null> = { detail: null, overview: null };
  let primaryRole: MapViewRole = "detail";

  return {
    attachView(role, view) {
      views[role] = view;
      if (view === null) primaryRole = "detail";
    },
    setPrimaryView(role) {
      primaryRole = role;
    },
    reportCamera(role, viewCamera, isGesture) {
      if (isGesture) primaryRole = role;
      if (role !== primaryRole) return;
      const camera = { ...viewCamera, zoom: viewCamera.zoom - ZOOM_OFFSETS[role] };
      const secondaryRole = role === "detail" ? "overview" : "detail";
      views[secondaryRole]?.setCamera(toViewCamera(camera, secondaryRole), 0);
      onChange(camera, isGesture);
    },
    setCamera(camera, durationMs) {
      const view = views[primaryRole];
      if (view) view.setCamera(toViewCamera(camera, primaryRole), durationMs);
      else onChange(camera, false);
    },
  };
}
