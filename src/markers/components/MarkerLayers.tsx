import type { ReactNode } from "react";

export function MarkerLayers(): ReactNode {
  return null;
}
