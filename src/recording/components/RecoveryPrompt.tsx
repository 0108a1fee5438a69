import type { ReactNode } from "react";

export function RecoveryPrompt(): ReactNode {
  return null;
}
