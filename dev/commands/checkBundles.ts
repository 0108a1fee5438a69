// Usage: npm run check:bundles
// Exports the Android and iOS Hermes bundles, and fails if either contains development code.
import { execFileSync } from "node:child_process";
import { mkdtempSync, readdirSync, readFileSync, rmSync, statSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import { formatByteCount } from "@/units/measurements";

import { runCommand } from "../../server/commands/runCommand";
import { EXPO_CLI_PATH, EXPO_ENVIRONMENT } from "../node/expoEnvironment";

const PLATFORMS = ["android", "ios"];
const DEVELOPMENT_SOURCE =
  /^\/?(dev|test|bench|server|charts)\/|node_modules\/(maplibre-gl|react-native-web|node-sqlite3-wasm)\//;

function checkBundle(outputDirectory: string, platform: string): void {
  const directory = path.join(outputDirectory, "_expo/static/js", platform);
  const bundleName = readdirSync(directory).find((name) => name.endsWith(".hbc"));
  if (!bundleName) throw new Error(`${directory} has no Hermes bundle`);

  const bundlePath = path.join(directory, bundleName);
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(`${bundlePath}.map`, "utf8"));
  // Proves that the paths have the form that DEVELOPMENT_SOURCE expects.
  if (!sources.includes("/src/services.ts"))
    throw new Error(`The ${platform} source map lacks /src/services.ts`);
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE.test(source));
  if (developmentSources.length > 0)
    throw new Error(`The ${platform} bundle contains ${developmentSources.join(", ")}`);
  console.log(
    `${platform}: ${formatByteCount(statSync(bundlePath).size)}, ${sources.length} modules, no development code`,
  );
}

runCommand(async () => {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), "limpkin-bundles-"));
  const platformOptions = PLATFORMS.flatMap((platform) => ["--platform", platform]);
  try {
    execFileSync(
      process.execPath,
      [EXPO_CLI_PATH, "export", ...platformOptions, "--source-maps", "--output-dir", outputDirectory],
      {
        env: EXPO_ENVIRONMENT,
        stdio: ["ignore", "ignore", "inherit"],
      },
    );
    for (const platform of PLATFORMS) checkBundle(outputDirectory, platform);
  } finally {
    rmSync(outputDirectory, { recursive: true, force: true });
  }
});
