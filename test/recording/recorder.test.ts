import { createFix } from "../support/fixes";
import { flushPromises } from "../support/flushPromises";
import {
  expectWithin,
  getStatus,
  launchOnMovingBoat,
  listTracks,
  reactivateApp,
  readOnlyTrack,
  startRecordingFor,
  updatePermissions,
} from "./recordingSupport";

describe.each(["android", "ios"])("on %s", (platform) => {
  describe("commands", () => {
    it("finishes a track with its distance and duration", async () => {
      const app = await startRecordingFor(150, { platform });

      await app.recorder.stopRecording();

      const track = await readOnlyTrack(app);
      expect(track).toMatchObject({ state: "finished", durationS: 150, segmentCount: 1 });
      expectWithin(track.distanceM, 300, 6);
    });

    it("keeps a track that has no points", async () => {
      const app = await startRecordingFor(0, { platform });

      await app.recorder.stopRecording();

      expect(await readOnlyTrack(app)).toMatchObject({ state: "finished", distanceM: 0 });
    });

    it("creates one track when Record is tapped twice", async () => {
      const app = await launchOnMovingBoat({ platform });

      await Promise.all([app.recorder.startRecording(), app.recorder.startRecording()]);

      expect(await listTracks(app)).toHaveLength(1);
    });

    it("finishes once when Stop is tapped twice", async () => {
      const { recorder } = await startRecordingFor(10, { platform });

      const trackIds = await Promise.all([recorder.stopRecording(), recorder.stopRecording()]);

      expect(trackIds).toEqual([expect.any(String), null]);
    });

    it("starts one new segment when Pause and Resume are each tapped twice", async () => {
      const app = await startRecordingFor(50, { platform });
      await Promise.all([app.recorder.pauseRecording(), app.recorder.pauseRecording()]);
      await app.phone.runFor(30);

      await Promise.all([app.recorder.resumeRecording(), app.recorder.resumeRecording()]);
      await app.phone.runFor(50);
      await app.recorder.stopRecording();

      expect(await readOnlyTrack(app)).toMatchObject({ segmentCount: 2, durationS: 100 });
    });
  });

  describe("the background task", () => {
    it("has a notification while recording", async () => {
      const { phone } = await startRecordingFor(0, { platform });
      expect(phone.location.backgroundTask.get()).toMatchObject({ notificationTitle: "Recording track" });
    });

    it.each(["pauseRecording", "stopRecording"])("ends with %s", async (command) => {
      const { phone, recorder } = await startRecordingFor(10, { platform });

      await recorder[command]();

      expect(phone.location.backgroundTask.get()).toBeNull();
    });

    it("takes a changed GPS interval at once", async () => {
      const app = await startRecordingFor(0, { platform });

      await app.settings.updateSettings({ gpsIntervalS: 10 });
      await flushPromises();
      await app.phone.runFor(60);

      expect((await readOnlyTrack(app)).points).toHaveLength(6);
    });

    it.each(["lockScreen", "call"])("records without a gap during %s", async (foreground) => {
      const app = await startRecordingFor(10, { platform });

      app.phone.foreground.set(foreground);
      await app.phone.runFor(600);
      await reactivateApp(app.phone);

      const { points } = await readOnlyTrack(app);
      expect(points).toHaveLength(305);
    });

    it("restarts on activation when the notification is alive but no fixes come", async () => {
      const app = await startRecordingFor(10, { platform });
      app.phone.location.stallBackgroundTask();

      await reactivateApp(app.phone);

      expect(app.phone.location.backgroundTask.get().isDelivering).toBe(true);
    });

    it("restarts by itself when it stalls while the app is open", async () => {
      const app = await startRecordingFor(10, { platform });
      app.phone.location.stallBackgroundTask();

      for (let second = 0; second < 80; second++) await app.phone.runFor(1).then(flushPromises);

      expect(getStatus(app).kind).toBe("recording");
    });
  });

  describe("failures", () => {
    it("says that it is waiting before the first fix", async () => {
      expect(getStatus(await startRecordingFor(0, { platform })).kind).toBe("waitingForFix");
    });

    it.each([
      ["weak", "gpsWeak"],
      ["none", "gpsLost"],
    ])("says so when GPS quality is %s", async (gpsQuality, expectedKind) => {
      const app = await startRecordingFor(10, { platform });

      app.phone.updateBoat({ gpsQuality });
      await app.phone.runFor(30);

      expect(getStatus(app).kind).toBe(expectedKind);
    });

    it("reports the length of an hour without fixes", async () => {
      const { phone, recorder } = await startRecordingFor(10, { platform });

      phone.system.clock.advance(3_600_000);
      await phone.runFor(10);

      const { startedAt, endedAt } = recorder.state.recording.progress.timeline.gap;
      expectWithin(endedAt - startedAt, 3_600_000, 2000);
    });

    it("draws no line and counts no time across an hour without fixes", async () => {
      const app = await startRecordingFor(10, { platform });

      app.phone.system.clock.advance(3_600_000);
      await app.phone.runFor(10);
      await app.recorder.stopRecording();

      const track = await readOnlyTrack(app);
      expect(track.segmentCount).toBe(2);
      expectWithin(track.durationS, 20, 2);
    });

    it("says so when the permission is withdrawn mid-track", async () => {
      const app = await startRecordingFor(10, { platform });

      updatePermissions(app.phone, { scope: "denied" });
      await reactivateApp(app.phone);

      expect(getStatus(app)).toEqual({ kind: "noAccess", problem: "denied" });
    });

    it("records again when the permission returns", async () => {
      const app = await startRecordingFor(10, { platform });
      updatePermissions(app.phone, { scope: "denied" });
      await app.phone.runFor(60);

      updatePermissions(app.phone, { scope: "whileUsing" });
      await reactivateApp(app.phone);
      await app.phone.runFor(4);

      expect(getStatus(app).kind).toBe("recording");
    });

    it("says so while the disk is full", async () => {
      const app = await startRecordingFor(10, { platform });

      app.phone.system.freeBytes.set(0);
      await app.phone.runFor(4);

      expect(getStatus(app).kind).toBe("writeFailed");
    });

    it("stores the fixes that arrived while the disk was full", async () => {
      const app = await startRecordingFor(10, { platform });
      app.phone.system.freeBytes.set(0);
      await app.phone.runFor(200);

      app.phone.system.freeBytes.set(1e9);
      await app.phone.runFor(10);

      expect((await readOnlyTrack(app)).points).toHaveLength(110);
    });

    it("goes on recording when Stop cannot be saved", async () => {
      const app = await startRecordingFor(10, { platform });
      app.phone.system.freeBytes.set(0);

      await expect(app.recorder.stopRecording()).rejects.toThrow("disk is full");

      expect(app.phone.location.backgroundTask.get().isDelivering).toBe(true);
    });

    it("leaves no service running when the track cannot be created", async () => {
      const { phone, recorder } = await launchOnMovingBoat({ platform });
      phone.system.freeBytes.set(0);

      await expect(recorder.startRecording()).rejects.toThrow("disk is full");

      expect(phone.location.backgroundTask.get()).toBeNull();
    });
  });
});

