import { Database } from "node-sqlite3-wasm";

import { CHART_MAX_ZOOM, CHART_MIN_ZOOM, type LakeChart } from "@/api/chartSchemas";

import type { TileAddress } from "../render/tileGrid";

export interface RenderedTile extends TileAddress {
  image: Buffer;
}

const CENTER_ZOOM = 12;
const BASE_ATTRIBUTION = "Florida DEP, USGS, FWC-FWRI";

const CREATE_TABLES = `
  CREATE TABLE metadata (name TEXT PRIMARY KEY, value TEXT);
  CREATE TABLE tiles (zoom_level INTEGER, tile_column INTEGER, tile_row INTEGER, tile_data BLOB);
  CREATE UNIQUE INDEX tile_index ON tiles (zoom_level, tile_column, tile_row);
`;

function createMetadata(chart: LakeChart): Record<string, string> {
  return {
    name: chart.name,
    format: "png",
    type: "overlay",
    bounds: chart.chartBounds.join(","),
    center: [...chart.labelPosition, CENTER_ZOOM].join(","),
    minzoom: String(CHART_MIN_ZOOM),
    maxzoom: String(CHART_MAX_ZOOM),
    attribution: [BASE_ATTRIBUTION, chart.survey?.source].filter(Boolean).join(", "),
  };
}

/** Writes a new MBTiles 1.3 file. */
export function writeMbtiles(filePath: string, chart: LakeChart, tiles: readonly RenderedTile[]): void {
  const database = new Database(filePath);
  try {
    database.exec(`BEGIN; ${CREATE_TABLES}`);
    for (const entry of Object.entries(createMetadata(chart))) {
      database.run("INSERT INTO metadata VALUES (?, ?)", entry);
    }
    for (const { z, x, y, image } of tiles) {
      // MBTiles counts rows from the south.
      database.run("INSERT INTO tiles VALUES (?, ?, ?, ?)", [z, x, 2 ** z - 1 - y, image]);
    }
    database.exec("COMMIT");
  } finally {
    database.close();
  }
}
