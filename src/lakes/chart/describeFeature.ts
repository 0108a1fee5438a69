import type { DepthBand, LakeChart, Ramp } from "@/api/chartSchemas";
import { type DepthUnit, type Quantity, toDepthQuantity } from "@/units/measurements";

import type { ChartHit } from "./findChartFeature";
import { getShortRampName } from "./rampName";

/** A longer name may not fit in the two lines of a sheet's title. */
const MAX_TITLE_LENGTH = 36;

export interface FeatureDescription {
  name: string;
  type: string;
  /** Null where no depth was surveyed. */
  depth: Quantity | null;
  /** The ramp's facilities, or where the depth comes from. What the data lacks is left out. */
  details: { label: string; value: string }[];
  /** Why there is no depth. */
  remark: string | null;
}

function listKnownDetails(details: Record<string, string | number | null>): FeatureDescription["details"] {
  return Object.entries(details).flatMap(([label, value]) =>
    value === null ? [] : [{ label, value: String(value) }],
  );
}

function describeRamp(ramp: Ramp): FeatureDescription {
  const { rampType, laneCount, hours, isFeeRequired } = ramp;
  const name = getShortRampName(ramp);
  const fee = isFeeRequired ? "Fee required" : "No fee";
  const details = listKnownDetails({
    "Full name": name !== ramp.name || name.length > MAX_TITLE_LENGTH ? ramp.name : null,
    Launch: rampType,
    Lanes: laneCount ?? "Not listed",
    Hours: hours ?? "Not listed",
    Fee: isFeeRequired === null ? "Not listed" : fee,
  });
  return { name, type: "Boat ramp", depth: null, details, remark: null };
}

function describeDepth({ name, survey }: LakeChart, type: string, depth: Quantity): FeatureDescription {
  const details = listKnownDetails({
    Source: survey?.source ?? "Not listed",
    Surveyed: survey?.surveyYear ?? null,
    "Measured from": survey?.datum ?? null,
  });
  return { name, type, depth, details, remark: null };
}

function toBandQuantity({ minDepthM, maxDepthM }: DepthBand, unit: DepthUnit): Quantity {
  const minDepth = toDepthQuantity(minDepthM, unit).value;
  return {
    value: maxDepthM === null ? `${minDepth}+` : `${minDepth}–${toDepthQuantity(maxDepthM, unit).value}`,
    unit,
  };
}

export function describeFeature({ chart, feature }: ChartHit, unit: DepthUnit): FeatureDescription {
  const withoutDepth = { name: chart.name, depth: null, details: [] };
  switch (feature.type) {
    case "ramp":
      return describeRamp(feature.ramp);
    case "contour":
      return describeDepth(chart, "Depth contour", toDepthQuantity(feature.contour.depthM, unit));
    case "depthBand":
      return describeDepth(chart, "Depth area", toBandQuantity(feature.band, unit));
    case "marsh":
      return { ...withoutDepth, type: "Marsh", remark: "Marsh can be too shallow or overgrown for a boat." };
    case "water": {
      const remark = chart.survey
        ? "The depth survey doesn't cover this spot."
        : "No depth survey for this lake.";
      return { ...withoutDepth, type: "Open water", remark };
    }
  }
}
