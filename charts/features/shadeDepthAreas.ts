import type { DepthBand } from "@/api/chartSchemas";

export type DepthArea = Omit<DepthBand, "shade">;

/** The distinct values of `depthsM`, shallowest first. */
export function listDepthLevels(depthsM: readonly number[]): number[] {
  return [...new Set(depthsM)].sort((a, b) => a - b);
}

/** Shades by rank rather than by depth, so that an 8 ft lake and an 80 ft lake both use the whole palette. */
export function shadeDepthAreas(areas: readonly DepthArea[]): DepthBand[] {
  const levels = listDepthLevels(areas.map(({ minDepthM }) => minDepthM));
  const maxRank = Math.max(1, levels.length - 1);
  return areas
    .map((area) => ({ ...area, shade: levels.indexOf(area.minDepthM) / maxRank }))
    .sort((a, b) => a.shade - b.shade);
}
