import * as Location from "expo-location";
import * as Notifications from "expo-notifications";
import { defineTask } from "expo-task-manager";

import type { LocationFix } from "@/location/locationFix";
import type { LocationPermissions, LocationProvider } from "@/location/locationProvider";
import { LIGHT_THEME } from "@/ui/theme";

import { toLocationFix } from "./toLocationFix";

/** The system keeps a registered task across app updates, so this name must not change. */
const TASK_NAME = "limpkin-location";

/** Must run while the entry file loads: an event for an undefined task unregisters it. */
export function defineLocationTask(processBatch: (batch: LocationFix[]) => Promise<void>): void {
  defineTask<{ locations?: Location.LocationObject[] } | null>(TASK_NAME, async ({ data }) => {
    // iOS invokes the task without locations for an error. The lack of fixes is what the app then shows.
    if (data?.locations) await processBatch(data.locations.map(toLocationFix));
  });
}

/** Android reports an expired one-time grant as denied, although it would ask again. */
function getRefusal({ canAskAgain }: { canAskAgain: boolean }): "undetermined" | "denied" {
  return canAskAgain ? "undetermined" : "denied";
}

async function getPermissions(): Promise<LocationPermissions> {
  const [areServicesEnabled, foreground, background, notifications] = await Promise.all([
    Location.hasServicesEnabledAsync(),
    Location.getForegroundPermissionsAsync(),
    Location.getBackgroundPermissionsAsync(),
    Notifications.getPermissionsAsync(),
  ]);
  const grantedScope = background.granted ? "always" : "whileUsing";
  return {
    areServicesEnabled,
    scope: foreground.granted ? grantedScope : getRefusal(foreground),
    isPrecise: foreground.android?.accuracy === "fine" || foreground.ios?.accuracy === "full",
    notifications: notifications.granted ? "granted" : getRefusal(notifications),
  };
}

export const expoLocationProvider: LocationProvider = {
  getPermissions,

  async requestForegroundPermission() {
    await Location.requestForegroundPermissionsAsync();
  },

  async requestBackgroundPermission() {
    await Location.requestBackgroundPermissionsAsync();
  },

  async requestNotificationPermission() {
    await Notifications.requestPermissionsAsync();
  },

  startBackgroundUpdates: ({ intervalS, notificationTitle, notificationBody }) =>
    Location.startLocationUpdatesAsync(TASK_NAME, {
      accuracy: Location.Accuracy.BestForNavigation,
      timeInterval: intervalS * 1000,
      distanceInterval: 0,
      deferredUpdatesInterval: 0,
      deferredUpdatesDistance: 0,
      activityType: Location.ActivityType.OtherNavigation,
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
      foregroundService: {
        notificationTitle,
        notificationBody,
        notificationColor: LIGHT_THEME.colors.accent,
        killServiceOnDestroy: false,
      },
    }),

  async stopBackgroundUpdates() {
    if (await Location.hasStartedLocationUpdatesAsync(TASK_NAME))
      await Location.stopLocationUpdatesAsync(TASK_NAME);
  },

  async watchPosition(listener) {
    const subscription = await Location.watchPositionAsync(
      {
        accuracy: Location.Accuracy.BestForNavigation,
        timeInterval: 1000,
        distanceInterval: 0,
        // The dialog asks for network location, which GPS on a lake does not need.
        mayShowUserSettingsDialog: false,
      },
      (location) => listener(toLocationFix(location)),
    );
    return () => subscription.remove();
  },
};
