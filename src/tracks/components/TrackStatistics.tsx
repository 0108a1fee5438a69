import { type ReactElement, useCallback } from "react";
import { StyleSheet, View } from "react-native";

import { useSettings } from "@/settings/hooks/useSettings";
import { useAbortableLoader } from "@/ui/hooks/useAbortableLoader";
import { useDatabase } from "@/ui/hooks/useLiveQuery";
import { Notice } from "@/ui/Notice";
import { LoadingState } from "@/ui/StateMessage";
import { StatisticTiles } from "@/ui/StatisticTiles";
import { formatNumber, toDistanceQuantity, toSpeedQuantity } from "@/units/measurements";
import { formatStopwatchTime } from "@/units/time";

import { readSpeedSeries } from "../speedSeries";
import type { Track } from "../track";
import { SPEED_CHART_HEIGHT, SpeedChart } from "./SpeedChart";

function SpeedSection({
  track: { key, pointCount, startedAt, endedAt, maxSpeedMs, color },
}: {
  track: Track;
}): ReactElement {
  const database = useDatabase();
  // Depends on these fields alone, so that editing the track does not read its points again.
  const loadSeries = useCallback(
    (signal: AbortSignal) =>
      readSpeedSeries(database, { key, pointCount, startedAt, endedAt, maxSpeedMs }, signal),
    [database, endedAt, key, maxSpeedMs, pointCount, startedAt],
  );
  const series = useAbortableLoader("readSpeedSeries", loadSeries);

  switch (series.status) {
    case "loading":
      return (
        <View style={styles.placeholder}>
          <LoadingState label="Loading the speed chart" />
        </View>
      );
    case "failed":
      return (
        <Notice
          icon="chart-line"
          message="Couldn't load the speed chart."
          action={{ label: "Try again", onPress: series.retry }}
        />
      );
    case "loaded":
      if (series.data) return <SpeedChart series={series.data} color={color} />;
      return <Notice icon="chart-line" tone="neutral" message="This track is too short for a speed chart." />;
  }
}

/** The figures and the speed chart of a finished track. */
export function TrackStatistics({ track }: { track: Track }): ReactElement {
  const { distanceUnit } = useSettings();
  const { distanceM, durationS, maxSpeedMs } = track;
  const distanceTile = { label: "Distance", quantity: toDistanceQuantity(distanceM, distanceUnit) };

  if (durationS === null) {
    return (
      <>
        <StatisticTiles
          tiles={[distanceTile, { label: "Points", quantity: formatNumber(track.pointCount) }]}
        />
        <Notice
          icon="clock-remove-outline"
          tone="neutral"
          message="This track has no times, so it has no duration or speed."
        />
      </>
    );
  }
  return (
    <>
      <StatisticTiles
        tiles={[
          distanceTile,
          { label: "Duration", quantity: formatStopwatchTime(durationS) },
          {
            label: "Average speed",
            quantity: durationS > 0 ? toSpeedQuantity(distanceM / durationS, distanceUnit) : "—",
          },
          {
            label: "Top speed",
            quantity: maxSpeedMs === null ? "—" : toSpeedQuantity(maxSpeedMs, distanceUnit),
          },
        ]}
      />
      <SpeedSection track={track} />
    </>
  );
}

const styles = StyleSheet.create({ placeholder: { height: SPEED_CHART_HEIGHT, justifyContent: "center" } });
