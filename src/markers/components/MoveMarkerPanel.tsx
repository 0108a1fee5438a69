import type { ReactNode } from "react";

export function MoveMarkerPanel(): ReactNode {
  return null;
}
