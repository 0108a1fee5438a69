import type { ReactNode } from "react";

import { useSettings } from "@/settings/hooks/useSettings";
import { useNow } from "@/ui/hooks/useSystem";
import { StatisticTiles } from "@/ui/StatisticTiles";
import { toDistanceQuantity } from "@/units/measurements";
import { formatStopwatchTime } from "@/units/time";

import { useRecording } from "../hooks/useRecorder";
import { getLastFixTime } from "../recordingProgress";
import { measureTimeline } from "../timeline";

/** The distance and duration that the track would be saved with. */
export function RecordingTiles({ endsAtLastFix }: { endsAtLastFix?: boolean }): ReactNode {
  const { distanceUnit } = useSettings();
  const progress = useRecording()?.progress;
  const now = useNow();
  if (!progress) return null;

  const { durationS } = measureTimeline(progress.timeline, endsAtLastFix ? getLastFixTime(progress) : now);
  return (
    <StatisticTiles
      tiles={[
        { label: "Distance", quantity: toDistanceQuantity(progress.filter.distanceM, distanceUnit) },
        { label: "Duration", quantity: formatStopwatchTime(durationS) },
      ]}
    />
  );
}
