import { findChartFeature } from "@/lakes/chart/findChartFeature";

import { launchLakeApp, TOHO } from "./lakeTestApp";

const DEEP_WATER = { lon: -81.05, lat: 28.05 };

/** The test server answers every lake with the square chart, so the pack takes that chart's bounds. */
async function requestSquareLake() {
  const app = await launchLakeApp();
  await app.lakes.requestDownload({ ...app.createRequest(TOHO), bbox: [-81.11, 27.99, -80.99, 28.11] });
  return app;
}

afterEach(() => jest.restoreAllMocks());

it("answers from the stored features after a launch without a network", async () => {
  const app = await requestSquareLake();
  await app.advanceSteps();
  const { lakes } = await app.launchApp({ isOnline: false });

  expect(await findChartFeature(lakes, DEEP_WATER, 50)).toMatchObject({ feature: { type: "depthBand" } });
});

it("ignores a lake whose download is unfinished", async () => {
  const app = await requestSquareLake();
  await app.advanceSteps(10);

  expect(await findChartFeature(app.lakes, DEEP_WATER, 50)).toBeNull();
});

it("reads a feature file once for repeated taps", async () => {
  const app = await requestSquareLake();
  await app.advanceSteps();
  const queryRow = jest.spyOn(app.database, "queryRow");
  await findChartFeature(app.lakes, DEEP_WATER, 50);
  await findChartFeature(app.lakes, DEEP_WATER, 50);

  expect(queryRow).toHaveBeenCalledTimes(1);
});
