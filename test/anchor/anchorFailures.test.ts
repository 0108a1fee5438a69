import { flushPromises } from "../support/flushPromises";
import { launchTestApp } from "../support/launchTestApp";
import { ANCHOR, CIRCLE, createDriftFix } from "./anchorFixtures";
import { launchAnchoredApp } from "./launchAnchoredApp";

describe("lost GPS", () => {
  it("sounds two minutes after the last accurate fix", async () => {
    const { output, driftTo, loseGps } = await launchAnchoredApp();
    await driftTo(0, 33);

    await loseGps(119);
    expect(output.notifications.deliveryCount).toBe(0);
    await loseGps(1);

    expect(output).toMatchObject({ tone: "looping", notifications: { delivered: { title: "GPS lost" } } });
  });

  it("sounds when only inaccurate fixes arrive", async () => {
    const { phone, output } = await launchAnchoredApp();
    phone.updateBoat({ gpsQuality: "weak" });

    await phone.runFor(120);

    expect(output.notifications.delivered?.title).toBe("GPS lost");
  });

  it("repeats with no fix to drive it", async () => {
    const { output, loseGps } = await launchAnchoredApp();

    await loseGps(120 + 20);

    expect(output.notifications.deliveryCount).toBe(5);
  });
});

describe("a dead process", () => {
  it.each([30, 31, 32, 33, 34])("is reported 120 to 125 s after a last fix at %d s", async (lastFixS) => {
    const { phone, output, driftTo } = await launchAnchoredApp();
    await driftTo(0, lastFixS);
    await phone.killProcess();

    await phone.runFor(120);
    expect(output.notifications.delivered).toBeNull();
    await phone.runFor(5);

    expect(output.notifications.delivered?.title).toBe("GPS lost");
  });

  it("leaves a sounding alarm repeating as a notification", async () => {
    const { phone, output, driftTo } = await launchAnchoredApp();
    await driftTo(50, 3);
    await phone.killProcess();

    await phone.runFor(180);

    expect(output.notifications).toMatchObject({ delivered: { title: "Anchor dragging" }, deliveryCount: 5 });
  });
});

describe("a headless launch", () => {
  it("sounds with no UI", async () => {
    const { phone, output, driftTo } = await launchAnchoredApp();
    phone.foreground.set("lockScreen");
    await phone.launchHeadless();

    await driftTo(50, 3);

    expect(output.tone).toBe("looping");
  });

  it("counts across a new process for every fix", async () => {
    const { phone, output, driftTo } = await launchAnchoredApp();
    phone.foreground.set("lockScreen");

    for (let fixIndex = 0; fixIndex < 3; fixIndex++) {
      await phone.launchHeadless();
      await driftTo(50, 1);
    }

    expect(output.tone).toBe("looping");
  });

  it("does not count a repeated batch twice", async () => {
    const { phone, locationTask, output } = await launchAnchoredApp();
    const batch = [1000, 2000].map((offsetMs) => createDriftFix(phone.system.clock.now() + offsetMs, 50));
    await locationTask.processBatch(batch);

    await (await phone.launchHeadless()).locationTask.processBatch(batch);

    expect(output.tone).toBe("stopped");
  });
});

describe("a restart", () => {
  it("keeps the circle and restarts stalled updates", async () => {
    const { phone } = await launchAnchoredApp();
    phone.location.stallBackgroundTask();

    const { anchor } = await phone.launch();

    expect(anchor.state.watch).toMatchObject({ ...CIRCLE, alarm: null });
    expect(phone.location.backgroundTask.get()?.isDelivering).toBe(true);
  });

  it("resumes a sounding alarm", async () => {
    const { phone, output, driftTo } = await launchAnchoredApp();
    await driftTo(50, 3);
    await phone.killProcess();
    output.tone = "stopped";

    await phone.launch();

    expect(output.tone).toBe("looping");
  });

  it("keeps a dismissal", async () => {
    const { phone, anchor, output, driftTo } = await launchAnchoredApp();
    await driftTo(50, 3);
    await anchor.dismissAlarm();

    await phone.launch();
    await driftTo(50, 10);

    expect(output.tone).toBe("stopped");
  });

  it("raises the alarm for the time that nothing was watching", async () => {
    const { phone } = await launchAnchoredApp();
    await phone.killProcess();
    await phone.runFor(300);

    const { anchor } = await phone.launch();

    expect(anchor.state.watch?.alarm).toMatchObject({ cause: "gpsLost", dismissedAt: null });
  });

  it("stays disarmed, and remembers the radius", async () => {
    const { phone, anchor } = await launchAnchoredApp();
    await anchor.disarmAlarm();

    expect((await phone.launch()).anchor.state).toMatchObject({ watch: null, lastRadiusM: 30 });
  });
});

