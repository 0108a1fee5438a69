import { CameraView } from "expo-camera";
import { type ReactElement, useImperativeHandle, useRef } from "react";
import { StyleSheet } from "react-native";

import type { ViewfinderProps } from "@/photos/photoCapture";

import { PHOTO_QUALITY } from "./photoQuality";

export function ExpoViewfinder({ ref, facing, isFlashOn, onReady, onError }: ViewfinderProps): ReactElement {
  const cameraRef = useRef<CameraView>(null);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      const picture = await cameraRef.current?.takePictureAsync({ quality: PHOTO_QUALITY });
      if (!picture) throw new Error("takePhoto was called while CameraView was not mounted");
      return { content: picture.uri, extension: "jpg" };
    },
  }));

  return (
    <CameraView
      ref={cameraRef}
      style={StyleSheet.absoluteFill}
      facing={facing}
      flash={isFlashOn ? "on" : "off"}
      responsiveOrientationWhenOrientationLocked
      onCameraReady={onReady}
      onMountError={onError}
    />
  );
}
