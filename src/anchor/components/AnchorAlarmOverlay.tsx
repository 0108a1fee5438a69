import type { ReactNode } from "react";

export function AnchorAlarmOverlay(): ReactNode {
  return null;
}
