import fc from "fast-check";

import { type BoundingBox, containsCoordinate } from "@/geo/boundingBox";
import { getUncoveredBoxes } from "@/lakes/chart/coverage";

it("is the whole world without a pack", () => {
  expect(getUncoveredBoxes([])).toEqual([[-180, -85, 180, 85]]);
});

it("covers each position outside the boxes once, and none inside them", () => {
  const edgeArbitrary = fc.integer({ min: 0, max: 10 });
  const sizeArbitrary = fc.integer({ min: 1, max: 5 });
  const boxArbitrary = fc
    .tuple(edgeArbitrary, edgeArbitrary, sizeArbitrary, sizeArbitrary)
    .map(([west, south, width, height]): BoundingBox => [west, south, west + width, south + height]);

  fc.assert(
    fc.property(fc.array(boxArbitrary), edgeArbitrary, edgeArbitrary, (boxes, column, row) => {
      const containsPosition = (box: BoundingBox) =>
        containsCoordinate(box, { lon: column + 0.5, lat: row + 0.5 });
      const expectedCount = boxes.some(containsPosition) ? 0 : 1;
      expect(getUncoveredBoxes(boxes).filter(containsPosition)).toHaveLength(expectedCount);
    }),
    { seed: 3, numRuns: 500 },
  );
});
