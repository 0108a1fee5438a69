import { useNavigation } from "expo-router";
import { type ReactElement, useCallback, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";

import { usePosition } from "@/location/hooks/useLocation";
import { useFailureToast } from "@/ui/hooks/useFailureToast";
import { closeSheet } from "@/ui/sheetNavigation";
import { RADII } from "@/ui/theme";
import { Touchable } from "@/ui/Touchable";

import { usePhotoService } from "../hooks/usePhotoService";
import type { PhotoOwner } from "../photo";
import type { ViewfinderHandle } from "../photoCapture";
import { PHOTO_SCREEN_COLORS, PhotoScreen, PhotoScreenButton } from "./PhotoScreen";

interface CameraControlsProps {
  owner: PhotoOwner;
  onCameraError: (error: unknown) => void;
}

export function CameraControls({ owner, onCameraError }: CameraControlsProps): ReactElement {
  const { capture, addPhoto } = usePhotoService();
  const { getCurrentFix } = usePosition();
  const reportFailure = useFailureToast();
  const navigation = useNavigation();
  const viewfinder = useRef<ViewfinderHandle>(null);
  const [isReady, setIsReady] = useState(false);
  const [isSaving, setIsSaving] = useState(false);
  const [isFrontFacing, setIsFrontFacing] = useState(false);
  const [isFlashOn, setIsFlashOn] = useState(false);
  const markReady = useCallback(() => setIsReady(true), []);

  async function takePhoto(): Promise<void> {
    if (!viewfinder.current) return;
    setIsSaving(true);
    const saving = viewfinder.current
      .takePhoto()
      .then((photo) => addPhoto(owner, { ...photo, position: getCurrentFix() }));
    const isSaved = await reportFailure(
      saving,
      "Couldn't save the photo. Check that your phone has free space.",
    );
    // The angler may have closed the camera meanwhile, and closing again would close the sheet under it.
    if (isSaved && navigation.isFocused()) closeSheet();
    else setIsSaving(false);
  }

  const footer = (
    <View style={styles.controls}>
      <PhotoScreenButton
        icon={isFlashOn ? "flash" : "flash-off"}
        label={isFlashOn ? "Turn flash off" : "Turn flash on"}
        onPress={() => setIsFlashOn(!isFlashOn)}
      />
      <Touchable
        aria-label="Take photo"
        disabled={!isReady || isSaving}
        onPress={takePhoto}
        style={styles.shutterRing}
      >
        <View style={styles.shutter} />
      </Touchable>
      <PhotoScreenButton
        icon="camera-flip-outline"
        label="Switch camera"
        onPress={() => setIsFrontFacing(!isFrontFacing)}
      />
    </View>
  );

  return (
    <PhotoScreen title="Add a photo" footer={footer}>
      <capture.Viewfinder
        ref={viewfinder}
        facing={isFrontFacing ? "front" : "back"}
        isFlashOn={isFlashOn}
        onReady={markReady}
        onError={onCameraError}
      />
    </PhotoScreen>
  );
}

const styles = StyleSheet.create({
  controls: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-evenly",
    paddingVertical: 24,
  },
  shutterRing: {
    padding: 4,
    borderWidth: 4,
    borderRadius: RADII.pill,
    borderColor: PHOTO_SCREEN_COLORS.text,
  },
  shutter: { width: 62, height: 62, borderRadius: RADII.pill, backgroundColor: PHOTO_SCREEN_COLORS.text },
});
