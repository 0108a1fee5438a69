import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "@/ui/AppText";
import { defineThemedStyles } from "@/ui/hooks/useTheme";
import type { DistanceUnit } from "@/units/measurements";

import { getMetersPerPixel } from "../camera";
import { type MapViewRole, toViewCamera } from "../cameraLink";
import { useMapState } from "../hooks/useMap";
import { getScale } from "../scale";

interface ScaleBarProps {
  distanceUnit: DistanceUnit;
  /** The view that the bar lies on. */
  viewRole: MapViewRole;
}

export function ScaleBar({ distanceUnit, viewRole }: ScaleBarProps): ReactElement {
  const styles = useStyles();
  const metersPerPixel = useMapState((state) =>
    Number(getMetersPerPixel(toViewCamera(state.camera, viewRole)).toPrecision(3)),
  );
  const { label, width } = getScale(metersPerPixel, distanceUnit);

  return (
    <View accessible role="img" aria-label={`Map scale: ${label}`} style={styles.container}>
      <AppText variant="caption" color="text">
        {label}
      </AppText>
      <View style={[styles.bar, { width }]} />
    </View>
  );
}

const useStyles = defineThemedStyles(({ colors }) => ({
  // The translucent backing keeps the bar legible on satellite imagery.
  container: {
    paddingHorizontal: 7,
    paddingTop: 2,
    paddingBottom: 6,
    borderRadius: 8,
    backgroundColor: `${colors.surface}B3`,
    pointerEvents: "none",
  },
  bar: { height: 6, marginTop: -2, borderWidth: 2, borderTopWidth: 0, borderColor: colors.text },
}));
