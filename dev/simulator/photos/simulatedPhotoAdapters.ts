import type { CameraPermission, PhotoCapture } from "@/photos/photoCapture";
import type { PhotoAdapters } from "@/photos/photoService";
import { createObservableValue, type WritableValue } from "@/system/observableValue";

import { createMemoryFileStore, type MemoryFileStore } from "./memoryFileStore";

export interface SimulatedPhotoCapture extends PhotoCapture {
  cameraPermission: WritableValue<CameraPermission>;
}

export interface SimulatedPhotoAdapters extends PhotoAdapters {
  fileStore: MemoryFileStore;
  photoCapture: SimulatedPhotoCapture;
}

/** A phone whose camera shows nothing and whose photo picker is always cancelled. */
export function createSimulatedPhotoCapture(): SimulatedPhotoCapture {
  const cameraPermission = createObservableValue<CameraPermission>("askable");

  return {
    cameraPermission,
    Viewfinder: () => null,
    getCameraPermission: async () => cameraPermission.get(),
    async requestCameraPermission() {
      if (cameraPermission.get() === "askable") cameraPermission.set("granted");
      return cameraPermission.get();
    },
    pickPhotos: async () => [],
  };
}

export function createSimulatedPhotoAdapters(): SimulatedPhotoAdapters {
  return { fileStore: createMemoryFileStore(), photoCapture: createSimulatedPhotoCapture() };
}
