import { addNetworkStateListener, getNetworkStateAsync } from "expo-network";
import { AppState, Linking, Platform } from "react-native";

import { createSystemAdapters } from "@/platform/system/createSystemAdapters";

jest.mock("expo-network", () => ({ addNetworkStateListener: jest.fn(), getNetworkStateAsync: jest.fn() }));
jest.mock("expo-file-system", () => ({ Paths: { availableDiskSpace: null } }));

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(getNetworkStateAsync).mockResolvedValue({ isConnected: true });
  AppState.currentState = "background";
});

function emitAppState(state: string): void {
  jest.mocked(AppState.addEventListener).mock.lastCall[1](state);
}

it("is inactive in a background launch", () => {
  expect(createSystemAdapters("").isAppActive.get()).toBe(false);
});

it.each([
  ["active", true],
  ["inactive", false],
])("maps the app state %s to isAppActive %s", (state, expected) => {
  const { isAppActive } = createSystemAdapters("");
  emitAppState(state);
  expect(isAppActive.get()).toBe(expected);
});

it.each([
  [{ isConnected: false }, false],
  [{ isConnected: true, isInternetReachable: false }, false],
  [{}, true],
])("maps the network state %j to isOnline %s", (state, expected) => {
  const { isOnline } = createSystemAdapters("");
  jest.mocked(addNetworkStateListener).mock.lastCall[0](state);
  expect(isOnline.get()).toBe(expected);
});

it("reads the network state again when the app becomes active", async () => {
  const { isOnline } = createSystemAdapters("");
  jest.mocked(getNetworkStateAsync).mockResolvedValue({ isConnected: false });
  emitAppState("active");
  await jest.mocked(getNetworkStateAsync).mock.results.at(-1).value;
  expect(isOnline.get()).toBe(false);
});

it("reports unknown free space as null", () => {
  expect(createSystemAdapters("").getFreeBytes()).toBeNull();
});

it("removes a trailing slash from the server URL", () => {
  expect(createSystemAdapters("https://example.org/").serverUrl).toBe("https://example.org");
});

it("opens the location settings on Android, and the app's own page on iOS", async () => {
  jest.mocked(Linking.sendIntent).mockResolvedValue();
  await createSystemAdapters("").systemSettings.openLocationSettings();
  const isAndroid = Platform.OS === "android";
  expect(jest.mocked(Linking.sendIntent).mock.calls).toEqual(
    isAndroid ? [["android.settings.LOCATION_SOURCE_SETTINGS"]] : [],
  );
  expect(Linking.openSettings).toHaveBeenCalledTimes(isAndroid ? 0 : 1);
});

it("falls back to the app's own page when a settings page is missing", async () => {
  jest.mocked(Linking.sendIntent).mockRejectedValue(new Error("No activity found"));
  await createSystemAdapters("").systemSettings.openBatterySettings();
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});
