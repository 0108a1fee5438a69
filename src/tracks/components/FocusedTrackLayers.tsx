import { type ReactElement, useCallback, useMemo } from "react";

import { MapSource } from "@/map/components/MapElements";
import type { MapLayer, MapSourceData } from "@/map/mapRenderer";
import { useAbortableLoader } from "@/ui/hooks/useAbortableLoader";
import { useDatabase } from "@/ui/hooks/useLiveQuery";
import { LIGHT_THEME } from "@/ui/theme";

import type { Track } from "../track";
import { MAX_FULL_DETAIL_POINT_COUNT, readEndpointFeatures, WORLD_BOUNDS } from "../trackFeatures";
import { TrackLineSource } from "./TrackLineSource";

/** A ring at the start and a dot at the end. */
function createEndpointLayer(color: string): MapLayer {
  const white = LIGHT_THEME.colors.surface;
  return {
    id: "focused-track-endpoints",
    type: "circle",
    paint: {
      "circle-radius": ["case", ["get", "isStart"], 4.5, 6],
      "circle-color": ["case", ["get", "isStart"], white, color],
      "circle-stroke-color": ["case", ["get", "isStart"], color, white],
      "circle-stroke-width": 3,
    },
  };
}

/** Marks the ends of the track whose sheet is open, and draws its line even if it is hidden. */
export function FocusedTrackLayers({
  track: { key, id, color, pointCount, isVisible },
}: {
  track: Track;
}): ReactElement {
  const database = useDatabase();
  const tracks = useMemo(() => [{ key, id, color, pointCount }], [color, id, key, pointCount]);
  const layers = useMemo(() => [createEndpointLayer(color)], [color]);
  const loadEndpoints = useCallback(
    async (): Promise<MapSourceData> => ({
      type: "geojson",
      data: await readEndpointFeatures(database, { key, pointCount }),
    }),
    [database, key, pointCount],
  );
  const endpoints = useAbortableLoader("readEndpointFeatures", loadEndpoints).data;
  const resolution = pointCount > MAX_FULL_DETAIL_POINT_COUNT ? "overview" : "detail";

  return (
    <>
      {!isVisible && (
        <TrackLineSource id="focused-track" tracks={tracks} resolution={resolution} bounds={WORLD_BOUNDS} />
      )}
      {endpoints && (
        <MapSource id="focused-track-endpoints" level="symbol" source={endpoints} layers={layers} />
      )}
    </>
  );
}
