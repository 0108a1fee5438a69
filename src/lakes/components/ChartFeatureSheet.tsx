import { useLocalSearchParams } from "expo-router";
import { type ReactElement, useCallback, useMemo, useState } from "react";
import { View } from "react-native";

import { type Coordinate, toCoordinate } from "@/geo/coordinate";
import { projectToScreen } from "@/map/camera";
import { useMap } from "@/map/hooks/useMap";
import { useMapFocus } from "@/map/hooks/useMapFocus";
import { formatDecimalPosition } from "@/markers/positionText";
import { useSettings } from "@/settings/hooks/useSettings";
import { AppText } from "@/ui/AppText";
import { useLoader } from "@/ui/hooks/useLoader";
import { defineThemedStyles } from "@/ui/hooks/useTheme";
import { Notice } from "@/ui/Notice";
import { QuantityText } from "@/ui/QuantityText";
import { Sheet, SheetBody } from "@/ui/Sheet";
import { LoadFailure, LoadingState } from "@/ui/StateMessage";
import { RADII } from "@/ui/theme";

import { describeFeature } from "../chart/describeFeature";
import { type ChartHit, findChartFeature } from "../chart/findChartFeature";
import { useLakeServices } from "../hooks/useLakeServices";
import { useMapHighlight } from "../hooks/useMapHighlight";
import type { MapHighlight } from "../mapHighlight";
import { MissingSheet } from "./MissingSheet";

/** The map moves only for a spot that the sheet would hide, so that checking depths does not disturb it. */
function useSpotInView(coordinate: Coordinate): void {
  const { camera, size } = useMap().state;
  const [isHidden] = useState(() => projectToScreen(coordinate, camera, size).y > size.height * 0.45);
  useMapFocus(isHidden ? coordinate : null);
}

function FeatureDetails({ hit, position }: { hit: ChartHit; position: Coordinate }): ReactElement {
  const styles = useStyles();
  const { name, type, depth, details, remark } = describeFeature(hit, useSettings().depthUnit);
  const { feature } = hit;
  const coordinate = useMemo(
    () => (feature.type === "ramp" ? toCoordinate(feature.ramp.position) : position),
    [feature, position],
  );

  useSpotInView(coordinate);
  useMapHighlight(useMemo((): MapHighlight => ({ type: "point", coordinate }), [coordinate]));

  return (
    <Sheet title={name} subtitle={`${type} · ${formatDecimalPosition(coordinate, 4)}`}>
      <SheetBody>
        {depth && (
          <View accessible style={styles.depth}>
            <View style={styles.depthText}>
              <AppText variant="caption">{hit.chart.isSample ? "Sample depth" : "Depth"}</AppText>
              <QuantityText quantity={depth} variant="reading" />
            </View>
            <AppText variant="secondary" style={styles.depthHint}>
              Varies with the lake&apos;s water level
            </AppText>
          </View>
        )}
        {remark && <Notice icon="water-off-outline" tone="neutral" message={remark} />}
        {details.length > 0 && (
          <View>
            {details.map(({ label, value }, index) => (
              <View key={label} accessible style={[styles.detail, index > 0 && styles.separator]}>
                <AppText color="secondaryText">{label}</AppText>
                <AppText style={styles.value}>{value}</AppText>
              </View>
            ))}
          </View>
        )}
      </SheetBody>
    </Sheet>
  );
}

export function ChartFeatureSheet(): ReactElement {
  const lakes = useLakeServices();
  const { lat, lon, radiusM } = useLocalSearchParams<Record<"lat" | "lon" | "radiusM", string>>();
  const position = useMemo(() => ({ lat: Number(lat), lon: Number(lon) }), [lat, lon]);
  const result = useLoader(
    useCallback(() => findChartFeature(lakes, position, Number(radiusM)), [lakes, position, radiusM]),
  );

  if (result.data) return <FeatureDetails hit={result.data} position={position} />;
  if (result.status === "loaded")
    return <MissingSheet title="Chart" message="No downloaded chart covers this spot" />;
  return (
    <Sheet title="Chart">
      {result.status === "failed" ? (
        <LoadFailure subject="the chart" onRetry={result.retry} />
      ) : (
        <LoadingState />
      )}
    </Sheet>
  );
}

const useStyles = defineThemedStyles(({ colors }) => ({
  depth: {
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: RADII.tile,
    backgroundColor: colors.mutedSurface,
  },
  depthText: { flex: 3 },
  depthHint: { flex: 2, textAlign: "right" },
  detail: { flexDirection: "row", gap: 16, paddingVertical: 10 },
  separator: { borderTopWidth: 1, borderTopColor: colors.separator },
  value: { flex: 1, textAlign: "right" },
}));
