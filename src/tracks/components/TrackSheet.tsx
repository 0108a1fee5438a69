import { type ReactElement, useState } from "react";

import { DeleteItemButton } from "@/folders/components/DeleteItemButton";
import { ItemSheet } from "@/folders/components/ItemSheet";
import { NotesField } from "@/folders/components/NotesField";
import { RenamePrompt } from "@/folders/components/RenamePrompt";
import { useFocusedItem } from "@/folders/hooks/useFocusedItem";
import { useShareItems } from "@/folders/hooks/useShareItems";
import { useMapFocus } from "@/map/hooks/useMapFocus";
import { PhotoField } from "@/photos/components/PhotoField";
import { useFailureToast } from "@/ui/hooks/useFailureToast";
import { useSystem } from "@/ui/hooks/useSystem";
import { IconButton } from "@/ui/IconButton";
import { Notice } from "@/ui/Notice";
import { Sheet, SheetBody } from "@/ui/Sheet";
import { SwitchRow } from "@/ui/SwitchRow";

import { useTrackService } from "../hooks/useTrackService";
import type { Track } from "../track";
import { TRACK_TABLES } from "../trackRepository";
import type { TrackChanges } from "../trackService";
import { describeTrackPeriod } from "../trackText";
import { ColorPicker } from "./ColorPicker";
import { TrackStatistics } from "./TrackStatistics";

function TrackOverview({ track }: { track: Track }): ReactElement {
  const { updateTracks, deletion, focusedTrack } = useTrackService();
  const { clock } = useSystem();
  const shareItems = useShareItems();
  const reportFailure = useFailureToast();
  const [isRenaming, setIsRenaming] = useState(false);
  const isFinished = track.state === "finished";
  const updateTrack = (changes: TrackChanges): Promise<void> => updateTracks([track.id], changes);

  useFocusedItem(focusedTrack, track);
  useMapFocus(track.bounds);

  const actions = (
    <>
      <IconButton icon="pencil-outline" label="Rename" onPress={() => setIsRenaming(true)} />
      {isFinished && (
        <IconButton
          icon="export-variant"
          label="Share"
          onPress={() => shareItems({ trackIds: [track.id] })}
        />
      )}
    </>
  );

  return (
    <Sheet title={track.name} subtitle={describeTrackPeriod(track, clock.now())} actions={actions}>
      <SheetBody>
        {isFinished ? (
          <TrackStatistics track={track} />
        ) : (
          <Notice
            icon="record-circle-outline"
            tone="tonal"
            message="This track isn't finished. Tap Stop on the map to see its figures, share it or delete it."
          />
        )}
        <ColorPicker value={track.color} onChange={(color) => void reportFailure(updateTrack({ color }))} />
        {isFinished && (
          <SwitchRow
            label="Show on map"
            value={track.isVisible}
            onChange={(isVisible) => void reportFailure(updateTrack({ isVisible }))}
          />
        )}
        <PhotoField owner={{ kind: "track", id: track.id }} />
        <NotesField initialNotes={track.notes} saveNotes={(notes) => updateTrack({ notes })} />
        {isFinished && <DeleteItemButton noun="track" item={track} deletion={deletion} />}
        {isRenaming && (
          <RenamePrompt
            title="Rename track"
            initialName={track.name}
            saveName={(name) => updateTrack({ name })}
            onClose={() => setIsRenaming(false)}
          />
        )}
      </SheetBody>
    </Sheet>
  );
}

export function TrackSheet(): ReactElement {
  const { getTrack } = useTrackService();
  return (
    <ItemSheet
      noun="Track"
      tables={TRACK_TABLES}
      getItem={getTrack}
      renderItem={(track) => <TrackOverview track={track} />}
    />
  );
}
