import type { ReactNode } from "react";

export function MeasurePanel(): ReactNode {
  return null;
}
