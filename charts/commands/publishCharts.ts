// Usage: npm run charts:publish [-- --lake ID... --output-directory DIR --api-url URL]
import { parseArgs } from "node:util";

import { runCommand } from "../../server/commands/runCommand";
import { publishCharts } from "../publish/publishCharts";
import { getOutputDirectory, OUTPUT_OPTIONS } from "./commandOptions";

const MAPBOX_API_URL = "https://api.mapbox.com";
const POLLING = { intervalMs: 2000, timeoutMs: 20 * 60 * 1000 };

runCommand(async () => {
  const { values } = parseArgs({
    options: { ...OUTPUT_OPTIONS, "api-url": { type: "string", default: MAPBOX_API_URL } },
  });
  const account = process.env.EXPO_PUBLIC_MAPBOX_ACCOUNT;
  const accessToken = process.env.MAPBOX_UPLOAD_TOKEN;
  if (!account || !accessToken) {
    throw new Error(
      "Set EXPO_PUBLIC_MAPBOX_ACCOUNT, and MAPBOX_UPLOAD_TOKEN with the scopes uploads:write and uploads:read.",
    );
  }
  await publishCharts({
    outputDirectory: getOutputDirectory(values["output-directory"]),
    lakeIds: values.lake,
    mapbox: { origin: values["api-url"], account, accessToken },
    polling: POLLING,
    reportProgress: console.log,
  });
});
