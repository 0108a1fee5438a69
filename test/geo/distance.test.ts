import { getDistanceM } from "@/geo/distance";

it("measures one degree of latitude on the specified sphere", () => {
  expect(getDistanceM({ lat: 28, lon: -81 }, { lat: 29, lon: -81 })).toBeCloseTo(111_195.08, 2);
});

it("does not round a trolling step to whole metres", () => {
  expect(getDistanceM({ lat: 28, lon: -81 }, { lat: 28.00002, lon: -81 })).toBeCloseTo(2.224, 3);
});

it("takes the short way across the antimeridian", () => {
  expect(getDistanceM({ lat: 0, lon: 179.5 }, { lat: 0, lon: -179.5 })).toBeCloseTo(111_195.08, 2);
});
