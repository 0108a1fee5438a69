import { PNG } from "pngjs";

import { intersectsBox } from "@/geo/boundingBox";
import { toCoordinate } from "@/geo/coordinate";
import { unprojectPoint } from "@/geo/mercator";
import { CHART_PALETTES } from "@/map/chartPalette";

import { downloadLake, TOHO } from "./downloadLake";
import { expect, test } from "./fixtures";

const TOHO_CENTER = { lat: 28.21, lon: -81.397 };
const KISSIMMEE_CENTER = { lat: 27.9, lon: -81.27 };
const TILE_PATH = /\/(\d+)\/(\d+)\/(\d+)\.(png|jpg|pbf)$/;
const UNCOVERED_MAP = { x: 20, y: 300, width: 280, height: 280 };

function getTileBounds(zoom, x, y) {
  const northWest = unprojectPoint({ x: x / 2 ** zoom, y: y / 2 ** zoom });
  const southEast = unprojectPoint({ x: (x + 1) / 2 ** zoom, y: (y + 1) / 2 ** zoom });
  return [northWest.lon, southEast.lat, southEast.lon, northWest.lat] as const;
}

/** Also refuses the chart routes, and every tile that the stored packs do not hold. */
async function enableAirplaneMode(app) {
  const packs = await app.evaluate(({ adapters }) => adapters.storedPacks.get());
  await app.page.route(/\/charts\/.*\.json$/, (route) => route.abort());
  await app.page.route(TILE_PATH, (route) => {
    const url = route.request().url();
    const tileBounds = getTileBounds(...TILE_PATH.exec(url).slice(1, 4).map(Number));
    const isStored = packs.some(
      ({ bbox, tilesetId }) =>
        intersectsBox(bbox, tileBounds) && (url.includes("/outdoors/") || url.includes(tilesetId)),
    );
    return isStored ? route.continue() : route.abort();
  });
  await app.setOnline(false);
}

/** The fraction of the rendered map that has one of the chart's depth colours, which no other layer uses. */
async function measureChartFraction(app) {
  await app.waitUntilMapIsDrawn();
  const { data } = PNG.sync.read(await app.page.screenshot({ clip: UNCOVERED_MAP }));
  const { depthColors, water } = CHART_PALETTES.light;
  const [baseMapRed] = Buffer.from(water.slice(1), "hex");
  const [deepestRed] = Buffer.from(depthColors.at(-1).slice(1), "hex");
  let chartPixelCount = 0;
  for (let offset = 0; offset < data.length; offset += 4) {
    const [red, , blue] = data.subarray(offset, offset + 3);
    // Deeper than the base map's plain water.
    if (red >= deepestRed && red < baseMapRed - 8 && blue > 200) chartPixelCount++;
  }
  return chartPixelCount / (data.length / 4);
}

function listSourceIds(app) {
  return app.evaluate(({ maps }) => Object.keys(maps["detail-map"].getStyle().sources));
}

function setDownloadFault(app, fault) {
  return app.evaluate(({ adapters }, fault) => adapters.mapPacks.fault.set(fault), fault);
}

test("acceptance check 2: a downloaded lake renders in airplane mode, without the chip", async ({
  app,
  page,
}) => {
  await app.launch();
  await app.showCoordinate(TOHO_CENTER, 13);
  expect(await measureChartFraction(app)).toBeLessThan(0.01);

  await app.tap("Not downloaded");
  await app.tap("Download Lake Tohopekaliga");
  await expect(page.getByLabel("Lake Tohopekaliga is downloaded")).toBeVisible();
  await enableAirplaneMode(app);
  // A new process has no tile in memory.
  await app.relaunch();

  // The chart is raster at this zoom.
  await app.showCoordinate(TOHO_CENTER, 13);
  expect(await measureChartFraction(app)).toBeGreaterThan(0.3);
  await expect(app.getButton("Not downloaded")).toBeHidden();

  await app.showCoordinate(KISSIMMEE_CENTER, 13);
  expect(await measureChartFraction(app)).toBeLessThan(0.01);
  await expect(app.getButton("Not downloaded")).toBeVisible();
});

