import { layOutSpeedChart } from "@/tracks/speedChartLayout";
import type { SpeedSample } from "@/tracks/speedSeries";

function layOutLines(lines: SpeedSample[][]) {
  return layOutSpeedChart({ startTime: 0, endTime: 100, lines }, "km", { width: 200, height: 60 });
}

it.each([
  [0, [2, 1, 0]],
  [3.5, [4, 2, 0]],
  [29, [30, 15, 0]],
  [31, [40, 20, 0]],
  [55, [60, 30, 0]],
  [850, [1000, 500, 0]],
])("has a round axis above a top speed of %d", (topSpeedKmh, expectedSpeeds) => {
  expect(layOutLines([[{ time: 0, speedMs: topSpeedKmh / 3.6 }]]).axisSpeeds).toEqual(expectedSpeeds);
});

it("shades the time between two lines", () => {
  const lines = [
    [0, 20],
    [70, 100],
  ].map((times) => times.map((time) => ({ time, speedMs: 1 })));

  expect(layOutLines(lines).gaps).toEqual([{ x: 40, width: 100 }]);
});
