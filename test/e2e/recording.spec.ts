import { expect, test } from "./fixtures";

const GRANTED = { areServicesEnabled: true, scope: "always", isPrecise: true, notifications: "granted" };

const getCard = (app) => app.page.getByRole("region", { name: "Track recording" });
const getPrompt = (app) => app.page.getByRole("alertdialog");

function queryRows(app, sql) {
  return app.evaluate(({ services }, sql) => services.database.queryRows(sql), sql);
}

async function startRecording(app, storedValues?) {
  await app.launch(storedValues);
  await app.tap("Record");
  await expect(getCard(app)).toBeVisible();
}

async function stopRecording(app) {
  await app.tap("Stop");
  await app.tap("Finish");
  await expect(app.page.getByText("Track saved")).toBeVisible();
}

test("one tap on Record draws the boat's track", async ({ app }) => {
  await startRecording(app);

  await app.runFor(20);
  await app.waitUntilMapIsDrawn();

  await expect(getCard(app)).toContainText(/Recording · GPS ±13 ft.*0:20.*0\.02 mi.*3\.6 mph/);
  const lineCount = await app.evaluate(
    ({ maps }) => maps["detail-map"].queryRenderedFeatures({ layers: ["live-track-tail-line"] }).length,
  );
  expect(lineCount).toBeGreaterThan(0);
});

test("acceptance check 3: a 300 m walk with the phone locked in airplane mode gives one track", async ({
  app,
}) => {
  await startRecording(app, { isOnline: false });
  await app.updateBoat({ speedMs: 1.5 });

  await app.runInPocket(200);
  await stopRecording(app);

  const [track, ...otherTracks] = await queryRows(app, "SELECT state, distance_m, duration_s FROM tracks");
  expect(otherTracks).toEqual([]);
  expect(track).toMatchObject({ state: "finished", duration_s: 200 });
  expect(Math.abs(track.distance_m - 300)).toBeLessThan(15);
});

test("acceptance check 4: recording continues through a call without a gap", async ({ app }) => {
  await startRecording(app);
  await app.runFor(5);

  await app.setForeground("call");
  await app.runFor(90);
  await app.setForeground("app");
  await app.runFor(5);

  await expect(getCard(app)).toContainText(/Recording.*1:40/);
  const gapSql =
    "SELECT max(gap) AS gapMs FROM (SELECT time - lag(time) OVER (ORDER BY sequence) AS gap FROM track_points)";
  expect(await queryRows(app, gapSql)).toEqual([{ gapMs: 2000 }]);
});

test("acceptance check 5: with location denied, Record explains, links to Settings and creates no track", async ({
  app,
}) => {
  await app.launch({ permissions: { ...GRANTED, scope: "denied" } });

  await app.tap("Record");
  await expect(getPrompt(app)).toContainText("To record your track, allow location for Limpkin in Settings.");
  await app.tap("Open Settings");

  await expect
    .poll(() => app.evaluate(({ simulator }) => simulator.system.openedSettingsPage.get()))
    .toBe("app");
  expect(await queryRows(app, "SELECT * FROM tracks")).toEqual([]);
});

test("a first recording with while-using permission explains the limit", async ({ app }) => {
  await app.launch({
    permissions: { ...GRANTED, scope: "undetermined", notifications: "undetermined" },
    dialogAnswers: { ...GRANTED, scope: "whileUsing" },
  });

  await app.tap("Record");
  for (const title of ["Use your location?", "Allow notifications?", "Keep going in your pocket"]) {
    await expect(getPrompt(app)).toContainText(title);
    await app.tap("Continue");
  }

  await expect(getCard(app)).toContainText("recording stops if the app is closed");
});

test("a track survives a killed process and resumes in a new segment", async ({ app }) => {
  await startRecording(app);
  await app.runInPocket(61);

  await app.killProcess();
  await expect(getPrompt(app)).toContainText(/Recording stopped at 6:43 AM.*0\.06 mi.*1:01/);
  await app.tap("Resume");
  await expect(getCard(app)).toBeVisible();
  await app.runFor(4);

  expect(await queryRows(app, "SELECT DISTINCT segment_index FROM track_points")).toHaveLength(2);
});

test("a gap that the system caused is explained, with a link to the battery settings", async ({ app }) => {
  await startRecording(app);
  await app.runFor(11);

  await app.evaluate(({ simulator }) => simulator.system.clock.advance(20 * 60_000));
  await app.runFor(2);
  await expect(getCard(app)).toContainText("No GPS for 20 min.");
  await app.tap(/Battery settings/);

  expect(await app.evaluate(({ simulator }) => simulator.system.openedSettingsPage.get())).toBe("battery");
});

test("Record warns below 100 MB of free space", async ({ app }) => {
  await app.launch({ freeBytes: 80e6 });

  await app.tap("Record");
  await app.tap("Record anyway");

  await expect(getCard(app)).toBeVisible();
});

test("recording works without a Mapbox token", async ({ app }) => {
  await startRecording(app, { startupFault: "missingToken" });

  await app.runFor(10);

  await expect(app.page.getByText("This copy of Limpkin has no map")).toBeVisible();
  await expect(getCard(app)).toContainText("Recording");
});
