import type { ReactNode } from "react";

export function AnchorLayers(): ReactNode {
  return null;
}
