import type { Contour, DepthBand } from "@/api/chartSchemas";

export type DepthArea = Omit<DepthBand, "shade">;
export type DepthLine = Omit<Contour, "isMajor">;

const MAX_MAJOR_LEVEL_COUNT = 7;

/** The distinct values of `depthsM`, shallowest first. */
function listDepthLevels(depthsM: readonly number[]): number[] {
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

/** Makes evenly spaced levels major, few enough to be legible at the general scale. */
export function rankDepthLines(lines: readonly DepthLine[]): Contour[] {
  const levels = listDepthLevels(lines.map(({ depthM }) => depthM));
  const majorInterval = Math.ceil(levels.length / MAX_MAJOR_LEVEL_COUNT);
  return lines.map((line) => ({ ...line, isMajor: (levels.indexOf(line.depthM) + 1) % majorInterval === 0 }));
}
