import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { Coordinate } from "@/geo/coordinate";
import { useSettings } from "@/settings/hooks/useSettings";
import { AppText } from "@/ui/AppText";
import { QuantityText } from "@/ui/QuantityText";
import { ValueSlider } from "@/ui/ValueSlider";
import { formatQuantity, toLengthQuantity } from "@/units/measurements";

import { MAX_RADIUS_M, MIN_RADIUS_M } from "../anchorWatch";
import { useDisplayedRadiusM } from "../hooks/useAnchorState";
import { useDriftQuantity } from "../hooks/useDriftQuantity";

const RADIUS_STEP_M = 5;

interface RadiusControlProps {
  anchor: Coordinate | undefined;
  onChange: (radiusM: number) => void;
}

/** The drift beside the radius, and the radius slider. */
export function RadiusControl({ anchor, onChange }: RadiusControlProps): ReactElement {
  const { distanceUnit } = useSettings();
  const radiusM = useDisplayedRadiusM();
  const radius = toLengthQuantity(radiusM, distanceUnit);

  return (
    <View>
      <View style={styles.values}>
        <View accessible style={styles.drift}>
          <AppText variant="caption">Drift</AppText>
          <QuantityText variant="display" quantity={useDriftQuantity(anchor)} />
        </View>
        <View accessible style={styles.radius}>
          <AppText variant="caption">Radius</AppText>
          <QuantityText quantity={radius} />
        </View>
      </View>
      <ValueSlider
        label="Radius"
        accessibilityValue={{ text: formatQuantity(radius) }}
        minimumValue={MIN_RADIUS_M}
        maximumValue={MAX_RADIUS_M}
        step={RADIUS_STEP_M}
        value={radiusM}
        onValueChange={onChange}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  values: { flexDirection: "row", gap: 12 },
  drift: { flex: 1 },
  radius: { alignItems: "flex-end" },
});
