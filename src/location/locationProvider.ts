import type { LocationFix } from "./locationFix";

export interface LocationPermissions {
  areServicesEnabled: boolean;
  /** iOS reports "Allow once" as "whileUsing", and as "undetermined" again once it expires. */
  scope: "undetermined" | "denied" | "whileUsing" | "always";
  isPrecise: boolean;
  notifications: "undetermined" | "denied" | "granted";
}

export interface BackgroundUpdateOptions {
  intervalS: number;
  notificationTitle: string;
  notificationBody: string;
}

export interface LocationProvider {
  getPermissions(): Promise<LocationPermissions>;
  requestForegroundPermission(): Promise<void>;
  requestBackgroundPermission(): Promise<void>;
  requestNotificationPermission(): Promise<void>;
  /** Starts or reconfigures the one background task. Android rejects this while the app is in the background. */
  startBackgroundUpdates(options: BackgroundUpdateOptions): Promise<void>;
  /** Does nothing when the task is not registered. */
  stopBackgroundUpdates(): Promise<void>;
  /** Foreground fixes for the map. Resolves to a function that stops them. */
  watchPosition(listener: (fix: LocationFix) => void): Promise<() => void>;
}
