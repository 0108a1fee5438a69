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

/** Prints a failure as one line and sets the exit status. */
export function runCommand(command: () => Promise<void>): void {
  command().catch((error: unknown) => {
    console.error(error instanceof Error ? error.message : error);
    process.exitCode = 1;
  });
}
