import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { FollowButton } from "@/location/components/FollowButton";
import { SpeedCard } from "@/location/components/SpeedCard";
import { MapButton } from "@/map/components/MapButton";
import { NorthButton } from "@/map/components/NorthButton";
import { ScaleBar } from "@/map/components/ScaleBar";
import { ZoomControl } from "@/map/components/ZoomControl";
import { useMapState } from "@/map/hooks/useMap";
import { useHasActiveTrack } from "@/recording/hooks/useRecorder";
import { useSettings, useUpdateSettings } from "@/settings/hooks/useSettings";
import { useTopBottomOverlay } from "@/ui/hooks/useBottomOverlay";
import { Icon } from "@/ui/Icon";
import { SCREEN_MARGIN } from "@/ui/theme";

import { useIsExpanded } from "../hooks/useIsExpanded";

/** Leaves the map provider's logo and attribution visible under the scale bar. */
const ATTRIBUTION_HEIGHT = 24;
/** The free heights below which the zoom buttons, and then the expanded view's switch, would cover a card. */
const MIN_HEIGHT_FOR_ZOOM = 240;
const MIN_HEIGHT_FOR_SWITCH = 130;

/** The controls that float at both sides of the map, above the bottom bar or a tool's panel. */
export function MapControls({ coveredTop }: { coveredTop: number }): ReactElement {
  const { distanceUnit } = useSettings();
  const updateSettings = useUpdateSettings();
  const isExpanded = useIsExpanded();
  const isToolActive = useMapState((state) => state.activeTool !== null);
  const hasActiveTrack = useHasActiveTrack();
  const { height } = useTopBottomOverlay();
  const freeHeight = useWindowDimensions().height - height - coveredTop;

  return (
    <View style={[styles.container, { bottom: height + 12 }]}>
      <View style={styles.readings}>
        {!hasActiveTrack && !isToolActive && <SpeedCard distanceUnit={distanceUnit} />}
        <ScaleBar distanceUnit={distanceUnit} viewRole={isExpanded ? "overview" : "detail"} />
      </View>
      <View style={styles.buttons}>
        <NorthButton />
        {!isToolActive && freeHeight >= MIN_HEIGHT_FOR_SWITCH && (
          <MapButton
            label="Expanded view"
            isActive={isExpanded}
            onPress={() => updateSettings({ expanded: !isExpanded })}
          >
            <Icon name="picture-in-picture-bottom-right-outline" color={isExpanded ? "onAccent" : "text"} />
          </MapButton>
        )}
        {freeHeight >= MIN_HEIGHT_FOR_ZOOM && <ZoomControl />}
        <FollowButton />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: "absolute",
    left: SCREEN_MARGIN,
    right: SCREEN_MARGIN,
    flexDirection: "row",
    alignItems: "flex-end",
    justifyContent: "space-between",
    pointerEvents: "box-none",
  },
  readings: { alignItems: "flex-start", gap: 8, marginBottom: ATTRIBUTION_HEIGHT, pointerEvents: "none" },
  buttons: { gap: 12, pointerEvents: "box-none" },
});
