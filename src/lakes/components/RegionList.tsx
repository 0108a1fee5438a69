import type { ReactElement } from "react";
import { View } from "react-native";

import { useMap } from "@/map/hooks/useMap";
import { useSettings } from "@/settings/hooks/useSettings";
import { AppText } from "@/ui/AppText";
import { defineThemedStyles } from "@/ui/hooks/useTheme";
import { Icon } from "@/ui/Icon";
import { IconBadge } from "@/ui/IconBadge";
import { closeAllSheets } from "@/ui/sheetNavigation";
import { RADII, SCREEN_MARGIN } from "@/ui/theme";
import { Touchable } from "@/ui/Touchable";
import { formatByteCount, formatQuantity } from "@/units/measurements";

import type { OfflinePack } from "../downloads/offlinePack";
import { usePacks } from "../hooks/usePacks";
import { REGION_TOOL } from "../mapHighlight";
import { toAreaQuantity } from "../packText";
import { PackRow } from "./PackRow";

/** The entry that draws a topographic region, and the regions drawn so far. */
export function RegionList({ onPress }: { onPress: (region: OfflinePack) => void }): ReactElement {
  const styles = useStyles();
  const map = useMap();
  const { distanceUnit } = useSettings();
  const regions = usePacks().filter((pack) => pack.kind === "topo");

  function startDrawing(): void {
    closeAllSheets();
    map.setActiveTool(REGION_TOOL);
  }

  return (
    <View>
      <Touchable onPress={startDrawing} style={styles.entry}>
        <Icon name="terrain" size={30} color="accent" />
        <View style={styles.entryText}>
          <AppText variant="rowTitle">Topographic map</AppText>
          <AppText variant="secondary">Draw a box for roads and trails</AppText>
        </View>
        <Icon name="chevron-right" color="accent" />
      </Touchable>
      {regions.map((pack) => (
        <PackRow
          key={pack.id}
          request={pack}
          pack={pack}
          details={`Topo · ${formatQuantity(toAreaQuantity(pack.bbox, distanceUnit))} · ${formatByteCount(pack.bytes)}`}
          leading={<IconBadge icon="terrain" size={48} shape="tile" />}
          onPress={() => onPress(pack)}
        />
      ))}
    </View>
  );
}

const useStyles = defineThemedStyles(({ colors }) => ({
  entry: {
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    marginHorizontal: SCREEN_MARGIN,
    paddingHorizontal: 14,
    paddingVertical: 11,
    borderRadius: RADII.tile,
    backgroundColor: colors.accentSurface,
  },
  entryText: { flex: 1 },
}));
