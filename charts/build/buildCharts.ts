import { writeFile } from "node:fs/promises";
import path from "node:path";

import pMap from "p-map";

import { CHART_INDEX_FILE_NAME, type ChartIndexEntry, type LakeChart } from "@/api/chartSchemas";
import { formatByteCount, formatCount } from "@/units/measurements";

import { createIndexEntry, createLakeChart } from "../features/createLakeChart";
import { createTileRenderer } from "../render/createTileRenderer";
import { listChartTiles } from "../render/tileGrid";
import { type ChartSources, SOURCE_FILE_NAMES, type Waterbody } from "../sources/readSources";
import { getMbtilesPath, readIndexEntries, selectLakes } from "./chartOutput";
import { replaceFiles } from "./replaceFiles";
import { type RenderedTile, writeMbtiles } from "./writeMbtiles";

/** PNG encoding runs on libuv's thread pool while the next tiles are painted. */
const TILE_CONCURRENCY = 8;

export interface BuildOptions {
  sources: ChartSources;
  outputDirectory: string;
  /** The default is every lake of the sources. */
  lakeIds?: readonly string[];
  reportProgress(message: string): void;
}

function renderTiles(chart: LakeChart, waterbodies: readonly Waterbody[]): Promise<RenderedTile[]> {
  const renderTile = createTileRenderer(chart, waterbodies);
  return pMap(
    listChartTiles(chart.chartBounds),
    async (tile) => ({ ...tile, image: await renderTile(tile) }),
    {
      concurrency: TILE_CONCURRENCY,
    },
  );
}

/** Returns the number of bytes that a phone downloads. */
async function writeChart(directory: string, chart: LakeChart, tiles: RenderedTile[]): Promise<number> {
  const featureFile = Buffer.from(JSON.stringify(chart));
  await writeFile(path.join(directory, `${chart.id}.json`), featureFile);
  writeMbtiles(getMbtilesPath(directory, chart.id), chart, tiles);
  return tiles.reduce((sum, { image }) => sum + image.length, featureFile.length);
}

function describeChart(chart: LakeChart, tileCount: number, sizeBytes: number): string {
  const counts = `${formatCount(tileCount, "tile")}, ${formatCount(chart.ramps.length, "ramp")}`;
  return `${chart.id}: ${counts}, ${chart.survey ? "surveyed" : "no survey"}, ${formatByteCount(sizeBytes)}`;
}

/**
 * Builds the selected lakes and returns their index entries. Other lakes keep their files and entries.
 * On any error the output directory is left as it was.
 */
export async function buildCharts(options: BuildOptions): Promise<ChartIndexEntry[]> {
  const { sources, outputDirectory, reportProgress } = options;
  const charts = selectLakes(sources.lakes, options.lakeIds, SOURCE_FILE_NAMES.lakes).map((lake) =>
    createLakeChart(lake, sources),
  );
  const retainedEntries = readIndexEntries(outputDirectory).filter(
    ({ id }) => !charts.some((chart) => chart.id === id),
  );

  return replaceFiles(outputDirectory, async (stagingDirectory) => {
    const entries: ChartIndexEntry[] = [];
    for (const chart of charts) {
      const tiles = await renderTiles(chart, sources.waterbodies);
      const sizeBytes = await writeChart(stagingDirectory, chart, tiles);
      entries.push(createIndexEntry(chart, sizeBytes));
      reportProgress(`[${entries.length}/${charts.length}] ${describeChart(chart, tiles.length, sizeBytes)}`);
    }
    const index = JSON.stringify({ lakes: [...retainedEntries, ...entries] });
    await writeFile(path.join(stagingDirectory, CHART_INDEX_FILE_NAME), index);
    return entries;
  });
}
