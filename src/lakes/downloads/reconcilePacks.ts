import type { ChartStore } from "../chart/chartStore";
import type { MapPacks } from "./mapPacks";
import { DATA_MISSING_STATUS } from "./offlinePack";
import type { PackStore } from "./packStore";

interface Dependencies {
  mapPacks: MapPacks;
  packStore: PackStore;
  chartStore: ChartStore;
}

/** Fails the complete packs whose tiles or features are gone, and deletes the tiles that no pack owns. */
export async function reconcilePacks({ mapPacks, packStore, chartStore }: Dependencies): Promise<void> {
  const storedPacks = await mapPacks.list();
  const idsWithTiles = new Set(storedPacks.filter((pack) => pack.isComplete).map((pack) => pack.id));
  const idsWithFeatures = new Set(await chartStore.listPackIds());

  for (const { id, kind } of packStore.completePacks.get()) {
    const isIntact = idsWithTiles.has(id) && (kind === "topo" || idsWithFeatures.has(id));
    if (!isIntact) packStore.updateStatus(id, DATA_MISSING_STATUS);
  }

  for (const { id } of storedPacks) {
    if (!packStore.findPack(id)) await mapPacks.deletePack(id);
  }
}
