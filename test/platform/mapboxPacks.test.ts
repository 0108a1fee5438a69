import "@rnmapbox/maps/setup-jest";

import { offlineManager, TileStore } from "@rnmapbox/maps";
import { DeviceEventEmitter, NativeModules } from "react-native";

import { type PackDefinition, TilePackLimitError } from "@/lakes/downloads/mapPacks";
import { createMapboxPacks } from "@/platform/lakes/mapboxPacks";

import { flushPromises } from "../support/flushPromises";

const STYLE_URL = "mapbox://styles/mapbox/outdoors-v12";
const DEFINITION: PackDefinition = {
  id: "lake-a",
  bbox: [-81.5, 28.1, -81.3, 28.3],
  minZoom: 6,
  maxZoom: 14,
  tilesetId: "account.lake-a",
};

interface NativePack {
  name: string;
  metadata: string;
  bounds: string;
}

/** The payload of RNMBXOfflineModule, which calls equal counts "complete". */
function createStatus(completedResourceCount: number, requiredResourceCount: number) {
  return {
    state: completedResourceCount === requiredResourceCount ? "complete" : "active",
    completedResourceCount,
    requiredResourceCount,
    completedResourceSize: completedResourceCount * 1000,
    erroredResourceCount: 0,
  };
}

/** Runs the adapter on the binding's real JavaScript, with only the native module replaced. */
function createTestPacks() {
  const nativePacks = new Map<string, NativePack>();
  const calls: string[] = [];
  NativeModules.RNMBXModule.OfflinePackDownloadState.Complete = "complete";
  const nativeModule = Object.assign(NativeModules.RNMBXOfflineModule, {
    getPacks: async () => [...nativePacks.values()],
    getPackStatus: jest.fn(),
    async createPack(options: NativePack) {
      calls.push("create");
      nativePacks.set(options.name, options);
      return options;
    },
    async deletePack(name: string) {
      calls.push("delete");
      nativePacks.delete(name);
    },
    pausePackDownload: async () => calls.push("pause"),
  });
  const setOption = async (_key: string, _domain: string, value: number) => {
    calls.push(value === 0 ? "evict" : "liftQuota");
  };
  jest.spyOn(TileStore, "shared").mockResolvedValue({ setOption } as TileStore);

  let uuidCount = 0;
  const mapPacks = createMapboxPacks({
    styleUrl: STYLE_URL,
    createUuid: () => `${++uuidCount}`,
    logError: jest.fn(),
  });

  async function beginPackDownload(definition = DEFINITION) {
    const onProgress = jest.fn();
    const outcome = mapPacks.createPack(definition, onProgress).then(
      () => "complete",
      (error: unknown) => error,
    );
    await flushPromises();
    const nativePack = [...nativePacks.values()].at(-1)!;

    async function emitEvent(eventName: "Progress" | "Error", payload: object): Promise<void> {
      DeviceEventEmitter.emit(eventName, { payload: { name: nativePack.name, ...payload } });
      await flushPromises();
    }
    return { outcome, onProgress, nativePack, emitEvent };
  }

  return { mapPacks, nativeModule, calls, beginPackDownload };
}

afterEach(async () => {
  for (const { name } of await offlineManager.getPacks()) {
    offlineManager.unsubscribe(name);
    await offlineManager.deletePack(name);
  }
});

it("requests the style, the tileset and both zooms", async () => {
  const { nativePack } = await createTestPacks().beginPackDownload();

  expect(nativePack).toMatchObject({
    styleURL: STYLE_URL,
    tilesets: ["mapbox://account.lake-a"],
    minZoom: 6,
    maxZoom: 14,
  });
});

it("passes the bounds as north-east, then south-west", async () => {
  const { nativePack } = await createTestPacks().beginPackDownload();

  expect(JSON.parse(nativePack.bounds).features).toMatchObject([
    { geometry: { coordinates: [-81.3, 28.3] } },
    { geometry: { coordinates: [-81.5, 28.1] } },
  ]);
});

it("reports progress as a fraction, with bytes", async () => {
  const download = await createTestPacks().beginPackDownload();
  await download.emitEvent("Progress", createStatus(1, 4));

  expect(download.onProgress).toHaveBeenCalledWith({ progress: 0.25, bytes: 1000 });
});

it("continues past a first event of 0 of 0 resources", async () => {
  const download = await createTestPacks().beginPackDownload();
  await download.emitEvent("Progress", createStatus(0, 0));
  await download.emitEvent("Progress", createStatus(4, 4));

  expect(download.onProgress.mock.calls).toEqual([[{ progress: 1, bytes: 4000 }]]);
  expect(await download.outcome).toBe("complete");
});

it.each([
  ["missing", { ...createStatus(3, 4), state: "complete" }],
  ["failed", { ...createStatus(4, 4), erroredResourceCount: 1 }],
])("rejects a load that ends with a %s resource", async (_description, status) => {
  const download = await createTestPacks().beginPackDownload();
  await download.emitEvent("Progress", status);

  expect(await download.outcome).toBeInstanceOf(Error);
});

it("recognizes the tile pack limit", async () => {
  const download = await createTestPacks().beginPackDownload();
  await download.emitEvent("Error", { message: "789 tiles, which is beyond the maximum allowed 750 tiles" });

  expect(await download.outcome).toBeInstanceOf(TilePackLimitError);
});

it("retries as a new pack, without evicting the stored tiles", async () => {
  const { calls, beginPackDownload } = createTestPacks();
  await (await beginPackDownload()).emitEvent("Error", { message: "Connection lost" });
  await beginPackDownload();

  expect(calls).toEqual(["liftQuota", "create", "liftQuota", "delete", "create"]);
});

it("stops a download, then deletes and evicts it", async () => {
  const { mapPacks, calls, beginPackDownload } = createTestPacks();
  const download = await beginPackDownload();
  await mapPacks.deletePack(DEFINITION.id);

  expect(calls.slice(2)).toEqual(["pause", "delete", "evict"]);
  expect(await download.outcome).toBeInstanceOf(Error);
});

it("ignores the late error of a cancelled attempt", async () => {
  const { mapPacks, beginPackDownload } = createTestPacks();
  const cancelledDownload = await beginPackDownload();
  await mapPacks.deletePack(DEFINITION.id);
  const download = await beginPackDownload();
  await cancelledDownload.emitEvent("Error", { message: "Load was canceled" });
  await download.emitEvent("Progress", createStatus(4, 4));

  expect(await download.outcome).toBe("complete");
});

it("defers eviction until the running download ends", async () => {
  const { mapPacks, calls, beginPackDownload } = createTestPacks();
  const download = await beginPackDownload();
  await mapPacks.deletePack("lake-b");
  expect(calls).not.toContain("evict");

  await download.emitEvent("Progress", createStatus(4, 4));
  expect(calls).toContain("evict");
});

it.each([
  [4, 4, true],
  [3, 4, false],
  [0, 0, false],
])(
  "lists a pack of %i of %i resources with isComplete %s",
  async (completedCount, requiredCount, isComplete) => {
    const { mapPacks, nativeModule, beginPackDownload } = createTestPacks();
    await (await beginPackDownload()).emitEvent("Progress", createStatus(4, 4));
    nativeModule.getPackStatus.mockResolvedValue(createStatus(completedCount, requiredCount));

    expect(await mapPacks.list()).toEqual([{ id: DEFINITION.id, isComplete }]);
  },
);
