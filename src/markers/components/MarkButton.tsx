import type { ReactElement } from "react";

import { useLocationAccess, usePosition } from "@/location/hooks/useLocation";
import { isAccuracyWithinLimit } from "@/location/locationFix";
import { useFailureToast } from "@/ui/hooks/useFailureToast";
import { showToast } from "@/ui/toast";
import { ToolbarButton } from "@/ui/ToolbarButton";

import { usePlaceMarker } from "../hooks/usePlaceMarker";

export function MarkButton(): ReactElement {
  const { getCurrentFix } = usePosition();
  const { requestAccess } = useLocationAccess();
  const placeMarker = usePlaceMarker();
  const reportFailure = useFailureToast();

  async function markPosition(): Promise<void> {
    const fix = getCurrentFix();
    if (fix && isAccuracyWithinLimit(fix)) return placeMarker(fix);
    // `requestAccess` explains a missing permission itself.
    if (!(await requestAccess("position"))) return;
    const cause = fix ? "GPS is too weak to mark this spot" : "No GPS position right now";
    showToast({ message: `${cause}. Try again, or press and hold the map.` });
  }

  return (
    <ToolbarButton
      icon="map-marker-plus-outline"
      label="Mark"
      onPress={() => void reportFailure(markPosition(), "Couldn't get your position. Try again.")}
    />
  );
}
