import { type ReactElement, type ReactNode, useEffect, useMemo, useState } from "react";
import { Keyboard, StyleSheet, View } from "react-native";

import { MAX_QUERY_LENGTH, type Place } from "@/api/searchSchemas";
import { useLakeListings } from "@/lakes/hooks/usePacks";
import { useMap } from "@/map/hooks/useMap";
import { useRevealMap } from "@/map/hooks/useRevealMap";
import { useObservableValue, useSystem } from "@/ui/hooks/useSystem";
import { Notice } from "@/ui/Notice";
import { Sheet, SheetBody } from "@/ui/Sheet";
import { LoadingState, StateMessage } from "@/ui/StateMessage";
import { SearchField } from "@/ui/TextField";
import { SCREEN_MARGIN } from "@/ui/theme";

import { useSearchService } from "../hooks/useSearchService";
import { selectLakeResults } from "../lakeResults";
import { LakeSection } from "./LakeSection";
import { PlaceSection } from "./PlaceSection";

const PLACE_ZOOM = 11;

function SearchFailure({ status, hasLakes }: { status: "offline" | "failed"; hasLakes: boolean }): ReactNode {
  const { retrySearch } = useSearchService();
  // In airplane mode the search repeats by itself on reconnection, and a button could do nothing.
  const isOnline = useObservableValue(useSystem().isOnline);
  const action = isOnline ? { label: "Try again", onPress: retrySearch } : undefined;
  const icon = status === "offline" ? "cloud-off-outline" : "alert-circle-outline";
  const title = status === "offline" ? "Search needs a connection" : "Couldn't search for places";

  if (hasLakes) {
    return (
      <View style={styles.notice}>
        <Notice icon={icon} message={title} action={action} />
      </View>
    );
  }
  const message = status === "offline" ? "Lakes you download can be found without one." : undefined;
  return <StateMessage icon={icon} tone="warning" title={title} message={message} action={action} />;
}

export function SearchSheet(): ReactElement {
  const map = useMap();
  const revealMap = useRevealMap();
  const search = useSearchService();
  const listings = useLakeListings();
  const { status, places } = useObservableValue(search.results);
  const [text, setText] = useState("");
  const [center] = useState(map.state.camera.center);
  const lakeResults = useMemo(
    () => selectLakeResults(listings, { text, status, center }),
    [center, listings, status, text],
  );
  const hasLakes = lakeResults.listings.length > 0;

  useEffect(() => () => search.setQuery(""), [search]);

  function updateText(nextText: string): void {
    setText(nextText);
    search.setQuery(nextText);
  }

  function showPlace(place: Place): void {
    Keyboard.dismiss();
    search.selectedPlace.set(place);
    revealMap().showCoordinate(place, PLACE_ZOOM);
  }

  return (
    <Sheet title="Search">
      <View style={styles.field}>
        <SearchField
          placeholder="Lake, county or town"
          autoFocus
          maxLength={MAX_QUERY_LENGTH}
          value={text}
          onChangeText={updateText}
        />
      </View>
      <SheetBody isEdgeToEdge>
        {(status === "offline" || status === "failed") && (
          <SearchFailure status={status} hasLakes={hasLakes} />
        )}
        <LakeSection key={text} {...lakeResults} />
        <PlaceSection places={places} onSelect={showPlace} />
        {status === "loading" && places.length === 0 && <LoadingState label="Searching" />}
        {status === "ready" && places.length === 0 && !hasLakes && (
          <StateMessage
            icon="map-search-outline"
            title={`Nothing found for “${text.trim()}”`}
            message="Check the spelling, or try a nearby town."
          />
        )}
      </SheetBody>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: 4 },
  notice: { paddingHorizontal: SCREEN_MARGIN, paddingTop: 8 },
});
