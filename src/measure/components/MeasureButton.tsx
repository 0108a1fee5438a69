import type { ReactNode } from "react";

export function MeasureButton(): ReactNode {
  return null;
}
