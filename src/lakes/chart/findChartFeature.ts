import type { LakeChart } from "@/api/chartSchemas";
import { containsCoordinate } from "@/geo/boundingBox";
import type { Coordinate } from "@/geo/coordinate";

import type { LakeServices } from "../lakeServices";
import type { ChartFeature } from "./featureLookup";

export interface ChartHit {
  chart: LakeChart;
  feature: ChartFeature;
}

/** Searches every downloaded chart that reaches `position`. A ramp wins over a neighbouring lake's water. */
export async function findChartFeature(
  lakes: Pick<LakeServices, "completePacks" | "loadChart">,
  position: Coordinate,
  radiusM: number,
): Promise<ChartHit | null> {
  const packs = lakes.completePacks
    .get()
    .filter((pack) => pack.kind === "lake" && containsCoordinate(pack.bbox, position));
  const hits = (await Promise.all(packs.map(lakes.loadChart))).flatMap(({ chart, findFeature }) => {
    const feature = findFeature(position, radiusM);
    return feature ? [{ chart, feature }] : [];
  });
  return hits.find(({ feature }) => feature.type === "ramp") ?? hits[0] ?? null;
}
