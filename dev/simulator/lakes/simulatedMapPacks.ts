import { loadLakeCatalog } from "@/lakes/catalog/lakeCatalog";
import { type MapPacks, type PackDefinition, TilePackLimitError } from "@/lakes/downloads/mapPacks";
import { estimateBaseMapBytes } from "@/lakes/downloads/tilePacks";
import { createObservableValue, type WritableValue } from "@/system/observableValue";
import type { SystemAdapters } from "@/system/systemAdapters";

export const DOWNLOAD_STEP_MS = 200;
export const DOWNLOAD_STEP_COUNT = 20;
/** The step at which a fault takes effect: 40%. */
const FAULT_STEP = 8;

export type DownloadFault = "none" | "stall" | "refuse" | "tilePackLimit";

export interface SimulatedPack extends PackDefinition {
  completedStepCount: number;
}

export interface SimulatedMapPacks extends MapPacks {
  fault: WritableValue<DownloadFault>;
}

type Dependencies = Pick<SystemAdapters, "clock" | "isOnline"> & {
  /** Mapbox's tile store, which outlives the app's process. */
  storedPacks: WritableValue<readonly SimulatedPack[]>;
};

function isComplete(pack: SimulatedPack): boolean {
  return pack.completedStepCount === DOWNLOAD_STEP_COUNT;
}

function getPackBytes({ id, bbox }: PackDefinition): number {
  const chartBytes = loadLakeCatalog().find((lake) => lake.id === id)?.sizeBytes ?? 0;
  return chartBytes + estimateBaseMapBytes(bbox, []);
}

/** Fills a pack's progress on the clock, and fails when it is told to or the network is lost. */
export function createSimulatedMapPacks({ clock, isOnline, storedPacks }: Dependencies): SimulatedMapPacks {
  const fault = createObservableValue<DownloadFault>("none");

  function findPack(packId: string): SimulatedPack | undefined {
    return storedPacks.get().find((pack) => pack.id === packId);
  }

  function omitPack(packId: string): SimulatedPack[] {
    return storedPacks.get().filter((pack) => pack.id !== packId);
  }

  /** Returns the pack's step count after one more step of time. */
  function advanceDownload({ id, completedStepCount }: SimulatedPack): number {
    if (!isOnline.get()) throw new Error(`Pack ${id} failed: the device is offline`);
    if (fault.get() === "tilePackLimit") throw new TilePackLimitError(`Pack ${id} exceeds the limit`);
    if (fault.get() === "none" || completedStepCount < FAULT_STEP) {
      return Math.min(DOWNLOAD_STEP_COUNT, completedStepCount + 1);
    }
    if (fault.get() === "refuse") throw new Error(`Pack ${id} failed: the server refused a request`);
    return completedStepCount;
  }

  return {
    fault,

    async createPack(definition, onProgress) {
      const { id } = definition;
      const totalBytes = getPackBytes(definition);
      const pack = { ...definition, completedStepCount: findPack(id)?.completedStepCount ?? 0 };
      storedPacks.set([...omitPack(id), pack]);

      do {
        await new Promise<void>((resolve) => clock.schedule(resolve, DOWNLOAD_STEP_MS));
        if (findPack(id) !== pack) throw new Error(`Pack ${id} was deleted`);
        pack.completedStepCount = advanceDownload(pack);
        storedPacks.set([...storedPacks.get()]);
        const progress = pack.completedStepCount / DOWNLOAD_STEP_COUNT;
        onProgress({ progress, bytes: Math.round(progress * totalBytes) });
      } while (!isComplete(pack));
    },

    deletePack: async (packId) => storedPacks.set(omitPack(packId)),

    list: async () => storedPacks.get().map((pack) => ({ id: pack.id, isComplete: isComplete(pack) })),
  };
}
