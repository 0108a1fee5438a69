import { createObservableValue, type WritableValue } from "@/system/observableValue";
import type { SystemAdapters } from "@/system/systemAdapters";

import { createSimulatedClock, type SimulatedClock } from "./simulatedClock";

const DEFAULT_FREE_BYTES = 24e9;

/** The operating system of a simulated phone, with the controls that tests and the simulator panel use. */
export interface SimulatedSystem extends SystemAdapters {
  clock: SimulatedClock;
  isAppActive: WritableValue<boolean>;
  isOnline: WritableValue<boolean>;
  freeBytes: WritableValue<number | null>;
  openedSettingsPage: WritableValue<"app" | "location" | "battery" | null>;
  loggedErrors: { operation: string; error: unknown }[];
}

export interface SimulatedSystemOptions {
  platform?: SystemAdapters["platform"];
  startTime?: number;
  serverUrl?: string;
}

export function createSimulatedSystem({
  platform = "android",
  startTime = Date.UTC(2027, 0, 9, 11, 42),
  serverUrl = "",
}: SimulatedSystemOptions = {}): SimulatedSystem {
  const freeBytes = createObservableValue<number | null>(DEFAULT_FREE_BYTES);
  const openedSettingsPage = createObservableValue<"app" | "location" | "battery" | null>(null);
  const loggedErrors: SimulatedSystem["loggedErrors"] = [];

  return {
    platform,
    serverUrl,
    appVersion: "1.0.0",
    clock: createSimulatedClock(startTime),
    isAppActive: createObservableValue(true),
    isOnline: createObservableValue(true),
    freeBytes,
    openedSettingsPage,
    loggedErrors,
    systemSettings: {
      openAppSettings: async () => openedSettingsPage.set("app"),
      openLocationSettings: async () => openedSettingsPage.set("location"),
      openBatterySettings: async () => openedSettingsPage.set("battery"),
    },
    getFreeBytes: () => freeBytes.get(),
    createUuid: () => crypto.randomUUID(),
    logError(operation, error) {
      loggedErrors.push({ operation, error });
    },
  };
}
