import { writeFile } from "node:fs/promises";
import path from "node:path";

import type { Feature } from "geojson";

import { formatCount } from "@/units/measurements";

import { replaceFiles } from "../build/replaceFiles";
import { SOURCE_FILE_NAMES } from "../sources/readSources";
import { fetchRamps } from "./fetchRamps";
import { type CatalogLake, fetchShorelines } from "./fetchShorelines";

export interface FetchOptions {
  shorelinesUrl: URL;
  rampsUrl: URL;
  catalog: readonly CatalogLake[];
  sourceDirectory: string;
  reportProgress(message: string): void;
}

/** Replaces the shoreline and ramp files, or on any error none of them. Depth and marsh files are kept. */
export async function fetchSources(options: FetchOptions): Promise<void> {
  const { shorelinesUrl, rampsUrl, catalog, sourceDirectory, reportProgress } = options;
  reportProgress(`Downloading shorelines from ${shorelinesUrl}`);
  const { lakes, otherLakes } = await fetchShorelines(shorelinesUrl, catalog);
  reportProgress(`Downloading ramps from ${rampsUrl}`);
  const ramps = await fetchRamps(rampsUrl, reportProgress);

  const files: Record<string, Feature[]> = {
    [SOURCE_FILE_NAMES.lakes]: lakes,
    [SOURCE_FILE_NAMES.otherLakes]: otherLakes,
    [SOURCE_FILE_NAMES.ramps]: ramps,
  };
  await replaceFiles(sourceDirectory, async (stagingDirectory) => {
    for (const [fileName, features] of Object.entries(files)) {
      await writeFile(
        path.join(stagingDirectory, fileName),
        JSON.stringify({ type: "FeatureCollection", features }),
      );
    }
  });
  for (const [fileName, features] of Object.entries(files)) {
    reportProgress(
      `Wrote ${formatCount(features.length, "feature")} to ${path.join(sourceDirectory, fileName)}`,
    );
  }
}
