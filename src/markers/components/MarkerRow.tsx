import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { RowInteraction } from "@/folders/components/ItemListSheet";
import type { Coordinate } from "@/geo/coordinate";
import { getDistanceM } from "@/geo/distance";
import { useSettings } from "@/settings/hooks/useSettings";
import { AppText } from "@/ui/AppText";
import { Icon } from "@/ui/Icon";
import { ListRow } from "@/ui/ListRow";
import { formatCount, formatQuantity, toRangeQuantity } from "@/units/measurements";
import { formatMonthDay } from "@/units/time";

import type { ListedMarker } from "../markerList";
import { formatDecimalPosition } from "../positionText";
import { MarkerBadge } from "./MarkerBadge";

interface MarkerRowProps extends RowInteraction {
  marker: ListedMarker;
  /** Shows the distance from here in place of the date. */
  origin?: Coordinate;
}

export function MarkerRow({ marker, origin, ...interaction }: MarkerRowProps): ReactElement {
  const { distanceUnit } = useSettings();
  const details = (
    <View style={styles.details}>
      <AppText variant="caption">
        {origin
          ? formatQuantity(toRangeQuantity(getDistanceM(origin, marker), distanceUnit))
          : formatMonthDay(marker.createdAt)}
      </AppText>
      {marker.photoCount > 0 && (
        <View
          accessible
          role="img"
          aria-label={formatCount(marker.photoCount, "photo")}
          style={styles.photoCount}
        >
          <Icon name="camera-outline" size={16} color="accent" />
          <AppText variant="caption" color="accent">
            {marker.photoCount}
          </AppText>
        </View>
      )}
    </View>
  );

  return (
    <ListRow
      {...interaction}
      title={marker.name}
      subtitle={formatDecimalPosition(marker, 5)}
      leading={<MarkerBadge icon={marker.icon} />}
      trailing={interaction.isChecked === undefined ? details : null}
    />
  );
}

const styles = StyleSheet.create({
  details: { alignItems: "flex-end", gap: 2 },
  photoCount: { flexDirection: "row", alignItems: "center", gap: 4 },
});
