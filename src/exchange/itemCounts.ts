import { formatCount } from "@/units/measurements";

export interface ItemCounts {
  trackCount: number;
  markerCount: number;
  photoCount?: number;
}

/** "2 tracks · 5 markers · 1 photo", without the kinds that have none. */
export function describeItemCounts({ trackCount, markerCount, photoCount = 0 }: ItemCounts): string {
  const counts = { track: trackCount, marker: markerCount, photo: photoCount };
  return Object.entries(counts)
    .filter(([, count]) => count > 0)
    .map(([noun, count]) => formatCount(count, noun))
    .join(" · ");
}
