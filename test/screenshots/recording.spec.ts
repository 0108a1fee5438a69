import { FRESH_INSTALL_PERMISSIONS, GRANTED_PERMISSIONS } from "../../dev/simulator/simulatedLocation";
import { downloadLake } from "../e2e/downloadLake";
import { expect, test } from "../e2e/fixtures";
import { saveScreenshot } from "./saveScreenshot";

test("recording", async ({ app }) => {
  await app.launch();
  await downloadLake(app);
  await app.tap("Record");
  await expect(app.getButton("Stop")).toBeVisible();
  await app.updateBoat({ speedMs: 5 });
  await app.runInPocket(400);
  await app.updateBoat({ speedMs: 0.8 });
  await app.runFor(2);
  await app.evaluate(({ services: { map } }) => {
    map.startFollowing();
    map.zoomBy(13 - map.state.camera.zoom);
  });
  await saveScreenshot(app, "map-recording");

  await app.killProcess();
  await expect(app.getButton("Resume")).toBeVisible();
  await saveScreenshot(app, "map-recovery");

  await app.tap("Finish");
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
