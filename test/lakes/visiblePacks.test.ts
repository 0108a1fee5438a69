import { loadLakeCatalog } from "@/lakes/catalog/lakeCatalog";
import { MAX_MOUNTED_CHART_COUNT, selectVisiblePacks } from "@/lakes/chart/visiblePacks";
import type { OfflinePack } from "@/lakes/downloads/offlinePack";
import { createLakeRequest } from "@/lakes/downloads/packRequests";

import { TOHO } from "./lakeTestApp";

const allPacks = loadLakeCatalog().map((lake) => createLakeRequest(lake, "test") as OfflinePack);

it("mounts only the chart in view when all 209 are downloaded", () => {
  expect(selectVisiblePacks(allPacks, [-81.41, 28.19, -81.38, 28.23])).toMatchObject([{ id: TOHO }]);
});

it("mounts the charts nearest to the centre of a view of the whole state", () => {
  const ids = selectVisiblePacks(allPacks, [-86.4, 24.2, -76.4, 32.2]).map(({ id }) => id);

  expect(ids).toHaveLength(MAX_MOUNTED_CHART_COUNT);
  expect(ids).toContain(TOHO);
});
