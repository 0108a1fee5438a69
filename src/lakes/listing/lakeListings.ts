import type { ChartIndex, ChartIndexEntry } from "@/api/chartSchemas";

import type { Lake } from "../catalog/lakeCatalog";
import type { OfflinePack } from "../downloads/offlinePack";

export interface LakeListing {
  /** The catalogue's lake, with the size and bounds of the index where that has it. */
  lake: Lake;
  /** Null until the server's chart index has been fetched once. */
  indexEntry: ChartIndexEntry | null;
  pack: OfflinePack | null;
}

export function createListings(catalog: readonly Lake[], index: ChartIndex | null): LakeListing[] {
  const entriesById = new Map(index?.lakes.map((entry) => [entry.id, entry]));
  return catalog.map((lake) => {
    const indexEntry = entriesById.get(lake.id) ?? null;
    const { sizeBytes, chartBounds } = indexEntry ?? lake;
    return { lake: { ...lake, sizeBytes, chartBounds }, indexEntry, pack: null };
  });
}

/** Keeps the listings whose pack is unchanged, so that progress redraws one row. */
export function attachPacks(listings: readonly LakeListing[], packs: readonly OfflinePack[]): LakeListing[] {
  const packsByLakeId = new Map(packs.map((pack) => [pack.lakeId, pack]));
  return listings.map((listing) => {
    const pack = packsByLakeId.get(listing.lake.id) ?? null;
    return pack === listing.pack ? listing : { ...listing, pack };
  });
}
