import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { getDistanceM } from "@/geo/distance";
import { useCurrentFix, useLocationAccess, useLocationPermissions } from "@/location/hooks/useLocation";
import { getLocationProblem } from "@/location/locationAccess";
import { AppText } from "@/ui/AppText";
import { Button } from "@/ui/Button";
import { useFailureToast } from "@/ui/hooks/useFailureToast";
import { Notice } from "@/ui/Notice";

import { useDisplayedCircle } from "../hooks/useAnchorState";

/** What to do next, before arming. */
export function SetupHint({ onResetAnchor }: { onResetAnchor: () => void }): ReactElement {
  const { requestAccess } = useLocationAccess();
  const reportFailure = useFailureToast();
  const permissions = useLocationPermissions();
  const circle = useDisplayedCircle();
  const fix = useCurrentFix();

  if (permissions && getLocationProblem(permissions)) {
    const allowLocation = (): unknown =>
      reportFailure(requestAccess("anchor"), "Couldn't check location access.");
    return (
      <Notice
        icon="map-marker-off-outline"
        message="The alarm needs your precise location."
        action={{ label: "Allow location", onPress: allowLocation }}
      />
    );
  }
  if (!circle) {
    return (
      <Notice icon="crosshairs-question" message="Waiting for GPS. Give the phone a clear view of the sky." />
    );
  }

  const isOutside = fix !== null && getDistanceM(circle.anchor, fix) > circle.radiusM;
  return (
    <View style={styles.row}>
      <AppText variant="secondary" color={isOutside ? "warning" : undefined} style={styles.text}>
        {isOutside
          ? "The boat is outside the circle. Widen it or move the anchor."
          : "Backed away already? Drag the anchor to where it lies."}
      </AppText>
      <Button
        label="Reset"
        accessibilityLabel="Reset anchor here"
        icon="anchor"
        tone="neutral"
        isCompact
        onPress={onResetAnchor}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { marginTop: -8, flexDirection: "row", alignItems: "center", gap: 12 },
  text: { flex: 1 },
});
