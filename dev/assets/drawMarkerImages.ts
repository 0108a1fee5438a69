import { mkdirSync, writeFileSync } from "node:fs";
import path from "node:path";

import { CLUSTER_COUNT_STEPS } from "@/markers/markerFeatures";
import { MARKER_ICONS } from "@/markers/markerIcons";

import { drawGlyphBadge, drawTextBadge } from "./drawBadge";

const CLUSTER_COLOR = "#0D2129";

function formatClusterCount(count: number): string {
  if (count < 10) return String(count);
  return count < 1000 ? `${count}+` : `${count / 1000}k+`;
}

/** Writes the map's image for each marker icon and each cluster count into `outputDirectory`/markers. */
export function drawMarkerImages(outputDirectory: string): void {
  const markerDirectory = path.join(outputDirectory, "markers");
  mkdirSync(markerDirectory, { recursive: true });

  for (const [iconId, { glyph, color }] of Object.entries(MARKER_ICONS)) {
    writeFileSync(
      path.join(markerDirectory, `marker-${iconId}@3x.png`),
      drawGlyphBadge(glyph, { color, radius: 14 }),
    );
  }
  for (const count of CLUSTER_COUNT_STEPS) {
    const label = formatClusterCount(count);
    const image = drawTextBadge(label, { color: CLUSTER_COLOR, radius: 12 + 2 * label.length });
    writeFileSync(path.join(markerDirectory, `cluster-${count}@3x.png`), image);
  }
}
