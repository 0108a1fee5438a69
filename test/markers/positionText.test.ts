import fc from "fast-check";

import { formatDecimalPosition, formatPlotterPosition, parsePosition } from "@/markers/positionText";

const FLORIDA = { lat: 28, lon: -82 };
const coordinateArbitrary = fc.record({
  lat: fc.double({ min: -90, max: 90, noNaN: true }),
  lon: fc.double({ min: -180, max: 180, noNaN: true }),
});

function closeTo({ lat, lon }: { lat: number; lon: number }, digits: number) {
  return { lat: expect.closeTo(lat, digits), lon: expect.closeTo(lon, digits) };
}

it.each([
  "28.26611, -81.39287",
  "28.26611 -81.39287",
  "28.26611,-81.39287",
  "(28.26611, −81.39287)",
  "28.26611° N, 81.39287° W",
  "N28.26611 W81.39287",
  "28.26611 W81.39287",
  "Lat: 28.26611\nLong: -81.39287",
  "N 28° 15.967' W 81° 23.572'",
  "28°15.967’N 81°23.572’W",
  "28°15.967'n, 081°23.572'w",
  "28-15.967N 81-23.572W",
  "28 15.967, -81 23.572",
  "28 15.967 81 23.572",
  "28 deg 15.967 min north 81 deg 23.572 min west",
  "W81 23.572 N28 15.967",
  "81 23.572W 28 15.967N",
  `28°15'58.0"N 81°23'34.3"W`,
  "Hey, it's at 28.26611, -81.39287, by the dock",
  "https://maps.google.com/?q=28.26611,-81.39287",
  "https://www.google.com/maps/@28.26611,-81.39287,15z",
  "https://maps.apple.com/?ll=28.26611%2C-81.39287&q=Dropped%20Pin",
  "https://www.google.com/maps/place/Toho/@28.31,-81.45,12z/data=!4m6!3d28.26611!4d-81.39287",
  "https://www.google.com/maps/place/28.26611,-81.39287/@28.31,-81.45,12z",
  "https://maps.apple.com/?sll=28.5,-81.3&ll=28.26611,-81.39287",
  "-81.39287, 28.26611",
  "geo:28.26611,-81.39287",
])("reads %j", (text) => {
  expect(parsePosition(text, FLORIDA)).toEqual(closeTo({ lat: 28.26611, lon: -81.39287 }, 4));
});

it.each([
  "",
  "by the dock",
  "28.26611",
  "28 15.967 -81",
  "91, -81",
  "28, -181",
  "28 60.5 N 81 23.5 W",
  "28.5 15 N 81.5 23 W",
  "28 N 81 N",
  "-28 N 81 W",
  "28,26 81,39",
  "5 bass in 12 ft 28.2 -81.3",
  "https://maps.app.goo.gl/a28b81",
])("refuses %j", (text) => {
  expect(parsePosition(text, FLORIDA)).toBeNull();
});

it("keeps an unsigned longitude east when west is not nearby", () => {
  expect(parsePosition("48.85, 2.35", FLORIDA)).toEqual({ lat: 48.85, lon: 2.35 });
});

it("keeps a longitude east when the text says so", () => {
  expect(parsePosition("28.2 N 81.4 E", FLORIDA)).toEqual({ lat: 28.2, lon: 81.4 });
});

it("keeps the sign of an angle below one degree", () => {
  expect(parsePosition("-0 30, -0 15", FLORIDA)).toEqual({ lat: -0.5, lon: -0.25 });
});

it("carries rounded minutes into the degrees", () => {
  expect(formatPlotterPosition({ lat: 27.9999999, lon: -81.05 })).toBe("N 28° 00.000′ W 81° 03.000′");
});

it.each([formatDecimalPosition, formatPlotterPosition])("reads back what %p writes", (formatPosition) => {
  fc.assert(
    fc.property(coordinateArbitrary, (position) => {
      expect(parsePosition(formatPosition(position), position)).toEqual(closeTo(position, 4));
    }),
    { seed: 4, numRuns: 500 },
  );
});
