import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { useLocalSearchParams } from "expo-router";
import { type ReactElement, useCallback, useEffect, useMemo, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";

import { usePosition } from "@/location/hooks/useLocation";
import { useMap } from "@/map/hooks/useMap";
import { createObservableValue } from "@/system/observableValue";
import { ChoiceChips } from "@/ui/ChoiceChips";
import { Notice } from "@/ui/Notice";
import { Sheet, useSheetScrollProps } from "@/ui/Sheet";
import { replaceSheet } from "@/ui/sheetNavigation";
import { StateMessage } from "@/ui/StateMessage";
import { SearchField } from "@/ui/TextField";
import { SCREEN_MARGIN } from "@/ui/theme";

import { useLakeServices } from "../hooks/useLakeServices";
import { useIsOnline } from "../hooks/useMapMode";
import { useLakeListings, useLakeSummary } from "../hooks/usePacks";
import type { LakeListing } from "../listing/lakeListings";
import { type LakeListView, type LakeTab, selectListings } from "../listing/lakeListView";
import { LakeRow } from "./LakeRow";
import { RegionList } from "./RegionList";

const TABS: { value: LakeTab; label: string }[] = [
  { value: "nearby", label: "Nearby" },
  { value: "alphabetical", label: "A–Z" },
  { value: "downloaded", label: "Downloaded" },
];

/** The list as it was when a lake or region was opened, to be restored on the way back. */
const savedList = createObservableValue<{ view: LakeListView; scrollOffset: number } | null>(null);

interface EmptyListProps {
  view: LakeListView;
  onChange: (changes: Partial<LakeListView>) => void;
}

function EmptyList({ view, onChange }: EmptyListProps): ReactElement {
  if (view.tab === "downloaded") {
    return (
      <StateMessage
        icon="download-outline"
        title={view.query === "" ? "No lakes downloaded yet" : "No downloaded lake matches"}
        message="Download a chart before you go, and it works with no signal."
        action={{ label: "Show all lakes", onPress: () => onChange({ tab: "nearby" }) }}
      />
    );
  }
  return (
    <StateMessage
      icon="magnify"
      title="No lake matches"
      message="Try the county instead. For a lake without a chart, download a topographic map."
      action={{ label: "Show all lakes", onPress: () => onChange({ query: "" }) }}
    />
  );
}

export function LakesSheet(): ReactElement {
  const { refreshIndex } = useLakeServices();
  const { getCurrentFix } = usePosition();
  const map = useMap();
  const isOnline = useIsOnline();
  const allListings = useLakeListings();
  const listRef = useRef<FlashListRef<LakeListing>>(null);
  const { restore } = useLocalSearchParams<{ restore?: string }>();
  const [restoredList] = useState(() => (restore ? savedList.get() : null));
  const [view, setView] = useState<LakeListView>(
    () =>
      restoredList?.view ?? { tab: "nearby", query: "", origin: getCurrentFix() ?? map.state.camera.center },
  );
  const listings = useMemo(() => selectListings(allListings, view), [allListings, view]);

  useEffect(() => void refreshIndex(), [refreshIndex]);

  function changeView(changes: Partial<LakeListView>): void {
    setView({ ...view, ...changes });
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  const openDetails = useCallback(
    (href: string) => {
      savedList.set({ view, scrollOffset: listRef.current?.getAbsoluteLastScrollOffset() ?? 0 });
      replaceSheet(href, "/lakes?restore=true");
    },
    [view],
  );
  const openLake = useCallback(({ lake }: LakeListing) => openDetails(`/lakes/${lake.id}`), [openDetails]);

  return (
    <Sheet title="Lakes" subtitle={useLakeSummary()}>
      <View style={styles.controls}>
        <SearchField
          placeholder="Lake or county"
          value={view.query}
          onChangeText={(query) => changeView({ query })}
        />
        <ChoiceChips
          label="Lakes to show"
          options={TABS}
          value={view.tab}
          onChange={(tab) => changeView({ tab })}
        />
      </View>
      <FlashList
        ref={listRef}
        {...useSheetScrollProps()}
        data={listings}
        keyExtractor={({ lake }) => lake.id}
        renderItem={({ item }) => <LakeRow listing={item} onPress={openLake} />}
        maintainVisibleContentPosition={{ disabled: true }}
        onLoad={() =>
          listRef.current?.scrollToOffset({ offset: restoredList?.scrollOffset ?? 0, animated: false })
        }
        ListHeaderComponent={
          <View>
            {!isOnline && (
              <View style={styles.controls}>
                <Notice icon="wifi-off" message="No connection. Downloads start when you're back online." />
              </View>
            )}
            {view.query === "" && <RegionList onPress={({ id }) => openDetails(`/regions/${id}`)} />}
          </View>
        }
        ListEmptyComponent={<EmptyList view={view} onChange={changeView} />}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: 10, gap: 10 },
});
