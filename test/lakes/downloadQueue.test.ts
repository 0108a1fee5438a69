import fc from "fast-check";

import { KISSIMMEE, launchLakeApp, TOHO } from "./lakeTestApp";

afterEach(() => jest.restoreAllMocks());

describe("downloading", () => {
  it("reports progress", async () => {
    const app = await launchLakeApp();
    await app.requestLake(TOHO);
    await app.advanceSteps(10);

    expect(app.getPack(TOHO)).toMatchObject({ state: "downloading", progress: 0.5 });
  });

  it("lists a lake as downloaded once its tiles and features are stored", async () => {
    const app = await launchLakeApp();
    await app.downloadLake(TOHO);

    expect(app.getListing(TOHO).pack).toMatchObject({ state: "complete", progress: 1 });
  });

  it("runs one download at a time, in the order requested", async () => {
    const app = await launchLakeApp();
    await app.requestLake(TOHO);
    await app.requestLake(KISSIMMEE);
    const getStates = () => app.lakes.packs.get().map(({ state }) => state);

    expect(getStates()).toEqual(["downloading", "queued"]);
    await app.advanceSteps();
    expect(getStates()).toEqual(["complete", "downloading"]);
  });

  it("makes one pack of a double tap", async () => {
    const app = await launchLakeApp();
    await Promise.all([app.requestLake(TOHO), app.requestLake(TOHO)]);

    expect(app.lakes.packs.get()).toHaveLength(1);
  });

  it("keeps the last progress while the download stalls", async () => {
    const app = await launchLakeApp();
    app.mapPacks.fault.set("stall");
    await app.downloadLake(TOHO);

    expect(app.getPack(TOHO)).toMatchObject({ state: "downloading", progress: 0.4 });
  });

  it("holds a download that is requested offline until the network returns", async () => {
    const app = await launchLakeApp();
    app.system.isOnline.set(false);
    await app.downloadLake(TOHO);
    expect(app.getPack(TOHO)?.state).toBe("paused");

    app.system.isOnline.set(true);
    await app.advanceSteps();
    expect(app.getPack(TOHO)?.state).toBe("complete");
  });

  it("downloads a region without a tileset or features", async () => {
    const app = await launchLakeApp();
    app.server.statusCode = 500;
    await app.lakes.requestDownload(app.lakes.createRegionRequest("region", [-81.45, 28.15, -81.35, 28.25]));
    await app.advanceSteps();

    expect(app.lakes.packs.get()).toMatchObject([
      { kind: "topo", name: "Near Lake Tohopekaliga", tilesetId: null, state: "complete" },
    ]);
  });
});

describe("failure", () => {
  it("keeps the partial bytes of a refused download", async () => {
    const app = await launchLakeApp();
    app.mapPacks.fault.set("refuse");
    await app.downloadLake(TOHO);

    expect(app.getPack(TOHO)).toMatchObject({ state: "failed", failure: "interrupted", progress: 0.4 });
    expect(app.getPack(TOHO)?.bytes).toBeGreaterThan(0);
  });

  it("resumes from where it stopped on retry", async () => {
    const app = await launchLakeApp();
    app.mapPacks.fault.set("refuse");
    await app.downloadLake(TOHO);
    app.mapPacks.fault.set("none");
    await app.requestLake(TOHO);
    await app.advanceSteps(12);

    expect(app.getPack(TOHO)).toMatchObject({ state: "complete", failure: null });
  });

  it("fails the active download and pauses the others when the network is lost", async () => {
    const app = await launchLakeApp();
    await app.requestLake(TOHO);
    await app.requestLake(KISSIMMEE);
    await app.advanceSteps(3);
    app.system.isOnline.set(false);
    await app.advanceSteps(1);

    expect(app.lakes.packs.get().map(({ state }) => state)).toEqual(["failed", "paused"]);
  });

  it.each([
    [404, "chartUnavailable"],
    [500, "interrupted"],
  ])("fails a lake whose feature file answers %i as %s", async (statusCode, failure) => {
    const app = await launchLakeApp();
    app.server.statusCode = statusCode;
    await app.downloadLake(TOHO);

    expect(app.getPack(TOHO)).toMatchObject({ state: "failed", failure });
  });

  it("does not show a pack as complete when that cannot be stored", async () => {
    const app = await launchLakeApp();
    await app.requestLake(TOHO);
    await app.advanceSteps(19);
    jest.spyOn(app.database, "write").mockRejectedValue(new Error("SQLITE_FULL"));
    await app.advanceSteps(1);

    expect(app.getPack(TOHO)?.state).toBe("failed");
  });

  it("names Mapbox's own refusal of too many tile packs", async () => {
    const app = await launchLakeApp();
    app.mapPacks.fault.set("tilePackLimit");
    await app.downloadLake(TOHO);

    expect(app.getPack(TOHO)?.failure).toBe("tilePackLimit");
  });
});

