import { execFileSync } from "node:child_process";
import { readdirSync } from "node:fs";

import { EXPO_CLI_PATH, EXPO_ENVIRONMENT } from "../dev/node/expoEnvironment";

// The native files as the config plugins generate them. The libraries' own manifests are not included.
const output = execFileSync(process.execPath, [EXPO_CLI_PATH, "config", "--type", "introspect", "--json"], {
  env: EXPO_ENVIRONMENT,
  encoding: "utf8",
});
const { android, ios } = JSON.parse(output)._internal.modResults;

describe("the Android manifest", () => {
  const { manifest } = android.manifest;
  const [application] = manifest.application;

  function listPermissions(isRemoved: boolean): string[] {
    return manifest["uses-permission"]
      .filter(({ $ }) => ($["tools:node"] === "remove") === isRemoved)
      .map(({ $ }) => $["android:name"].replace("android.permission.", ""))
      .sort();
  }

  it("requests exactly the permissions that the app uses", () => {
    expect(listPermissions(false)).toEqual([
      "ACCESS_BACKGROUND_LOCATION",
      "ACCESS_COARSE_LOCATION",
      "ACCESS_FINE_LOCATION",
      "CAMERA",
      "FOREGROUND_SERVICE",
      "FOREGROUND_SERVICE_LOCATION",
      "INTERNET",
      "MODIFY_AUDIO_SETTINGS",
      "RECEIVE_BOOT_COMPLETED",
      "SCHEDULE_EXACT_ALARM",
      "VIBRATE",
    ]);
  });

  it("removes the microphone permission that libraries declare", () => {
    expect(listPermissions(true)).toContain("RECORD_AUDIO");
  });

  it("adds no media service", () => {
    expect(application.service ?? []).toEqual([]);
  });

  it("keeps the app's data out of cloud backups", () => {
    expect(application.$["android:allowBackup"]).toBe("false");
  });

  it.each([
    "application/gpx+xml",
    "application/vnd.google-earth.kml+xml",
    "application/vnd.google-earth.kmz",
    "application/zip",
    "application/octet-stream",
  ])("opens %s from other apps", (mimeType) => {
    expect(application.activity[0]["intent-filter"]).toContainEqual(
      expect.objectContaining({
        action: [{ $: { "android:name": "android.intent.action.VIEW" } }],
        data: expect.arrayContaining([
          { $: { "android:scheme": "content" } },
          { $: { "android:mimeType": mimeType } },
        ]),
      }),
    );
  });
});

describe("the iOS project", () => {
  const { infoPlist, entitlements } = ios;

  it("runs in the background for location and the alarm's sound only", () => {
    expect(infoPlist.UIBackgroundModes).toEqual(["location", "audio"]);
  });

  it("has time-sensitive notifications as its only entitlement", () => {
    expect(entitlements).toEqual({ "com.apple.developer.usernotifications.time-sensitive": true });
  });

  it.each([
    "NSLocationWhenInUseUsageDescription",
    "NSLocationAlwaysAndWhenInUseUsageDescription",
    "NSCameraUsageDescription",
    "NSPhotoLibraryUsageDescription",
    "NSMotionUsageDescription",
  ])("has its own text for %s", (key) => {
    expect(infoPlist[key]).toMatch(/^Limpkin /);
  });

  it.each(["NSMicrophoneUsageDescription", "NSFaceIDUsageDescription"])("has no %s", (key) => {
    expect(infoPlist).not.toHaveProperty(key);
  });

  it("can read the scale of every map image from its file name", () => {
    const fileNames = readdirSync("assets/map", { recursive: true, encoding: "utf8" });
    expect(fileNames.filter((fileName) => /(?<!@3x)\.png$/.test(fileName))).toEqual([]);
  });

  it("opens GPX, KML, KMZ and ZIP files", () => {
    expect(infoPlist.CFBundleDocumentTypes.flatMap((type) => type.LSItemContentTypes)).toEqual([
      "com.topografix.gpx",
      "com.google.earth.kml",
      "com.google.earth.kmz",
      "public.zip-archive",
    ]);
  });
});
