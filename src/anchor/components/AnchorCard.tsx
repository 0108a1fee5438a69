import type { ReactNode } from "react";

export function AnchorCard(): ReactNode {
  return null;
}
