import { SAMPLE_FILES } from "../../dev/simulator/files/sampleFiles";
import { expect, test } from "./fixtures";
import { chooseFile, getSharedFiles, importFromMenu, openWithApp } from "./importFiles";

const TRIP = SAMPLE_FILES["Zipped GPX"]();

function countRows(app, table: string) {
  return app.evaluate(
    async ({ services }, table) =>
      (await services.database.queryRow(`SELECT count(*) AS count FROM ${table}`)).count,
    table,
  );
}

async function importAll(app) {
  await app.tap("Import all");
  await expect(app.page.getByText(/^Imported into/)).toBeVisible();
}

async function shareAs(app, format: "KMZ" | "GPX") {
  await app.page.getByRole("radio", { name: format }).click();
  await app.tap(`Share ${format}`);
  await expect(app.getButton(/^Share again/)).toBeVisible();
  await app.tap("Done");
  return (await getSharedFiles(app)).at(-1);
}

test.beforeEach(({ app }) => app.launch());

test("acceptance check 6: a marker with two photos survives sharing as KMZ", async ({ app, page }) => {
  await app.evaluate(async ({ services: { database, photos } }) => {
    await database.write(["markers"], (transaction) =>
      transaction.run(`INSERT INTO markers (id, name, icon, notes, lat, lon, source, created_at, updated_at)
                       VALUES ('m', 'Hydrilla edge', 'fish', '', 28.2661124, -81.3928746, 'placed', 1e12, 1e12)`),
    );
    for (const width of [20, 30]) {
      const canvas = new OffscreenCanvas(width, 20);
      canvas.getContext("2d").fillRect(0, 0, width, 20);
      const content = new Uint8Array(await (await canvas.convertToBlob()).arrayBuffer());
      await photos.addPhoto({ kind: "marker", id: "m" }, { content, extension: "png" });
    }
  });
  await app.openMenuItem("Markers");
  await page.getByText("Hydrilla edge").click();
  await app.tap(/^Share/);
  const file = await shareAs(app, "KMZ");
  expect(file.name).toBe("Hydrilla edge.kmz");

  await openWithApp(app, file, "ios");
  await importAll(app);

  const importedMarkers = await app.evaluate(({ services }) =>
    services.database.queryRows(
      `SELECT folders.name AS folderName, markers.name, lat, lon,
         (SELECT count(*) FROM photos WHERE marker_id = markers.id AND byte_count > 0) AS photoCount
       FROM listed_markers AS markers JOIN folders ON folders.id = folder_id`,
    ),
  );
  expect(importedMarkers).toEqual([
    { folderName: "Hydrilla edge", name: "Hydrilla edge", lat: 28.2661124, lon: -81.3928746, photoCount: 2 },
  ]);
});

test("acceptance check 7: a zipped GPX previews and adds 2 tracks and 5 markers", async ({ app, page }) => {
  await importFromMenu(app, TRIP);
  await expect(page.getByRole("dialog", { name: "Import" })).toContainText(
    /Tracks\s*2\s*Markers\s*5\s*Skipped\s*0/,
  );
  await importAll(app);
  await app.tap("Close");

  await app.openMenuItem("Tracks");
  await expect(page.getByRole("dialog", { name: "Tracks" })).toContainText("2 tracks");
  await app.tap("Close");
  await app.openMenuItem("Markers");
  await expect(page.getByRole("dialog", { name: "Markers" })).toContainText("5 markers");
});

test("acceptance check 8: a text file renamed .gpx adds nothing", async ({ app, page }) => {
  await importFromMenu(app, SAMPLE_FILES["Renamed text"]());

  await expect(page.getByText("Couldn't read file")).toBeVisible();
  for (const table of ["folders", "tracks", "markers"]) expect(await countRows(app, table)).toBe(0);
});

test("imports only the ticked items", async ({ app, page }) => {
  await importFromMenu(app, TRIP);
  await app.tap("Select no markers");
  await page.getByRole("checkbox", { name: "Channel drop" }).click();
  await page.getByRole("checkbox", { name: "Sunrise troll" }).click();
  await app.tap("Import 2 items");

  await expect(app.getButton("1 track")).toBeVisible();
  await app.tap("1 marker");
  await expect(page.getByRole("dialog", { name: "Markers" })).toContainText("Channel drop");
});

test("shows a file from Android's Open with on the map", async ({ app, page }) => {
  await app.showCoordinate({ lat: 30, lon: -84 }, 12);
  await openWithApp(app, TRIP, "android");
  await importAll(app);
  await app.tap("Show on map");
  await expect(page.getByRole("dialog")).toHaveCount(0);
  await app.waitUntilMapIsDrawn();

  const { x, y } = await app.getScreenPoint({ lat: 28.2874, lon: -81.4032 });
  expect([x > 0 && x < 390, y > 110 && y < 740]).toEqual([true, true]);
});

test("a second Open with replaces the file being previewed", async ({ app, page }) => {
  await openWithApp(app, TRIP, "ios");
  await expect(app.getButton("Import all")).toBeVisible();
  await openWithApp(app, SAMPLE_FILES["No items"](), "ios");
  await expect(page.getByText("No tracks or markers in this file")).toBeVisible();

  await app.tap("Close");
  await expect(page.getByRole("dialog")).toHaveCount(0);
});

test("Cancel during a large import returns to the preview with nothing added", async ({ app, page }) => {
  await importFromMenu(app, SAMPLE_FILES.Large());
  await app.getButton("Import all").click({ timeout: 120_000 });
  await expect(page.getByRole("progressbar")).not.toHaveAttribute("aria-valuenow", "0");
  await app.tap("Cancel");

  await expect(app.getButton("Import all")).toBeVisible();
  expect(await countRows(app, "track_points")).toBe(0);
});

test("a backup as GPX imports again", async ({ app, page }) => {
  await importFromMenu(app, TRIP);
  await importAll(app);
  await app.tap("Close");
  await app.openMenuItem("Settings");
  await app.tap(/^Back up everything/);
  const backup = await shareAs(app, "GPX");
  await app.tap("Close");

  await app.openMenuItem("Import");
  await chooseFile(app, backup);
  await importAll(app);
  await expect(page.getByRole("dialog", { name: "Import" })).toContainText(/2 tracks.*5 markers/);
});
