import type { Feature, FeatureCollection, Geometry } from "geojson";

import type { LakeChart } from "@/api/chartSchemas";
import { DEPTH_UNITS, toDepthQuantity } from "@/units/measurements";

import { getShortRampName } from "./rampName";

export type ChartFeatureKind = "water" | "band" | "contour" | "marsh" | "name" | "ramp";

function createFeature(kind: ChartFeatureKind, geometry: Geometry, properties: object = {}): Feature {
  return { type: "Feature", geometry, properties: { kind, ...properties } };
}

/** A contour has a label property for each depth unit, so that changing the unit sends no data to the map. */
function getDepthLabels(depthM: number): Record<string, string> {
  return Object.fromEntries(DEPTH_UNITS.map((unit) => [unit, toDepthQuantity(depthM, unit).value]));
}

export function toChartGeoJson({
  name,
  labelPosition,
  shoreline,
  marshes,
  ramps,
  survey,
}: LakeChart): FeatureCollection {
  const { bands = [], contours = [] } = survey ?? {};
  return {
    type: "FeatureCollection",
    features: [
      createFeature("water", { type: "MultiPolygon", coordinates: shoreline }),
      ...bands.map(({ polygon, shade }) =>
        createFeature("band", { type: "Polygon", coordinates: polygon }, { shade }),
      ),
      ...contours.map(({ line, depthM, isMajor }) =>
        createFeature(
          "contour",
          { type: "LineString", coordinates: line },
          { isMajor, ...getDepthLabels(depthM) },
        ),
      ),
      ...marshes.map((coordinates) => createFeature("marsh", { type: "Polygon", coordinates })),
      createFeature("name", { type: "Point", coordinates: labelPosition }, { name }),
      ...ramps.map((ramp) =>
        createFeature(
          "ramp",
          { type: "Point", coordinates: ramp.position },
          { name: getShortRampName(ramp) },
        ),
      ),
    ],
  };
}
