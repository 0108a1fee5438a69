import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { G, Line, Path, Rect } from "react-native-svg";

import { useSettings } from "@/settings/hooks/useSettings";
import { AppText } from "@/ui/AppText";
import { useTheme } from "@/ui/hooks/useTheme";
import { TEXT_STYLES } from "@/ui/theme";
import { toSpeedQuantity } from "@/units/measurements";
import { formatStopwatchTime, formatMonthDay, formatTimeOfDay } from "@/units/time";

import { useTrackStrokeColor } from "../hooks/useTrackStrokeColor";
import { layOutSpeedChart } from "../speedChartLayout";
import type { SpeedSeries } from "../speedSeries";
import type { TrackColor } from "../trackColors";

const PLOT_HEIGHT = 64;
const LABEL_HEIGHT = TEXT_STYLES.caption.lineHeight;
export const SPEED_CHART_HEIGHT = PLOT_HEIGHT + 2 * LABEL_HEIGHT;
const MIN_CLOCK_AXIS_MS = 5 * 60_000;
const MAX_CLOCK_AXIS_MS = 48 * 3_600_000;

function getTimeLabels({ startTime, endTime }: SpeedSeries): string[] {
  const durationMs = endTime - startTime;
  return [startTime, startTime + durationMs / 2, endTime].map((time) => {
    if (durationMs < MIN_CLOCK_AXIS_MS) return formatStopwatchTime((time - startTime) / 1000);
    return durationMs < MAX_CLOCK_AXIS_MS ? formatTimeOfDay(time) : formatMonthDay(time);
  });
}

export function SpeedChart({ series, color }: { series: SpeedSeries; color: TrackColor }): ReactElement {
  const { colors } = useTheme();
  const { distanceUnit } = useSettings();
  const strokeColor = useTrackStrokeColor(color);
  const [width, setWidth] = useState(0);
  const { axisSpeeds, linePath, areaPath, gaps } = layOutSpeedChart(series, distanceUnit, {
    width,
    height: PLOT_HEIGHT,
  });
  const speedUnit = toSpeedQuantity(0, distanceUnit).unit;
  const gapNote = gaps.length > 0 ? " Shaded parts were not recorded." : "";

  return (
    <View
      accessible
      role="img"
      aria-label={`Speed over time, in ${speedUnit}.${gapNote}`}
      style={styles.chart}
    >
      <View style={styles.speedAxis}>
        {axisSpeeds.map((speed) => (
          <AppText key={speed} variant="caption" allowFontScaling={false} style={styles.label}>
            {speed === 0 ? `0 ${speedUnit}` : speed}
          </AppText>
        ))}
      </View>
      <View style={styles.plot} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
        <Svg width={width} height={PLOT_HEIGHT + LABEL_HEIGHT}>
          <G transform={`translate(0 ${LABEL_HEIGHT / 2})`}>
            {gaps.map((gap) => (
              <Rect key={gap.x} {...gap} height={PLOT_HEIGHT} fill={colors.separator} opacity={0.6} />
            ))}
            {[0, PLOT_HEIGHT / 2, PLOT_HEIGHT].map((y) => (
              <Line key={y} x2={width} y1={y} y2={y} stroke={colors.separator} />
            ))}
            <Path d={areaPath} fill={strokeColor} opacity={0.14} />
            <Path
              d={linePath}
              fill="none"
              stroke={strokeColor}
              strokeWidth={2}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
          </G>
        </Svg>
        <View style={styles.timeAxis}>
          {getTimeLabels(series).map((label, index) => (
            <AppText key={index} variant="caption" allowFontScaling={false} style={styles.label}>
              {label}
            </AppText>
          ))}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { height: SPEED_CHART_HEIGHT, flexDirection: "row", gap: 8 },
  speedAxis: { height: PLOT_HEIGHT + LABEL_HEIGHT, alignItems: "flex-end", justifyContent: "space-between" },
  plot: { flex: 1 },
  timeAxis: { flexDirection: "row", justifyContent: "space-between" },
  label: { fontFamily: TEXT_STYLES.body.fontFamily, fontSize: 12 },
});
