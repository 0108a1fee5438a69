import type { ChartIndex, LakeChart } from "@/api/chartSchemas";
import { loadLakeCatalog } from "@/lakes/catalog/lakeCatalog";

import { createIndexEntry, createLakeChart } from "../../charts/features/createLakeChart";
import { createTileRenderer, type TileRenderer } from "../../charts/render/createTileRenderer";
import type { ChartSources } from "../../charts/sources/readSources";
import { createSampleSurvey } from "./samples/createSampleSurvey";

/** These get no sample depths, so that the preview also shows a chart without a survey. */
const UNSURVEYED_LAKE_IDS = [
  "lake-marian-osceola",
  "lake-gentry-osceola",
  "lake-seminole-jackson",
  "tsala-apopka-lake-citrus",
  "lake-talquin-gadsden",
];

export interface PreviewChart {
  chart: LakeChart;
  renderTile: TileRenderer;
}

export interface PreviewCharts {
  index: ChartIndex;
  /** Null for an unknown id. */
  getChart(lakeId: string): PreviewChart | null;
}

function needsSampleSurvey(chart: LakeChart): boolean {
  return chart.survey === null && !UNSURVEYED_LAKE_IDS.includes(chart.id);
}

/** The builder's charts of `sources`. Sample depths are generated when a chart is first requested. */
export function createPreviewCharts(sources: ChartSources, hasSampleShorelines: boolean): PreviewCharts {
  const sourceCharts = sources.lakes.map((lake) => {
    const chart = createLakeChart(lake, sources);
    return { ...chart, isSample: hasSampleShorelines || needsSampleSurvey(chart) };
  });
  const previewCharts = new Map<string, PreviewChart>();

  // Measuring a size takes a full build, so the preview reports the catalogue's.
  const sizes = new Map(loadLakeCatalog().map(({ id, sizeBytes }) => [id, sizeBytes]));
  const lakes = sourceCharts.map((chart) => {
    const entry = createIndexEntry(chart, sizes.get(chart.id) ?? 0);
    return { ...entry, hasSurvey: entry.hasSurvey || needsSampleSurvey(chart) };
  });

  function createPreviewChart(source: LakeChart): PreviewChart {
    const chart = needsSampleSurvey(source) ? { ...source, survey: createSampleSurvey(source) } : source;
    return { chart, renderTile: createTileRenderer(chart, sources.waterbodies) };
  }

  function getChart(lakeId: string): PreviewChart | null {
    const source = sourceCharts.find(({ id }) => id === lakeId);
    if (!source) return null;
    const previewChart = previewCharts.get(lakeId) ?? createPreviewChart(source);
    previewCharts.set(lakeId, previewChart);
    return previewChart;
  }

  return { index: { lakes }, getChart };
}
