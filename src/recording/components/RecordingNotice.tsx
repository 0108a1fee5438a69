import { type ReactNode, useState } from "react";

import { useLocationAccess, useLocationPermissions } from "@/location/hooks/useLocation";
import type { LocationProblem } from "@/location/locationAccess";
import { useFailureToast } from "@/ui/hooks/useFailureToast";
import { useSystem } from "@/ui/hooks/useSystem";
import { Notice } from "@/ui/Notice";
import { formatDuration } from "@/units/time";

import { useRecorder } from "../hooks/useRecorder";
import type { RecordingStatus } from "../recordingStatus";
import type { TimeSpan } from "../timeline";

const PROBLEM_MESSAGES: Record<LocationProblem, string> = {
  denied: "Limpkin is no longer allowed to use your location.",
  approximate: "Precise location is off for Limpkin.",
  servicesDisabled: "Your phone's location is turned off.",
};

const LIMIT_MESSAGES = {
  whileUsing: "With “while using” location, recording stops if the app is closed.",
  notifications: "Notifications are off, so nothing will remind you that GPS is running.",
};

type Limit = keyof typeof LIMIT_MESSAGES;

/** The most serious thing that the user should know about the recording, if there is one. */
export function RecordingNotice({
  status,
  gap,
}: {
  status: RecordingStatus;
  gap: TimeSpan | null;
}): ReactNode {
  const { systemSettings, platform } = useSystem();
  const { openSettings } = useLocationAccess();
  const { dismissGap } = useRecorder();
  const permissions = useLocationPermissions();
  const reportFailure = useFailureToast();
  const [dismissedLimits, setDismissedLimits] = useState<Limit[]>([]);

  if (status.kind === "noAccess") {
    return (
      <Notice
        icon="map-marker-off-outline"
        message={`${PROBLEM_MESSAGES[status.problem]} Your track so far is safe.`}
        action={{ label: "Open Settings", onPress: () => openSettings(status.problem) }}
      />
    );
  }
  if (status.kind === "writeFailed") {
    return (
      <Notice
        icon="harddisk"
        message="Couldn't save the latest points. Free some space and Limpkin will catch up."
      />
    );
  }
  if (gap) {
    return (
      <Notice
        icon="battery-alert-variant-outline"
        message={`No GPS for ${formatDuration((gap.endedAt - gap.startedAt) / 1000)}. Battery saving may have stopped it.`}
        action={{ label: "Battery settings", onPress: systemSettings.openBatterySettings }}
        onDismiss={() => reportFailure(dismissGap())}
      />
    );
  }

  const limits: Limit[] = [];
  if (permissions?.scope === "whileUsing") limits.push("whileUsing");
  // iOS shows its own indicator in the status bar.
  if (platform === "android" && permissions && permissions.notifications !== "granted")
    limits.push("notifications");
  const limit = limits.find((candidate) => !dismissedLimits.includes(candidate));
  if (!limit) return null;
  return (
    <Notice
      icon="information-outline"
      tone="tonal"
      message={LIMIT_MESSAGES[limit]}
      action={{ label: "Open Settings", onPress: systemSettings.openAppSettings }}
      onDismiss={() => setDismissedLimits([...dismissedLimits, limit])}
    />
  );
}
