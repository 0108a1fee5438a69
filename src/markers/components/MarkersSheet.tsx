import { type ReactElement, useCallback } from "react";

import { EmptyFolderState, EmptyListState } from "@/folders/components/EmptyStates";
import { ItemListSheet } from "@/folders/components/ItemListSheet";
import { useListView } from "@/folders/hooks/useListView";
import { useDatabase, useLiveQuery } from "@/ui/hooks/useLiveQuery";
import { useUndoableDeletion } from "@/ui/hooks/useUndoableDeletion";
import { StateMessage } from "@/ui/StateMessage";
import { formatCount } from "@/units/measurements";

import { useMarkerService } from "../hooks/useMarkerService";
import { countMatchingMarkers, listMarkers, listMatchingMarkerIds } from "../markerList";
import { MARKER_TABLES } from "../markerRepository";
import { MarkerListControls } from "./MarkerListControls";
import { MarkerRow } from "./MarkerRow";

const LIST_TABLES = [...MARKER_TABLES, "photos"];

export function MarkersSheet(): ReactElement {
  const database = useDatabase();
  const { deletion, savedListView } = useMarkerService();
  const { changeView, ...listView } = useListView(savedListView, { by: "date" });
  const { view } = listView;

  const loadList = useCallback(async () => {
    const items = await listMarkers(database, view);
    const count = await countMatchingMarkers(database, view);
    const isEmpty = count === 0 && view.searchText === "" && view.folderId === null;
    const summary = view.searchText ? formatCount(count, "match", "matches") : formatCount(count, "marker");
    return { items, view, isEmpty, summary: isEmpty ? "" : summary };
  }, [database, view]);
  const result = useLiveQuery(LIST_TABLES, loadList);
  // The loaded rows keep their own sort and filter until the next query ends.
  const { sort, folderId, searchText } = result.data?.view ?? view;

  function renderEmptyState(): ReactElement {
    if (searchText) {
      return (
        <StateMessage
          icon="magnify"
          title={`No markers match “${searchText.trim()}”`}
          message="Search looks at names, notes and icons."
          action={{
            label: "Show all markers",
            onPress: () => changeView({ searchText: "", folderId: null }),
          }}
        />
      );
    }
    if (folderId) return <EmptyFolderState itemTable="markers" changeView={changeView} />;
    return (
      <EmptyListState
        icon="map-marker-plus-outline"
        title="No markers yet."
        message="Tap Mark to save the spot you're on, or press and hold anywhere on the map."
      />
    );
  }

  return (
    <ItemListSheet
      itemTable="markers"
      title="Markers"
      result={result}
      listView={listView}
      controls={!result.data?.isEmpty && <MarkerListControls view={view} changeView={changeView} />}
      emptyState={renderEmptyState()}
      renderRow={(marker, interaction) => (
        <MarkerRow
          marker={marker}
          origin={sort.by === "distance" ? sort.origin : undefined}
          {...interaction}
        />
      )}
      getItemDate={sort.by === "date" ? (marker) => marker.createdAt : undefined}
      listSelectableIds={() => listMatchingMarkerIds(database, view)}
      deleteItems={useUndoableDeletion(deletion, "marker")}
    />
  );
}
