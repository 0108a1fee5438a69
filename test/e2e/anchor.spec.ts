import { getDestination } from "@/geo/bearing";
import { getDistanceM } from "@/geo/distance";

import { GRANTED_PERMISSIONS } from "../../dev/simulator/simulatedLocation";
import { ANCHOR_POSITION, armAlarm, driftTo, launchAtAnchor, setSliderValue } from "./anchorDriver";
import { expect, test } from "./fixtures";

const getTone = (app) => app.evaluate(({ adapters }) => adapters.alarmState.tone);
const getWatch = (app) => app.evaluate(({ services }) => services.anchor.state.watch);

test("acceptance check 10: armed at 30 m, a move of 50 m sounds the alarm within 3 fixes", async ({
  app,
  page,
}) => {
  await launchAtAnchor(app);
  await app.evaluate(({ services }) => services.settings.updateSettings({ distanceUnit: "km" }));
  await app.tap("Anchor");
  await setSliderValue(page.getByRole("slider", { name: "Radius" }), { min: 10, max: 300, value: 30 });
  await expect(page.getByText("30 m", { exact: true })).toBeVisible();
  await app.tap("Arm");
  await expect(page.getByText("Armed · GPS ±4 m")).toBeVisible();

  await driftTo(app, 50, 3);

  expect(await getTone(app)).toBe("looping");
  await expect(page.getByRole("alertdialog", { name: "Anchor dragging" })).toContainText("50 m");
});

test("the alarm covers an open sheet, and dismissing it offers to reset the anchor", async ({
  app,
  page,
}) => {
  await launchAtAnchor(app);
  await armAlarm(app);
  await app.tap("Close");
  await app.openMenuItem("Settings");
  await driftTo(app, 80, 3);

  await app.tap("Dismiss");
  await expect(app.getButton("Disarm")).toBeVisible();
  await app.tap("Reset anchor here");

  await expect(page.getByText("Armed · GPS ±13 ft")).toBeVisible();
  expect(await getTone(app)).toBe("stopped");
  expect(getDistanceM((await getWatch(app)).anchor, ANCHOR_POSITION)).toBeCloseTo(80, 0);
});

test("the anchor can be dragged before arming", async ({ app, page }) => {
  const target = getDestination(ANCHOR_POSITION, 25, 300);
  await launchAtAnchor(app);
  await app.tap("Anchor");
  await app.waitUntilMapIsDrawn();
  const { x, y } = await app.getScreenPoint(target);

  await page.getByRole("img", { name: "Anchor position" }).hover();
  await page.mouse.down();
  await page.mouse.move(x, y, { steps: 5 });
  await page.mouse.up();
  await app.tap("Arm");

  await expect(app.getButton("Disarm")).toBeVisible();
  expect(getDistanceM((await getWatch(app)).anchor, target)).toBeLessThan(2);
});

test("a killed process raises GPS lost, and the watch is still armed at the next launch", async ({
  app,
  page,
}) => {
  await launchAtAnchor(app);
  await armAlarm(app);

  await app.killProcess();

  await expect(page.getByRole("alertdialog", { name: "GPS lost" })).toBeVisible();
  await app.tap("Dismiss");
  await app.runFor(2);
  await expect(page.getByText("Armed · GPS ±13 ft")).toBeVisible();
});

test("without background location, it asks to keep the app open and keeps the screen on", async ({
  app,
  page,
}) => {
  await launchAtAnchor(app, { permissions: { ...GRANTED_PERMISSIONS, scope: "whileUsing" } });
  await app.tap("Anchor");
  await app.tap("Arm");
  await app.tap("Not now");
  await expect(app.getButton("Disarm")).toBeVisible();
  await app.tap("Close");

  await expect(page.getByRole("region", { name: "Anchor watch" })).toContainText(
    "Keep the app open for the alarm.",
  );
  expect(await app.evaluate(({ adapters }) => [...adapters.alarmState.keepAwakeTags])).toEqual(["anchor"]);
});

test("arming without a fix explains what to do", async ({ app, page }) => {
  await launchAtAnchor(app);
  await app.updateBoat({ gpsQuality: "none" });
  await app.runFor(20);

  await app.tap("Anchor");
  await app.tap("Arm");

  await expect(page.getByRole("alertdialog", { name: "No GPS position yet" })).toContainText(
    "clear view of the sky",
  );
  expect(await getWatch(app)).toBeNull();
});

test("arming without notifications leads to the system settings", async ({ app }) => {
  await launchAtAnchor(app, { permissions: { ...GRANTED_PERMISSIONS, notifications: "denied" } });

  await app.tap("Anchor");
  await app.tap("Arm");
  await app.tap("Open Settings");

  expect(await app.evaluate(({ simulator }) => simulator.system.openedSettingsPage.get())).toBe("app");
  expect(await getWatch(app)).toBeNull();
});
