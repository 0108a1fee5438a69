// Usage: npm run charts:build [-- --lake ID... --output-directory DIR --update-catalog]
import { writeFile } from "node:fs/promises";
import path from "node:path";
import { parseArgs } from "node:util";

import { loadLakeCatalog } from "@/lakes/catalog/lakeCatalog";
import { formatByteCount, formatCount } from "@/units/measurements";

import { runCommand } from "../../server/commands/runCommand";
import { buildCharts } from "../build/buildCharts";
import { formatCatalog } from "../build/formatCatalog";
import { readSources } from "../sources/readSources";
import { getOutputDirectory, getSourceDirectory, OUTPUT_OPTIONS } from "./commandOptions";

const CATALOG_PATH = path.resolve(__dirname, "../../src/lakes/catalog/lakeCatalog.json");

runCommand(async () => {
  const { values } = parseArgs({ options: { ...OUTPUT_OPTIONS, "update-catalog": { type: "boolean" } } });
  const outputDirectory = getOutputDirectory(values["output-directory"]);
  const entries = await buildCharts({
    sources: readSources(getSourceDirectory()),
    outputDirectory,
    lakeIds: values.lake,
    reportProgress: console.log,
  });
  const totalBytes = entries.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0);
  console.log(
    `Built ${formatCount(entries.length, "chart")} (${formatByteCount(totalBytes)}) in ${outputDirectory}`,
  );

  if (values["update-catalog"]) {
    await writeFile(CATALOG_PATH, formatCatalog(loadLakeCatalog(), entries));
    console.log(`Updated ${CATALOG_PATH}`);
  }
});