describe("limits", () => {
  it("warns, and queues nothing, when the download would leave less than 100 MB", async () => {
    const app = await launchLakeApp();
    app.system.freeBytes.set(101e6);

    expect(await app.requestLake(TOHO)).toEqual({ status: "lowSpace", freeBytes: 101e6 });
    expect(app.lakes.packs.get()).toEqual([]);
  });

  it("downloads after the low space warning is overridden", async () => {
    const app = await launchLakeApp();
    app.system.freeBytes.set(50e6);

    const result = await app.lakes.requestDownload(app.createRequest(TOHO), { ignoreLowSpace: true });

    expect(result).toEqual({ status: "accepted" });
  });

  it("does not warn when free space is unknown", async () => {
    const app = await launchLakeApp();
    app.system.freeBytes.set(null);

    expect(await app.requestLake(TOHO)).toEqual({ status: "accepted" });
  });

  it("refuses a region that exceeds the tile pack limit together with the stored packs", async () => {
    const { lakes } = await launchLakeApp();
    const firstResult = await lakes.requestDownload(lakes.createRegionRequest("region", [-84, 26, -80, 29]));
    const secondResult = await lakes.requestDownload(lakes.createRegionRequest("north", [-84, 29, -80, 32]));

    expect([firstResult.status, secondResult.status]).toEqual(["accepted", "tilePackLimit"]);
  });
});

describe("removal", () => {
  it("cancels the active download and starts the next", async () => {
    const app = await launchLakeApp();
    await app.requestLake(TOHO);
    await app.requestLake(KISSIMMEE);
    await app.advanceSteps(5);
    await app.lakes.discardPack(TOHO);
    await app.advanceSteps();

    expect(app.lakes.packs.get()).toMatchObject([{ id: KISSIMMEE, state: "complete" }]);
    expect(await app.mapPacks.list()).toEqual([{ id: KISSIMMEE, isComplete: true }]);
  });

  it("does not let a cancelled attempt fail the next attempt", async () => {
    const app = await launchLakeApp();
    await app.requestLake(TOHO);
    await app.advanceSteps(5);
    await app.lakes.discardPack(TOHO);
    await app.downloadLake(TOHO);

    expect(app.getPack(TOHO)?.state).toBe("complete");
  });

  it("reports the whole size of the only pack as freed", async () => {
    const app = await launchLakeApp();
    await app.downloadLake(TOHO);
    const { bytes } = app.getPack(TOHO)!;

    expect(await app.lakes.discardPack(TOHO)).toBe(bytes);
  });

  it("does not report tiles that another pack uses as freed", async () => {
    const app = await launchLakeApp();
    await app.downloadLake(TOHO);
    const { bbox, chartBytes } = app.getPack(TOHO)!;
    await app.lakes.requestDownload(app.lakes.createRegionRequest("region", bbox));
    await app.advanceSteps();

    expect(await app.lakes.discardPack(TOHO)).toBe(chartBytes);
  });

  it("deletes the feature file with the pack", async () => {
    const app = await launchLakeApp();
    await app.downloadLake(TOHO);
    await app.lakes.discardPack(TOHO);

    expect(await app.database.queryRows("SELECT * FROM chart_features")).toEqual([]);
  });

  it("deletes on a full disk, once the tiles have made room", async () => {
    const app = await launchLakeApp();
    await app.downloadLake(TOHO);
    const write = jest.spyOn(app.database, "write").mockRejectedValue(new Error("SQLITE_FULL"));
    app.storedPacks.subscribe(() => write.mockRestore());

    expect(await app.lakes.discardPack(TOHO)).toBeGreaterThan(0);
    expect(app.lakes.packs.get()).toEqual([]);
  });

  it("frees the tiles, and no longer shows the pack as complete, when the disk stays full", async () => {
    const app = await launchLakeApp();
    await app.downloadLake(TOHO);
    jest.spyOn(app.database, "write").mockRejectedValue(new Error("SQLITE_FULL"));

    await expect(app.lakes.discardPack(TOHO)).rejects.toThrow("SQLITE_FULL");
    expect(await app.mapPacks.list()).toEqual([]);
    expect(app.getPack(TOHO)?.state).toBe("failed");
  });

  it("reports nothing freed when Mapbox cannot delete the tiles", async () => {
    const app = await launchLakeApp();
    await app.downloadLake(TOHO);
    jest.spyOn(app.mapPacks, "deletePack").mockRejectedValue(new Error("Tile store is busy"));

    expect(await app.lakes.discardPack(TOHO)).toBe(0);
  });
});

