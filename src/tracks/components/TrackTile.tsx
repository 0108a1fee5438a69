import type { ReactElement } from "react";
import { View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { defineThemedStyles } from "@/ui/hooks/useTheme";
import { Icon } from "@/ui/Icon";
import { RADII } from "@/ui/theme";

import { useTrackStrokeColor } from "../hooks/useTrackStrokeColor";
import type { Track } from "../track";
import { THUMBNAIL_SIZE } from "../trackThumbnail";

const TILE_SIZE = 48;
const PATH_MARGIN = 30;
const VIEW_BOX = `${-PATH_MARGIN} ${-PATH_MARGIN} ${THUMBNAIL_SIZE + 2 * PATH_MARGIN} ${THUMBNAIL_SIZE + 2 * PATH_MARGIN}`;

export function TrackTile({ thumbnailPath, color }: Pick<Track, "thumbnailPath" | "color">): ReactElement {
  const styles = useStyles();
  const strokeColor = useTrackStrokeColor(color);
  return (
    <View aria-hidden style={styles.tile}>
      {thumbnailPath ? (
        <Svg width={TILE_SIZE} height={TILE_SIZE} viewBox={VIEW_BOX}>
          <Path
            d={thumbnailPath}
            stroke={strokeColor}
            strokeWidth={9}
            strokeLinecap="round"
            strokeLinejoin="round"
            fill="none"
          />
        </Svg>
      ) : (
        <Icon name="map-marker-path" hexColor={strokeColor} />
      )}
    </View>
  );
}

const useStyles = defineThemedStyles(({ colors }) => ({
  tile: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.tile,
    backgroundColor: colors.mutedSurface,
  },
}));
