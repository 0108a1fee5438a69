import type { Feature, FeatureCollection, MultiLineString, Point } from "geojson";

import type { Reader } from "@/database/database";
import { IN_JSON_ARRAY } from "@/database/sqlFragments";
import type { BoundingBox } from "@/geo/boundingBox";
import { type LonLat, toLonLat } from "@/geo/coordinate";
import { yieldToEventLoop } from "@/system/yieldToEventLoop";

import type { Track } from "./track";
import { decodeLines } from "./trackLines";
import { readPointsAt } from "./trackPoints";

/** Up to this many points in all, the map holds every track in detail and never reloads for a camera move. */
export const MAX_FULL_DETAIL_POINT_COUNT = 100_000;
export const WORLD_BOUNDS: BoundingBox = [-180, -90, 180, 90];
const PAGE_CHUNK_COUNT = 200;
/** About 2 km. */
const GRID_SIZE_DEG = 0.02;

export type MapTrack = Pick<Track, "key" | "id" | "color" | "pointCount">;
export type LineResolution = "overview" | "detail";
export type TrackFeatures = FeatureCollection<MultiLineString, { trackId: string; color: string }>;

interface ChunkRow {
  trackKey: number;
  chunkIndex: number;
  lines: string;
}

/** Returns `MapTrack[]` as JSON. The text is unchanged by an edit that the map does not show, such as a rename. */
export async function readMapTracksJson(reader: Reader): Promise<string> {
  const row = await reader.queryRow<{ json: string }>(
    `SELECT json_group_array(json_object('key', key, 'id', id, 'color', color, 'pointCount', point_count)) AS json
     FROM (SELECT * FROM listed_tracks WHERE is_visible AND state = 'finished' ORDER BY key)`,
  );
  return row?.json ?? "[]";
}

/** Continues the last line where a chunk starts at its end, so that the map draws a join there. */
function appendLines(lines: LonLat[][], chunkLines: readonly LonLat[][]): void {
  for (const line of chunkLines) {
    const lastLine = lines.at(-1);
    if (lastLine && String(lastLine.at(-1)) === String(line[0])) lastLine.push(...line.slice(1));
    else lines.push(line);
  }
}

function readChunkPage(
  reader: Reader,
  trackKeys: readonly number[],
  { resolution, bounds, after }: { resolution: LineResolution; bounds: BoundingBox; after?: ChunkRow },
): Promise<ChunkRow[]> {
  const { trackKey = 0, chunkIndex = 0 } = after ?? {};
  return reader.queryRows(
    `SELECT track_key AS trackKey, chunk_index AS chunkIndex, ${resolution}_lines AS lines FROM track_chunks
     WHERE track_key ${IN_JSON_ARRAY} AND (track_key > ? OR chunk_index > ?)
       AND max_lon >= ? AND max_lat >= ? AND min_lon <= ? AND min_lat <= ?
     ORDER BY track_key, chunk_index LIMIT ?`,
    [
      JSON.stringify(trackKeys.filter((key) => key >= trackKey)),
      trackKey,
      chunkIndex,
      ...bounds,
      PAGE_CHUNK_COUNT,
    ],
  );
}

/** Returns a feature for each track that has lines within `bounds`. Reads a page at a time and no points. */
export async function readTrackFeatures(
  reader: Reader,
  tracks: readonly MapTrack[],
  options: { resolution: LineResolution; bounds: BoundingBox; signal?: AbortSignal },
): Promise<TrackFeatures> {
  const linesByTrackKey = new Map<number, LonLat[][]>(tracks.map((track) => [track.key, []]));
  const trackKeys = [...linesByTrackKey.keys()];

  let page: ChunkRow[] = [];
  do {
    if (page.length > 0) await yieldToEventLoop();
    page = await readChunkPage(reader, trackKeys, { ...options, after: page.at(-1) });
    for (const row of page) appendLines(linesByTrackKey.get(row.trackKey) ?? [], decodeLines(row.lines));
  } while (page.length === PAGE_CHUNK_COUNT && !options.signal?.aborted);

  const features = tracks.map(
    ({ key, id, color }): Feature<MultiLineString, { trackId: string; color: string }> => ({
      type: "Feature",
      properties: { trackId: id, color },
      geometry: { type: "MultiLineString", coordinates: linesByTrackKey.get(key) ?? [] },
    }),
  );
  return {
    type: "FeatureCollection",
    features: features.filter(({ geometry }) => geometry.coordinates.length > 0),
  };
}

/** Grows `bounds` to a coarse grid, so that a boat under way rarely changes the area that is loaded in detail. */
export function snapToGrid([minLon, minLat, maxLon, maxLat]: BoundingBox): BoundingBox {
  const roundDown = (degrees: number): number => Math.floor(degrees / GRID_SIZE_DEG) * GRID_SIZE_DEG;
  const roundUp = (degrees: number): number => Math.ceil(degrees / GRID_SIZE_DEG) * GRID_SIZE_DEG;
  return [roundDown(minLon), roundDown(minLat), roundUp(maxLon), roundUp(maxLat)];
}

/** Returns the first and the last point, each with an `isStart` property. */
export async function readEndpointFeatures(
  reader: Reader,
  { key, pointCount }: Pick<Track, "key" | "pointCount">,
): Promise<FeatureCollection<Point>> {
  const points = await readPointsAt(reader, key, [0, pointCount - 1]);
  return {
    type: "FeatureCollection",
    features: points.map((point, index) => ({
      type: "Feature",
      properties: { isStart: index === 0 },
      geometry: { type: "Point", coordinates: toLonLat(point) },
    })),
  };
}
