import type { ReactNode } from "react";
import { View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { useTheme } from "@/ui/hooks/useTheme";

import { useMap, useMapState } from "../hooks/useMap";
import { MapButton } from "./MapButton";

/** A compass needle, shown only while the map is rotated. */
export function NorthButton(): ReactNode {
  const map = useMap();
  const { colors } = useTheme();
  const bearingDeg = useMapState((state) => Math.round(state.camera.bearingDeg) % 360);
  if (bearingDeg === 0) return null;

  return (
    <MapButton label="Point north" onPress={map.resetBearing}>
      <View style={{ transform: [{ rotate: `${-bearingDeg}deg` }] }}>
        <Svg width={28} height={28} viewBox="0 0 28 28">
          <Path d="M14 1 19.5 14H8.5Z" fill={colors.danger} />
          <Path d="M14 27 19.5 14H8.5Z" fill={colors.secondaryText} />
        </Svg>
      </View>
    </MapButton>
  );
}
