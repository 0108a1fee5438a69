import { SAMPLE_FILES } from "../../dev/simulator/files/sampleFiles";
import { FRESH_INSTALL_PERMISSIONS } from "../../dev/simulator/simulatedLocation";
import { expect, test } from "./fixtures";
import { getSharedFiles, importFromMenu, openWithApp } from "./importFiles";

test("a new user's weekend ends in one file that holds all of it", async ({ app, page }) => {
  test.slow();
  await app.launch({ permissions: FRESH_INSTALL_PERMISSIONS });

  await test.step("download two lakes", async () => {
    await app.tap(/^Get your first chart/);
    for (const name of ["Lake Tohopekaliga", "Cypress Lake"]) {
      await page.getByLabel("Lake or county").fill(name);
      await app.getButton(`Download ${name}`).first().click();
    }
    await expect(page.getByText(/^2 of 209 on this phone/)).toBeVisible({ timeout: 90_000 });
    await app.tap("Close");
    await app.tap("Dismiss");
  });

  await test.step("import a friend's spots", async () => {
    await importFromMenu(app, SAMPLE_FILES["Zipped GPX"]());
    await app.tap("Import all");
    await app.tap("Show on map");
  });

  await test.step("go offline, run, then troll", async () => {
    await app.setOnline(false);
    await app.tap("Record");
    for (const title of ["Use your location?", "Allow notifications?", "Keep going in your pocket"]) {
      await page.getByRole("alertdialog", { name: title }).getByText("Continue").click();
    }
    await expect(app.getButton("Stop")).toBeVisible();
    await app.updateBoat({ speedMs: 12 });
    await app.runInPocket(30);
    await app.updateBoat({ speedMs: 1 });
    await app.runFor(4);
  });

  await test.step("mark a fish with a photo", async () => {
    await app.tap("Mark");
    await app.tap("Edit");
    await app.tap("Camera");
    await app.tap("Continue");
    await app.tap("Take photo");
    await expect(app.getButton("Photo 1")).toBeVisible();
    await app.tap("Close");
  });

  await test.step("take a call, then lose the process", async () => {
    await app.setForeground("call");
    await app.runFor(30);
    await app.killProcess();
    await app.tap("Resume");
    await expect(app.getButton("Pause")).toBeVisible();
    await app.runFor(4);
    await app.tap("Stop");
    await app.tap("Finish");
  });

  await test.step("anchor without a false alarm", async () => {
    await app.updateBoat({ speedMs: 0 });
    await app.runFor(2);
    await app.tap("Anchor");
    await app.tap("Arm");
    await app.getButton("Disarm").waitFor();
    await app.runInPocket(150);
    expect(await app.evaluate(({ adapters }) => adapters.alarmState.tone)).toBe("stopped");
    await app.tap("Disarm");
  });

  await test.step("share everything", async () => {
    await app.openMenuItem("Settings");
    await app.tap(/^Back up everything/);
    await app.tap("Share KMZ");
    await app.tap("Done");
  });

  await openWithApp(app, (await getSharedFiles(app)).at(-1), "android");
  await expect(page.getByRole("dialog", { name: "Import" })).toContainText(
    /Tracks\s*3\s*Markers\s*6\s*Skipped\s*0/,
  );
});
