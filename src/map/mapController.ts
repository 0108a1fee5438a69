import { proxy, ref } from "valtio/vanilla";

import type { BoundingBox } from "@/geo/boundingBox";
import type { Coordinate } from "@/geo/coordinate";
import type { KeyValueStore } from "@/system/keyValueStore";
import type { SystemAdapters } from "@/system/systemAdapters";

import {
  type Camera,
  centerBetweenInsets,
  clampZoom,
  getCameraForBounds,
  type Insets,
  type Size,
} from "./camera";
import { type CameraLink, createCameraLink, type MapViewRole } from "./cameraLink";
import { loadView, saveView } from "./viewStorage";
import { createPressHandlers, type PressHandlers } from "./pressHandlers";

const FLORIDA_CAMERA: Camera = { center: { lat: 28.1, lon: -81.7 }, zoom: 6, bearingDeg: 0 };
const BOAT_ZOOM = 14;
const MIN_FOLLOW_ZOOM = 10;
const MAX_FIT_ZOOM = 16.5;
const FIT_PADDING = 32;
const MIN_FIT_HEIGHT = 80;
const MOVE_DURATION_MS = 500;
const STEP_DURATION_MS = 250;
const SAVE_DELAY_MS = 1000;
const NO_INSETS: Insets = { top: 0, bottom: 0 };

export interface MapState {
  /** Changes on every frame of a movement. In the expanded view, this is the inner map's camera. */
  camera: Camera;
  size: Size;
  isFollowing: boolean;
  /** The name of the tool whose panel replaces the map's controls. */
  activeTool: string | null;
}

export interface MapController {
  state: Readonly<MapState>;
  cameraLink: CameraLink;
  pressHandlers: PressHandlers;
  /** Android does not report a double tap as a gesture, so any touch hands the camera to that view. */
  handleTouch(role: MapViewRole): void;
  setSize(size: Size): void;
  setInsets(insets: Insets): void;
  /** Centres a point in the uncovered part of the map. Keeps the zoom unless one is given. */
  showCoordinate(coordinate: Coordinate, zoom?: number): void;
  /** Fits a box into the uncovered part of the map, north up. */
  showBounds(box: BoundingBox, maxZoom?: number): void;
  zoomBy(zoomDelta: number): void;
  resetBearing(): void;
  startFollowing(): void;
  /** Moves the camera to the boat while following. */
  updateBoatPosition(coordinate: Coordinate): void;
  setActiveTool(tool: string | null): void;
}

type Dependencies = Pick<SystemAdapters, "clock" | "logError"> & { keyValueStore: KeyValueStore };

export async function createMapController({
  keyValueStore,
  clock,
  logError,
}: Dependencies): Promise<MapController> {
  const savedView = await loadView(keyValueStore).catch((error) => logError("loadView", error));
  const state = proxy<MapState>({
    camera: ref(savedView?.camera ?? FLORIDA_CAMERA),
    size: ref({ width: 0, height: 0 }),
    isFollowing: savedView?.isFollowing ?? true,
    activeTool: null,
  });
  let insets = NO_INSETS;
  let shouldZoomToBoat = state.camera.zoom < MIN_FOLLOW_ZOOM;
  let boatCoordinate: Coordinate | null = null;
  let animation: { target: Camera; endsAt: number } | null = null;
  let isSaveScheduled = false;

  function scheduleSave(): void {
    if (isSaveScheduled) return;
    isSaveScheduled = true;
    clock.schedule(() => {
      isSaveScheduled = false;
      saveView(keyValueStore, state).catch((error) => logError("saveView", error));
    }, SAVE_DELAY_MS);
  }

  const cameraLink = createCameraLink((camera, isGesture) => {
    state.camera = ref(camera);
    if (isGesture) {
      state.isFollowing = false;
      animation = null;
    }
    scheduleSave();
  });

  // A command builds on the target of a running animation, so two quick taps on Zoom in add two levels.
  function getTargetCamera(): Camera {
    return animation && clock.now() <= animation.endsAt ? animation.target : state.camera;
  }

  function animateCamera(target: Camera, durationMs: number): void {
    animation = { target, endsAt: clock.now() + durationMs + MOVE_DURATION_MS };
    cameraLink.setCamera(target, durationMs);
  }

  function followBoat(): void {
    if (!state.isFollowing || !boatCoordinate) return;
    const camera = { ...getTargetCamera(), center: boatCoordinate };
    if (shouldZoomToBoat) camera.zoom = BOAT_ZOOM;
    shouldZoomToBoat = false;
    // The plain controls leave the middle of the screen free; only a panel or sheet displaces the boat.
    const { height } = state.size;
    const isCovered = insets.bottom > height / 4 && height - insets.top - insets.bottom > MIN_FIT_HEIGHT;
    animateCamera(centerBetweenInsets(camera, isCovered ? insets : NO_INSETS), MOVE_DURATION_MS);
  }

  function showCamera(camera: Camera): void {
    state.isFollowing = false;
    animateCamera(centerBetweenInsets(camera, insets), MOVE_DURATION_MS);
  }

  return {
    state,
    cameraLink,
    pressHandlers: createPressHandlers(() => state.activeTool !== null),
    handleTouch(role) {
      cameraLink.setPrimaryView(role);
      animation = null;
    },
    setSize(size) {
      state.size = ref(size);
    },
    setInsets(newInsets) {
      insets = newInsets;
    },
    showCoordinate(center, zoom = getTargetCamera().zoom) {
      showCamera({
        ...getTargetCamera(),
        center: { lat: center.lat, lon: center.lon },
        zoom: clampZoom(zoom),
      });
    },
    showBounds(box, maxZoom = MAX_FIT_ZOOM) {
      const width = Math.max(MIN_FIT_HEIGHT, state.size.width - 2 * FIT_PADDING);
      const height = Math.max(
        MIN_FIT_HEIGHT,
        state.size.height - insets.top - insets.bottom - 2 * FIT_PADDING,
      );
      showCamera(getCameraForBounds(box, { width, height }, maxZoom));
    },
    zoomBy(zoomDelta) {
      const camera = getTargetCamera();
      animateCamera({ ...camera, zoom: clampZoom(camera.zoom + zoomDelta) }, STEP_DURATION_MS);
    },
    resetBearing() {
      animateCamera({ ...getTargetCamera(), bearingDeg: 0 }, STEP_DURATION_MS);
    },
    startFollowing() {
      state.isFollowing = true;
      shouldZoomToBoat = getTargetCamera().zoom < MIN_FOLLOW_ZOOM;
      followBoat();
    },
    updateBoatPosition({ lat, lon }) {
      boatCoordinate = { lat, lon };
      followBoat();
    },
    setActiveTool(tool) {
      state.activeTool = tool;
    },
  };
}
