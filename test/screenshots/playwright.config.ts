import { defineConfig } from "@playwright/test";

import baseConfig from "../../playwright.config";

export default defineConfig({
  ...baseConfig,
  testDir: ".",
  outputDir: "../../test-results",
  timeout: 600_000,
  use: {
    ...baseConfig.use,
    deviceScaleFactor: process.env.SCREENSHOT_DIR ? 1 : 2,
    viewport: process.env.SCREENSHOT_SIZE === "small" ? { width: 360, height: 640 } : baseConfig.use.viewport,
  },
});
