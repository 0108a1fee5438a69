import type { ReactElement } from "react";

import { ToolbarButton } from "@/ui/ToolbarButton";

import { useIsArmed } from "../hooks/useAnchorState";
import { useOpenAnchorPanel } from "../hooks/useOpenAnchorPanel";

export function AnchorButton(): ReactElement {
  return (
    <ToolbarButton icon="anchor" label="Anchor" isActive={useIsArmed()} onPress={useOpenAnchorPanel()} />
  );
}
