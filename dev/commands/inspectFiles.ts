// Usage: npm run -s file:inspect -- FILE... [--export OUTPUT.gpx|.kmz]
// Imports each file into a temporary database and prints one JSON line a file, read back from that database.
import { writeFileSync } from "node:fs";
import path from "node:path";
import { parseArgs } from "node:util";

import type { Database } from "@/database/database";
import { EXPORT_FORMATS, type ExportFormat } from "@/export/exportFormats";
import { getSkippedCount } from "@/import/importPreview";

import { createDiskFile } from "../node/diskFile";
import { createSimulatedPhone } from "../node/simulatedPhone";

const USAGE = "Usage: npm run -s file:inspect -- FILE... [--export OUTPUT.gpx|.kmz]";

async function summarizeFolder(database: Database, folderId: string | null): Promise<object> {
  const totals = await database.queryRow<object>(
    `WITH folder_tracks AS (SELECT * FROM listed_tracks WHERE folder_id = ?1),
       folder_markers AS (SELECT * FROM listed_markers WHERE folder_id = ?1)
     SELECT (SELECT count(*) FROM folder_tracks) AS trackCount,
       (SELECT count(*) FROM folder_markers) AS markerCount,
       (SELECT count(*) FROM track_points WHERE track_key IN (SELECT key FROM folder_tracks)) AS pointCount,
       (SELECT count(*) FROM photos
        WHERE track_id IN (SELECT id FROM folder_tracks) OR marker_id IN (SELECT id FROM folder_markers)) AS photoCount,
       (SELECT round(total(distance_m), 3) FROM folder_tracks) AS distanceM,
       (SELECT name FROM folder_tracks ORDER BY key LIMIT 1) AS firstTrackName`,
    [folderId],
  );
  const firstMarker = await database.queryRow(
    "SELECT name, lat, lon FROM listed_markers WHERE folder_id = ? ORDER BY key LIMIT 1",
    [folderId],
  );
  return { ...totals, firstMarker };
}

function getExportFormat(outputPath: string): ExportFormat {
  const extension = path.extname(outputPath).slice(1).toLowerCase();
  if (!Object.hasOwn(EXPORT_FORMATS, extension)) {
    throw new RangeError(`--export must end in .gpx or .kmz, received "${outputPath}"`);
  }
  return extension as ExportFormat;
}

async function inspectFiles(): Promise<void> {
  const { values, positionals: filePaths } = parseArgs({
    options: { export: { type: "string" } },
    allowPositionals: true,
  });
  if (filePaths.length === 0) throw new RangeError(USAGE);
  const output =
    values.export === undefined ? null : { path: values.export, format: getExportFormat(values.export) };

  const { launchHeadless, files, system } = createSimulatedPhone({
    adapters: { getIncomingFile: createDiskFile },
  });
  const { database, importer, exporter } = await launchHeadless();

  async function inspectFile(filePath: string): Promise<object> {
    await importer.openUri(filePath);
    const readState = importer.state.get();
    await importer.importItems();
    const state = importer.state.get();
    if (state.status === "unreadable") {
      process.exitCode = 1;
      return { unreadable: true, message: state.message };
    }
    if (readState.status !== "previewing" || (state.status === "previewing" && state.failure)) {
      throw new Error(`Saving "${filePath}" failed`, { cause: system.loggedErrors.at(-1)?.error });
    }
    const summary = await summarizeFolder(database, state.status === "done" ? state.result.folderId : null);
    return { ...summary, skippedCount: getSkippedCount(readState.preview) };
  }

  for (const filePath of filePaths) {
    console.log(JSON.stringify({ file: filePath, ...(await inspectFile(filePath)) }));
  }
  await importer.close();
  if (!output) return;

  const result = await exporter.writeFiles(await exporter.planExport("everything"), output.format);
  if (result.status !== "written")
    throw new Error("Export failed", { cause: system.loggedErrors.at(-1)?.error });
  const { dir, name, ext } = path.parse(output.path);
  for (const [index, { bytes }] of [...files.outputFiles.values()].entries()) {
    const partPath = index === 0 ? output.path : path.join(dir, `${name}-${index + 1}${ext}`);
    writeFileSync(partPath, bytes);
    if (result.files.length > 1)
      console.error(`Wrote part ${index + 1} of ${result.files.length}: ${partPath}`);
  }
}

inspectFiles().catch((error) => {
  console.error(error instanceof RangeError ? error.message : error);
  process.exitCode = 2;
});
