import type { ReactNode } from "react";

export function ChartLayers(): ReactNode {
  return null;
}