describe("a full disk", () => {
  it("does not suppress the alarm", async () => {
    const { phone, output, driftTo } = await launchAnchoredApp();
    phone.system.freeBytes.set(0);

    await driftTo(50, 3);

    expect(output).toMatchObject({ tone: "looping", notifications: { deliveryCount: 1 } });
  });

  it("does not prevent arming, and is reported", async () => {
    const { phone, anchor } = await launchTestApp();
    phone.system.freeBytes.set(0);

    await anchor.armAlarm(CIRCLE);

    expect(anchor.state).toMatchObject({ watch: CIRCLE, hasSaveFailed: true });
  });

  it("delays the save only until there is space again", async () => {
    const { phone, anchor, driftTo } = await launchAnchoredApp();
    phone.system.freeBytes.set(0);
    await anchor.updateCircle({ radiusM: 80 });

    phone.system.freeBytes.set(1e9);
    await driftTo(0, 1);

    expect((await phone.launch()).anchor.state.watch?.radiusM).toBe(80);
  });

  it("still ends in a warning when a restart loses the unsaved watch", async () => {
    const { phone, anchor } = await launchTestApp();
    phone.system.freeBytes.set(0);
    await anchor.armAlarm(CIRCLE);

    await phone.launchHeadless();
    await phone.runFor(125);

    expect(phone.adapters.alarmState.notifications.delivered?.title).toBe("GPS lost");
  });
});

it("sounds while another write holds the database", async () => {
  const { phone, database, locationTask, output } = await launchAnchoredApp();
  void database.write([], () => new Promise(() => undefined));

  for (let fixIndex = 0; fixIndex < 3; fixIndex++) {
    phone.system.clock.advance(1000);
    void locationTask.processBatch([createDriftFix(phone.system.clock.now(), 50)]);
    await flushPromises();
  }

  expect(output.tone).toBe("looping");
});

it("posts the notification when audio fails", async () => {
  const { output, driftTo } = await launchAnchoredApp();
  output.isAudioFailing = true;

  await driftTo(50, 3);

  expect(output.notifications.delivered?.title).toBe("Anchor dragging");
});

describe("a refused background task", () => {
  async function armWithRefusedTask() {
    const app = await launchTestApp();
    const startUpdates = jest.spyOn(app.phone.location, "startBackgroundUpdates");
    startUpdates.mockRejectedValue(new Error("Background location is unavailable"));
    await app.anchor.armAlarm(CIRCLE);
    return { ...app, startUpdates };
  }

  it("falls back to foreground fixes", async () => {
    const { phone } = await armWithRefusedTask();
    phone.updateBoat({ lat: ANCHOR.lat + 0.001, lon: ANCHOR.lon, speedMs: 0 });

    await phone.runFor(3);
    await flushPromises();

    expect(phone.adapters.alarmState.tone).toBe("looping");
  });

  it("is reported until a later activation starts the task", async () => {
    const { phone, anchor, startUpdates } = await armWithRefusedTask();
    expect(anchor.state.isBackgroundRefused).toBe(true);

    startUpdates.mockRestore();
    phone.foreground.set("lockScreen");
    phone.foreground.set("app");
    await flushPromises();

    expect(anchor.state.isBackgroundRefused).toBe(false);
  });
});
