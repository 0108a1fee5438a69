import { hasStatusCode } from "@/api/httpClient";
import { isFreeSpaceLow } from "@/system/freeSpace";
import type { SystemAdapters } from "@/system/systemAdapters";

import type { ChartApi } from "../chart/chartApi";
import type { ChartStore } from "../chart/chartStore";
import { type MapPacks, type PackProgress, TilePackLimitError } from "./mapPacks";
import { DATA_MISSING_STATUS, type OfflinePack, type PackFailure, type PackRequest } from "./offlinePack";
import type { PackStore } from "./packStore";
import { reconcilePacks } from "./reconcilePacks";
import { estimateBaseMapBytes, exceedsTilePackLimit, getStoredBytes } from "./tilePacks";

/** Android reports progress for every tile pack, without a throttle. */
const MIN_PROGRESS_STEP = 0.01;

export type DownloadResult =
  | { status: "accepted" }
  | { status: "tilePackLimit" }
  /** Repeating the request with `ignoreLowSpace` downloads anyway. */
  | { status: "lowSpace"; freeBytes: number };

export interface DownloadQueue {
  /** Reconciles the packs with Mapbox's, then continues the downloads that the last run left. */
  start(): Promise<void>;
  /** Queues a new pack, or retries a failed one. Leaves a pack in any other state as it is. */
  requestDownload(request: PackRequest, options?: { ignoreLowSpace?: boolean }): Promise<DownloadResult>;
  /** Cancels or deletes a pack. Resolves to the number of bytes freed. */
  discardPack(packId: string): Promise<number>;
}

type Dependencies = Pick<SystemAdapters, "isOnline" | "getFreeBytes" | "logError"> & {
  mapPacks: MapPacks;
  packStore: PackStore;
  chartStore: ChartStore;
  chartApi: ChartApi;
};

function classifyFailure(error: unknown): PackFailure {
  if (error instanceof TilePackLimitError) return "tilePackLimit";
  return hasStatusCode(error, 404) ? "chartUnavailable" : "interrupted";
}

export function createDownloadQueue(dependencies: Dependencies): DownloadQueue {
  const { mapPacks, packStore, chartStore, chartApi, isOnline, getFreeBytes, logError } = dependencies;
  let isStarted = false;
  /** Compared by identity, so that a cancelled attempt cannot report on a later one of the same pack. */
  let activePack: OfflinePack | null = null;

  function recordProgress(pack: OfflinePack, { progress, bytes }: PackProgress): void {
    if (activePack !== pack) return;
    // A resumed download counts its stored tiles from zero again; the shown progress never goes back.
    const step = progress - (packStore.findPack(pack.id)?.progress ?? 0);
    if (step >= MIN_PROGRESS_STEP || progress === 1) packStore.updateStatus(pack.id, { progress, bytes });
  }

  async function downloadPack(pack: OfflinePack): Promise<void> {
    if (pack.lakeId !== null) {
      const chart = await chartApi.fetchLakeChart(pack.lakeId);
      if (activePack === pack) await chartStore.saveChart(pack.id, chart);
    }
    if (activePack === pack) await mapPacks.createPack(pack, (progress) => recordProgress(pack, progress));
    if (activePack === pack) await packStore.completePack(pack.id);
  }

  async function runDownload(pack: OfflinePack): Promise<void> {
    activePack = pack;
    packStore.updateStatus(pack.id, { state: "downloading" });
    try {
      await downloadPack(pack);
    } catch (error) {
      if (activePack !== pack) return;
      logError("downloadPack", error);
      packStore.updateStatus(pack.id, { state: "failed", failure: classifyFailure(error) });
    }
    if (activePack !== pack) return;
    activePack = null;
    advanceQueue();
  }

  /** Pauses or resumes the waiting packs to match the network, and starts the oldest if none is active. */
  function advanceQueue(): void {
    if (!isStarted) return;
    const [staleState, state] = isOnline.get()
      ? (["paused", "queued"] as const)
      : (["queued", "paused"] as const);
    for (const pack of packStore.packs.get()) {
      if (pack.state === staleState) packStore.updateStatus(pack.id, { state });
    }
    const nextPack = packStore.packs.get().find((pack) => pack.state === "queued");
    if (nextPack && !activePack) void runDownload(nextPack);
  }

  /** Logs a failure, and resolves to true on success. */
  async function attemptOperation(name: string, operation: Promise<void>): Promise<boolean> {
    try {
      await operation;
      return true;
    } catch (error) {
      logError(name, error);
      return false;
    }
  }

  function checkDownload({ id, bbox, chartBytes }: PackRequest, ignoreLowSpace: boolean): DownloadResult {
    const otherBoxes = packStore.packs.get().flatMap((pack) => (pack.id === id ? [] : [pack.bbox]));
    if (exceedsTilePackLimit(bbox, otherBoxes)) return { status: "tilePackLimit" };

    const freeBytes = getFreeBytes();
    if (ignoreLowSpace || freeBytes === null) return { status: "accepted" };
    const remainingBytes = freeBytes - chartBytes - estimateBaseMapBytes(bbox, otherBoxes);
    return isFreeSpaceLow(remainingBytes) ? { status: "lowSpace", freeBytes } : { status: "accepted" };
  }

  return {
    async start() {
      await attemptOperation("reconcilePacks", reconcilePacks(dependencies));
      for (const { id, state } of packStore.packs.get()) {
        if (state === "downloading") packStore.updateStatus(id, { state: "queued" });
      }
      isStarted = true;
      isOnline.subscribe(advanceQueue);
      advanceQueue();
    },

    async requestDownload(request, { ignoreLowSpace = false } = {}) {
      const storedPack = packStore.findPack(request.id);
      if (storedPack && storedPack.state !== "failed") return { status: "accepted" };
      const result = checkDownload(request, ignoreLowSpace);
      if (result.status !== "accepted") return result;

      if (storedPack) packStore.updateStatus(request.id, { state: "queued", failure: null });
      else await packStore.addPack(request);
      advanceQueue();
      return result;
    },

    async discardPack(packId) {
      const packs = packStore.packs.get();
      const freedBytes = getStoredBytes(packs) - getStoredBytes(packs.filter((pack) => pack.id !== packId));
      // The row goes first: tiles without a row are deleted at the next launch, whatever stops this call.
      const isRowDeleted = await attemptOperation("deletePackRow", packStore.deletePack(packId));
      if (activePack?.id === packId) activePack = null;
      if (!isRowDeleted) packStore.updateStatus(packId, DATA_MISSING_STATUS);
      const areTilesDeleted = await attemptOperation("deletePackTiles", mapPacks.deletePack(packId));
      advanceQueue();
      // On a full disk, the row can be deleted only once the tiles have made room.
      if (!isRowDeleted) await packStore.deletePack(packId);
      return areTilesDeleted ? freedBytes : 0;
    },
  };
}
