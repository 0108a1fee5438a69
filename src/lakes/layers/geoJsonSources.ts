import type { Feature, Position } from "geojson";

import type { PolygonRings } from "@/api/chartSchemas";
import type { BoundingBox } from "@/geo/boundingBox";
import type { MapSourceData } from "@/map/mapRenderer";

function toPolygon([west, south, east, north]: BoundingBox): Position[][] {
  const corners = [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
  ];
  return [[...corners, [west, south]]];
}

export function toFeatureSource(features: Feature[]): MapSourceData {
  return { type: "geojson", data: { type: "FeatureCollection", features } };
}

export function toBoxSource(boxes: readonly BoundingBox[]): MapSourceData {
  return toFeatureSource(
    boxes.map((box) => ({
      type: "Feature",
      properties: {},
      geometry: { type: "Polygon", coordinates: toPolygon(box) },
    })),
  );
}

export function toOutlineFeature(outline: PolygonRings[]): Feature {
  return { type: "Feature", properties: {}, geometry: { type: "MultiPolygon", coordinates: outline } };
}