it("creates no track when Android refuses the service in the background", async () => {
  const app = await launchOnMovingBoat({ platform: "android" });
  app.phone.foreground.set("lockScreen");

  expect(await app.recorder.startRecording()).toBe("serviceRefused");
  expect(await listTracks(app)).toEqual([]);
});

it("stays paused when Android refuses the service on Resume", async () => {
  const app = await startRecordingFor(10, { platform: "android" });
  await app.recorder.pauseRecording();
  app.phone.foreground.set("lockScreen");

  await app.recorder.resumeRecording();

  expect(getStatus(app).kind).toBe("paused");
});

describe("batches", () => {
  const fixes = Array.from({ length: 12 }, (_, index) => createFix(index * 2, index * 6));

  async function recordBatches(batches) {
    const app = await startRecordingFor(0);
    app.phone.system.clock.advance(30_000);
    await Promise.all(batches.map((batch) => app.locationTask.processBatch(batch)));
    return (await readOnlyTrack(app)).points;
  }

  it("gives the same track for delayed, repeated, concurrent and unsorted batches", async () => {
    const firstBatch = fixes.slice(0, 7).reverse();

    const points = await recordBatches([firstBatch, firstBatch, fixes.slice(4).reverse()]);

    expect(points).toEqual(await recordBatches(fixes.map((fix) => [fix])));
  });

  it("ignores a fix at 0,0", async () => {
    expect(await recordBatches([[createFix(0, 0, { lat: 0, lon: 0 })]])).toEqual([]);
  });

  it("deletes a stored first point that proves to be far off", async () => {
    const points = await recordBatches([[createFix(0, 8000)], [createFix(2, 0)], [createFix(4, 6)]]);
    expect(points.map(({ time }) => time)).toEqual([fixes[1].time, fixes[2].time]);
  });
});
