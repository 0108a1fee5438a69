import type { ReactNode } from "react";
import { View } from "react-native";

import { MapAnnotation } from "@/map/components/MapElements";
import { AppText } from "@/ui/AppText";
import { useObservableValue } from "@/ui/hooks/useSystem";
import { defineThemedStyles } from "@/ui/hooks/useTheme";
import { Icon } from "@/ui/Icon";
import { RADII } from "@/ui/theme";

import { useSearchService } from "../hooks/useSearchService";
import { splitPlaceName } from "../placeName";

/** Labels the chosen place, which the map itself does not name where nothing is downloaded. */
export function SearchLayers(): ReactNode {
  const styles = useStyles();
  const place = useObservableValue(useSearchService().selectedPlace);
  if (!place) return null;

  return (
    <MapAnnotation coordinate={place}>
      <View style={styles.label}>
        <Icon name="map-marker" size={18} color="onAccent" />
        <AppText variant="label" color="onAccent" numberOfLines={1}>
          {splitPlaceName(place).locality}
        </AppText>
      </View>
    </MapAnnotation>
  );
}

const useStyles = defineThemedStyles(({ colors }) => ({
  label: {
    flexDirection: "row",
    alignItems: "center",
    gap: 4,
    paddingLeft: 8,
    paddingRight: 12,
    paddingVertical: 6,
    borderRadius: RADII.pill,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.accent,
  },
}));
