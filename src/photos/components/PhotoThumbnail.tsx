import { Image } from "expo-image";
import type { ReactElement } from "react";
import { type StyleProp, StyleSheet, type ViewStyle } from "react-native";

import { defineThemedStyles } from "@/ui/hooks/useTheme";
import { Icon } from "@/ui/Icon";
import { RADII } from "@/ui/theme";
import { Touchable } from "@/ui/Touchable";

import { usePhotoService } from "../hooks/usePhotoService";
import type { Photo } from "../photo";

interface PhotoThumbnailProps {
  photo: Photo;
  index: number;
  onPress: () => void;
  style: StyleProp<ViewStyle>;
}

export function PhotoThumbnail({ photo, index, onPress, style }: PhotoThumbnailProps): ReactElement {
  const styles = useStyles();
  const uri = usePhotoService().getPhotoUri(photo);
  return (
    <Touchable aria-label={`Photo ${index + 1}`} onPress={() => onPress()} style={[styles.thumbnail, style]}>
      {/* Stays visible if the file cannot be decoded. */}
      <Icon name="image-outline" color="secondaryText" />
      <Image source={{ uri }} accessibilityLabel="" cachePolicy="memory" style={StyleSheet.absoluteFill} />
    </Touchable>
  );
}

const useStyles = defineThemedStyles(({ colors }) => ({
  thumbnail: {
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: RADII.tile,
    backgroundColor: colors.mutedSurface,
  },
}));
