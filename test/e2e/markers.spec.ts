import { PNG } from "pngjs";

import { expect, test } from "./fixtures";
import { dragBy, getRow, getSheet, HYDRILLA_EDGE, loadSampleTrips } from "./libraryHelpers";

function countMarkers(app) {
  return app.evaluate(({ services }) => services.markers.countMarkers());
}

function countPhotoFiles(app) {
  return app.evaluate(async () => (await (await caches.open("photos")).keys()).length);
}

async function editNewMarker(app) {
  await app.launch();
  await app.runFor(2);
  await app.tap("Mark");
  await app.tap("Edit");
}

test("Mark saves the boat's position, and Undo removes it", async ({ app }) => {
  await app.launch();
  await app.runFor(2);

  await app.tap("Mark");
  await expect.poll(() => countMarkers(app)).toBe(1);
  await app.tap("Undo");

  await expect.poll(() => countMarkers(app)).toBe(0);
});

test("Mark refuses a stale position", async ({ app, page }) => {
  await app.launch();
  await app.runFor(2);
  await app.updateBoat({ gpsQuality: "none" });
  await app.runFor(60);

  await app.tap("Mark");

  await expect(page.getByText(/No GPS position right now/)).toBeVisible();
  expect(await countMarkers(app)).toBe(0);
});

test("a long press adds a marker that a tap then opens", async ({ app }) => {
  await app.launch();
  await app.showCoordinate(HYDRILLA_EDGE, 15);

  await app.pressMap(HYDRILLA_EDGE, { isLong: true });
  await app.pressMap(HYDRILLA_EDGE);

  await expect(app.getButton(/^Type a position, now 28\.2261\d+, -81\.392[89]/)).toBeVisible();
});

test("a marked fish gets photos and a name, and is found among 10,000 markers", async ({ app, page }) => {
  await editNewMarker(app);

  await app.tap("Camera");
  await app.tap("Continue");
  await app.tap("Take photo");
  await expect(app.getButton("Photo 1")).toBeVisible();
  const [fileChooser] = await Promise.all([page.waitForEvent("filechooser"), app.tap("Gallery")]);
  const buffer = PNG.sync.write(new PNG({ width: 4, height: 4 }));
  await fileChooser.setFiles({ name: "bass.png", mimeType: "image/png", buffer });
  await expect(app.getButton("Photo 2")).toBeVisible();
  await page.getByRole("textbox", { name: "Name" }).fill("Personal best");
  await app.tap("Close");
  await app.evaluate(({ sampleLoaders, services }) => sampleLoaders.loadManySeasons(services, 0));

  await app.openMenuItem("Markers");
  await expect(page.getByText("10,001 markers")).toBeVisible();
  await page.getByPlaceholder("Search").fill("personal");

  await expect(page.getByText("1 match")).toBeVisible();
  await expect(page.getByRole("img", { name: "2 photos" })).toBeVisible();
});

test("a position is typed as a friend would text it", async ({ app, page }) => {
  await editNewMarker(app);

  await app.tap(/^Type a position/);
  await page.getByLabel("Latitude and longitude").fill("N28 15.000 W81 24.000");
  await app.tap("Save");

  await expect(page.getByText("28.250000, -81.400000")).toBeVisible();
  await expect(page.getByText(/^2\.\d\d mi away · 35\d° N$/)).toBeVisible();
});

test("a marker is moved by dragging", async ({ app, page }) => {
  await editNewMarker(app);
  await expect(page.getByText("You are here")).toBeVisible();

  await app.tap("Move");
  await app.waitUntilMapIsDrawn();
  await dragBy(app, page.getByRole("img", { name: /drag to move/ }), { x: 80, y: 0 });
  await app.tap("Save");

  await expect(page.getByText(/away · \d+° E$/)).toBeVisible();
});

test("a deleted marker's photo files are gone after the app is killed during Undo", async ({ app, page }) => {
  await app.launch();
  await loadSampleTrips(app);
  await app.openMenuItem("Markers");
  await getRow(app, "Hydrilla edge").click();
  expect(await countPhotoFiles(app)).toBe(2);

  await app.tap("Delete marker");
  await expect(page.getByText("“Hydrilla edge” deleted")).toBeVisible();
  await app.relaunch();

  expect(await countPhotoFiles(app)).toBe(0);
  expect(await countMarkers(app)).toBe(6);
});

test("a folder filters the list, and is renamed and deleted", async ({ app, page }) => {
  await app.launch();
  await loadSampleTrips(app);
  await app.openMenuItem("Markers");

  await app.tap("Folder: all");
  await app.tap("Rename Toho spots");
  await page.getByRole("textbox", { name: "Name" }).fill("From Dad");
  await app.tap("Save");
  await getRow(app, "From Dad").click();
  await expect(getSheet(app, "Markers").getByText("3 markers")).toBeVisible();
  await app.tap("Folder: From Dad");
  await app.tap("Delete From Dad");
  await app.tap("Delete folder and contents");

  await expect(getSheet(app, "Markers").getByText("4 markers")).toBeVisible();
});

test("tapping a cluster zooms in", async ({ app }) => {
  await app.launch();
  await loadSampleTrips(app);
  await app.showCoordinate(HYDRILLA_EDGE, 7);

  await app.pressMap(HYDRILLA_EDGE);

  await expect.poll(() => app.evaluate(({ services }) => services.map.state.camera.zoom)).toBeCloseTo(9);
});
