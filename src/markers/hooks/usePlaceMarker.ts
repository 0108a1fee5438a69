import { useCallback } from "react";

import type { Coordinate } from "@/geo/coordinate";
import { useFailureToast } from "@/ui/hooks/useFailureToast";
import { openSheet } from "@/ui/sheetNavigation";
import { showToast } from "@/ui/toast";

import type { Marker } from "../marker";
import { useMarkerService } from "./useMarkerService";

/** Returns a function that saves a marker at once and offers Edit and Undo. */
export function usePlaceMarker(): (position: Coordinate) => void {
  const { placeMarker, discardMarker } = useMarkerService();
  const reportFailure = useFailureToast();

  return useCallback(
    (position) => {
      function showSavedToast({ id }: Marker): void {
        showToast({
          message: "Marker saved",
          actions: [
            { label: "Edit", onPress: () => openSheet(`/markers/${id}`) },
            { label: "Undo", onPress: () => void reportFailure(discardMarker(id)) },
          ],
        });
      }
      void reportFailure(placeMarker(position).then(showSavedToast));
    },
    [placeMarker, discardMarker, reportFailure],
  );
}
