import { getDestination } from "@/geo/bearing";

import { launchTestApp } from "../support/launchTestApp";
import { ANCHOR, CIRCLE } from "./anchorFixtures";
import { launchAnchoredApp } from "./launchAnchoredApp";

describe.each(["android", "ios"])("on %s", (platform) => {
  it("sounds at the third fix outside while locked", async () => {
    const { phone, output, driftTo } = await launchAnchoredApp({ platform });
    phone.foreground.set("lockScreen");

    await driftTo(50, 2);
    expect(output.tone).toBe("stopped");
    await driftTo(50, 1);

    expect(output.tone).toBe("looping");
    expect(output.notifications.delivered).toEqual({
      title: "Anchor dragging",
      body: "The boat is 164 ft from the anchor. Check your position.",
    });
  });

  it("stays silent for ten minutes inside the circle", async () => {
    const { output, driftTo } = await launchAnchoredApp({ platform });

    await driftTo(25, 600);

    expect(output).toMatchObject({ tone: "stopped", notifications: { deliveryCount: 0 } });
  });
});

it("requests a fix every second, whatever the GPS interval", async () => {
  const { phone, anchor, settings } = await launchTestApp();
  await settings.updateSettings({ gpsIntervalS: 30 });

  await anchor.armAlarm(CIRCLE);

  expect(phone.location.backgroundTask.get()).toMatchObject({
    intervalS: 1,
    notificationTitle: "Anchor alarm on",
  });
});

it("posts the notification again every five seconds", async () => {
  const { output, driftTo } = await launchAnchoredApp();

  await driftTo(50, 3 + 20);

  expect(output.notifications.deliveryCount).toBe(5);
});

it("falls silent when dismissed, and stays armed", async () => {
  const { anchor, output, driftTo } = await launchAnchoredApp();
  await driftTo(50, 3);

  await anchor.dismissAlarm();
  await driftTo(50, 60);

  expect(output).toMatchObject({ tone: "stopped", notifications: { delivered: null, deliveryCount: 1 } });
  expect(anchor.state.watch).not.toBeNull();
});

it("watches the new position after the anchor is reset", async () => {
  const { anchor, output, driftTo } = await launchAnchoredApp();
  await driftTo(50, 3);
  await anchor.dismissAlarm();

  await anchor.updateCircle({ anchor: getDestination(ANCHOR, 50, 0) });

  await driftTo(50, 180);
  expect(output.tone).toBe("stopped");
  await driftTo(0, 3);
  expect(output.tone).toBe("looping");
});

it("leaves no sound, notification or location task after disarming", async () => {
  const { phone, anchor, output, driftTo } = await launchAnchoredApp();
  await driftTo(50, 3);

  await anchor.disarmAlarm();

  expect(output).toMatchObject({ tone: "stopped", notifications: { delivered: null, scheduled: null } });
  expect(phone.location.backgroundTask.get()).toBeNull();
});

it("stays disarmed when the circle is invalid", async () => {
  const { anchor } = await launchTestApp();

  await expect(anchor.armAlarm({ anchor: ANCHOR, radiusM: 5 })).rejects.toThrow(RangeError);

  expect(anchor.state.watch).toBeNull();
});

describe("the swing", () => {
  it("keeps one point every five seconds for the last 30 minutes", async () => {
    const { anchor, driftTo } = await launchAnchoredApp();

    await driftTo(10, 45 * 60);

    expect(await anchor.listSwingPoints()).toHaveLength(360);
  });

  it("is erased by disarming", async () => {
    const { anchor, driftTo } = await launchAnchoredApp();
    await driftTo(10, 60);

    await anchor.disarmAlarm();

    expect(await anchor.listSwingPoints()).toEqual([]);
  });
});

describe("the sound test", () => {
  it("uses the alarm's tone and notification", async () => {
    const { phone, anchor } = await launchTestApp();

    await anchor.startSoundTest();

    expect(phone.adapters.alarmState).toMatchObject({
      tone: "once",
      notifications: { delivered: { title: "Anchor alarm test" } },
    });
  });

  it("ends by itself", async () => {
    const { anchor, output, driftTo } = await launchAnchoredApp();
    await anchor.startSoundTest();

    await driftTo(0, 5);

    expect(output).toMatchObject({ tone: "stopped", notifications: { delivered: null } });
  });

  it("does not silence an alarm that starts during it", async () => {
    const { anchor, output, driftTo } = await launchAnchoredApp();
    await anchor.startSoundTest();

    await driftTo(50, 5);

    expect(output.tone).toBe("looping");
  });

  it("reports that the tone failed", async () => {
    const { anchor, output } = await launchAnchoredApp();
    output.isAudioFailing = true;

    expect(await anchor.startSoundTest()).toBe(false);
  });
});
