import { FRESH_INSTALL_PERMISSIONS, GRANTED_PERMISSIONS } from "../../dev/simulator/simulatedLocation";
import { downloadLake } from "../e2e/downloadLake";
import { expect, test } from "../e2e/fixtures";
import { saveScreenshot } from "./saveScreenshot";

const NEARBY_LAKE_IDS = ["east-lake-tohopekaliga-osceola", "cypress-lake-osceola"];

test("recording", async ({ app }) => {
  await app.launch();
  await downloadLake(app);
  await app.updateBoat({ lat: 28.224, lon: -81.404, headingDeg: 150, speedMs: 5, isRoaming: false });
  await app.tap("Record");
  await expect(app.getButton("Stop")).toBeVisible();
  for (const headingDeg of [125, 150, 185, 220, 200, 160, 120, 140, 180, 205]) {
    await app.updateBoat({ headingDeg });
    await app.runInPocket(42);
    if (headingDeg === 220 || headingDeg === 120) await app.tap("Mark");
  }
  await expect(app.getButton("Undo")).toBeHidden();
  await app.updateBoat({ speedMs: 0.8 });
  await app.runFor(2);
  await app.evaluate(({ services: { map } }) => {
    map.startFollowing();
    map.zoomBy(13.05 - map.state.camera.zoom);
  });
  await saveScreenshot(app, "map-recording");

  await app.killProcess();
  await expect(app.getButton("Resume")).toBeVisible();
  await saveScreenshot(app, "map-recovery");

  await app.tap("Finish");
  for (const lakeId of NEARBY_LAKE_IDS) await downloadLake(app, lakeId);
  await app.evaluate(({ services: { map } }) => map.zoomBy(13.6 - map.state.camera.zoom));
  await app.page.getByRole("switch", { name: "Expanded view" }).click();
  await expect(app.page.getByText("Track saved")).toBeHidden();
  await saveScreenshot(app, "map-expanded");

  await app.tap("Menu");
  await saveScreenshot(app, "menu");
});

test("first recording", async ({ app }) => {
  await app.launch({
    permissions: FRESH_INSTALL_PERMISSIONS,
    dialogAnswers: { ...GRANTED_PERMISSIONS, scope: "whileUsing" },
  });

  await app.tap("Record");
  await saveScreenshot(app, "permission");

  await app.tap("Continue");
  for (const title of ["Allow notifications?", "Keep going in your pocket"]) {
    await app.page.getByRole("alertdialog", { name: title }).getByText("Continue").click();
  }
  await expect(app.getButton("Stop")).toBeVisible();
  await app.runFor(6);
  await saveScreenshot(app, "map-not-downloaded");
});
