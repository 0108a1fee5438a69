import { defineConfig } from "@playwright/test";

import baseConfig from "../../playwright.config";

const [width, height] = (process.env.SCREENSHOT_SIZE ?? "390x844").split("x").map(Number);

export default defineConfig({
  ...baseConfig,
  testDir: ".",
  outputDir: "../../test-results",
  timeout: 600_000,
  use: {
    ...baseConfig.use,
    deviceScaleFactor: process.env.SCREENSHOT_DIR ? 1 : 1.5,
    viewport: { width, height },
  },
});
