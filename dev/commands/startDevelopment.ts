// Usage: npm run dev [-- --port N] [--temporary-database]
import { spawn } from "node:child_process";
import { once } from "node:events";
import path from "node:path";
import { setTimeout } from "node:timers/promises";
import { parseArgs } from "node:util";

import { runCommand } from "../../server/commands/runCommand";
import { startChartPreview } from "../charts/startChartPreview";
import { EXPO_CLI_PATH, EXPO_ENVIRONMENT } from "../node/expoEnvironment";
import { DEFAULT_PREVIEW_PORT, getPreviewAddresses } from "../previewAddresses";
import { createTemporaryDatabase } from "../server/databases";
import { startDevelopmentServer } from "../server/startDevelopmentServer";

const POLL_INTERVAL_MS = 500;

/** Requests the page and its bundle, so that the URL is printed only when it opens at once. */
async function waitUntilBundled(previewUrl: string): Promise<void> {
  let page: Response | null = null;
  while (!page?.ok) {
    await setTimeout(POLL_INTERVAL_MS);
    page = await fetch(previewUrl).catch(() => null);
  }
  const bundlePath = /<script src="([^"]+)"/.exec(await page.text())?.[1] ?? "/";
  await (await fetch(new URL(bundlePath, previewUrl))).arrayBuffer();
}

async function startDevelopment(): Promise<void> {
  const { values } = parseArgs({
    options: {
      port: { type: "string", default: String(DEFAULT_PREVIEW_PORT) },
      "temporary-database": { type: "boolean", default: false },
    },
  });
  const { preview, server, tiles } = getPreviewAddresses(Number(values.port));

  const database = values["temporary-database"] ? await createTemporaryDatabase() : null;
  const charts = await startChartPreview({
    port: tiles.port,
    sourceDirectory: process.env.CHART_SOURCE_DIR || undefined,
  });
  const api = await startDevelopmentServer({
    port: server.port,
    databaseUrl: database?.url,
    chartFiles: charts.chartFiles,
  });
  const metro = spawn(
    process.execPath,
    [EXPO_CLI_PATH, "start", "--web", "--localhost", "--port", String(preview.port)],
    {
      cwd: path.resolve(__dirname, ".."),
      env: EXPO_ENVIRONMENT,
      stdio: ["ignore", "inherit", "inherit"],
    },
  );
  for (const signal of ["SIGINT", "SIGTERM"]) process.on(signal, () => metro.kill());

  void waitUntilBundled(preview.url).then(() => console.log(`\nLimpkin is ready at ${preview.url}\n`));

  const [exitCode] = await once(metro, "exit");
  await Promise.all([api.close(), charts.close()]);
  await database?.drop();
  process.exit(exitCode ?? 0);
}

runCommand(startDevelopment);
