import type { ReactNode } from "react";

export function RegionPanel(): ReactNode {
  return null;
}
