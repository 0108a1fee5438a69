/** Keeps the Expo CLI from contacting outside hosts or opening windows. */
export const EXPO_ENVIRONMENT = {
  ...process.env,
  EXPO_NO_TELEMETRY: "1",
  EXPO_OFFLINE: "1",
  EXPO_UNSTABLE_HEADLESS: "1",
  BROWSER: "none",
};

export const EXPO_CLI_PATH = require.resolve("expo/bin/cli");
