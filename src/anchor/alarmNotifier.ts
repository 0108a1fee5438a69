import type { SettingsService } from "@/settings/settingsService";
import { createSerialQueue } from "@/system/serialQueue";
import type { SystemAdapters } from "@/system/systemAdapters";

import { createAlarmMessage, TEST_MESSAGE } from "./alarmMessages";
import type { AlarmOutput } from "./alarmOutput";
import { type AlarmCause, type AnchorWatch, getGpsDeadline, getSoundingAlarm } from "./anchorWatch";

/** A notification sounds once, so a sounding alarm posts it again at this interval. */
export const REPOST_INTERVAL_MS = 5_000;
/** If the reposts stop for this long, because the process is suspended or dead, the watchdog takes over. */
const REPOST_TIMEOUT_MS = 25_000;
/** The watchdog fires up to this long after its deadline, so that not every fix has to reschedule it. */
const WATCHDOG_TOLERANCE_MS = 5_000;

export interface AlarmNotifier {
  /** Makes the tone, the notification and the watchdog (a scheduled notification) match `watch`. Never rejects. */
  synchronizeOutput(watch: AnchorWatch | null): Promise<void>;
  /** Resolves to false if the tone or the notification failed. */
  startTest(): Promise<boolean>;
  stopTest(): Promise<void>;
}

export type NotifierDependencies = Pick<SystemAdapters, "clock" | "logError"> & {
  alarmOutput: AlarmOutput;
  settings: SettingsService;
};

export function createAlarmNotifier(dependencies: NotifierDependencies): AlarmNotifier {
  const { alarmOutput, settings, clock, logError } = dependencies;
  const enqueue = createSerialQueue();
  // "unknown" until the first synchronization: the previous process may have left notifications behind.
  let lastPost: { cause: AlarmCause; postedAt: number } | "none" | "unknown" = "unknown";
  let watchdog: { cause: AlarmCause; firesAt: number } | "none" | "unknown" = "unknown";

  /** One failing output must not suppress the others. Resolves to whether the call succeeded. */
  async function callOutput(operation: string, call: () => Promise<void>): Promise<boolean> {
    try {
      await call();
      return true;
    } catch (error) {
      logError(operation, error);
      return false;
    }
  }

  async function stopOutput(): Promise<void> {
    await callOutput("stopTone", alarmOutput.stopTone);
    await callOutput("dismissNotifications", alarmOutput.dismissNotifications);
  }

  async function synchronizeSound(watch: AnchorWatch | null, now: number): Promise<void> {
    const cause = getSoundingAlarm(watch)?.cause;
    if (!watch || !cause) {
      if (lastPost !== "none") await stopOutput();
      lastPost = "none";
      return;
    }

    const isPostCurrent =
      typeof lastPost === "object" &&
      lastPost.cause === cause &&
      Math.abs(now - lastPost.postedAt) < REPOST_INTERVAL_MS;
    if (isPostCurrent) return;

    lastPost = { cause, postedAt: now };
    const message = createAlarmMessage(cause, watch.driftM, settings.values.distanceUnit);
    await Promise.all([
      callOutput("playTone", () => alarmOutput.playTone({ loop: true })),
      callOutput("postNotification", () => alarmOutput.postNotification(message)),
    ]);
  }

  async function synchronizeWatchdog(watch: AnchorWatch | null, now: number): Promise<void> {
    if (!watch) {
      if (watchdog === "none") return;
      const isCanceled = await callOutput("cancelWatchdog", alarmOutput.cancelScheduledNotification);
      watchdog = isCanceled ? "none" : "unknown";
      return;
    }

    const soundingAlarm = getSoundingAlarm(watch);
    const cause = soundingAlarm?.cause ?? "gpsLost";
    const deadline = soundingAlarm ? now + REPOST_TIMEOUT_MS : getGpsDeadline(watch);
    const firesAt = deadline + WATCHDOG_TOLERANCE_MS;
    const isScheduleCurrent =
      typeof watchdog === "object" &&
      watchdog.cause === cause &&
      watchdog.firesAt > deadline &&
      watchdog.firesAt <= firesAt;
    if (isScheduleCurrent) return;

    const message = createAlarmMessage(cause, null, settings.values.distanceUnit);
    const delayS = Math.max(1, Math.ceil((firesAt - now) / 1000));
    const isScheduled = await callOutput("scheduleWatchdog", () =>
      alarmOutput.scheduleNotification(message, delayS),
    );
    watchdog = isScheduled ? { cause, firesAt } : "unknown";
  }

  return {
    synchronizeOutput: (watch) =>
      enqueue(async () => {
        const now = clock.now();
        await synchronizeSound(watch, now);
        await synchronizeWatchdog(watch, now);
      }),

    startTest: () =>
      enqueue(async () => {
        if (typeof lastPost === "object") return true;
        const results = await Promise.all([
          callOutput("playTone", () => alarmOutput.playTone({ loop: false })),
          callOutput("postNotification", () => alarmOutput.postNotification(TEST_MESSAGE)),
        ]);
        return results.every(Boolean);
      }),

    stopTest: () =>
      enqueue(async () => {
        // A real alarm that started during the test keeps sounding.
        if (typeof lastPost !== "object") await stopOutput();
      }),
  };
}
