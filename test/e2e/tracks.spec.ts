import { expect, test } from "./fixtures";
import { getRow, getSheet, loadSampleTrips, swipeRow } from "./libraryHelpers";

async function openSampleTracks(app) {
  await app.launch();
  await loadSampleTrips(app);
  await app.openMenuItem("Tracks");
}

test("acceptance check 1: a fresh install shows the empty message and no tracks", async ({ app }) => {
  await app.launch();

  await app.openMenuItem("Tracks");

  const sheet = getSheet(app, "Tracks");
  await expect(sheet.getByText("No tracks yet — tap Record on the map.")).toBeVisible();
  await expect(sheet.getByRole("button", { name: / · / })).toHaveCount(0);
});

test("Undo restores a track that was swiped away", async ({ app, page }) => {
  await openSampleTracks(app);

  await swipeRow(app, "Morning troll");
  await expect(page.getByText("“Morning troll” deleted")).toBeVisible();
  await app.tap("Undo");

  await expect(page.getByText(/^5 tracks/)).toBeVisible();
  await expect(getRow(app, "Morning troll")).toBeInViewport({ ratio: 1 });
});

test("the list shows the edits that were made in a track's detail", async ({ app, page }) => {
  await openSampleTracks(app);
  await getRow(app, "Morning troll").click();
  await expect(page.getByRole("img", { name: /Speed over time/ })).toBeVisible();

  await page.getByRole("switch", { name: "Show on map" }).click();
  await app.tap("Rename");
  await page.getByRole("textbox", { name: "Name" }).fill("Channel edge");
  await app.tap("Save");
  await expect(getSheet(app, "Channel edge")).toBeVisible();
  await app.tap("Close");

  await expect(app.getButton("Show Channel edge")).toBeVisible();
});

test("a selection of tracks is deleted together", async ({ app, page }) => {
  await openSampleTracks(app);

  await app.tap("Select");
  await app.tap("Select all");
  await getRow(app, "Morning troll", "checkbox").click();
  await expect(getSheet(app, "4 selected")).toBeVisible();
  await app.tap("Delete selected");

  await expect(page.getByText(/^1 track · /)).toBeVisible();
});

test("tapping a track on the map opens it", async ({ app }) => {
  const morningTrollStart = { lat: 28.238, lon: -81.396 };
  await app.launch();
  await loadSampleTrips(app);
  await app.showCoordinate(morningTrollStart, 14);

  await app.pressMap(morningTrollStart);

  await expect(getSheet(app, "Morning troll")).toBeVisible();
});
