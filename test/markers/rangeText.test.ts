import { getDestination } from "@/geo/bearing";
import { describeRange } from "@/markers/rangeText";

const BOAT = { lat: 28.2, lon: -81.4 };

it.each([
  [644, 318, "0.40 mi away · 318° NW"],
  [30.48, 90, "100 ft away · 90° E"],
  [1000, 359.8, "0.62 mi away · 0° N"],
  [2, 45, "You are here"],
])("describes a target %d m away at %d°", (distanceM, bearingDeg, expectedText) => {
  expect(describeRange(BOAT, getDestination(BOAT, distanceM, bearingDeg), "mi")).toBe(expectedText);
});
