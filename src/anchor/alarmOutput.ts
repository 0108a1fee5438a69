export const TONE_DURATION_MS = 4_000;

export interface AlarmMessage {
  title: string;
  body: string;
}

/** The phone's speaker and notifications. Every method works in a headless launch. */
export interface AlarmOutput {
  /** Also resumes a tone that the system interrupted. */
  playTone(options: { loop: boolean }): Promise<void>;
  stopTone(): Promise<void>;
  /** Shows the alarm notification now, which sounds and vibrates once. Replaces the previous one. */
  postNotification(message: AlarmMessage): Promise<void>;
  /** Removes the alarm's delivered notifications. */
  dismissNotifications(): Promise<void>;
  /**
   * Has the system deliver `message` after `delayS` and repeatedly from then on, even if the process is dead.
   * Replaces the previous schedule.
   */
  scheduleNotification(message: AlarmMessage, delayS: number): Promise<void>;
  cancelScheduledNotification(): Promise<void>;
}
