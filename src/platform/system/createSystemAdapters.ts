import Constants from "expo-constants";
import { randomUUID } from "expo-crypto";
import { Paths } from "expo-file-system";
import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from "expo-network";
import { AppState, Linking, Platform } from "react-native";

import { systemClock } from "@/system/clock";
import { createObservableValue } from "@/system/observableValue";
import type { ObservableValue, SystemAdapters } from "@/system/systemAdapters";

function logError(operation: string, error: unknown): void {
  console.warn(`${operation} failed`, error);
}

function observeAppActivity(): ObservableValue<boolean> {
  const isAppActive = createObservableValue(AppState.currentState === "active");
  AppState.addEventListener("change", (state) => isAppActive.set(state === "active"));
  return isAppActive;
}

function observeNetwork(isAppActive: ObservableValue<boolean>): ObservableValue<boolean> {
  const isOnline = createObservableValue(true);

  function applyState({ isConnected, isInternetReachable }: NetworkState): void {
    isOnline.set(isConnected !== false && isInternetReachable !== false);
  }

  function refreshState(): void {
    getNetworkStateAsync().then(applyState, (error) => logError("getNetworkStateAsync", error));
  }

  addNetworkStateListener(applyState);
  // A suspended app misses changes.
  isAppActive.subscribe(refreshState);
  refreshState();
  return isOnline;
}

/** iOS lets an app open only its own settings page. */
function openSettingsPage(androidAction: string): Promise<void> {
  if (Platform.OS !== "android") return Linking.openSettings();
  // Some manufacturers remove a settings page.
  return Linking.sendIntent(androidAction).catch(() => Linking.openSettings());
}

export function createSystemAdapters(serverUrl: string): SystemAdapters {
  const isAppActive = observeAppActivity();
  return {
    platform: Platform.OS === "android" ? "android" : "ios",
    clock: systemClock,
    isAppActive,
    isOnline: observeNetwork(isAppActive),
    systemSettings: {
      openAppSettings: () => Linking.openSettings(),
      openLocationSettings: () => openSettingsPage("android.settings.LOCATION_SOURCE_SETTINGS"),
      openBatterySettings: () => openSettingsPage("android.settings.IGNORE_BATTERY_OPTIMIZATION_SETTINGS"),
    },
    serverUrl: serverUrl.replace(/\/+$/, ""),
    appVersion: Constants.expoConfig?.version ?? "",
    getFreeBytes: () => Paths.availableDiskSpace ?? null,
    createUuid: randomUUID,
    logError,
  };
}
