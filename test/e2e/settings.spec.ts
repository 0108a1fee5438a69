import { GRANTED_PERMISSIONS } from "../../dev/simulator/simulatedLocation";
import { armAlarm, launchAtAnchor, setSliderValue } from "./anchorDriver";
import { expect, test } from "./fixtures";

const getKeepAwakeTags = (app) => app.evaluate(({ adapters }) => [...adapters.alarmState.keepAwakeTags]);

test("a new distance unit applies to the map at once", async ({ app, page }) => {
  await launchAtAnchor(app);
  await armAlarm(app);
  await app.tap("Close");

  await app.openMenuItem("Settings");
  await page.getByRole("radio", { name: "Km" }).click();
  await app.tap("Close");

  await expect(page.getByRole("region", { name: "Anchor watch" })).toContainText("of 50 m");
});

test("Keep screen on applies only while the map is visible", async ({ app, page }) => {
  await app.launch();
  await app.openMenuItem("Settings");

  await page.getByRole("switch", { name: "Keep screen on" }).click();
  await expect(page.getByRole("switch", { name: "Keep screen on" })).toBeChecked();
  expect(await getKeepAwakeTags(app)).toEqual([]);
  await app.tap("Close");

  await expect.poll(() => getKeepAwakeTags(app)).toEqual(["map"]);
});

test("a new GPS interval applies to a running recording", async ({ app, page }) => {
  await app.launch();
  await app.tap("Record");
  await app.openMenuItem("Settings");

  await setSliderValue(page.getByRole("slider", { name: "GPS interval" }), { min: 1, max: 30, value: 15 });

  await expect(page.getByText("15 seconds")).toBeVisible();
  await expect
    .poll(() => app.evaluate(({ simulator }) => simulator.location.backgroundTask.get()?.intervalS))
    .toBe(15);
});

test("a denied permission is shown, and leads to the system settings", async ({ app }) => {
  await app.launch({ permissions: { ...GRANTED_PERMISSIONS, scope: "denied" } });
  await app.openMenuItem("Settings");

  await app.tap(/^Location\s*Not allowed/);

  expect(await app.evaluate(({ simulator }) => simulator.system.openedSettingsPage.get())).toBe("app");
});

test("About says that tracks stay on the phone, and telemetry is off by default", async ({ app, page }) => {
  await app.launch();
  await app.openMenuItem("Settings");

  await app.tap(/About Limpkin/);

  await expect(page.getByRole("dialog", { name: "About" })).toContainText("stay on this phone");
  await expect(page.getByRole("switch", { name: "Mapbox telemetry" })).not.toBeChecked();
});
