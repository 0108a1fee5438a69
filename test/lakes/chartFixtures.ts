import type { LakeChart, PolygonRings } from "@/api/chartSchemas";
import type { BoundingBox } from "@/geo/boundingBox";

export function createBoxRing([west, south, east, north]: BoundingBox): PolygonRings[number] {
  return [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
    [west, south],
  ];
}

const LAKE_RING = createBoxRing([-81.1, 28, -81, 28.1]);
const DEEP_RING = createBoxRing([-81.07, 28.03, -81.03, 28.07]);
const ISLAND_RING = createBoxRing([-81.02, 28.01, -81.01, 28.02]);

/** A square lake with a deep centre, an island in the south-east and a marsh in the north-west. */
export function createSquareChart(overrides: Partial<LakeChart> = {}): LakeChart {
  return {
    id: "square-lake",
    name: "Square Lake",
    chartBounds: [-81.11, 27.99, -80.99, 28.11],
    isSample: false,
    labelPosition: [-81.05, 28.05],
    shoreline: [[LAKE_RING, ISLAND_RING]],
    marshes: [[createBoxRing([-81.1, 28.09, -81.09, 28.1])]],
    ramps: [
      {
        id: "ramp-1",
        name: "West Ramp",
        position: [-81.101, 28.05],
        rampType: "Stand Alone Ramp",
        laneCount: 2,
        hours: "24 Hours",
        isFeeRequired: false,
      },
    ],
    survey: {
      source: "Test survey",
      surveyYear: 2015,
      datum: null,
      bands: [
        { minDepthM: 0, maxDepthM: 3.048, shade: 0, polygon: [LAKE_RING, DEEP_RING] },
        { minDepthM: 3.048, maxDepthM: null, shade: 1, polygon: [DEEP_RING] },
      ],
      contours: [{ depthM: 3.048, isMajor: true, line: DEEP_RING }],
    },
    ...overrides,
  };
}
