import { proxy } from "valtio/vanilla";

import type { AlarmMessage, AlarmOutput } from "@/anchor/alarmOutput";
import type { AnchorAdapters } from "@/anchor/anchorService";
import { getRepeatIntervalS } from "@/platform/alarm/repeatInterval";
import type { Clock } from "@/system/clock";

/** What the operating system keeps when the process dies. */
export interface SystemNotifications {
  delivered: AlarmMessage | null;
  /** How often a notification has sounded and vibrated. */
  deliveryCount: number;
  scheduled: { message: AlarmMessage; scheduledAt: number; delayS: number; dueAt: number } | null;
}

export interface SimulatedAlarmState {
  tone: "stopped" | "once" | "looping";
  keepAwakeTags: string[];
  /** Makes `playTone` reject, as when the audio session cannot be activated. */
  isAudioFailing: boolean;
  notifications: SystemNotifications;
}

export interface SimulatedAnchorAdapters extends AnchorAdapters {
  /** A valtio proxy of what the user would hear and see. */
  alarmState: SimulatedAlarmState;
}

export function createSimulatedAnchorAdapters(
  clock: Clock,
  notifications: SystemNotifications = { delivered: null, deliveryCount: 0, scheduled: null },
): SimulatedAnchorAdapters {
  const alarmState = proxy<SimulatedAlarmState>({
    tone: "stopped",
    keepAwakeTags: [],
    isAudioFailing: false,
    notifications,
  });
  let cancelDelivery: (() => void) | undefined;

  function deliverNotification(message: AlarmMessage): void {
    alarmState.notifications.delivered = { ...message };
    alarmState.notifications.deliveryCount++;
  }

  function setSchedule(scheduled: SystemNotifications["scheduled"]): void {
    cancelDelivery?.();
    alarmState.notifications.scheduled = scheduled;
    if (!scheduled) return;
    cancelDelivery = clock.schedule(() => {
      deliverNotification(scheduled.message);
      const intervalMs = getRepeatIntervalS(scheduled.delayS) * 1000;
      const repeatCount = Math.floor((clock.now() - scheduled.scheduledAt) / intervalMs) + 1;
      setSchedule({ ...scheduled, dueAt: scheduled.scheduledAt + repeatCount * intervalMs });
    }, scheduled.dueAt - clock.now());
  }

  const alarmOutput: AlarmOutput = {
    async playTone({ loop }) {
      if (alarmState.isAudioFailing) throw new Error("Simulated audio session failure");
      alarmState.tone = loop ? "looping" : "once";
    },
    async stopTone() {
      alarmState.tone = "stopped";
    },
    postNotification: async (message) => deliverNotification(message),
    async dismissNotifications() {
      alarmState.notifications.delivered = null;
    },
    async scheduleNotification(message, delayS) {
      setSchedule({ message, delayS, scheduledAt: clock.now(), dueAt: clock.now() + delayS * 1000 });
    },
    cancelScheduledNotification: async () => setSchedule(null),
  };

  setSchedule(notifications.scheduled);

  return {
    alarmState,
    alarmOutput,
    keepAwake: {
      async activate(tag) {
        alarmState.keepAwakeTags = [...new Set([...alarmState.keepAwakeTags, tag])];
      },
      async deactivate(tag) {
        alarmState.keepAwakeTags = alarmState.keepAwakeTags.filter((activeTag) => activeTag !== tag);
      },
    },
  };
}
