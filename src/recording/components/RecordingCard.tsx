import type { ReactElement, ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useSnapshot } from "valtio";

import { useCurrentSpeedMs, useLocationPermissions } from "@/location/hooks/useLocation";
import { useSettings } from "@/settings/hooks/useSettings";
import { AppText } from "@/ui/AppText";
import { FloatingCard } from "@/ui/FloatingCard";
import { useNow } from "@/ui/hooks/useSystem";
import { Icon, type IconName } from "@/ui/Icon";
import { IconButton } from "@/ui/IconButton";
import { QuantityText } from "@/ui/QuantityText";
import type { ColorName } from "@/ui/theme";
import {
  type DistanceUnit,
  formatQuantity,
  toDistanceQuantity,
  toLengthQuantity,
  toSpeedQuantity,
} from "@/units/measurements";
import { formatDuration, formatStopwatchTime } from "@/units/time";

import { useRecorder, useRecording } from "../hooks/useRecorder";
import { useRecordingCommands } from "../hooks/useRecordingCommands";
import type { RecordingProgress } from "../recordingProgress";
import { getRecordingStatus, type RecordingStatus } from "../recordingStatus";
import { measureTimeline } from "../timeline";
import { RecordingNotice } from "./RecordingNotice";

/** Below this width, in points divided by the font scale, three large values do not fit on a line. */
const MIN_WIDTH_FOR_LARGE_VALUES = 385;

interface StatusLine {
  icon: IconName;
  color: ColorName;
  label: string;
  detail: string;
}

function getStatusLine(status: RecordingStatus, unit: DistanceUnit): StatusLine {
  const warning = { icon: "alert", color: "warning" } as const;
  switch (status.kind) {
    case "recording":
    case "gpsWeak": {
      const accuracy = `±${formatQuantity(toLengthQuantity(status.accuracyM, unit))}`;
      if (status.kind === "gpsWeak") return { ...warning, label: "GPS too weak to record", detail: accuracy };
      return { icon: "record", color: "danger", label: "Recording", detail: `GPS ${accuracy}` };
    }
    case "paused":
      return { icon: "pause", color: "secondaryText", label: "Paused", detail: "not recording" };
    case "waitingForFix":
      return {
        icon: "crosshairs-question",
        color: "warning",
        label: "Waiting for GPS",
        detail: "no fix yet",
      };
    case "gpsLost":
      return { ...warning, label: "GPS lost", detail: `${formatDuration(status.durationS)} ago` };
    case "noAccess":
      return { ...warning, label: "Not recording", detail: "no location" };
    case "writeFailed":
      return { ...warning, label: "Not saving", detail: "still trying" };
  }
}

function ActiveRecordingCard({ progress }: { progress: RecordingProgress }): ReactElement {
  const { distanceUnit, gpsIntervalS: intervalS } = useSettings();
  const { hasWriteFailed } = useSnapshot(useRecorder().state);
  const permissions = useLocationPermissions();
  const speedMs = useCurrentSpeedMs();
  const commands = useRecordingCommands();
  const now = useNow();
  const { width, fontScale } = useWindowDimensions();

  const status = getRecordingStatus({ progress, hasWriteFailed, permissions, intervalS, now });
  const { icon, color, label, detail } = getStatusLine(status, distanceUnit);
  const speed = toSpeedQuantity(speedMs ?? 0, distanceUnit);
  const variant = width / fontScale < MIN_WIDTH_FOR_LARGE_VALUES ? "rowTitle" : "title";

  return (
    <FloatingCard role="region" aria-label="Track recording" style={styles.card}>
      <View style={styles.summary}>
        <View style={styles.readings}>
          <View style={styles.status}>
            <Icon name={icon} size={16} color={color} />
            <AppText variant="caption" numberOfLines={1} style={styles.shrinking}>
              <AppText variant="caption" color={color}>
                {label}
              </AppText>
              {` · ${detail}`}
            </AppText>
          </View>
          <View style={styles.values}>
            <QuantityText
              variant={variant}
              quantity={formatStopwatchTime(measureTimeline(progress.timeline, now).durationS)}
            />
            <QuantityText
              variant={variant}
              quantity={toDistanceQuantity(progress.filter.distanceM, distanceUnit)}
            />
            <QuantityText variant={variant} quantity={speedMs === null ? { ...speed, value: "–" } : speed} />
          </View>
        </View>
        {status.kind === "paused" ? (
          <IconButton icon="play" label="Resume" tone="primary" onPress={commands.resume} />
        ) : (
          <IconButton icon="pause" label="Pause" tone="neutral" onPress={commands.pause} />
        )}
      </View>
      <RecordingNotice status={status} gap={progress.timeline.gap} />
    </FloatingCard>
  );
}

export function RecordingCard(): ReactNode {
  const recording = useRecording();
  const { offer } = useSnapshot(useRecorder().recovery);
  return recording && !offer && <ActiveRecordingCard progress={recording.progress} />;
}

const styles = StyleSheet.create({
  card: { padding: 10, gap: 8 },
  summary: { flexDirection: "row", alignItems: "center", gap: 8, paddingLeft: 8 },
  readings: { flex: 1, gap: 2 },
  status: { flexDirection: "row", alignItems: "center", gap: 4, marginLeft: -2 },
  shrinking: { flexShrink: 1 },
  values: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: 6,
    paddingRight: 2,
  },
});
