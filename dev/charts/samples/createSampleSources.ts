import type { PolygonRings } from "@/api/chartSchemas";
import { type BoundingBox, getBoxCenter, intersectsBox } from "@/geo/boundingBox";
import { type LonLat, toCoordinate } from "@/geo/coordinate";
import { getDistanceM } from "@/geo/distance";
import { type Lake, loadLakeCatalog } from "@/lakes/catalog/lakeCatalog";

import { type ChartSources, createWaterbody } from "../../../charts/sources/readSources";
import type { SourceLake, SourceRamp } from "../../../charts/sources/sourceSchemas";
import { createGrid, sampleGrid, traceAreas } from "../grid";
import { createFractalNoise, hashToFraction, type Noise } from "../noise";

/** The range of the simulated boat, which must be open water. */
const BOAT_AREA = {
  lakeId: "lake-tohopekaliga-osceola",
  center: { lat: 28.21, lon: -81.3935 },
  radiusM: 2400,
};

const MAX_CELL_COUNT = 120;
const MIN_CELL_SIZE_M = 80;
/** A lake ends within its box's ellipse, and a larger lake keeps this much farther from the ellipse's centre. */
const NEIGHBOR_CLEARANCE = 1.12;

const RAMP_TEMPLATES = [
  { side: "North", direction: [0, 1], laneCount: 2, hours: "24 Hours", feeRequired: "No" },
  { side: "West", direction: [-1, 0], laneCount: 1, hours: "Sunrise to Sunset", feeRequired: "No" },
  { side: "East", direction: [1, 0], laneCount: 4, hours: "5:00 AM to 10:00 PM", feeRequired: "Yes" },
  { side: "South", direction: [0, -1], laneCount: null, hours: null, feeRequired: "Unknown" },
] as const;
const ACRES_PER_RAMP = 2000;

/** The offset from the centre of `box`, where the ellipse inscribed in the box is the unit circle. */
function toEllipseSpace(box: BoundingBox, [lon, lat]: LonLat): [x: number, y: number] {
  const center = getBoxCenter(box);
  return [(lon - center.lon) / (box[2] - center.lon), (lat - center.lat) / (box[3] - center.lat)];
}

function getBoatWater(position: LonLat, noise: number): number {
  const distanceM = getDistanceM(BOAT_AREA.center, toCoordinate(position));
  return 1.1 - distanceM / BOAT_AREA.radiusM + 0.08 * noise;
}

function createShoreline(lake: Lake, smallerLakes: readonly Lake[], getNoise: Noise): PolygonRings {
  const neighbors = smallerLakes.filter(({ bbox }) => intersectsBox(bbox, lake.bbox));
  const grid = createGrid(lake.bbox, MAX_CELL_COUNT, MIN_CELL_SIZE_M);
  const noiseOffset = hashToFraction(lake.id) * 1000;

  // Positive values are water.
  const field = sampleGrid(grid, (position) => {
    const [x, y] = toEllipseSpace(lake.bbox, position);
    const radius = Math.hypot(x, y);
    if (radius >= 1) return 1 - radius;
    const noise = getNoise(noiseOffset + x, (y * grid.height) / grid.width);
    const water = 0.5 * (0.62 - radius ** 2) + 0.21 * noise;
    const boatWater = lake.id === BOAT_AREA.lakeId ? getBoatWater(position, noise) : water;
    const neighborLimits = neighbors.map(
      ({ bbox }) => Math.hypot(...toEllipseSpace(bbox, position)) - NEIGHBOR_CLEARANCE,
    );
    return Math.min(Math.max(water, boatWater), 1 - radius, ...neighborLimits);
  });
  return traceAreas(grid, field, 0).reduce((a, b) => (b[0]!.length > a[0]!.length ? b : a));
}

function createRamps(lake: Lake, [outerRing = []]: PolygonRings): SourceRamp[] {
  const rampCount = Math.ceil(lake.areaAcres / ACRES_PER_RAMP + hashToFraction(lake.id));
  return RAMP_TEMPLATES.slice(0, rampCount).map(({ side, direction: [east, north], ...details }) => ({
    ...details,
    id: `${lake.id}-${side}`,
    name: `${side} Shore Ramp (sample)`,
    rampType: "Stand Alone Ramp",
    waterBody: lake.name,
    position: outerRing.reduce((a, b) => ((b[0] - a[0]) * east + (b[1] - a[1]) * north > 0 ? b : a)),
  }));
}

/** Invented shorelines and ramps within the real bounds of the catalogue's lakes. */
export function createSampleSources(): ChartSources {
  const catalog = loadLakeCatalog();
  const getNoise = createFractalNoise("shoreline", 5);
  const lakes: SourceLake[] = [];
  const ramps: SourceRamp[] = [];
  catalog.forEach((lake, index) => {
    const polygon = createShoreline(lake, catalog.slice(index + 1), getNoise);
    lakes.push({ id: lake.id, name: lake.name, shoreline: [polygon] });
    ramps.push(...createRamps(lake, polygon));
  });
  const waterbodies = lakes.map(({ id, shoreline }) => createWaterbody(id, shoreline));
  return { lakes, waterbodies, marshes: [], ramps, loadSurvey: () => null };
}
