import type { ReactNode } from "react";

export function CommunityLayers(): ReactNode {
  return null;
}
