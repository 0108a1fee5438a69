import { type ReactElement, useState } from "react";
import { ActivityIndicator, View } from "react-native";

import { AppText } from "@/ui/AppText";
import { useFailureToast } from "@/ui/hooks/useFailureToast";
import { defineThemedStyles, useTheme } from "@/ui/hooks/useTheme";
import { Icon, type IconName } from "@/ui/Icon";
import { Notice } from "@/ui/Notice";
import { pushSheet } from "@/ui/sheetNavigation";
import { RADII } from "@/ui/theme";
import { TileGrid } from "@/ui/TileGrid";
import { Touchable } from "@/ui/Touchable";

import { usePhotos } from "../hooks/usePhotos";
import { usePhotoService } from "../hooks/usePhotoService";
import type { PhotoOwner } from "../photo";
import { PhotoThumbnail } from "./PhotoThumbnail";

interface SourceTileProps {
  icon: IconName;
  label: string;
  isBusy?: boolean;
  onPress: () => void;
}

function SourceTile({ icon, label, isBusy, onPress }: SourceTileProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      disabled={isBusy}
      onPress={() => onPress()}
      style={[styles.tile, styles.source]}
    >
      {isBusy ? <ActivityIndicator color={colors.accent} /> : <Icon name={icon} color="accent" />}
      <AppText variant="caption" color="accent">
        {label}
      </AppText>
    </Touchable>
  );
}

/** The photos of a marker or a track, and the two ways to add more. */
export function PhotoField({ owner }: { owner: PhotoOwner }): ReactElement {
  const styles = useStyles();
  const { capture, addPhoto } = usePhotoService();
  const photos = usePhotos(owner);
  const reportFailure = useFailureToast();
  const [isAdding, setIsAdding] = useState(false);

  async function addGalleryPhotos(): Promise<void> {
    for (const photo of await capture.pickPhotos()) await addPhoto(owner, photo);
  }

  async function openGallery(): Promise<void> {
    setIsAdding(true);
    await reportFailure(
      addGalleryPhotos(),
      "Couldn't add the photo. Check that it is on this phone and that there is free space.",
    );
    setIsAdding(false);
  }

  return (
    <View style={styles.field}>
      <AppText variant="caption">Photos</AppText>
      {photos.status === "failed" && (
        <Notice
          icon="image-off-outline"
          message="Couldn't load the photos."
          action={{ label: "Try again", onPress: photos.retry }}
        />
      )}
      <TileGrid columnCount={4}>
        {photos.data?.map((photo, index) => (
          <PhotoThumbnail
            key={photo.id}
            photo={photo}
            index={index}
            style={styles.tile}
            onPress={() => pushSheet({ pathname: "/photos", params: { ...owner, index } })}
          />
        ))}
        <SourceTile
          icon="camera-outline"
          label="Camera"
          onPress={() => pushSheet({ pathname: "/camera", params: { ...owner } })}
        />
        <SourceTile icon="image-outline" label="Gallery" isBusy={isAdding} onPress={openGallery} />
      </TileGrid>
    </View>
  );
}

const useStyles = defineThemedStyles(({ colors }) => ({
  field: { gap: 6 },
  tile: { aspectRatio: 1 },
  source: {
    alignItems: "center",
    justifyContent: "center",
    gap: 2,
    borderRadius: RADII.tile,
    backgroundColor: colors.accentSurface,
  },
}));
