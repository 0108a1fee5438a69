import { SAMPLE_FILES } from "../../dev/simulator/files/sampleFiles";
import { downloadLake } from "../e2e/downloadLake";
import { expect, test } from "../e2e/fixtures";
import { chooseFile } from "../e2e/importFiles";
import { saveScreenshot } from "./saveScreenshot";

test("import and share", async ({ app, page }) => {
  await app.launch();
  await downloadLake(app);

  await app.openMenuItem("Import");
  await expect(app.getButton("Choose a file")).toBeVisible();
  await saveScreenshot(app, "import-start");

  await chooseFile(app, SAMPLE_FILES["Renamed text"]());
  await expect(page.getByText("Couldn't read file")).toBeVisible();
  await saveScreenshot(app, "import-unreadable");

  await chooseFile(app, SAMPLE_FILES["Zipped GPX"](), "Choose another file");
  await expect(app.getButton("Import all")).toBeVisible();
  await saveScreenshot(app, "import-preview");

  await app.tap("Import all");
  await app.tap("Show on map");
  await app.openMenuItem("Tracks");
  await page.getByText("Sunrise troll").click();
  await app.tap(/^Share/);
  await expect(app.getButton("Share KMZ")).toBeVisible();
  await saveScreenshot(app, "share");
});
