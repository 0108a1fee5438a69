import { writeFileSync } from "node:fs";
import path from "node:path";

import { POINT_TYPE_STYLES } from "@/community/pointTypes";

import { drawGlyphBadge } from "./drawBadge";

/** Diamonds, so that shape tells them from the round markers and the square boat ramps. */
export function drawCommunityImages(outputDirectory: string): void {
  for (const [type, { icon, color }] of Object.entries(POINT_TYPE_STYLES)) {
    const image = drawGlyphBadge(icon, { color, radius: 13.5, shape: "diamond" });
    writeFileSync(path.join(outputDirectory, `community-${type}@3x.png`), image);
  }
}
