import { offlineManager, TileStore } from "@rnmapbox/maps";
import { z } from "zod";

import {
  type MapPacks,
  type PackDefinition,
  type PackProgress,
  type StoredPack,
  TilePackLimitError,
} from "@/lakes/downloads/mapPacks";
import { createSerialQueue } from "@/system/serialQueue";
import type { SystemAdapters } from "@/system/systemAdapters";

/** `TileStoreOptions.DISK_QUOTA`. The binding's types have no null, which would restore the default. */
const DISK_QUOTA_KEY = "disk-quota";
const UNLIMITED_QUOTA_BYTES = Number.MAX_SAFE_INTEGER;
/** The binding drops the error's type, and passes on only its message. */
const TILE_PACK_LIMIT_MESSAGE = /maximum allowed/i;

/** What the Kotlin and Swift modules send, which differs from the binding's declared type. */
const statusSchema = z.object({
  state: z.string(),
  completedResourceCount: z.number().default(0),
  completedResourceSize: z.number().default(0),
  erroredResourceCount: z.number().default(0),
  requiredResourceCount: z.number().default(0),
});

type NativeStatus = z.infer<typeof statusSchema>;
type NativePack = Awaited<ReturnType<typeof offlineManager.getPacks>>[number];

interface Download {
  packId: string;
  /** The name of the Mapbox pack. */
  name: string;
  abort(): void;
}

type Dependencies = Pick<SystemAdapters, "createUuid" | "logError"> & { styleUrl: string };

/** Mapbox also reports "complete" for 0 of 0 resources, and for a load in which some resources failed. */
function hasAllResources(status: NativeStatus): boolean {
  return (
    status.requiredResourceCount > 0 &&
    status.completedResourceCount === status.requiredResourceCount &&
    status.erroredResourceCount === 0
  );
}

function getPackId(pack: NativePack): string {
  return pack.metadata?.packId ?? pack.name;
}

async function setDiskQuota(byteCount: number): Promise<void> {
  const tileStore = await TileStore.shared();
  await tileStore.setOption(DISK_QUOTA_KEY, "Maps", byteCount);
}

async function deleteNativePacks(packId: string): Promise<void> {
  for (const pack of await offlineManager.getPacks()) {
    if (getPackId(pack) === packId) await offlineManager.deletePack(pack.name);
  }
}

/**
 * Every attempt is a new Mapbox pack with a name of its own, which finds the earlier attempt's tiles on disk.
 * `resume()` is not used because Android forgets a pack's tilesets on restart and would complete it without
 * the chart, and a name is not reused because the cancelled attempt's error event would reach the new one.
 */
export function createMapboxPacks({ styleUrl, createUuid, logError }: Dependencies): MapPacks {
  const enqueue = createSerialQueue();
  let activeDownload: Download | null = null;
  let hasUnusedTiles = false;

  /** Deleting a pack leaves its tiles on disk. A zero quota evicts them, but would fail a running download. */
  async function evictUnusedTiles(): Promise<void> {
    if (activeDownload || !hasUnusedTiles) return;
    await setDiskQuota(0);
    hasUnusedTiles = false;
  }

  function runDownload(
    { id: packId, bbox, minZoom, maxZoom, tilesetId }: PackDefinition,
    name: string,
    onProgress: (progress: PackProgress) => void,
  ): Promise<void> {
    return new Promise((resolve, reject) => {
      function handleError(_pack: NativePack, { message }: { message: string }): void {
        reject(TILE_PACK_LIMIT_MESSAGE.test(message) ? new TilePackLimitError(message) : new Error(message));
      }

      function handleProgress(_pack: NativePack, payload: unknown): void {
        const status = statusSchema.parse(payload);
        const { completedResourceCount: completedCount, requiredResourceCount: requiredCount } = status;
        if (requiredCount === 0) {
          // The manager unsubscribes after this listener returns, because 0 of 0 reads as "complete".
          queueMicrotask(() => void offlineManager.subscribe(name, handleProgress, handleError));
          return;
        }
        onProgress({ progress: completedCount / requiredCount, bytes: status.completedResourceSize });
        if (hasAllResources(status)) resolve();
        else if (status.state === "complete") {
          reject(new Error(`Pack ${packId} ended with ${completedCount} of ${requiredCount} resources`));
        }
      }

      async function beginPackDownload(): Promise<void> {
        activeDownload = { packId, name, abort: () => reject(new Error(`Pack ${packId} was deleted`)) };
        await setDiskQuota(UNLIMITED_QUOTA_BYTES);
        await deleteNativePacks(packId);
        const [west, south, east, north] = bbox;
        await offlineManager.createPack(
          {
            name,
            styleURL: styleUrl,
            bounds: [
              [east, north],
              [west, south],
            ],
            minZoom,
            maxZoom,
            tilesets: tilesetId === null ? [] : [`mapbox://${tilesetId}`],
            metadata: { packId },
          },
          handleProgress,
          handleError,
        );
      }

      enqueue(beginPackDownload).catch(reject);
    });
  }

  return {
    async createPack(definition, onProgress) {
      const name = `${definition.id}/${createUuid()}`;
      try {
        await runDownload(definition, name, onProgress);
      } finally {
        offlineManager.unsubscribe(name);
        if (activeDownload?.name === name) activeDownload = null;
        enqueue(evictUnusedTiles).catch((error) => logError("evictUnusedTiles", error));
      }
    },

    deletePack: (packId) =>
      enqueue(async () => {
        if (activeDownload?.packId === packId) {
          const { name, abort } = activeDownload;
          activeDownload = null;
          abort();
          await (await offlineManager.getPack(name))?.pause();
        }
        await deleteNativePacks(packId);
        hasUnusedTiles = true;
        await evictUnusedTiles();
      }),

    list: () =>
      enqueue(async () => {
        const storedPacks: StoredPack[] = [];
        for (const pack of await offlineManager.getPacks()) {
          const status = statusSchema.parse(await pack.status());
          storedPacks.push({ id: getPackId(pack), isComplete: hasAllResources(status) });
        }
        return storedPacks;
      }),
  };
}
