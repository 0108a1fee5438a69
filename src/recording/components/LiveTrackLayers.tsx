import type { ReactNode } from "react";

export function LiveTrackLayers(): ReactNode {
  return null;
}
