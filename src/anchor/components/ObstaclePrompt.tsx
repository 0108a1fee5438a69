import type { ReactElement } from "react";

import { useSystem } from "@/ui/hooks/useSystem";
import { Prompt, type PromptProps } from "@/ui/Prompt";

import type { ArmingObstacle } from "../watchStatus";

const CONTENTS: Record<ArmingObstacle, Pick<PromptProps, "icon" | "title" | "message">> = {
  notificationsDenied: {
    icon: "bell-off-outline",
    title: "Notifications are off",
    message:
      "The alarm uses them to wake you, and to warn you if your phone stops Limpkin. Allow notifications for Limpkin in Settings, then try again.",
  },
  noFix: {
    icon: "crosshairs-question",
    title: "No GPS position yet",
    message: "Give the phone a clear view of the sky, then try again. Finding satellites can take a minute.",
  },
  inaccurateFix: {
    icon: "crosshairs-question",
    title: "GPS is too weak",
    message:
      "The position is too rough to tell whether the boat drags. Give the phone a clear view of the sky, then try again.",
  },
};

interface ObstaclePromptProps {
  obstacle: ArmingObstacle;
  onDismiss: () => void;
}

export function ObstaclePrompt({ obstacle, onDismiss }: ObstaclePromptProps): ReactElement {
  const { systemSettings } = useSystem();

  function openSettings(): void {
    onDismiss();
    void systemSettings.openAppSettings();
  }

  const buttons: PromptProps["buttons"] =
    obstacle === "notificationsDenied"
      ? [
          { label: "Not now", tone: "tonal", onPress: onDismiss },
          { label: "Open Settings", onPress: openSettings },
        ]
      : [{ label: "OK", onPress: onDismiss }];

  return <Prompt {...CONTENTS[obstacle]} tone="warning" buttons={buttons} onDismiss={onDismiss} />;
}