describe("launch", () => {
  it("keeps a downloaded lake, also without a network", async () => {
    const app = await launchLakeApp();
    await app.downloadLake(TOHO);
    const relaunchedApp = await app.launchApp({ isOnline: false });

    expect(relaunchedApp.getPack(TOHO)).toEqual(app.getPack(TOHO));
  });

  it("continues an interrupted download from where it stopped", async () => {
    const app = await launchLakeApp();
    await app.requestLake(TOHO);
    await app.advanceSteps(15);
    const relaunchedApp = await app.launchApp();
    await relaunchedApp.advanceSteps(5);

    expect(relaunchedApp.getPack(TOHO)?.state).toBe("complete");
  });

  it("fails a downloaded lake whose tiles are gone", async () => {
    const app = await launchLakeApp();
    await app.downloadLake(TOHO);
    app.storedPacks.set([]);

    expect((await app.launchApp()).getPack(TOHO)).toMatchObject({ state: "failed", failure: "dataMissing" });
  });

  it("fails a downloaded lake whose features are gone", async () => {
    const app = await launchLakeApp();
    await app.downloadLake(TOHO);
    await app.database.write([], (transaction) => transaction.run("DELETE FROM chart_features"));

    expect((await app.launchApp()).getPack(TOHO)?.failure).toBe("dataMissing");
  });

  it("deletes tiles that no pack owns", async () => {
    const app = await launchLakeApp();
    await app.downloadLake(TOHO);
    await app.database.write([], (transaction) => transaction.run("DELETE FROM offline_packs"));

    expect(await (await app.launchApp()).mapPacks.list()).toEqual([]);
  });
});

const lakeIdArbitrary = fc.constantFrom(TOHO, KISSIMMEE);
const commandArbitrary = fc.oneof(
  fc.record({ type: fc.constantFrom("request", "remove"), lakeId: lakeIdArbitrary }),
  fc.record({ type: fc.constant("advance"), stepCount: fc.integer({ min: 0, max: 25 }) }),
  fc.record({ type: fc.constantFrom("toggleNetwork", "toggleFault", "relaunch") }),
);

it("never shows a pack as complete without its tiles, or leaves the queue idle, whatever happens", async () => {
  const property = fc.asyncProperty(
    fc.array(commandArbitrary, { maxLength: 25, size: "max" }),
    async (commands) => {
      let app = await launchLakeApp();
      for (const command of commands) {
        const { isOnline } = app.system;
        const { fault } = app.mapPacks;
        if (command.type === "request") await app.requestLake(command.lakeId);
        if (command.type === "remove") await app.lakes.discardPack(command.lakeId);
        if (command.type === "advance") await app.advanceSteps(command.stepCount);
        if (command.type === "toggleNetwork") isOnline.set(!isOnline.get());
        if (command.type === "toggleFault") fault.set(fault.get() === "none" ? "refuse" : "none");
        if (command.type === "relaunch") app = await app.launchApp({ isOnline: isOnline.get() });
        await app.advanceSteps(0);

        const listIds = (state: string) =>
          app.lakes.packs.get().flatMap((pack) => (pack.state === state ? [pack.id] : []));
        const completeTiles = listIds("complete").map((id) => ({ id, isComplete: true }));
        expect(await app.mapPacks.list()).toEqual(expect.arrayContaining(completeTiles));
        expect(listIds("downloading").length).toBeLessThanOrEqual(1);
        if (listIds("queued").length > 0) expect(listIds("downloading")).toHaveLength(1);
      }
    },
  );

  await fc.assert(property, { seed: 3, numRuns: 60 });
});
