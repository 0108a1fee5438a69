import type { ReactElement } from "react";

import { useMap } from "@/map/hooks/useMap";
import { closeAllSheets } from "@/ui/sheetNavigation";
import { ToolbarButton } from "@/ui/ToolbarButton";

import { MEASURE_TOOL } from "../hooks/useMeasurement";

export function MeasureButton(): ReactElement {
  const map = useMap();

  function startMeasuring(): void {
    closeAllSheets();
    map.setActiveTool(MEASURE_TOOL);
  }

  return <ToolbarButton icon="ruler" label="Measure" onPress={startMeasuring} />;
}
