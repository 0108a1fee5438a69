import type { ReactNode } from "react";

export function ChartStatus(): ReactNode {
  return null;
}
