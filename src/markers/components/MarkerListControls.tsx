import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { FolderFilter } from "@/folders/components/FolderFilter";
import type { ListViewControls } from "@/folders/hooks/useListView";
import { usePosition } from "@/location/hooks/useLocation";
import { useMap } from "@/map/hooks/useMap";
import { ChoiceChips } from "@/ui/ChoiceChips";
import { SearchField } from "@/ui/TextField";
import { showToast } from "@/ui/toast";

import { type MarkerSort, MAX_SEARCH_LENGTH } from "../markerList";

const SORT_OPTIONS = [
  { value: "date", label: "Date" },
  { value: "name", label: "Name" },
  { value: "distance", label: "Distance" },
] as const;

export function MarkerListControls({
  view,
  changeView,
}: Pick<ListViewControls<MarkerSort>, "view" | "changeView">): ReactElement {
  const { getCurrentFix } = usePosition();
  const map = useMap();

  // The origin is fixed when the sort is chosen, so that rows do not move under the angler's thumb.
  function changeSort(by: MarkerSort["by"]): void {
    if (by !== "distance") return changeView({ sort: { by } });
    const fix = getCurrentFix();
    if (!fix) showToast({ message: "No GPS position, so distances are from the middle of the map." });
    changeView({ sort: { by, origin: fix ?? map.state.camera.center } });
  }

  return (
    <>
      <View style={styles.row}>
        <View style={styles.search}>
          <SearchField
            placeholder="Search"
            maxLength={MAX_SEARCH_LENGTH}
            value={view.searchText}
            onChangeText={(searchText) => changeView({ searchText })}
          />
        </View>
        <FolderFilter folderId={view.folderId} changeView={changeView} />
      </View>
      <ChoiceChips label="Sort by" options={SORT_OPTIONS} value={view.sort.by} onChange={changeSort} />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: 8 },
  search: { flex: 1 },
});
