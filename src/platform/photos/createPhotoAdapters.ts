import { Camera, type PermissionResponse } from "expo-camera";
import {
  type ImagePickerAsset,
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from "expo-image-picker";

import type { CameraPermission, CapturedPhoto } from "@/photos/photoCapture";
import type { PhotoAdapters } from "@/photos/photoService";

import { createExpoFileStore } from "./expoFileStore";
import { ExpoViewfinder } from "./ExpoViewfinder";
import { PHOTO_QUALITY } from "./photoQuality";

function toCameraPermission({ granted, canAskAgain }: PermissionResponse): CameraPermission {
  if (granted) return "granted";
  return canAskAgain ? "askable" : "blocked";
}

/** EXIF writes local time as "2027:01:09 06:42:00". */
function parseExifTime(text: unknown): number | undefined {
  const time = Date.parse(String(text).replace(/^(\d{4}):(\d\d):(\d\d) /, "$1-$2-$3T"));
  return Number.isNaN(time) ? undefined : time;
}

function toCapturedPhoto({ uri, exif }: ImagePickerAsset): CapturedPhoto {
  // On Android `mimeType` and `fileName` describe the original, so only the URI names the converted format.
  const extension = uri.slice(uri.lastIndexOf(".") + 1).toLowerCase();
  return {
    content: uri,
    extension: extension === "jpeg" ? "jpg" : extension,
    takenAt: parseExifTime(exif?.DateTimeOriginal),
  };
}

export function createPhotoAdapters(): PhotoAdapters {
  return {
    fileStore: createExpoFileStore(),
    photoCapture: {
      Viewfinder: ExpoViewfinder,
      getCameraPermission: async () => toCameraPermission(await Camera.getCameraPermissionsAsync()),
      requestCameraPermission: async () => toCameraPermission(await Camera.requestCameraPermissionsAsync()),
      async pickPhotos() {
        const { assets } = await launchImageLibraryAsync({
          mediaTypes: "images",
          allowsMultipleSelection: true,
          exif: true,
          quality: PHOTO_QUALITY,
          // Makes iOS hand over JPEG instead of HEIC, which Google Earth and most plotters cannot read.
          preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
        });
        return (assets ?? []).map(toCapturedPhoto);
      },
    },
  };
}
