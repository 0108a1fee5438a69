import {
  formatByteCount,
  formatQuantity,
  toDepthQuantity,
  toDistanceQuantity,
  toRangeQuantity,
  toSpeedQuantity,
} from "@/units/measurements";
import { formatDuration, formatStopwatchTime, formatTimeOfDay } from "@/units/time";

it.each([
  [toDistanceQuantity(1852, "nm"), "1.00 nm"],
  [toDistanceQuantity(2_000_000, "mi"), "1,243 mi"],
  [toRangeQuantity(50, "mi"), "164 ft"],
  [toRangeQuantity(500, "km"), "0.50 km"],
  [toSpeedQuantity(10, "nm"), "19.4 kn"],
  [toSpeedQuantity(10, "km"), "36.0 km/h"],
  [toDepthQuantity(3.048, "ft"), "10 ft"],
  [toDepthQuantity(1.524, "m"), "1.5 m"],
])("formats %j as %s", (quantity, expected) => {
  expect(formatQuantity(quantity)).toBe(expected);
});

it.each([
  [formatStopwatchTime, 5048, "1:24:08"],
  [formatStopwatchTime, 248.9, "4:08"],
  [formatDuration, 3599, "1 h 00 min"],
  [formatDuration, 660, "11 min"],
  [formatTimeOfDay, new Date(2027, 0, 9, 0, 5).getTime(), "12:05 AM"],
  [formatByteCount, 19_400_000, "19 MB"],
])("%p turns %d into %s", (format, value, expected) => {
  expect(format(value)).toBe(expected);
});
