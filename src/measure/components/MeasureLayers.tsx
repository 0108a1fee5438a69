import type { ReactNode } from "react";

export function MeasureLayers(): ReactNode {
  return null;
}
