import { useMemo, useSyncExternalStore } from "react";

import { useObservableValue } from "@/ui/hooks/useSystem";
import { formatByteCount } from "@/units/measurements";

import { isPackComplete, type OfflinePack } from "../downloads/offlinePack";
import { getStoredBytes } from "../downloads/tilePacks";
import type { LakeListing } from "../listing/lakeListings";
import { useLakeServices } from "./useLakeServices";

export function usePacks(): readonly OfflinePack[] {
  return useObservableValue(useLakeServices().packs);
}

/** Unlike `usePacks`, this does not re-render with a download's progress. */
export function useCompletePacks(): readonly OfflinePack[] {
  return useObservableValue(useLakeServices().completePacks);
}

export function useLakeListings(): readonly LakeListing[] {
  return useObservableValue(useLakeServices().listings);
}

/** Re-renders only when the selected listing changes. */
export function useLakeListing(lakeId: string | null): LakeListing | null {
  const { listings } = useLakeServices();
  return useSyncExternalStore(
    listings.subscribe,
    () => listings.get().find(({ lake }) => lake.id === lakeId) ?? null,
  );
}

/** The storage that all charts and regions use. */
export function useStoredChartBytes(): number {
  const packs = usePacks();
  return useMemo(() => getStoredBytes(packs), [packs]);
}

/** "2 of 209 on this phone · 31 MB". */
export function useLakeSummary(): string {
  const listings = useLakeListings();
  const storedBytes = useStoredChartBytes();
  const downloadedCount = listings.filter(({ pack }) => isPackComplete(pack)).length;
  const summary = `${downloadedCount} of ${listings.length} on this phone`;
  return storedBytes > 0 ? `${summary} · ${formatByteCount(storedBytes)}` : summary;
}
