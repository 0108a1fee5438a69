import "tsx/cjs";

import type { ExpoConfig } from "expo/config";
import { withEntitlementsPlist, withInfoPlist } from "expo/config-plugins";

import { version } from "./package.json";
import { FILE_INFO_PLIST, FILE_INTENT_FILTERS } from "./src/platform/files/fileTypes";
import { DARK_THEME, LIGHT_THEME } from "./src/ui/theme";

const APPLICATION_ID = process.env.APPLICATION_ID ?? "app.limpkin";
const BRAND_COLOR = LIGHT_THEME.colors.accent;

const LOCATION_USAGE = "Limpkin shows your boat on the chart, records your tracks and watches your anchor.";
const BACKGROUND_LOCATION_USAGE =
  "Limpkin keeps recording your track and watching your anchor while your phone is locked or the app is closed.";
const CAMERA_USAGE = "Limpkin uses the camera to add photos to your markers and tracks.";

const config: ExpoConfig = {
  name: "Limpkin",
  slug: "limpkin",
  scheme: "limpkin",
  version,
  platforms: ["android", "ios"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/images/icon.png",
  android: {
    package: APPLICATION_ID,
    // Tracks and markers stay on the phone, so they are kept out of Google's cloud backup too.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: "./assets/images/adaptive-icon.png",
      monochromeImage: "./assets/images/monochrome-icon.png",
      backgroundColor: BRAND_COLOR,
    },
    // expo-task-manager persists its jobs, and crashes on the first fix without RECEIVE_BOOT_COMPLETED.
    permissions: ["RECEIVE_BOOT_COMPLETED", "SCHEDULE_EXACT_ALARM", "VIBRATE"],
    blockedPermissions: [
      "android.permission.RECORD_AUDIO",
      "android.permission.SYSTEM_ALERT_WINDOW",
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.WRITE_EXTERNAL_STORAGE",
    ],
    intentFilters: FILE_INTENT_FILTERS,
  },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
    entitlements: { "com.apple.developer.usernotifications.time-sensitive": true },
    infoPlist: FILE_INFO_PLIST,
  },
  plugins: [
    ["expo-router", { sitemap: false }],
    "expo-sqlite",
    "@rnmapbox/maps",
    [
      "expo-splash-screen",
      {
        image: "./assets/images/splash-icon.png",
        imageWidth: 200,
        backgroundColor: BRAND_COLOR,
        dark: { backgroundColor: DARK_THEME.colors.surface },
      },
    ],
    [
      "expo-location",
      {
        locationWhenInUsePermission: LOCATION_USAGE,
        locationAlwaysAndWhenInUsePermission: BACKGROUND_LOCATION_USAGE,
        locationAlwaysPermission: BACKGROUND_LOCATION_USAGE,
        // Never shown. The App Store requires it because expo-location links Core Motion.
        motionUsagePermission: "Limpkin does not use your motion or fitness activity.",
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        androidForegroundServiceIcon: "./assets/images/notification-icon.png",
      },
    ],
    [
      "expo-notifications",
      {
        icon: "./assets/images/notification-icon.png",
        color: BRAND_COLOR,
        sounds: ["./assets/sounds/anchor_alarm.wav", "./assets/sounds/anchor_alarm_long.wav"],
      },
    ],
    [
      "expo-audio",
      // On Android, background playback only adds a media service for lock screen controls.
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    [
      "expo-camera",
      {
        cameraPermission: CAMERA_USAGE,
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    [
      "expo-image-picker",
      {
        photosPermission: "Limpkin adds the photos that you choose to your markers and tracks.",
        cameraPermission: CAMERA_USAGE,
        microphonePermission: false,
      },
    ],
    ["expo-secure-store", { faceIDPermission: false, configureAndroidBackup: false }],
  ],
};

/** Replaces the modes that plugins add, "fetch" among them. The anchor alarm needs "audio". */
function withBackgroundModes(baseConfig: ExpoConfig): ExpoConfig {
  return withInfoPlist(baseConfig, (plistConfig) => {
    plistConfig.modResults.UIBackgroundModes = ["location", "audio"];
    return plistConfig;
  });
}

/** expo-notifications always adds this entitlement, but every notification here is local. */
function withoutPushEntitlement(baseConfig: ExpoConfig): ExpoConfig {
  return withEntitlementsPlist(baseConfig, (plistConfig) => {
    delete plistConfig.modResults["aps-environment"];
    return plistConfig;
  });
}

// Modifications run in the reverse order of their registration, so these follow those of `plugins`.
export default withoutPushEntitlement(withBackgroundModes(config));
