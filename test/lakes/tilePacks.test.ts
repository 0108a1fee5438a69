import { loadLakeCatalog } from "@/lakes/catalog/lakeCatalog";
import { estimateBaseMapBytes, exceedsTilePackLimit, listTilePacks } from "@/lakes/downloads/tilePacks";

it("lists the tiles of zooms 6 and 11 that a box touches", () => {
  const keys = listTilePacks([-81.4, 28.2, -81.3, 28.21]).map(({ key }) => key);

  expect(keys).toEqual(["6/17/26", "11/560/856", "11/561/856"]);
});

it("fits all 209 lakes within the limit", () => {
  const [firstBox, ...otherBoxes] = loadLakeCatalog().map((lake) => lake.chartBounds);

  expect(exceedsTilePackLimit(firstBox!, otherBoxes)).toBe(false);
});

it("refuses a box of the whole world", () => {
  expect(exceedsTilePackLimit([-180, -85, 180, 85], [])).toBe(true);
});

it("estimates nothing for a box within a stored one", () => {
  expect(estimateBaseMapBytes([-81.4, 28.2, -81.3, 28.3], [[-82, 28, -81, 29]])).toBe(0);
});
