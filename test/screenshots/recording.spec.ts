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
