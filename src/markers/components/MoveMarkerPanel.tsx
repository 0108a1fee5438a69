import { type ReactElement, type ReactNode, useCallback, useState } from "react";

import type { Coordinate } from "@/geo/coordinate";
import { getDistanceM } from "@/geo/distance";
import { DragHandle } from "@/map/components/DragHandle";
import { ToolPanel } from "@/map/components/ToolPanel";
import { useIsToolActive, useMap } from "@/map/hooks/useMap";
import { useMapFocus } from "@/map/hooks/useMapFocus";
import { useMapPress } from "@/map/hooks/useMapPress";
import type { MapPress } from "@/map/mapRenderer";
import { useSettings } from "@/settings/hooks/useSettings";
import { AppText } from "@/ui/AppText";
import { ButtonRow } from "@/ui/Button";
import { useFailureToast } from "@/ui/hooks/useFailureToast";
import { useObservableValue } from "@/ui/hooks/useSystem";
import { openSheet } from "@/ui/sheetNavigation";
import { formatQuantity, toRangeQuantity } from "@/units/measurements";

import { useMarkerService } from "../hooks/useMarkerService";
import type { Marker } from "../marker";
import { formatDecimalPosition } from "../positionText";
import { MarkerBadge } from "./MarkerBadge";

export const MOVE_MARKER_TOOL = "moveMarker";

function MoveMarkerTool({ marker }: { marker: Marker }): ReactElement {
  const map = useMap();
  const { updateMarker } = useMarkerService();
  const { distanceUnit } = useSettings();
  const reportFailure = useFailureToast();
  const [position, setPosition] = useState<Coordinate>(marker);
  const movedDistance = formatQuantity(toRangeQuantity(getDistanceM(marker, position), distanceUnit));

  const moveToPress = useCallback(({ coordinate }: MapPress) => {
    setPosition(coordinate);
    return true;
  }, []);
  useMapPress({ level: "tool", onPress: moveToPress });
  useMapFocus(marker);

  function returnToEditor(): void {
    map.setActiveTool(null);
    openSheet(`/markers/${marker.id}`);
  }

  async function savePosition(): Promise<void> {
    if (await reportFailure(updateMarker(marker.id, { position }))) returnToEditor();
  }

  return (
    <>
      <DragHandle label={`${marker.name}, drag to move`} coordinate={position} onDrag={setPosition}>
        <MarkerBadge icon={marker.icon} isOnMap />
      </DragHandle>
      <ToolPanel title="Move marker" subtitle="Drag it, or tap the new spot" onClose={returnToEditor}>
        <AppText isTabular>
          {formatDecimalPosition(position)}
          <AppText color="secondaryText"> · moved {movedDistance}</AppText>
        </AppText>
        <ButtonRow
          buttons={[
            { label: "Cancel", tone: "neutral", onPress: returnToEditor },
            { label: "Save", onPress: savePosition },
          ]}
        />
      </ToolPanel>
    </>
  );
}

export function MoveMarkerPanel(): ReactNode {
  const marker = useObservableValue(useMarkerService().markerToMove);
  return useIsToolActive(MOVE_MARKER_TOOL) && marker && <MoveMarkerTool key={marker.id} marker={marker} />;
}
