import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";

import type { AnchorAdapters } from "@/anchor/anchorService";

import { createAlarmNotifications } from "./alarmNotifications";
import { createAlarmTone } from "./alarmTone";

export function createAnchorAdapters(): AnchorAdapters {
  return {
    alarmOutput: { ...createAlarmTone(), ...createAlarmNotifications() },
    keepAwake: { activate: activateKeepAwakeAsync, deactivate: deactivateKeepAwake },
  };
}
