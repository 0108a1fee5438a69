import path from "node:path";

const CACHE_DIRECTORY = path.resolve(__dirname, "../../.cache");

export function getSourceDirectory(): string {
  return process.env.CHART_SOURCE_DIR || path.join(CACHE_DIRECTORY, "chart-sources");
}

export function getOutputDirectory(option: string | undefined): string {
  return option ?? (process.env.CHART_OUTPUT_DIR || path.join(CACHE_DIRECTORY, "chart-output"));
}

/** The `parseArgs` options that charts:build and charts:publish share. */
export const OUTPUT_OPTIONS = {
  lake: { type: "string", multiple: true },
  "output-directory": { type: "string" },
} as const;
