import type { LakeChart } from "@/api/chartSchemas";
import { containsCoordinate } from "@/geo/boundingBox";
import { type LonLat, toCoordinate } from "@/geo/coordinate";
import { createCircleRing } from "@/geo/bearing";
import { isInsideRings } from "@/geo/polygon";

import { createLakeChart } from "../../charts/features/createLakeChart";
import { createOutline } from "../../charts/features/createOutline";
import type { ChartSources } from "../../charts/sources/readSources";
import type { SourceRamp } from "../../charts/sources/sourceSchemas";
import { createSquare, getOffsetPosition, LAKE_CENTER } from "./support/sourceFixtures";

const LAKE = { id: "square-lake", name: "Square Lake", shoreline: [[createSquare(LAKE_CENTER, 0.01)]] };

function createChart(sources: Partial<ChartSources>): LakeChart {
  const emptySources = { lakes: [LAKE], waterbodies: [], marshes: [], ramps: [], loadSurvey: () => null };
  return createLakeChart(LAKE, { ...emptySources, ...sources });
}

function createRamp(position: LonLat, details: Partial<SourceRamp> = {}): SourceRamp {
  const unknownDetails = { rampType: null, waterBody: null, hours: null, feeRequired: null, laneCount: null };
  return { id: "R1", name: "County Park", position, ...unknownDetails, ...details };
}

describe("createLakeChart", () => {
  it.each([
    ["on the shore", 0.011, null, 1],
    ["within the shoreline", 0, null, 1],
    ["2 km away that names the lake", 0.03, "Lake Square (via canal)", 1],
    ["2 km away on another lake", 0.03, "Round Lake", 0],
    ["on a distant lake of the same name", 0.2, "Square Lake", 0],
  ])("decides on a ramp %s", (_, eastDeg, waterBody, expectedCount) => {
    const ramps = [createRamp(getOffsetPosition(eastDeg), { waterBody })];
    expect(createChart({ ramps }).ramps).toHaveLength(expectedCount);
  });

  it.each([
    ["Yes", true],
    ["No", false],
    ["Unknown", null],
  ])("reads the fee value %s as %s", (feeRequired, isFeeRequired) => {
    const ramps = [createRamp(LAKE_CENTER, { feeRequired })];
    expect(createChart({ ramps }).ramps).toMatchObject([{ isFeeRequired }]);
  });

  it("extends the chart bounds 1 km beyond an outlying ramp", () => {
    const { chartBounds } = createChart({
      ramps: [createRamp(getOffsetPosition(0.03), { waterBody: LAKE.name })],
    });
    expect(containsCoordinate(chartBounds, toCoordinate(getOffsetPosition(0.04)))).toBe(true);
    expect(containsCoordinate(chartBounds, toCoordinate(getOffsetPosition(0.041)))).toBe(false);
  });

  it("takes only the marshes within the shoreline", () => {
    const marshes = [[createSquare(LAKE_CENTER, 0.002)], [createSquare(getOffsetPosition(0.013), 0.002)]];
    expect(createChart({ marshes }).marshes).toEqual([marshes[0]]);
  });

  it("puts the label in open water when marsh covers the centre", () => {
    const marsh = [createSquare(LAKE_CENTER, 0.004)];
    const { labelPosition } = createChart({ marshes: [marsh] });
    expect(isInsideRings([...LAKE.shoreline.flat(), ...marsh], toCoordinate(labelPosition))).toBe(true);
  });
});

describe("createOutline", () => {
  it("removes most vertices of a smooth shoreline", () => {
    const ring = createCircleRing(toCoordinate(LAKE_CENTER), 1000);
    expect(createOutline([[ring]])[0]?.[0]?.length).toBeLessThan(ring.length / 2);
  });

  it("keeps a large island and drops a small one", () => {
    const islands = [createSquare(LAKE_CENTER, 0.003), createSquare(getOffsetPosition(0.007), 0.0003)];
    expect(createOutline([[...LAKE.shoreline.flat(), ...islands]])[0]).toHaveLength(2);
  });
});
