import type { ReactNode } from "react";

export function AnchorButton(): ReactNode {
  return null;
}
