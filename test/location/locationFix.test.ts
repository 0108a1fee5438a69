import { selectValidFixes } from "@/location/locationFix";

import { createFix, START_TIME } from "../support/fixes";

it.each([
  { lat: NaN },
  { lon: Infinity },
  { lat: 90.1 },
  { lon: -180.1 },
  { lat: 0, lon: 0 },
  { accuracyM: 0 },
  { accuracyM: -1 },
  { time: NaN },
  { time: START_TIME + 60_001 },
])("drops a fix with %p", (overrides) => {
  expect(selectValidFixes([createFix(0, 0, overrides)], START_TIME)).toEqual([]);
});

it("sorts a batch and drops repeated times", () => {
  const [first, second] = [createFix(1, 0), createFix(2, 5)];
  expect(selectValidFixes([second, first, second], START_TIME)).toEqual([first, second]);
});
