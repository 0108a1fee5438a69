// Invented roads, woods and elevation contours. They depend only on position, so tiles join.
import { type BoundingBox, containsCoordinate, intersectsBox, padBox } from "@/geo/boundingBox";
import { type LonLat, toCoordinate } from "@/geo/coordinate";
import { isInsideRings } from "@/geo/polygon";

import { listAreas } from "../../../charts/render/chartLayers";
import type { LayeredGeometry } from "../../../charts/render/tileIndex";
import type { Waterbody } from "../../../charts/sources/readSources";
import { createGrid, sampleGrid, traceAreas } from "../grid";
import { createFractalNoise } from "../noise";

export type TerrainLayer = "wood" | "elevationContour" | "road" | "highway";
type TerrainGeometry = LayeredGeometry<TerrainLayer>;

const MIN_ZOOMS = { highway: 8, wood: 8, road: 11, elevationContour: 12 };
const TERRAIN_CELL_COUNT = 48;
const WOOD_THRESHOLD = 0.25;
const CONTOUR_THRESHOLDS = [-0.5, -0.25, 0, 0.25, 0.5];
/** About a mile, like the section-line roads of rural Florida. */
const ROAD_SPACING_DEG = 0.016;
const HIGHWAY_INTERVAL = 9;
const ROAD_SEGMENT_COUNT = 8;
/** How far noise can move a road from its grid line. */
const ROAD_WARP_DEG = 0.008;

const getWoodNoise = createFractalNoise("wood", 3);
const getElevationNoise = createFractalNoise("elevation", 3);
const getRoadNoise = createFractalNoise("road", 2);

function listLandCover(box: BoundingBox, zoom: number): TerrainGeometry[] {
  const grid = createGrid(box, TERRAIN_CELL_COUNT, 0);
  const woodField = sampleGrid(grid, ([lon, lat]) => getWoodNoise(lon * 11, lat * 11));
  const woods = listAreas("wood", traceAreas(grid, woodField, WOOD_THRESHOLD));
  if (zoom < MIN_ZOOMS.elevationContour) return woods;

  const elevations = sampleGrid(grid, ([lon, lat]) => getElevationNoise(lon * 16, lat * 16));
  const coordinates = CONTOUR_THRESHOLDS.flatMap((threshold) =>
    traceAreas(grid, elevations, threshold).flat(),
  );
  return [...woods, { layer: "elevationContour", geometry: { type: "MultiLineString", coordinates } }];
}

/** The road from one junction of the grid to the next one east or north. */
function createRoadLine(column: number, row: number, isEastbound: boolean): LonLat[] {
  return Array.from({ length: ROAD_SEGMENT_COUNT + 1 }, (_, index) => {
    const progress = index / ROAD_SEGMENT_COUNT;
    const x = isEastbound ? column + progress : column;
    const y = isEastbound ? row : row + progress;
    return [
      x * ROAD_SPACING_DEG + getRoadNoise(x / 14, y / 14) * ROAD_WARP_DEG,
      y * ROAD_SPACING_DEG + getRoadNoise(y / 14, -x / 14) * ROAD_WARP_DEG,
    ];
  });
}

function listRoads(box: BoundingBox, zoom: number, waterbodies: readonly Waterbody[]): TerrainGeometry[] {
  const searchBox = padBox(box, 5000);
  const nearbyWater = waterbodies.filter((waterbody) => intersectsBox(waterbody.box, searchBox));
  function isInLake(position: LonLat): boolean {
    const point = toCoordinate(position);
    return nearbyWater.some(
      (lake) =>
        containsCoordinate(lake.box, point) && lake.shoreline.some(([ring]) => isInsideRings([ring!], point)),
    );
  }

  const roads: TerrainGeometry[] = [];
  function addRoad(column: number, row: number, isEastbound: boolean): void {
    const layer = (isEastbound ? row : column) % HIGHWAY_INTERVAL === 0 ? "highway" : "road";
    const isOmitted = layer === "road" && getRoadNoise(column * 3.7, row * (isEastbound ? 5.3 : 7.1)) > 0.35;
    if (isOmitted || zoom < MIN_ZOOMS[layer]) return;
    const coordinates = createRoadLine(column, row, isEastbound);
    if (!coordinates.some(isInLake)) roads.push({ layer, geometry: { type: "LineString", coordinates } });
  }

  const [west = 0, south = 0, east = 0, north = 0] = box.map((degrees) => degrees / ROAD_SPACING_DEG);
  for (let column = Math.floor(west) - 1; column <= east + 1; column++) {
    for (let row = Math.floor(south) - 1; row <= north + 1; row++) {
      addRoad(column, row, true);
      addRoad(column, row, false);
    }
  }
  return roads;
}

export function listTerrain(
  box: BoundingBox,
  zoom: number,
  waterbodies: readonly Waterbody[],
): TerrainGeometry[] {
  if (zoom < Math.min(...Object.values(MIN_ZOOMS))) return [];
  return [...listLandCover(box, zoom), ...listRoads(box, zoom, waterbodies)];
}
