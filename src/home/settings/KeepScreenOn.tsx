import type { ReactNode } from "react";

export function KeepScreenOn(): ReactNode {
  return null;
}
