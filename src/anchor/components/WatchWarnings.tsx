import type { ReactNode } from "react";

import { useLocationAccess, useLocationPermissions } from "@/location/hooks/useLocation";
import { useSystem } from "@/ui/hooks/useSystem";
import { Notice, type NoticeProps } from "@/ui/Notice";

import { useWatchWarnings } from "../hooks/useAnchorState";
import type { WatchWarning } from "../watchStatus";

export const WARNING_CONTENTS: Record<WatchWarning, Pick<NoticeProps, "icon" | "message">> = {
  servicesDisabled: { icon: "crosshairs-off", message: "Location is off, so the alarm can't see the boat." },
  denied: { icon: "map-marker-off-outline", message: "The alarm isn't allowed to see your location." },
  approximate: { icon: "map-marker-radius-outline", message: "The alarm needs precise location." },
  foregroundOnly: { icon: "cellphone", message: "Keep the app open for the alarm." },
  notificationsDenied: {
    icon: "bell-off-outline",
    message: "Notifications are off, so the alarm may not wake you.",
  },
  unsaved: {
    icon: "content-save-alert-outline",
    message: "Couldn't save. The alarm works, but a restart could turn it off. Free up some space.",
  },
};

export function WatchWarnings(): ReactNode {
  const { systemSettings } = useSystem();
  const { openSettings } = useLocationAccess();
  const permissions = useLocationPermissions();

  function getAction(warning: WatchWarning): NoticeProps["action"] {
    switch (warning) {
      case "unsaved":
        return undefined;
      case "foregroundOnly":
        if (permissions?.scope === "always") return undefined;
        return { label: "Allow location all the time", onPress: systemSettings.openAppSettings };
      case "notificationsDenied":
        return { label: "Open Settings", onPress: systemSettings.openAppSettings };
      default:
        return { label: "Open Settings", onPress: () => openSettings(warning) };
    }
  }

  return useWatchWarnings().map((warning) => (
    <Notice key={warning} {...WARNING_CONTENTS[warning]} action={getAction(warning)} />
  ));
}
