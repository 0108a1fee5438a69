import * as Location from "expo-location";
import * as Notifications from "expo-notifications";
import { defineTask } from "expo-task-manager";

import { defineLocationTask, expoLocationProvider } from "@/platform/location/expoLocationProvider";
import { toLocationFix } from "@/platform/location/toLocationFix";

jest.mock("expo-location");
jest.mock("expo-notifications", () => ({ getPermissionsAsync: jest.fn() }));
jest.mock("expo-task-manager", () => ({ defineTask: jest.fn() }));

const GRANTED = { granted: true, canAskAgain: true };
const ASKABLE = { granted: false, canAskAgain: true };
const BLOCKED = { granted: false, canAskAgain: false };
const COORDS = {
  latitude: 28.2,
  longitude: -81.4,
  accuracy: 5,
  speed: 2,
  heading: 90,
  altitude: -11,
  altitudeAccuracy: 3,
};
const LOCATION = { coords: COORDS, timestamp: 1000.4 };

beforeEach(() => jest.resetAllMocks());

function getPermissions({ foreground = GRANTED as object, background = ASKABLE, notifications = ASKABLE }) {
  jest.mocked(Location.hasServicesEnabledAsync).mockResolvedValue(true);
  jest.mocked(Location.getForegroundPermissionsAsync).mockResolvedValue(foreground);
  jest.mocked(Location.getBackgroundPermissionsAsync).mockResolvedValue(background);
  jest.mocked(Notifications.getPermissionsAsync).mockResolvedValue(notifications);
  return expoLocationProvider.getPermissions();
}

describe("getPermissions", () => {
  it.each([
    ["undetermined", ASKABLE, ASKABLE],
    ["denied", BLOCKED, BLOCKED],
    ["whileUsing", GRANTED, BLOCKED],
    ["always", GRANTED, GRANTED],
  ])("reports the scope %s", async (scope, foreground, background) => {
    expect(await getPermissions({ foreground, background })).toMatchObject({ scope });
  });

  it.each([
    [{ android: { accuracy: "fine" } }, true],
    [{ android: { accuracy: "coarse" } }, false],
    [{ ios: { accuracy: "full" } }, true],
    [{ ios: { accuracy: "reduced" } }, false],
  ])("maps %j to isPrecise %s", async (details, isPrecise) => {
    expect(await getPermissions({ foreground: { ...GRANTED, ...details } })).toMatchObject({ isPrecise });
  });

  it.each([
    ["granted", GRANTED],
    ["undetermined", ASKABLE],
    ["denied", BLOCKED],
  ])("reports notifications as %s", async (expected, notifications) => {
    expect(await getPermissions({ notifications })).toMatchObject({ notifications: expected });
  });
});

describe("background updates", () => {
  const options = { intervalS: 2, notificationTitle: "Recording track", notificationBody: "Tap to open." };

  it("request every fix, without pauses, in a foreground service", async () => {
    await expoLocationProvider.startBackgroundUpdates(options);
    expect(jest.mocked(Location.startLocationUpdatesAsync).mock.lastCall[1]).toMatchObject({
      accuracy: Location.Accuracy.BestForNavigation,
      timeInterval: 2000,
      distanceInterval: 0,
      pausesUpdatesAutomatically: false,
      foregroundService: { notificationTitle: "Recording track", killServiceOnDestroy: false },
    });
  });

  it("start the task that the entry file defines", async () => {
    defineLocationTask(jest.fn());
    await expoLocationProvider.startBackgroundUpdates(options);
    const [taskName] = jest.mocked(defineTask).mock.lastCall;
    expect(Location.startLocationUpdatesAsync).toHaveBeenCalledWith(taskName, expect.anything());
  });

  it.each([
    [true, 1],
    [false, 0],
  ])("are stopped only if started (%s)", async (hasStarted, stopCount) => {
    jest.mocked(Location.hasStartedLocationUpdatesAsync).mockResolvedValue(hasStarted);
    await expoLocationProvider.stopBackgroundUpdates();
    expect(Location.stopLocationUpdatesAsync).toHaveBeenCalledTimes(stopCount);
  });
});

describe("the location task", () => {
  async function runTask(event: object): Promise<jest.Mock> {
    const processBatch = jest.fn();
    defineLocationTask(processBatch);
    await jest.mocked(defineTask).mock.lastCall[1](event);
    return processBatch;
  }

  it("passes a batch on as fixes", async () => {
    expect(await runTask({ data: { locations: [LOCATION] } })).toHaveBeenCalledWith([
      expect.objectContaining({
        time: 1000,
        lat: 28.2,
        lon: -81.4,
        accuracyM: 5,
        speedMs: 2,
        headingDeg: 90,
      }),
    ]);
  });

  it("ignores an error event", async () => {
    expect(await runTask({ data: null, error: { code: 0 } })).not.toHaveBeenCalled();
  });
});

describe("watchPosition", () => {
  it("returns a function that removes the subscription", async () => {
    const remove = jest.fn();
    jest.mocked(Location.watchPositionAsync).mockResolvedValue({ remove });
    (await expoLocationProvider.watchPosition(jest.fn()))();
    expect(remove).toHaveBeenCalledTimes(1);
  });
});

describe("toLocationFix", () => {
  it("reads iOS's negative speed and heading as unknown", () => {
    const fix = toLocationFix({ ...LOCATION, coords: { ...COORDS, speed: -1, heading: -1 } });
    expect(fix).toMatchObject({ speedMs: null, headingDeg: null });
  });

  it("does not take an ellipsoidal altitude for an elevation", () => {
    expect(toLocationFix(LOCATION).elevationM).toBeNull();
  });
});
