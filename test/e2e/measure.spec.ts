import { getDestination } from "@/geo/bearing";

import { expect, test } from "./fixtures";

const START = { lat: 28.2, lon: -81.38 };
const END = getDestination(START, 1852, 0);
const MIDPOINT = getDestination(START, 926, 0);

async function measurePoints(app, points) {
  await app.tap("Measure");
  await app.showCoordinate(MIDPOINT, 13);
  for (const point of points) await app.pressMap(point);
}

test("acceptance check 9: two points 1 nm apart measure 1.00 nm", async ({ app, page }) => {
  await app.launch();
  await app.openMenuItem("Settings");
  await page.getByRole("radio", { name: "Nautical" }).click();
  await app.tap("Close");

  await measurePoints(app, [START, END]);

  await expect(page.getByTestId("measure-total")).toContainText(/(0\.99|1\.00|1\.01)\snm/);
});

test("Undo removes the last leg and Clear removes the line", async ({ app, page }) => {
  await app.launch();
  await measurePoints(app, [START, MIDPOINT, END]);
  await expect(page.getByRole("listitem")).toHaveCount(2);

  await app.tap("Undo");
  await expect(page.getByRole("listitem")).toHaveCount(1);
  await app.tap("Clear");

  await expect(page.getByTestId("measure-total")).toContainText(/0\.00\smi/);
});

test("a tap on a marker adds a point and opens no sheet", async ({ app, page }) => {
  await app.launch();
  await app.evaluate(({ services }, coordinate) => services.markers.placeMarker(coordinate), END);

  await measurePoints(app, [START, END]);

  await expect(page.getByRole("listitem")).toHaveCount(1);
  await expect(page.getByRole("dialog")).toHaveCount(0);
});
