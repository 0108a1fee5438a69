import { useLocalSearchParams } from "expo-router";
import { type ReactElement, useState } from "react";
import { ScrollView, StyleSheet, useWindowDimensions } from "react-native";

import { useUndoableDeletion } from "@/ui/hooks/useUndoableDeletion";
import { closeSheet } from "@/ui/sheetNavigation";
import { SCREEN_MARGIN } from "@/ui/theme";
import { formatTimeOfDay, formatWeekdayDate } from "@/units/time";

import { usePhotos } from "../hooks/usePhotos";
import { usePhotoService } from "../hooks/usePhotoService";
import type { PhotoOwnerKind } from "../photo";
import { PHOTO_SCREEN_COLORS, PhotoScreen, PhotoScreenButton } from "./PhotoScreen";
import { PhotoThumbnail } from "./PhotoThumbnail";
import { ZoomablePhoto } from "./ZoomablePhoto";

export function PhotoViewerScreen(): ReactElement {
  const parameters = useLocalSearchParams<{ kind: PhotoOwnerKind; id: string; index: string }>();
  const { getPhotoUri, deletion } = usePhotoService();
  const photos = usePhotos(parameters).data ?? [];
  const deletePhotos = useUndoableDeletion(deletion, "photo");
  const windowSize = useWindowDimensions();
  const [requestedIndex, setRequestedIndex] = useState(Number(parameters.index));
  const index = Math.max(0, Math.min(requestedIndex, photos.length - 1));
  const photo = photos[index];
  const title = photo ? `Photo ${index + 1} of ${photos.length}` : "Photos";

  function removePhoto(photoId: string): void {
    if (photos.length === 1) closeSheet();
    void deletePhotos([photoId]);
  }

  const thumbnails = (
    <ScrollView horizontal style={styles.strip} contentContainerStyle={styles.thumbnails}>
      {photos.map((stripPhoto, stripIndex) => (
        <PhotoThumbnail
          key={stripPhoto.id}
          photo={stripPhoto}
          index={stripIndex}
          style={[styles.thumbnail, stripIndex === index && styles.currentThumbnail]}
          onPress={() => setRequestedIndex(stripIndex)}
        />
      ))}
    </ScrollView>
  );

  return (
    <PhotoScreen
      title={title}
      subtitle={photo && `${formatWeekdayDate(photo.takenAt)} · ${formatTimeOfDay(photo.takenAt)}`}
      action={
        photo && (
          <PhotoScreenButton
            icon="trash-can-outline"
            label="Remove photo"
            onPress={() => removePhoto(photo.id)}
          />
        )
      }
      footer={photos.length > 1 && thumbnails}
    >
      {photo && (
        <ZoomablePhoto
          key={photo.id}
          uri={getPhotoUri(photo)}
          label={title}
          size={windowSize}
          onSwipe={(step) => setRequestedIndex(index + step)}
        />
      )}
    </PhotoScreen>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0 },
  thumbnails: { flexGrow: 1, justifyContent: "center", gap: 8, padding: SCREEN_MARGIN },
  thumbnail: { width: 56, height: 56 },
  currentThumbnail: { borderWidth: 3, borderColor: PHOTO_SCREEN_COLORS.accent },
});
