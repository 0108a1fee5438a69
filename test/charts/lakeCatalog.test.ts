import { containsBox, padBox } from "@/geo/boundingBox";
import { loadLakeCatalog } from "@/lakes/catalog/lakeCatalog";

const catalog = loadLakeCatalog();

describe("the lake catalogue", () => {
  it("has 209 distinct lakes", () => {
    expect(new Set(catalog.map(({ id }) => id)).size).toBe(209);
  });

  it("lists the largest lake first", () => {
    const areas = catalog.map(({ areaAcres }) => areaAcres);
    expect(areas).toEqual([...areas].sort((a, b) => b - a));
  });

  it("has chart bounds about 1 km beyond every shoreline", () => {
    expect(catalog.filter(({ bbox, chartBounds }) => !containsBox(chartBounds, padBox(bbox, 950)))).toEqual(
      [],
    );
  });
});
