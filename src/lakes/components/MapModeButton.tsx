import type { ReactNode } from "react";

export function MapModeButton(): ReactNode {
  return null;
}
