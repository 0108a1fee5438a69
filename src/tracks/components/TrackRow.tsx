import type { ReactElement } from "react";

import type { RowInteraction } from "@/folders/components/ItemListSheet";
import { useSettings } from "@/settings/hooks/useSettings";
import { useFailureToast } from "@/ui/hooks/useFailureToast";
import { useSystem } from "@/ui/hooks/useSystem";
import { IconButton } from "@/ui/IconButton";
import { ListRow } from "@/ui/ListRow";

import { useTrackService } from "../hooks/useTrackService";
import type { Track } from "../track";
import { describeTrackRow } from "../trackText";
import { TrackTile } from "./TrackTile";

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
      leading={<TrackTile thumbnailPath={track.thumbnailPath} color={track.color} />}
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
