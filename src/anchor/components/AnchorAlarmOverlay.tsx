import type { ReactNode } from "react";

import { useKeepAwake } from "@/ui/hooks/useKeepAwake";
import { ModalLayer } from "@/ui/ModalLayer";

import { getSoundingAlarm } from "../anchorWatch";
import { useAnchorService } from "../hooks/useAnchorService";
import { useAnchorState, useWatchWarnings } from "../hooks/useAnchorState";
import { useOpenAnchorPanel } from "../hooks/useOpenAnchorPanel";
import { AlarmScreen } from "./AlarmScreen";

/** Shows a sounding alarm above everything else, and keeps the screen on where the alarm depends on it. */
export function AnchorAlarmOverlay(): ReactNode {
  const { dismissAlarm } = useAnchorService();
  const openAnchorPanel = useOpenAnchorPanel();
  const watch = useAnchorState((state) => (getSoundingAlarm(state.watch) ? state.watch : null));
  const isForegroundOnly = useWatchWarnings().includes("foregroundOnly");
  useKeepAwake("anchor", isForegroundOnly || watch !== null);
  if (!watch?.alarm) return null;

  function dismissAndShowPanel(): void {
    void dismissAlarm();
    openAnchorPanel();
  }

  return (
    // Android's back button is too easy to press in a pocket to count as a dismissal.
    <ModalLayer onRequestClose={() => undefined}>
      <AlarmScreen watch={watch} alarm={watch.alarm} onDismiss={dismissAndShowPanel} />
    </ModalLayer>
  );
}
