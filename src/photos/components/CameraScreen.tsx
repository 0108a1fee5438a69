import { useLocalSearchParams } from "expo-router";
import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/ui/Button";
import { useFailureToast } from "@/ui/hooks/useFailureToast";
import { useSystem } from "@/ui/hooks/useSystem";
import { closeSheet } from "@/ui/sheetNavigation";
import { LoadingState, StateMessage, type StateMessageProps } from "@/ui/StateMessage";

import { useCameraPermission } from "../hooks/useCameraPermission";
import type { PhotoOwnerKind } from "../photo";
import { CameraControls } from "./CameraControls";

function CameraMessage(props: StateMessageProps): ReactElement {
  return (
    <View style={styles.centered}>
      <StateMessage {...props} />
      <Button label="Not now" tone="plain" onPress={closeSheet} />
    </View>
  );
}

export function CameraScreen(): ReactElement {
  const owner = useLocalSearchParams<{ kind: PhotoOwnerKind; id: string }>();
  const { systemSettings, logError } = useSystem();
  const reportFailure = useFailureToast();
  const [permission, requestPermission] = useCameraPermission();
  const [hasFailed, setHasFailed] = useState(false);

  function handleCameraError(error: unknown): void {
    logError("Viewfinder", error);
    setHasFailed(true);
  }

  switch (permission) {
    case null:
      return (
        <View style={styles.centered}>
          <LoadingState />
        </View>
      );
    case "askable":
      return (
        <CameraMessage
          icon="camera-outline"
          title="Photograph your catch"
          message="Limpkin needs the camera for this. Your photos stay on this phone until you share them."
          action={{ label: "Continue", tone: "primary", onPress: requestPermission }}
        />
      );
    case "blocked":
      return (
        <CameraMessage
          icon="camera-off-outline"
          tone="warning"
          title="The camera is turned off for Limpkin"
          message="Allow it in Settings, or add a photo from your gallery instead."
          action={{
            label: "Open Settings",
            tone: "primary",
            onPress: () => void reportFailure(systemSettings.openAppSettings(), "Couldn't open Settings."),
          }}
        />
      );
    case "granted":
      if (!hasFailed) return <CameraControls owner={owner} onCameraError={handleCameraError} />;
      return (
        <CameraMessage
          icon="camera-off-outline"
          tone="warning"
          title="Couldn't start the camera"
          message="Another app may be using it."
          action={{ label: "Try again", tone: "primary", onPress: () => setHasFailed(false) }}
        />
      );
  }
}

const styles = StyleSheet.create({ centered: { flex: 1, alignItems: "center", justifyContent: "center" } });
