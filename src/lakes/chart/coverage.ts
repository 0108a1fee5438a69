import type { BoundingBox } from "@/geo/boundingBox";

const WORLD: BoundingBox = [-180, -85, 180, 85];

/**
 * Divides the world outside `boxes` into rectangles that do not overlap. One polygon with a hole for each
 * box would not do: holes that overlap each other are invalid, and are drawn wrongly.
 */
export function getUncoveredBoxes(boxes: readonly BoundingBox[]): BoundingBox[] {
  const [worldWest, worldSouth, worldEast, worldNorth] = WORLD;
  const boxesFromWest = [...boxes].sort((a, b) => a[0] - b[0]);
  const edgeLats = new Set([worldSouth, worldNorth, ...boxes.flatMap((box) => [box[1], box[3]])]);
  const sortedLats = [...edgeLats].sort((a, b) => a - b);

  return sortedLats.slice(1).flatMap((north, index) => {
    const south = sortedLats[index]!;
    const gaps: BoundingBox[] = [];
    let west = worldWest;
    for (const box of boxesFromWest) {
      if (box[1] >= north || box[3] <= south) continue;
      if (box[0] > west) gaps.push([west, south, box[0], north]);
      west = Math.max(west, box[2]);
    }
    return west < worldEast ? [...gaps, [west, south, worldEast, north] as const] : gaps;
  });
}
