import type { ReactNode } from "react";

export function TrackLayers(): ReactNode {
  return null;
}
