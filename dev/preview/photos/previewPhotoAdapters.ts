import type { CapturedPhoto } from "@/photos/photoCapture";
import type { PhotoAdapters } from "@/photos/photoService";

import {
  createSimulatedPhotoCapture,
  type SimulatedPhotoCapture,
} from "../../simulator/photos/simulatedPhotoAdapters";
import { persistValue } from "../persistValue";
import { openBrowserFileStore } from "./browserFileStore";
import { PreviewViewfinder } from "./PreviewViewfinder";

export interface PreviewPhotoAdapters extends PhotoAdapters {
  photoCapture: SimulatedPhotoCapture;
}

function toCapturedPhoto(file: File): CapturedPhoto {
  return { content: URL.createObjectURL(file), extension: file.type === "image/png" ? "png" : "jpg" };
}

/** The browser's file chooser stands in for the gallery. */
function pickPhotos(): Promise<CapturedPhoto[]> {
  const input = Object.assign(document.createElement("input"), {
    type: "file",
    accept: "image/jpeg,image/png",
    multiple: true,
  });
  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => resolve(Array.from(input.files ?? [], toCapturedPhoto));
    input.click();
  });
}

export async function createPreviewPhotoAdapters(): Promise<PreviewPhotoAdapters> {
  const photoCapture = createSimulatedPhotoCapture();
  persistValue("cameraPermission", photoCapture.cameraPermission);
  return {
    fileStore: await openBrowserFileStore(),
    photoCapture: { ...photoCapture, Viewfinder: PreviewViewfinder, pickPhotos },
  };
}
