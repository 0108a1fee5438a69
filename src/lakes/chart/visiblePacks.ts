import { type BoundingBox, getBoxCenter, intersectsBox } from "@/geo/boundingBox";
import { getDistanceToBoxM } from "@/geo/boxDistance";

import type { OfflinePack } from "../downloads/offlinePack";

/** Each chart is a source with its own layers. Only a view of several counties holds more than this. */
export const MAX_MOUNTED_CHART_COUNT = 16;

/**
 * The lake packs to mount for a map that shows `bounds`. Beyond the limit those nearest to its centre are kept,
 * and the base map shows the other lakes. The result keeps the order of `packs`, so that it is stable.
 */
export function selectVisiblePacks(packs: readonly OfflinePack[], bounds: BoundingBox): OfflinePack[] {
  const nearPacks = packs.filter((pack) => pack.kind === "lake" && intersectsBox(pack.bbox, bounds));
  if (nearPacks.length <= MAX_MOUNTED_CHART_COUNT) return nearPacks;

  const center = getBoxCenter(bounds);
  const nearestPacks = nearPacks
    .map((pack) => ({ pack, distanceM: getDistanceToBoxM(center, pack.bbox) }))
    .sort((a, b) => a.distanceM - b.distanceM)
    .slice(0, MAX_MOUNTED_CHART_COUNT)
    .map(({ pack }) => pack);
  return nearPacks.filter((pack) => nearestPacks.includes(pack));
}
