import { getDestination } from "@/geo/bearing";
import { measureLine } from "@/measure/measurement";
import { listSegmentLabels } from "@/measure/segmentLabels";

const START = { lat: 28.2, lon: -81.39 };

function createSegments(offsetsM: number[]) {
  return measureLine(offsetsM.map((offsetM) => getDestination(START, offsetM, 0))).segments;
}

it("labels a short segment only once the zoom gives it room", () => {
  const segments = createSegments([0, 1000, 1100]);

  expect(listSegmentLabels(segments, 14).map((label) => label.segmentIndex)).toEqual([0]);
  expect(listSegmentLabels(segments, 16).map((label) => label.segmentIndex)).toEqual([0, 1]);
});

it("labels only the latest 20 segments", () => {
  const segments = createSegments(Array.from({ length: 31 }, (_, index) => index * 1000));

  const labels = listSegmentLabels(segments, 14);

  expect([labels.length, labels.at(-1)?.segmentIndex]).toEqual([20, 29]);
});
