import { existsSync } from "node:fs";
import path from "node:path";

import type { z } from "zod";

import type { PolygonRings, Survey } from "@/api/chartSchemas";
import type { BoundingBox } from "@/geo/boundingBox";
import { getLinesBox } from "@/geo/polygon";

import { parseFeatures, readSourceFile } from "./parseSource";
import { assertDepthFilesMatchLakes, readSurvey } from "./readSurvey";
import {
  areaFeatureSchema,
  featureCollectionSchema,
  lakeFeatureSchema,
  rampFeatureSchema,
  type SourceLake,
  type SourceRamp,
} from "./sourceSchemas";

export const SOURCE_FILE_NAMES = {
  lakes: "lakes.geojson",
  otherLakes: "other-lakes.geojson",
  marshes: "marshes.geojson",
  ramps: "ramps.geojson",
} as const;

export interface Waterbody {
  /** Null for a lake that has no chart. */
  lakeId: string | null;
  shoreline: PolygonRings[];
  box: BoundingBox;
}

export interface ChartSources {
  lakes: SourceLake[];
  /** Every lake, with or without a chart. */
  waterbodies: Waterbody[];
  marshes: PolygonRings[];
  ramps: SourceRamp[];
  /** Null if the lake has none. */
  loadSurvey(lake: SourceLake): Survey | null;
}

export function createWaterbody(lakeId: string | null, shoreline: PolygonRings[]): Waterbody {
  return { lakeId, shoreline, box: getLinesBox(shoreline.flat()) };
}

function readFeatures<Output>(schema: z.ZodType<Output>, filePath: string): Output[] {
  return parseFeatures(schema, readSourceFile(featureCollectionSchema, filePath).features, filePath);
}

function readLakes(filePath: string): SourceLake[] {
  if (!existsSync(filePath)) {
    throw new Error(`${filePath} does not exist. Run "npm run charts:fetch" or set CHART_SOURCE_DIR.`);
  }
  const lakes = readFeatures(lakeFeatureSchema, filePath);
  lakes.forEach(({ id }, index) => {
    if (lakes.findIndex((lake) => lake.id === id) < index) {
      throw new Error(`${filePath}: features[${index}] (${id}): properties.id is not unique`);
    }
  });
  return lakes;
}

/** Reads and validates a source directory. Only the lakes file is required. */
export function readSources(sourceDirectory: string): ChartSources {
  function readOptionalFeatures<Output>(schema: z.ZodType<Output>, fileName: string): Output[] {
    const filePath = path.join(sourceDirectory, fileName);
    return existsSync(filePath) ? readFeatures(schema, filePath) : [];
  }

  const lakes = readLakes(path.join(sourceDirectory, SOURCE_FILE_NAMES.lakes));
  assertDepthFilesMatchLakes(sourceDirectory, lakes);
  const otherLakes = readOptionalFeatures(areaFeatureSchema, SOURCE_FILE_NAMES.otherLakes);
  return {
    lakes,
    waterbodies: [
      ...lakes.map(({ id, shoreline }) => createWaterbody(id, shoreline)),
      ...otherLakes.map((shoreline) => createWaterbody(null, shoreline)),
    ],
    marshes: readOptionalFeatures(areaFeatureSchema, SOURCE_FILE_NAMES.marshes).flat(),
    ramps: readOptionalFeatures(rampFeatureSchema, SOURCE_FILE_NAMES.ramps),
    loadSurvey: (lake) => readSurvey(sourceDirectory, lake),
  };
}
