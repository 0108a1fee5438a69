import { formatDownloadSize, toAreaQuantity } from "@/lakes/packText";

import { launchLakeApp, TOHO } from "./lakeTestApp";

afterEach(() => jest.restoreAllMocks());

it("estimates the whole download, base map included, and then shows the stored size", async () => {
  const app = await launchLakeApp();
  const request = app.createRequest(TOHO);
  const estimate = formatDownloadSize(request, null);
  await app.downloadLake(TOHO);

  expect(estimate).toBe(`~${formatDownloadSize(request, app.getPack(TOHO)!)}`);
});

it("gives a region's area in the square of the distance unit", () => {
  expect(toAreaQuantity([0, 0, 0.1, 0.1], "km")).toEqual({ value: "124", unit: "sq km" });
});
