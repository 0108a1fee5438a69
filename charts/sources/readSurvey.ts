import { existsSync, readdirSync } from "node:fs";
import path from "node:path";

import type { Survey } from "@/api/chartSchemas";
import { intersectsBox } from "@/geo/boundingBox";
import type { LonLat } from "@/geo/coordinate";
import { getLinesBox } from "@/geo/polygon";

import { type DepthArea, type DepthLine, rankDepthLines, shadeDepthAreas } from "../features/depthLevels";
import { describeFeature, parseSourceValue, readSourceFile } from "./parseSource";
import {
  contourFeatureSchema,
  depthAreaFeatureSchema,
  depthCollectionSchema,
  type SourceLake,
} from "./sourceSchemas";

const DEPTH_DIRECTORY_NAME = "depths";
const DEPTH_FILE_EXTENSION = ".geojson";

/** A misspelt file name would otherwise produce a chart that claims to have no survey. */
export function assertDepthFilesMatchLakes(sourceDirectory: string, lakes: readonly SourceLake[]): void {
  const depthDirectory = path.join(sourceDirectory, DEPTH_DIRECTORY_NAME);
  for (const fileName of existsSync(depthDirectory) ? readdirSync(depthDirectory) : []) {
    const { name: lakeId, ext } = path.parse(fileName);
    if (ext === DEPTH_FILE_EXTENSION && !lakes.some(({ id }) => id === lakeId)) {
      throw new Error(`${path.join(depthDirectory, fileName)}: no lake has the id "${lakeId}"`);
    }
  }
}

/** Returns null if the lake has no depth file. */
export function readSurvey(sourceDirectory: string, lake: SourceLake): Survey | null {
  const filePath = path.join(sourceDirectory, DEPTH_DIRECTORY_NAME, lake.id + DEPTH_FILE_EXTENSION);
  if (!existsSync(filePath)) return null;

  const { source, surveyYear, datum, features } = readSourceFile(depthCollectionSchema, filePath);
  if (features.length === 0) throw new Error(`${filePath}: features is empty`);

  const lakeBox = getLinesBox(lake.shoreline.flat());
  function assertNearLake(lines: LonLat[][], location: string): void {
    if (!intersectsBox(lakeBox, getLinesBox(lines))) {
      throw new Error(`${location}: geometry lies outside the bounds of ${lake.id} (${lakeBox.join(", ")})`);
    }
  }

  const areas: DepthArea[] = [];
  const depthLines: DepthLine[] = [];
  features.forEach((feature, index) => {
    const location = describeFeature(filePath, feature, index);
    if (feature.geometry?.type.endsWith("LineString")) {
      const parts = parseSourceValue(contourFeatureSchema, feature, location);
      assertNearLake(
        parts.map(({ line }) => line),
        location,
      );
      depthLines.push(...parts);
    } else {
      const parts = parseSourceValue(depthAreaFeatureSchema, feature, location);
      assertNearLake(
        parts.flatMap(({ polygon }) => polygon),
        location,
      );
      areas.push(...parts);
    }
  });
  return { source, surveyYear, datum, bands: shadeDepthAreas(areas), contours: rankDepthLines(depthLines) };
}
