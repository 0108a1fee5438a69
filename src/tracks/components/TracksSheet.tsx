import { type ReactElement, useCallback } from "react";
import { StyleSheet, View } from "react-native";

import { FolderFilter } from "@/folders/components/FolderFilter";
import { EmptyFolderState, EmptyListState } from "@/folders/components/EmptyStates";
import { ItemListSheet } from "@/folders/components/ItemListSheet";
import { getItemTotals } from "@/folders/folderTotals";
import { useListView } from "@/folders/hooks/useListView";
import { useSettings } from "@/settings/hooks/useSettings";
import { Button } from "@/ui/Button";
import { ChoiceChips } from "@/ui/ChoiceChips";
import { useFailureToast } from "@/ui/hooks/useFailureToast";
import { useDatabase, useLiveQuery } from "@/ui/hooks/useLiveQuery";
import { useUndoableDeletion } from "@/ui/hooks/useUndoableDeletion";
import { showToast } from "@/ui/toast";
import { formatCount, formatQuantity, toDistanceQuantity } from "@/units/measurements";

import { useTrackService } from "../hooks/useTrackService";
import { listSelectableTrackIds, listTracks } from "../trackList";
import { TRACK_TABLES } from "../trackRepository";
import { TrackRow } from "./TrackRow";

const SORT_OPTIONS = [
  { value: "date", label: "Date" },
  { value: "name", label: "Name" },
] as const;

function VisibilityButton({ trackIds, isVisible }: { trackIds: string[]; isVisible: boolean }): ReactElement {
  const { updateTracks } = useTrackService();
  const reportFailure = useFailureToast();

  async function saveVisibility(): Promise<void> {
    if (!(await reportFailure(updateTracks(trackIds, { isVisible })))) return;
    showToast({
      message: `${formatCount(trackIds.length, "track")} ${isVisible ? "shown on" : "hidden from"} the map`,
    });
  }

  return (
    <Button
      isCompact
      tone="neutral"
      label={isVisible ? "Show" : "Hide"}
      isDisabled={trackIds.length === 0}
      onPress={saveVisibility}
    />
  );
}

export function TracksSheet(): ReactElement {
  const database = useDatabase();
  const { deletion, savedListView } = useTrackService();
  const { distanceUnit } = useSettings();
  const { changeView, ...listView } = useListView(savedListView, "date");
  const { sort, folderId, limit } = listView.view;

  const loadList = useCallback(async () => {
    const items = await listTracks(database, { folderId, sort, limit });
    const { itemCount, distanceM } = await getItemTotals(database, "tracks", folderId);
    const distance = formatQuantity(toDistanceQuantity(distanceM, distanceUnit));
    return {
      items,
      sort,
      folderId,
      summary: itemCount > 0 ? `${formatCount(itemCount, "track")} · ${distance}` : "",
    };
  }, [database, distanceUnit, folderId, limit, sort]);
  const result = useLiveQuery(TRACK_TABLES, loadList);
  // The loaded rows keep their own sort and folder until the next query ends.
  const isSortedByDate = result.data?.sort === "date";

  return (
    <ItemListSheet
      itemTable="tracks"
      title="Tracks"
      result={result}
      listView={listView}
      controls={
        (result.data?.items.length !== 0 || result.data.folderId !== null) && (
          <View style={styles.controls}>
            <ChoiceChips
              label="Sort by"
              options={SORT_OPTIONS}
              value={sort}
              onChange={(value) => changeView({ sort: value })}
            />
            <FolderFilter folderId={folderId} changeView={changeView} />
          </View>
        )
      }
      emptyState={
        result.data?.folderId ? (
          <EmptyFolderState itemTable="tracks" changeView={changeView} />
        ) : (
          <EmptyListState
            icon="map-marker-path"
            title="No tracks yet — tap Record on the map."
            message="Limpkin keeps recording with your phone in your pocket, even with no signal."
          />
        )
      }
      renderRow={(track, interaction) => (
        <TrackRow track={track} isUnderMonthHeading={isSortedByDate} {...interaction} />
      )}
      getItemDate={isSortedByDate ? (track) => track.date : undefined}
      isSelectable={(track) => track.state === "finished"}
      listSelectableIds={() => listSelectableTrackIds(database, folderId)}
      deleteItems={useUndoableDeletion(deletion, "track")}
      renderSelectionActions={(trackIds) => (
        <>
          <VisibilityButton trackIds={trackIds} isVisible />
          <VisibilityButton trackIds={trackIds} isVisible={false} />
        </>
      )}
    />
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: "row", justifyContent: "space-between", gap: 8 },
});
