import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { usePosition } from "@/location/hooks/useLocation";
import { ToolPanel } from "@/map/components/ToolPanel";
import { useIsToolActive, useMap } from "@/map/hooks/useMap";
import { useMapPress } from "@/map/hooks/useMapPress";
import type { MapPress } from "@/map/mapRenderer";
import { useSettings } from "@/settings/hooks/useSettings";
import { AppText } from "@/ui/AppText";
import { Button } from "@/ui/Button";
import { QuantityText } from "@/ui/QuantityText";
import { showToast } from "@/ui/toast";
import { formatQuantity, toDistanceQuantity, toLengthQuantity } from "@/units/measurements";

import { MEASURE_TOOL, useMeasurement } from "../hooks/useMeasurement";
import { useMeasureService } from "../hooks/useMeasureService";
import { SegmentList } from "./SegmentList";

/** Up to this length the total is also given in feet or metres, since two decimals of a mile are 53 ft. */
const MAX_SHORT_TOTAL_M = 1000;
const HINTS = ["Tap the map to start a line", "Tap the next point"];

function OpenMeasurePanel(): ReactElement {
  const map = useMap();
  const measure = useMeasureService();
  const position = usePosition();
  const { distanceUnit } = useSettings();
  const { points, segments, totalDistanceM } = useMeasurement();
  const isShort = segments.length > 0 && totalDistanceM < MAX_SHORT_TOTAL_M;

  function addPressedPoint({ coordinate }: MapPress): boolean {
    measure.addPoint(coordinate);
    return true;
  }

  function startAtBoat(): void {
    const fix = position.getCurrentFix();
    if (fix) measure.addPoint(fix);
    else showToast({ message: "No GPS position yet. Tap the map instead." });
  }

  function closePanel(): void {
    measure.clearPoints();
    map.setActiveTool(null);
  }

  useMapPress({ level: "tool", onPress: addPressedPoint });

  return (
    <ToolPanel
      title="Measure"
      subtitle={HINTS[points.length] ?? "Keep tapping to add legs"}
      onClose={closePanel}
    >
      <View style={styles.summary}>
        <View accessible aria-live="polite" testID="measure-total" style={styles.total}>
          <AppText variant="caption">
            {isShort ? `Total · ${formatQuantity(toLengthQuantity(totalDistanceM, distanceUnit))}` : "Total"}
          </AppText>
          <QuantityText variant="reading" quantity={toDistanceQuantity(totalDistanceM, distanceUnit)} />
        </View>
        {points.length === 0 ? (
          <Button
            label="Start at boat"
            icon="navigation-variant"
            tone="tonal"
            isCompact
            onPress={startAtBoat}
          />
        ) : (
          <>
            <Button label="Undo" icon="undo" tone="tonal" isCompact onPress={measure.removeLastPoint} />
            <Button label="Clear" tone="neutral" isCompact onPress={measure.clearPoints} />
          </>
        )}
      </View>
      {segments.length > 0 && <SegmentList segments={segments} />}
    </ToolPanel>
  );
}

export function MeasurePanel(): ReactNode {
  return useIsToolActive(MEASURE_TOOL) && <OpenMeasurePanel />;
}

const styles = StyleSheet.create({
  summary: { flexDirection: "row", alignItems: "flex-end", gap: 8 },
  total: { flex: 1 },
});
