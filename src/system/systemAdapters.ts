import type { Clock } from "./clock";

/** A value that the operating system owns and that changes over time. */
export interface ObservableValue<Value> {
  get(): Value;
  /** Calls `listener` after each change. Returns a function that unsubscribes. */
  subscribe(listener: (value: Value) => void): () => void;
}

export interface SystemSettings {
  openAppSettings(): Promise<void>;
  openLocationSettings(): Promise<void>;
  openBatterySettings(): Promise<void>;
}

/** Operating system facilities that several features share. */
export interface SystemAdapters {
  platform: "android" | "ios";
  clock: Clock;
  /** True while the app is in the foreground. */
  isAppActive: ObservableValue<boolean>;
  isOnline: ObservableValue<boolean>;
  systemSettings: SystemSettings;
  /** Base URL of the Limpkin server, with no trailing slash. */
  serverUrl: string;
  appVersion: string;
  /** Returns null when the system does not report free space. */
  getFreeBytes(): number | null;
  createUuid(): string;
  /** Logs a failure that the caller has already handled. `operation` names what failed. */
  logError(operation: string, error: unknown): void;
}
