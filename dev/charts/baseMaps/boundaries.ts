import { readFileSync } from "node:fs";

import type { MultiLineString, Polygon } from "geojson";
import { merge, mesh } from "topojson-client";
import type { GeometryCollection, MultiPolygon, Topology } from "topojson-specification";

import { type BoundingBox, containsCoordinate } from "@/geo/boundingBox";
import { type LonLat, toCoordinate } from "@/geo/coordinate";

/** The atlas covers only the United States, so there is sea only off the coast from Texas to the Carolinas. */
const SEA_BOX: BoundingBox = [-96, 18, -74, 35];

type Atlas = Topology<Record<"counties" | "states", GeometryCollection>>;

function isInSeaBox(position: LonLat): boolean {
  return containsCoordinate(SEA_BOX, toCoordinate(position));
}

function createSea(atlas: Atlas): Polygon {
  const land = merge(atlas, atlas.objects.states.geometries as MultiPolygon[]);
  const outerRings = land.coordinates.map(([ring]) => ring as LonLat[]);
  const mainland = outerRings.reduce((a, b) => (b.length > a.length ? b : a));
  const startIndex = mainland.findIndex((position) => !isInSeaBox(position));
  const coast = [...mainland.slice(startIndex), ...mainland.slice(0, startIndex)].filter(isInSeaBox);
  if (coast[0]![0] > coast.at(-1)![0]) coast.reverse();

  const [west, south, east, north] = SEA_BOX;
  const islands = outerRings.filter((ring) => ring.every(isInSeaBox));
  return {
    type: "Polygon",
    coordinates: [[...coast, [east, north], [east, south], [west, south], coast[0]!], ...islands],
  };
}

export function loadBoundaries(): { sea: Polygon; countyLines: MultiLineString } {
  const atlas = JSON.parse(readFileSync(require.resolve("us-atlas/counties-10m.json"), "utf8")) as Atlas;
  return { sea: createSea(atlas), countyLines: mesh(atlas, atlas.objects.counties, (a, b) => a !== b) };
}