test("a lake is found by its other name, downloaded after a failure, and deleted", async ({ app, page }) => {
  await app.launch();
  await setDownloadFault(app, "refuse");
  await app.openMenuItem("Lakes");
  await page.getByLabel("Lake or county").fill("west lake toho");
  await app.tap("Download Lake Tohopekaliga");
  await expect(page.getByRole("dialog").getByText("Download stopped at 40%")).toBeVisible();

  await setDownloadFault(app, "none");
  await app.tap("Retry Lake Tohopekaliga");
  await expect(page.getByText(/^1 of 209 on this phone/)).toBeVisible();

  await app.tap(/^Lake Tohopekaliga/);
  await app.tap("Delete");
  await page.getByRole("alertdialog").getByRole("button", { name: "Delete" }).click();
  await expect(page.getByText(/“Lake Tohopekaliga” deleted · \d+ MB freed/)).toBeVisible();

  await app.tap("Close");
  await expect(page.getByLabel("Lake or county")).toHaveValue("west lake toho");
});

test("a download with little free space starts only after the warning", async ({ app, page }) => {
  await app.launch({ freeBytes: 80e6 });
  await app.tap("Download Lake Tohopekaliga");
  await expect(page.getByText("Only 80 MB is free.")).toBeVisible();

  await app.tap("Download anyway");
  await expect(page.getByText("not for primary navigation")).toBeVisible();
});

test("a region is drawn, downloaded and listed", async ({ app, page }) => {
  await app.launch();
  await app.openMenuItem("Lakes");
  await app.tap(/^Topographic map/);
  await app.waitUntilMapIsDrawn();
  const area = page.getByText(/\d sq mi$/);
  const initialArea = await area.innerText();

  await page.getByLabel("Top left corner").dragTo(page.getByLabel("Bottom right corner"), { force: true });
  await expect(area).not.toHaveText(initialArea);
  await app.tap("Download");
  await app.tap("Show on map");

  await app.openMenuItem("Lakes");
  await expect(page.getByLabel(/^Near .* is downloaded$/)).toBeVisible();
});

test("a region beyond the tile pack limit cannot be downloaded", async ({ app, page }) => {
  await app.launch();
  await app.openMenuItem("Lakes");
  await app.tap(/^Topographic map/);
  await app.showCoordinate(TOHO_CENTER, 4);

  await expect(page.getByText("Over the offline limit")).toBeVisible();
  await expect(app.getButton("Download")).toBeDisabled();
});

test("Satellite falls back to Offline without a network, and returns with it", async ({ app, page }) => {
  await app.launch();
  await app.tap("Map mode: Offline");
  await page.getByRole("radio", { name: "Satellite" }).click();
  await expect.poll(() => listSourceIds(app)).toContain("base-satellite");

  await app.setOnline(false);
  await expect(page.getByText("Satellite needs a connection")).toBeVisible();
  await expect(app.getButton("Map mode: Offline")).toBeVisible();
  expect(await listSourceIds(app)).not.toContain("base-satellite");

  await app.setOnline(true);
  await expect(app.getButton("Map mode: Satellite")).toBeVisible();
});

test("a tap shows a depth in the chosen unit, or a ramp's details", async ({ app, page }) => {
  await app.launch();
  await downloadLake(app);
  const { labelPosition, ramps } = await app.evaluate(async ({ services: { lakes, settings } }) => {
    await settings.updateSettings({ depthUnit: "m" });
    const { chart } = await lakes.loadChart(lakes.completePacks.get()[0]);
    return { labelPosition: chart.labelPosition, ramps: chart.ramps };
  });

  async function inspectPosition(position) {
    await app.showCoordinate(toCoordinate(position), 15);
    await app.pressMap(toCoordinate(position));
  }

  await inspectPosition(labelPosition);
  await expect(page.getByRole("dialog", { name: "Lake Tohopekaliga" })).toContainText(
    /Sample depth[\d.–+]+ m/,
  );
  await app.tap("Close");

  await inspectPosition(ramps[0].position);
  await expect(page.getByRole("dialog")).toContainText(/Boat ramp.*Lanes.*Hours.*Fee/);
});

test("a downloaded chart is mounted only while it is near the view", async ({ app }) => {
  await app.launch();
  await downloadLake(app);
  await expect
    .poll(() => listSourceIds(app))
    .toEqual(expect.arrayContaining([`chart-tiles-${TOHO}`, `chart-features-${TOHO}`]));

  await app.showCoordinate(KISSIMMEE_CENTER, 13);
  await expect.poll(async () => (await listSourceIds(app)).filter((id) => id.includes(TOHO))).toEqual([]);
});
