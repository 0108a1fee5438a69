import type { Contour, DepthBand, LakeChart, PolygonRings, Ramp } from "@/api/chartSchemas";
import type { Coordinate } from "@/geo/coordinate";

import {
  findEnclosingOwners,
  findNearestOwner,
  indexRuns,
  type SegmentRun,
  type SegmentSearch,
  splitIntoRuns,
} from "./segmentIndex";

/** A contour is a thin line over a band that is also of interest, so it needs a closer tap than a ramp. */
const CONTOUR_RADIUS_RATIO = 0.3;

export type ChartFeature =
  | { type: "ramp"; ramp: Ramp }
  | { type: "contour"; contour: Contour }
  | { type: "depthBand"; band: DepthBand }
  | { type: "marsh" }
  /** Water that no survey covers. */
  | { type: "water" };

/** Returns the feature at `position`, or null on land. `radiusM` is the reach of a fingertip on the map. */
export type FeatureLookup = (position: Coordinate, radiusM: number) => ChartFeature | null;

type CreateSearch = (runs: readonly SegmentRun<ChartFeature>[]) => SegmentSearch<ChartFeature>;

/** Topmost first, as they are drawn. */
const AREA_ORDER = ["marsh", "depthBand", "water"] as const;

function splitPolygon(feature: ChartFeature, rings: PolygonRings): SegmentRun<ChartFeature>[] {
  return rings.flatMap((ring) => splitIntoRuns(feature, ring));
}

/** `createSearch` is replaceable so that tests and the benchmark can compare the index with a full scan. */
export function createFeatureLookup(chart: LakeChart, createSearch: CreateSearch = indexRuns): FeatureLookup {
  const { bands = [], contours = [] } = chart.survey ?? {};
  const searchRamps = createSearch(
    chart.ramps.flatMap((ramp) => splitIntoRuns({ type: "ramp", ramp }, [ramp.position, ramp.position])),
  );
  const searchContours = createSearch(
    contours.flatMap((contour) => splitIntoRuns({ type: "contour", contour }, contour.line)),
  );
  const searchAreas = createSearch([
    ...chart.shoreline.flatMap((rings) => splitPolygon({ type: "water" }, rings)),
    ...chart.marshes.flatMap((rings) => splitPolygon({ type: "marsh" }, rings)),
    ...bands.flatMap((band) => splitPolygon({ type: "depthBand", band }, band.polygon)),
  ]);

  return (position, radiusM) => {
    const ramp = findNearestOwner(searchRamps, position, radiusM);
    if (ramp) return ramp;

    const areas = findEnclosingOwners(searchAreas, position);
    // A survey can reach past the shoreline, where the chart shows land.
    if (!areas.some(({ type }) => type === "water")) return null;
    const [area = null] = AREA_ORDER.flatMap((type) => areas.filter((feature) => feature.type === type));
    if (area?.type === "marsh") return area;
    return findNearestOwner(searchContours, position, radiusM * CONTOUR_RADIUS_RATIO) ?? area;
  };
}
