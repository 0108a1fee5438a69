import type { ReactNode } from "react";

export function AnchorPanel(): ReactNode {
  return null;
}
