// The formats that the chart builder writes, the server serves and the app stores.
import { z } from "zod";

export const CHART_INDEX_FILE_NAME = "index.json";
export const CHART_INDEX_PATH = `/charts/${CHART_INDEX_FILE_NAME}`;

export function getLakeChartPath(lakeId: string): string {
  return `/charts/lakes/${lakeId}.json`;
}

/** A lake's id is also its tileset's name, which Mapbox limits to 32 characters, and its file's name. */
export const lakeIdSchema = z.string().regex(/^(?!index$)[a-z0-9][a-z0-9-]{0,31}$/);

export function getTilesetId(mapboxAccount: string, lakeId: string): string {
  return `${mapboxAccount}.${lakeId}`;
}

/**
 * Tiles are 512 pixels wide and shown at 256 points, so that they are sharp on a phone. The map therefore
 * loads tile zoom z + 1 at camera zoom z. Zooms here are tile zooms.
 */
export const CHART_TILE_SIZE = 256;
export const CHART_MIN_ZOOM = 6;
export const CHART_MAX_ZOOM = 14;

const lonSchema = z.number().min(-180).max(180);
const latSchema = z.number().min(-90).max(90);
export const lonLatSchema = z.tuple([lonSchema, latSchema]);
export const lineSchema = z.array(lonLatSchema).min(2);
/** The coordinates of a GeoJSON Polygon: the outer ring, then the holes. */
export const polygonSchema = z.array(z.array(lonLatSchema).min(4)).min(1);
const boundsSchema = z.tuple([lonSchema, latSchema, lonSchema, latSchema]).readonly();
const depthSchema = z.number().nonnegative();

export const chartIndexEntrySchema = z.object({
  id: lakeIdSchema,
  /** The tiles and the feature file. The base map under the chart is not included. */
  sizeBytes: z.int().nonnegative(),
  /** The lake and its ramps, plus 1 km. */
  chartBounds: boundsSchema,
  /** The shoreline simplified for a thumbnail, as MultiPolygon coordinates. */
  outline: z.array(polygonSchema),
  hasSurvey: z.boolean(),
  /** True if the shoreline, the ramps or the depths are generated. Only development tools set it. */
  isSample: z.boolean(),
});

export const chartIndexSchema = z.object({ lakes: z.array(chartIndexEntrySchema) });

const rampSchema = z.object({
  id: z.string(),
  name: z.string(),
  position: lonLatSchema,
  /** In the publisher's words, such as "Stand Alone Ramp" or "Hand Launch Only". */
  rampType: z.string().nullable(),
  laneCount: z.int().positive().nullable(),
  hours: z.string().nullable(),
  isFeeRequired: z.boolean().nullable(),
});

const depthBandSchema = z.object({
  minDepthM: depthSchema,
  /** Null for the deepest band. */
  maxDepthM: depthSchema.nullable(),
  /** Position on the palette's depth colours: 0 for the lake's shallowest band, 1 for its deepest. */
  shade: z.number().min(0).max(1),
  polygon: polygonSchema,
});

const contourSchema = z.object({
  depthM: depthSchema,
  /** The general scale draws only the major contours. */
  isMajor: z.boolean(),
  line: lineSchema,
});

export const surveySchema = z.object({
  source: z.string().nullable(),
  surveyYear: z.int().nullable(),
  datum: z.string().nullable(),
  /** Shallowest first. Bands do not overlap. */
  bands: z.array(depthBandSchema),
  contours: z.array(contourSchema),
});

/** A lake's feature file. Drawing order: shoreline fill, bands, contours, marshes, shoreline stroke. */
export const lakeChartSchema = z.object({
  id: lakeIdSchema,
  name: z.string(),
  chartBounds: boundsSchema,
  isSample: z.boolean(),
  /** The point of open water that is farthest from land, where the lake's name goes. */
  labelPosition: lonLatSchema,
  /** MultiPolygon coordinates. Holes are islands. */
  shoreline: z.array(polygonSchema).min(1),
  /** MultiPolygon coordinates of the marsh within the shoreline. */
  marshes: z.array(polygonSchema),
  ramps: z.array(rampSchema),
  survey: surveySchema.nullable(),
});

export type PolygonRings = z.infer<typeof polygonSchema>;
export type ChartIndexEntry = z.infer<typeof chartIndexEntrySchema>;
export type ChartIndex = z.infer<typeof chartIndexSchema>;
export type Ramp = z.infer<typeof rampSchema>;
export type DepthBand = z.infer<typeof depthBandSchema>;
export type Contour = z.infer<typeof contourSchema>;
export type Survey = z.infer<typeof surveySchema>;
export type LakeChart = z.infer<typeof lakeChartSchema>;
