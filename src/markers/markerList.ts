import type { Reader } from "@/database/database";
import { queryIds, queryNumber } from "@/database/queryValues";
import { IN_JSON_ARRAY, NAME_SORT_TERMS, type SqlCondition } from "@/database/sqlFragments";
import { getFolderCondition } from "@/folders/folderCondition";
import { getItemTotals } from "@/folders/folderTotals";
import type { Coordinate } from "@/geo/coordinate";
import { RADIANS_PER_DEGREE } from "@/geo/distance";

import type { Marker } from "./marker";
import { MARKER_ICON_IDS, MARKER_ICONS } from "./markerIcons";
import { MARKER_COLUMNS } from "./markerRepository";

export const MAX_SEARCH_LENGTH = 100;

export interface MarkerFilter {
  folderId: string | null;
  /** Each word must occur in the name, the notes or the icon's label. */
  searchText: string;
}

export type MarkerSort = { by: "date" } | { by: "name" } | { by: "distance"; origin: Coordinate };

export interface ListedMarker extends Marker {
  photoCount: number;
}

function getWordCondition(word: string): SqlCondition {
  // iOS types a curly apostrophe where imported names have a straight one, so either matches any character.
  const pattern = `%${word.replace(/[\\%_]/g, "\\$&").replace(/['’]/g, "_")}%`;
  const iconIds = MARKER_ICON_IDS.filter((id) =>
    ` ${MARKER_ICONS[id].label}`.toLowerCase().includes(` ${word.toLowerCase()}`),
  );
  return {
    sql: `(name LIKE ? ESCAPE '\\' OR notes LIKE ? ESCAPE '\\' OR icon ${IN_JSON_ARRAY})`,
    parameters: [pattern, pattern, JSON.stringify(iconIds)],
  };
}

function getFilterCondition({ folderId, searchText }: MarkerFilter): SqlCondition {
  const conditions = [
    getFolderCondition(folderId),
    ...(searchText.match(/\S+/g) ?? []).map(getWordCondition),
  ];
  return {
    sql: conditions.map((condition) => condition.sql).join(" AND "),
    parameters: conditions.flatMap((condition) => condition.parameters),
  };
}

function getSortClause(sort: MarkerSort): SqlCondition {
  switch (sort.by) {
    case "date":
      return { sql: "created_at DESC, key DESC", parameters: [] };
    case "name":
      return { sql: `${NAME_SORT_TERMS}, key`, parameters: [] };
    case "distance": {
      // A flat approximation orders nearby markers as the haversine does, with no trigonometry for each row.
      const { lat, lon } = sort.origin;
      return {
        sql: "(lat - ?) * (lat - ?) + (lon - ?) * (lon - ?) * ?, key",
        parameters: [lat, lat, lon, lon, Math.cos(lat * RADIANS_PER_DEGREE) ** 2],
      };
    }
  }
}

export function listMarkers(
  reader: Reader,
  { sort, limit, ...filter }: MarkerFilter & { sort: MarkerSort; limit: number },
): Promise<ListedMarker[]> {
  const condition = getFilterCondition(filter);
  const order = getSortClause(sort);
  return reader.queryRows(
    `SELECT ${MARKER_COLUMNS},
       (SELECT count(*) FROM photos WHERE marker_id = listed_markers.id AND NOT photos.is_deleted) AS photoCount
     FROM listed_markers WHERE ${condition.sql} ORDER BY ${order.sql} LIMIT ?`,
    [...condition.parameters, ...order.parameters, limit],
  );
}

export async function countMatchingMarkers(reader: Reader, filter: MarkerFilter): Promise<number> {
  if (filter.searchText.trim() === "")
    return (await getItemTotals(reader, "markers", filter.folderId)).itemCount;
  const { sql, parameters } = getFilterCondition(filter);
  return queryNumber(reader, `SELECT count(*) FROM listed_markers WHERE ${sql}`, parameters);
}

export function listMatchingMarkerIds(reader: Reader, filter: MarkerFilter): Promise<string[]> {
  const { sql, parameters } = getFilterCondition(filter);
  return queryIds(reader, `SELECT id FROM listed_markers WHERE ${sql}`, parameters);
}
