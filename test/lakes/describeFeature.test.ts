import { describeFeature } from "@/lakes/chart/describeFeature";

import { createSquareChart } from "./chartFixtures";

const chart = createSquareChart();
const [shallowBand, deepestBand] = chart.survey!.bands;
const ramp = chart.ramps[0]!;

it.each([
  ["ft", shallowBand, "0–10"],
  ["m", shallowBand, "0–3"],
  ["ft", deepestBand, "10+"],
] as const)("gives a band's range in %s", (unit, band, value) => {
  expect(describeFeature({ chart, feature: { type: "depthBand", band: band! } }, unit).depth).toEqual({
    value,
    unit,
  });
});

it("names the survey of a depth", () => {
  const feature = { type: "contour", contour: chart.survey!.contours[0]! } as const;

  expect(describeFeature({ chart, feature }, "ft").details).toEqual([
    { label: "Source", value: "Test survey" },
    { label: "Surveyed", value: "2015" },
  ]);
});

it("says that a lake has no survey", () => {
  const hit = { chart: createSquareChart({ survey: null }), feature: { type: "water" } } as const;

  expect(describeFeature(hit, "ft")).toMatchObject({ depth: null, remark: "No depth survey for this lake." });
});

it.each([
  [true, "Fee required"],
  [false, "No fee"],
  [null, "Not listed"],
])("describes isFeeRequired %s as '%s'", (isFeeRequired, value) => {
  const { details } = describeFeature(
    { chart, feature: { type: "ramp", ramp: { ...ramp, isFeeRequired } } },
    "ft",
  );

  expect(details).toContainEqual({ label: "Fee", value });
});

it("shortens a ramp's name for the title, and keeps the full name in the details", () => {
  const name = "County Park - North Launch (Sundays only)";
  const description = describeFeature({ chart, feature: { type: "ramp", ramp: { ...ramp, name } } }, "ft");

  expect(description.name).toBe("County Park");
  expect(description.details).toContainEqual({ label: "Full name", value: name });
});
