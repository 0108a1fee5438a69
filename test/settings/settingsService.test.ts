import { launchTestApp } from "../support/launchTestApp";

it("starts with miles, feet and a 2 s interval", async () => {
  const { settings } = await launchTestApp();
  expect(settings.values).toMatchObject({
    distanceUnit: "mi",
    depthUnit: "ft",
    gpsIntervalS: 2,
    mapTelemetry: false,
  });
});

it("keeps a change across a restart", async () => {
  const { phone, settings } = await launchTestApp();

  await settings.updateSettings({ distanceUnit: "nm" });

  expect((await phone.launch()).settings.values.distanceUnit).toBe("nm");
});

it("refuses a GPS interval above 30 s", async () => {
  const { settings } = await launchTestApp();
  await expect(settings.updateSettings({ gpsIntervalS: 31 })).rejects.toThrow("gpsIntervalS");
});
