import { downloadLake } from "../e2e/downloadLake";
import { test } from "../e2e/fixtures";
import { getRow, loadSampleTrips } from "../e2e/libraryHelpers";
import { saveScreenshot } from "./saveScreenshot";

test("tracks and markers", async ({ app }) => {
  await app.launch();
  await app.runFor(2);
  await downloadLake(app);

  await app.openMenuItem("Tracks");
  await saveScreenshot(app, "tracks-empty");
  await app.tap("Close");
  await app.openMenuItem("Markers");
  await saveScreenshot(app, "markers-empty");
  await app.tap("Close");

  await loadSampleTrips(app);
  await app.openMenuItem("Markers");
  await saveScreenshot(app, "markers-list");
  await getRow(app, "Hydrilla edge").click();
  await saveScreenshot(app, "marker-edit");
  await app.tap("Close");
  await getRow(app, "Hydrilla edge").waitFor();
  await app.tap("Close");

  await app.openMenuItem("Tracks");
  await saveScreenshot(app, "tracks-list");
  await getRow(app, "Morning troll").click();
  await saveScreenshot(app, "track-detail");
});
