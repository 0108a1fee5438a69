import * as Notifications from "expo-notifications";

import type { AlarmMessage, AlarmOutput } from "@/anchor/alarmOutput";

import { getRepeatIntervalS } from "./repeatInterval";

/** Android fixes a channel's sound and vibration at creation. Change the version to change them. */
const CHANNEL_ID = "anchor-alarm-v1";
const POSTED_ID = "anchor-alarm";
const SCHEDULED_ID = "anchor-watchdog";
const REPEATING_ID = "anchor-watchdog-repeat";
// The expo-notifications plugin in app.config.ts bundles both files.
const SHORT_SOUND = "anchor_alarm.wav";
const LONG_SOUND = "anchor_alarm_long.wav";
const VIBRATION_PATTERN_MS = [0, 800, 200, 800, 200, 800, 200, 800];

type AlarmNotifications = Omit<AlarmOutput, "playTone" | "stopTone">;

/** Resolves to null on iOS. Android shows a notification for a missing channel on a default channel instead. */
function createChannel(): Promise<unknown> {
  return Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: "Anchor alarm",
    description: "Sounds when the boat drags or GPS is lost.",
    importance: Notifications.AndroidImportance.MAX,
    sound: LONG_SOUND,
    // Alarm usage plays at the alarm volume, also when the ringer is silenced.
    audioAttributes: {
      usage: Notifications.AndroidAudioUsage.ALARM,
      contentType: Notifications.AndroidAudioContentType.SONIFICATION,
    },
    enableVibrate: true,
    vibrationPattern: VIBRATION_PATTERN_MS,
    bypassDnd: true,
    lockscreenVisibility: Notifications.AndroidNotificationVisibility.PUBLIC,
  });
}

function createContent(message: AlarmMessage, sound: string): Notifications.NotificationContentInput {
  return {
    ...message,
    sound,
    vibrate: VIBRATION_PATTERN_MS,
    priority: Notifications.AndroidNotificationPriority.MAX,
    interruptionLevel: "timeSensitive",
  };
}

async function scheduleAfterInterval(
  identifier: string,
  message: AlarmMessage,
  interval: { seconds: number; repeats: boolean },
): Promise<void> {
  await Notifications.scheduleNotificationAsync({
    identifier,
    // No tone accompanies these, since the process may be dead.
    content: createContent(message, LONG_SOUND),
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.TIME_INTERVAL,
      channelId: CHANNEL_ID,
      ...interval,
    },
  });
}

export function createAlarmNotifications(): AlarmNotifications {
  let hasChannel = false;

  async function ensureChannel(): Promise<void> {
    if (!hasChannel) await createChannel();
    hasChannel = true;
  }

  // Without a handler, neither platform presents a notification while the app is in the foreground.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    async postNotification(message) {
      await ensureChannel();
      await Notifications.scheduleNotificationAsync({
        identifier: POSTED_ID,
        content: createContent(message, SHORT_SOUND),
        trigger: { channelId: CHANNEL_ID },
      });
    },

    async dismissNotifications() {
      const identifiers = [POSTED_ID, SCHEDULED_ID, REPEATING_ID];
      await Promise.all(identifiers.map((identifier) => Notifications.dismissNotificationAsync(identifier)));
    },

    // Both platforms replace a pending request that has the same identifier, so there is never a gap.
    async scheduleNotification(message, delayS) {
      await ensureChannel();
      await scheduleAfterInterval(SCHEDULED_ID, message, { seconds: delayS, repeats: false });
      await scheduleAfterInterval(REPEATING_ID, message, {
        seconds: getRepeatIntervalS(delayS),
        repeats: true,
      });
    },

    async cancelScheduledNotification() {
      await Notifications.cancelScheduledNotificationAsync(SCHEDULED_ID);
      await Notifications.cancelScheduledNotificationAsync(REPEATING_ID);
    },
  };
}
