import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import type { Place } from "@/api/searchSchemas";
import { AppText } from "@/ui/AppText";
import { IconBadge } from "@/ui/IconBadge";
import { ListRow } from "@/ui/ListRow";
import { SCREEN_MARGIN } from "@/ui/theme";

import { splitPlaceName } from "../placeName";
import { SectionHeading } from "./SectionHeading";

interface PlaceSectionProps {
  places: readonly Place[];
  onSelect: (place: Place) => void;
}

export function PlaceSection({ places, onSelect }: PlaceSectionProps): ReactNode {
  if (places.length === 0) return null;
  return (
    <>
      <SectionHeading title="Places" />
      {places.map((place) => {
        const { locality, region } = splitPlaceName(place);
        return (
          <ListRow
            key={`${place.name} ${place.lat} ${place.lon}`}
            title={locality}
            subtitle={region}
            leading={<IconBadge icon="map-marker-outline" tone="quiet" size={48} shape="tile" />}
            onPress={() => onSelect(place)}
          />
        );
      })}
      <AppText variant="caption" style={styles.credit}>
        Place names from GeoNames.org, CC BY 4.0
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({ credit: { padding: SCREEN_MARGIN, textAlign: "center" } });
