import { expect, test } from "./fixtures";

const CENTER = { lat: 28.21, lon: -81.397 };
const NEARBY = { lat: 28.212, lon: -81.396 };

async function getCameras(app) {
  await app.waitUntilMapIsDrawn();
  return app.evaluate(({ maps }) =>
    Object.fromEntries(
      Object.entries(maps).map(([id, map]) => [id, { zoom: map.getZoom(), ...map.getCenter() }]),
    ),
  );
}

async function expandAtZoom14(app) {
  await app.launch();
  await app.showCoordinate(CENTER, 14);
  const pointBefore = await app.getScreenPoint(NEARBY);
  await app.page.getByRole("switch", { name: "Expanded view" }).click();
  await expect(app.page.getByTestId("overview-map")).toBeVisible();
  return pointBefore;
}

async function dragMap({ page }, [x, y]) {
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x + 40, y + 20, { steps: 4 });
  await page.mouse.up();
}

test("acceptance check 11: expanding at zoom 14 shows zoom 11 outside and leaves the inner area unchanged", async ({
  app,
}) => {
  const pointBefore = await expandAtZoom14(app);

  expect(await getCameras(app)).toMatchObject({ "detail-map": { zoom: 14 }, "overview-map": { zoom: 11 } });
  expect(await app.page.getByTestId("detail-map").boundingBox()).toMatchObject({ width: 195, height: 422 });
  const pointAfter = await app.getScreenPoint(NEARBY);
  expect(Math.hypot(pointAfter.x - pointBefore.x, pointAfter.y - pointBefore.y)).toBeLessThan(1);
});

for (const [name, start] of Object.entries({ inner: [180, 300], outer: [30, 300] })) {
  test(`a pan on the ${name} map of the expanded view moves both maps`, async ({ app }) => {
    await expandAtZoom14(app);

    await dragMap(app, start);

    const { "detail-map": detail, "overview-map": overview } = await getCameras(app);
    expect(detail.lng).toBeLessThan(CENTER.lon - 0.001);
    expect(overview).toEqual({
      zoom: 11,
      lng: expect.closeTo(detail.lng, 6),
      lat: expect.closeTo(detail.lat, 6),
    });
  });
}

test("the compass shows on a rotated map and turns it north", async ({ app }) => {
  await app.launch();
  await app.waitUntilMapIsDrawn();

  await app.page.getByTestId("detail-map").locator("canvas").press("Shift+ArrowLeft");
  await app.waitUntilMapIsDrawn();
  await app.tap("Point north");

  await expect(app.getButton("Point north")).toBeHidden();
});

test("the camera is restored after a restart", async ({ app }) => {
  await app.launch();
  await app.showCoordinate({ lat: 27, lon: -80.8 }, 9);
  await expect
    .poll(() => app.page.evaluate(() => localStorage.getItem("lastMapView")))
    .toContain('"zoom":9,');

  await app.killProcess();

  expect((await getCameras(app))["detail-map"]).toMatchObject({ zoom: 9, lng: expect.closeTo(-80.8) });
});

test("a database that cannot open shows a screen from which the app recovers", async ({ app }) => {
  await app.open({ startupFault: "database" });

  await expect(app.page.getByText("Couldn't open your saved data")).toBeVisible({ timeout: 120_000 });
  await app.tap("Try again");

  await expect(app.getButton("Record")).toBeVisible();
});

test("the simulator panel controls the phone beside it", async ({ app }) => {
  await app.page.setViewportSize({ width: 1400, height: 900 });
  await app.open();
  const phone = app.page.frameLocator("iframe");
  await phone.getByRole("button", { name: "Record", exact: true }).click({ timeout: 120_000 });

  await app.tap("10×");

  await expect(phone.getByText("Recording", { exact: true })).toBeVisible();
});
