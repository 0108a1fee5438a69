import type { ComponentType, Ref } from "react";

/** An image in a temporary file, in a format that other tools read. */
export interface CapturedPhoto {
  /** The file's URI. */
  content: string;
  extension: string;
  takenAt?: number;
}

/** "blocked" means that the system no longer asks, so only its settings can grant the permission. */
export type CameraPermission = "granted" | "askable" | "blocked";

export interface ViewfinderHandle {
  takePhoto(): Promise<CapturedPhoto>;
}

export interface ViewfinderProps {
  ref: Ref<ViewfinderHandle>;
  facing: "back" | "front";
  isFlashOn: boolean;
  onReady(): void;
  onError(error: unknown): void;
}

export interface PhotoCapture {
  /** The camera's live picture, which fills its parent. */
  Viewfinder: ComponentType<ViewfinderProps>;
  getCameraPermission(): Promise<CameraPermission>;
  requestCameraPermission(): Promise<CameraPermission>;
  /** Opens the system's photo picker, which needs no permission. Resolves to an empty array if cancelled. */
  pickPhotos(): Promise<CapturedPhoto[]>;
}
