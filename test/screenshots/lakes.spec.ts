import { downloadLake } from "../e2e/downloadLake";
import { test } from "../e2e/fixtures";
import { saveScreenshot } from "./saveScreenshot";

test("lakes", async ({ app, page }) => {
  await app.launch();
  await saveScreenshot(app, "not-downloaded");

  await downloadLake(app);
  await app.showCoordinate({ lat: 28.21, lon: -81.397 }, 13);
  await app.pressMap({ lat: 28.216, lon: -81.402 });
  await saveScreenshot(app, "chart-depth");
  await app.tap("Close");

  await app.openMenuItem("Lakes");
  await app.evaluate(({ adapters }) => adapters.mapPacks.fault.set("stall"));
  await app.tap("Download East Lake Tohopekaliga");
  await page.getByText("Downloading · 40%").waitFor();
  await saveScreenshot(app, "lakes-list");

  await app.tap(/^Cypress Lake/);
  await saveScreenshot(app, "lake-preview");
  await app.tap("Close");

  await app.tap(/^Topographic map/);
  await saveScreenshot(app, "topographic-region");
});
