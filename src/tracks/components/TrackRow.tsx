import type { ReactElement } from "react";
import { View } from "react-native";
import Svg, { Path } from "react-native-svg";

import type { RowInteraction } from "@/folders/components/ItemListSheet";
import { useSettings } from "@/settings/hooks/useSettings";
import { useFailureToast } from "@/ui/hooks/useFailureToast";
import { useSystem } from "@/ui/hooks/useSystem";
import { defineThemedStyles } from "@/ui/hooks/useTheme";
import { Icon } from "@/ui/Icon";
import { IconButton } from "@/ui/IconButton";
import { ListRow } from "@/ui/ListRow";
import { RADII } from "@/ui/theme";

import { useTrackService } from "../hooks/useTrackService";
import { useTrackStrokeColor } from "../hooks/useTrackStrokeColor";
import type { Track } from "../track";
import { describeTrackRow } from "../trackText";
import { THUMBNAIL_SIZE } from "../trackThumbnail";

const TILE_SIZE = 48;
const PATH_MARGIN = 30;
const VIEW_BOX = `${-PATH_MARGIN} ${-PATH_MARGIN} ${THUMBNAIL_SIZE + 2 * PATH_MARGIN} ${THUMBNAIL_SIZE + 2 * PATH_MARGIN}`;

function TrackTile({ track }: { track: Track }): ReactElement {
  const styles = useStyles();
  const color = useTrackStrokeColor(track.color);
  return (
    <View aria-hidden style={styles.tile}>
      {track.thumbnailPath ? (
        <Svg width={TILE_SIZE} height={TILE_SIZE} viewBox={VIEW_BOX}>
          <Path
            d={track.thumbnailPath}
            stroke={color}
            strokeWidth={9}
            strokeLinecap="round"
            strokeLinejoin="round"
            fill="none"
          />
        </Svg>
      ) : (
        <Icon
          name={track.state === "finished" ? "map-marker-path" : "record-circle-outline"}
          hexColor={color}
        />
      )}
    </View>
  );
}

interface TrackRowProps extends RowInteraction {
  track: Track;
  isUnderMonthHeading: boolean;
}

export function TrackRow({ track, isUnderMonthHeading, ...interaction }: TrackRowProps): ReactElement {
  const { clock } = useSystem();
  const { distanceUnit } = useSettings();
  const { updateTracks } = useTrackService();
  const reportFailure = useFailureToast();
  const { isVisible } = track;
  const isFinished = track.state === "finished";

  return (
    <ListRow
      {...interaction}
      title={track.name}
      subtitle={describeTrackRow(track, distanceUnit, isUnderMonthHeading ? null : clock.now())}
      subtitleColor={isFinished ? undefined : "danger"}
      leading={<TrackTile track={track} />}
      trailing={
        isFinished && interaction.isChecked === undefined ? (
          <IconButton
            icon={isVisible ? "eye-outline" : "eye-off-outline"}
            label={`${isVisible ? "Hide" : "Show"} ${track.name}`}
            tone="plain"
            iconColor={isVisible ? "accent" : "secondaryText"}
            onPress={() => void reportFailure(updateTracks([track.id], { isVisible: !isVisible }))}
          />
        ) : null
      }
    />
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
