import { useEffect, useState } from "react";

import { useObservableValue, useSystem } from "@/ui/hooks/useSystem";

import type { CameraPermission } from "../photoCapture";
import { usePhotoService } from "./usePhotoService";

/** The permission is null until it is read. It is read again when the angler returns from the system's settings. */
export function useCameraPermission(): [permission: CameraPermission | null, requestPermission: () => void] {
  const { capture } = usePhotoService();
  const { isAppActive, logError } = useSystem();
  const isActive = useObservableValue(isAppActive);
  const [permission, setPermission] = useState<CameraPermission | null>(null);

  useEffect(() => {
    if (!isActive) return;
    capture.getCameraPermission().then(setPermission, (error) => {
      logError("getCameraPermission", error);
      setPermission("askable");
    });
  }, [capture, isActive, logError]);

  function requestPermission(): void {
    capture
      .requestCameraPermission()
      .then(setPermission, (error) => logError("requestCameraPermission", error));
  }

  return [permission, requestPermission];
}
