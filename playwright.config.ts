import { execFileSync } from "node:child_process";

import { defineConfig } from "@playwright/test";

const port = Number(process.env.E2E_PORT ?? 8181);

function findChromium(): string {
  if (process.env.CHROMIUM_PATH) return process.env.CHROMIUM_PATH;
  try {
    const command = "command -v chromium || command -v chromium-browser || command -v google-chrome";
    return execFileSync("sh", ["-c", command], { encoding: "utf8" }).trim();
  } catch {
    throw new Error("Chromium is not on PATH; install it or set CHROMIUM_PATH to its executable");
  }
}

export default defineConfig({
  testDir: "test/e2e",
  timeout: 180_000,
  expect: { timeout: 30_000 },
  fullyParallel: true,
  workers: "50%",
  reporter: "list",
  use: {
    baseURL: `http://localhost:${port}`,
    viewport: { width: 390, height: 844 },
    locale: "en-US",
    timezoneId: "America/New_York",
    actionTimeout: 30_000,
    screenshot: "only-on-failure",
    launchOptions: {
      executablePath: findChromium(),
      args: ["--disable-background-networking", "--disable-component-update", "--disable-sync"],
    },
  },
  // With E2E_PORT, the tests use a preview that is already running on that port.
  webServer: process.env.E2E_PORT
    ? undefined
    : {
        command: `npm run -s dev -- --port ${port} --temporary-database`,
        cwd: __dirname,
        wait: { stdout: /Limpkin is ready/ },
        timeout: 600_000,
        gracefulShutdown: { signal: "SIGTERM", timeout: 10_000 },
      },
});
