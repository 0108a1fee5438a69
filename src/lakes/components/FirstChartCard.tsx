import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { containsCoordinate } from "@/geo/boundingBox";
import { useMapState } from "@/map/hooks/useMap";
import { FloatingCard } from "@/ui/FloatingCard";
import { IconBadge } from "@/ui/IconBadge";
import { ListRow } from "@/ui/ListRow";
import { openSheet } from "@/ui/sheetNavigation";
import { RADII } from "@/ui/theme";

import { useLakeListings } from "../hooks/usePacks";
import { FEATURE_MIN_ZOOM } from "../layers/featureLayers";
import type { LakeListing } from "../listing/lakeListings";
import { LakeRow } from "./LakeRow";

function openLake({ lake }: LakeListing): void {
  openSheet(`/lakes/${lake.id}`);
}

/** Until the first download: offers the lake in view, or else the list. */
export function FirstChartCard(): ReactElement {
  const listings = useLakeListings();
  // The catalogue is largest first, so the last match is a small lake rather than the large one beside it.
  const listing = useMapState(({ camera: { center, zoom } }) =>
    zoom < FEATURE_MIN_ZOOM
      ? undefined
      : listings.findLast(({ lake }) => containsCoordinate(lake.bbox, center)),
  );

  return (
    <FloatingCard>
      <View style={styles.clip}>
        {listing ? (
          <LakeRow listing={listing} isBrief hasSeparator={false} onPress={openLake} />
        ) : (
          <ListRow
            title="Get your first chart"
            subtitle={`${listings.length} Florida lakes, all free`}
            leading={<IconBadge icon="waves" size={48} shape="tile" />}
            hasSeparator={false}
            onPress={() => openSheet("/lakes")}
          />
        )}
      </View>
    </FloatingCard>
  );
}

const styles = StyleSheet.create({ clip: { borderRadius: RADII.card, overflow: "hidden" } });
