import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/ui/AppText";
import { FloatingCard } from "@/ui/FloatingCard";
import { useObservableValue } from "@/ui/hooks/useSystem";
import { Icon } from "@/ui/Icon";
import { IconButton } from "@/ui/IconButton";
import { openSheet } from "@/ui/sheetNavigation";
import { MAP_CONTROL_SIZE } from "@/ui/theme";
import { Touchable } from "@/ui/Touchable";

import { useSearchService } from "../hooks/useSearchService";
import { splitPlaceName } from "../placeName";

/** The pill at the top of the map. It names the chosen place until that is cleared. */
export function SearchButton(): ReactElement {
  const { selectedPlace } = useSearchService();
  const place = useObservableValue(selectedPlace);

  return (
    <FloatingCard style={styles.pill}>
      <Touchable
        aria-label="Search lakes and places"
        onPress={() => openSheet("/search")}
        style={styles.target}
      >
        <Icon name="magnify" color="secondaryText" />
        <AppText color={place ? "text" : "secondaryText"} numberOfLines={1} style={styles.text}>
          {place ? splitPlaceName(place).locality : "Lakes and places"}
        </AppText>
      </Touchable>
      {place && (
        <IconButton
          icon="close"
          label="Clear place"
          tone="plain"
          iconColor="secondaryText"
          onPress={() => selectedPlace.set(null)}
        />
      )}
    </FloatingCard>
  );
}

const styles = StyleSheet.create({
  pill: { flex: 1, flexDirection: "row", alignItems: "center", paddingRight: 2 },
  target: {
    flex: 1,
    height: MAP_CONTROL_SIZE,
    paddingLeft: 14,
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
  },
  text: { flex: 1 },
});
