import { FRESH_INSTALL_PERMISSIONS, GRANTED_PERMISSIONS } from "../../dev/simulator/simulatedLocation";
import { listTracks, reactivateApp, updatePermissions } from "../recording/recordingSupport";
import { flushPromises } from "../support/flushPromises";
import { launchTestApp } from "../support/launchTestApp";

/** Taps Record and gives `isAccepted` as the answer to every prompt. */
async function tapRecord({ recorder, locationAccess }, isAccepted = true) {
  const promptKinds = [];
  const result = recorder.startRecording();
  for (await flushPromises(); locationAccess.state.prompt; await flushPromises()) {
    promptKinds.push(locationAccess.state.prompt.kind);
    locationAccess.answerPrompt(isAccepted);
  }
  return { result: await result, promptKinds };
}

describe.each(["android", "ios"])("on %s", (platform) => {
  async function launchWith(permissions, dialogAnswers = {}) {
    const app = await launchTestApp({ platform });
    updatePermissions(app.phone, permissions);
    app.phone.location.dialogAnswers.set({ ...GRANTED_PERMISSIONS, ...dialogAnswers });
    return app;
  }

  it("asks nothing when location is always allowed", async () => {
    expect(await tapRecord(await launchWith({}))).toEqual({ result: "started", promptKinds: [] });
  });

  it("explains each permission before the system asks", async () => {
    expect(await tapRecord(await launchWith(FRESH_INSTALL_PERMISSIONS))).toEqual({
      result: "started",
      promptKinds: ["foreground", "notifications", "background"],
    });
  });

  it("shows no system dialog after Not now", async () => {
    const app = await launchWith(FRESH_INSTALL_PERMISSIONS);

    await tapRecord(app, false);

    expect(app.phone.location.permissions.get()).toEqual(FRESH_INSTALL_PERMISSIONS);
  });

  it("records with while-using permission", async () => {
    expect(await tapRecord(await launchWith({ scope: "whileUsing" }), false)).toMatchObject({
      result: "started",
    });
  });

  it("asks for notifications and background permission only once", async () => {
    const app = await launchWith({ scope: "whileUsing", notifications: "undetermined" });
    await tapRecord(app, false);
    await app.recorder.stopRecording();

    expect((await tapRecord(app)).promptKinds).toEqual([]);
  });

  it("asks again after an allow-once grant has expired", async () => {
    const app = await launchWith(FRESH_INSTALL_PERMISSIONS, { scope: "whileUsing" });
    await tapRecord(app);
    await app.recorder.stopRecording();

    updatePermissions(app.phone, { scope: "undetermined" });

    expect(await tapRecord(app)).toEqual({ result: "started", promptKinds: ["foreground"] });
  });

  it("records when notifications are denied", async () => {
    expect(await tapRecord(await launchWith({ notifications: "denied" }))).toEqual({
      result: "started",
      promptKinds: [],
    });
  });

  it("offers Settings when the system dialog is refused", async () => {
    const app = await launchWith(FRESH_INSTALL_PERMISSIONS, { scope: "denied" });
    expect(await tapRecord(app)).toEqual({ result: "noAccess", promptKinds: ["foreground", "denied"] });
  });

  describe.each([
    [{ scope: "denied" }, "denied", "app"],
    [{ isPrecise: false }, "approximate", "app"],
    [{ areServicesEnabled: false }, "servicesDisabled", "location"],
  ])("with %j", (permissions, expectedKind, expectedPage) => {
    it("explains the problem and links to its settings page", async () => {
      const app = await launchWith(permissions);

      const { promptKinds } = await tapRecord(app);

      expect([promptKinds, app.phone.system.openedSettingsPage.get()]).toEqual([
        [expectedKind],
        expectedPage,
      ]);
    });

    it("creates no track", async () => {
      const app = await launchWith(permissions);

      await tapRecord(app);

      expect(await listTracks(app)).toEqual([]);
    });
  });

  it("reads the permissions again when the app becomes active", async () => {
    const app = await launchWith({ scope: "denied" });

    await reactivateApp(app.phone);

    expect(app.locationAccess.state.permissions.scope).toBe("denied");
  });

  it("starts the service only once the app is active again after a system dialog", async () => {
    const app = await launchWith({ notifications: "undetermined" });
    app.phone.location.permissions.subscribe(() => {
      app.phone.foreground.set("lockScreen");
      setImmediate(() => app.phone.foreground.set("app"));
    });

    expect((await tapRecord(app)).result).toBe("started");
  });
});
