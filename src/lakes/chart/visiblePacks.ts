import { type BoundingBox, getBoxCenter, intersectsBox } from "@/geo/boundingBox";
import { getDistanceToBoxM } from "@/geo/boxDistance";

import { isPackComplete, type OfflinePack } from "../downloads/offlinePack";

/** Each chart is a source with its own layers. Only a view of several counties holds more than this. */
export const MAX_MOUNTED_CHART_COUNT = 16;
/** The margin, as a fraction of the viewport's size, in which a chart is mounted before it pans into view. */
const VIEWPORT_MARGIN = 0.5;

function expandViewport([west, south, east, north]: BoundingBox): BoundingBox {
  const lonMargin = (east - west) * VIEWPORT_MARGIN;
  const latMargin = (north - south) * VIEWPORT_MARGIN;
  return [west - lonMargin, south - latMargin, east + lonMargin, north + latMargin];
}

/**
 * The downloaded charts to mount for `viewport`. Beyond the limit those nearest to its centre are kept,
 * and the base map shows the other lakes. The result keeps the order of `packs`, so that it is stable.
 */
export function selectVisiblePacks(packs: readonly OfflinePack[], viewport: BoundingBox): OfflinePack[] {
  const nearBox = expandViewport(viewport);
  const nearPacks = packs.filter(
    (pack) => pack.kind === "lake" && isPackComplete(pack) && intersectsBox(pack.bbox, nearBox),
  );
  if (nearPacks.length <= MAX_MOUNTED_CHART_COUNT) return nearPacks;

  const center = getBoxCenter(viewport);
  const nearestPacks = nearPacks
    .map((pack) => ({ pack, distanceM: getDistanceToBoxM(center, pack.bbox) }))
    .sort((a, b) => a.distanceM - b.distanceM)
    .slice(0, MAX_MOUNTED_CHART_COUNT)
    .map(({ pack }) => pack);
  return nearPacks.filter((pack) => nearestPacks.includes(pack));
}
