import createUploadsService from "@mapbox/mapbox-sdk/services/uploads";

import { CHART_INDEX_FILE_NAME, getTilesetId } from "@/api/chartSchemas";

import { getMbtilesPath, readIndexEntries, selectLakes } from "../build/chartOutput";
import { type PollingOptions, uploadTileset } from "./uploadTileset";

export interface PublishOptions {
  outputDirectory: string;
  /** The default is every lake of the index. */
  lakeIds?: readonly string[];
  mapbox: { origin: string; account: string; accessToken: string };
  polling: PollingOptions;
  reportProgress(message: string): void;
}

/** Uploads the charts one at a time, and stops at the first failure with the options that resume from it. */
export async function publishCharts(options: PublishOptions): Promise<void> {
  const { outputDirectory, mapbox, polling, reportProgress } = options;
  const entries = readIndexEntries(outputDirectory);
  if (entries.length === 0)
    throw new Error(`${outputDirectory} has no charts. Run "npm run charts:build" first.`);

  const lakeIds = selectLakes(entries, options.lakeIds, CHART_INDEX_FILE_NAME).map(({ id }) => id);
  const uploads = createUploadsService({ accessToken: mapbox.accessToken, origin: mapbox.origin });
  for (const [index, lakeId] of lakeIds.entries()) {
    const tilesetId = getTilesetId(mapbox.account, lakeId);
    const filePath = getMbtilesPath(outputDirectory, lakeId);
    await uploadTileset(uploads, { filePath, tilesetId, name: lakeId }, polling).catch((error: Error) => {
      const resumeOptions = lakeIds.slice(index).map((id) => `--lake ${id}`);
      throw new Error(`${filePath}: ${error.message}\nTo resume, pass: ${resumeOptions.join(" ")}`);
    });
    reportProgress(`[${index + 1}/${lakeIds.length}] Published mapbox://${tilesetId}`);
  }
}
