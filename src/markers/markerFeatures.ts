import type { FeatureCollection, Point } from "geojson";

import type { Reader } from "@/database/database";

import type { MarkerIconId } from "./markerIcons";

/**
 * A cluster shows the largest of these that its count reaches. The counts are images, because text on the map
 * needs glyphs that an offline phone may lack.
 */
export const CLUSTER_COUNT_STEPS = [2, 3, 4, 5, 6, 7, 8, 9, 10, 20, 50, 100, 200, 500, 1000, 5000] as const;

type MarkerRow = [id: string, icon: MarkerIconId, lon: number, lat: number];

/** The text is unchanged by an edit that the map does not show, such as a rename. */
export async function readMapMarkersJson(reader: Reader): Promise<string> {
  const row = await reader.queryRow<{ json: string }>(
    "SELECT json_group_array(json_array(id, icon, round(lon, 6), round(lat, 6))) AS json FROM listed_markers",
  );
  return row?.json ?? "[]";
}

export function toMarkerFeatures(markersJson: string): FeatureCollection<Point> {
  return {
    type: "FeatureCollection",
    features: (JSON.parse(markersJson) as MarkerRow[]).map(([markerId, icon, lon, lat]) => ({
      type: "Feature",
      properties: { markerId, icon },
      geometry: { type: "Point", coordinates: [lon, lat] },
    })),
  };
}
