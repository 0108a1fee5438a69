import { memo, type ReactNode, useCallback, useMemo } from "react";

import type { BoundingBox } from "@/geo/boundingBox";
import { MapSource } from "@/map/components/MapElements";
import { useMapPress } from "@/map/hooks/useMapPress";
import type { MapLayer, MapPress, MapSourceData } from "@/map/mapRenderer";
import { useAbortableLoader } from "@/ui/hooks/useAbortableLoader";
import { useDatabase } from "@/ui/hooks/useLiveQuery";
import { openSheet } from "@/ui/sheetNavigation";

import { type LineResolution, type MapTrack, readTrackFeatures } from "../trackFeatures";
import { createTrackLineLayers } from "../trackLineLayers";

const DIMMED_OPACITY = 0.4;

interface TrackLineSourceProps extends Pick<MapLayer, "minzoom" | "maxzoom"> {
  id: string;
  tracks: readonly MapTrack[];
  resolution: LineResolution;
  bounds: BoundingBox;
  /** Dims every other track. */
  focusedTrackId?: string;
}

/** `tracks` and `bounds` must be stable: a change of either reads the lines again and sends them to the map. */
export const TrackLineSource = memo(function TrackLineSource(props: TrackLineSourceProps): ReactNode {
  const { id, tracks, resolution, bounds, focusedTrackId, minzoom = 0, maxzoom = 24 } = props;
  const database = useDatabase();

  const loadSource = useCallback(
    async (signal: AbortSignal): Promise<MapSourceData> => ({
      type: "geojson",
      data: await readTrackFeatures(database, tracks, { resolution, bounds, signal }),
    }),
    [bounds, database, resolution, tracks],
  );
  const source = useAbortableLoader("readTrackFeatures", loadSource).data;

  const layers = useMemo(() => {
    const opacity = focusedTrackId
      ? ["case", ["==", ["get", "trackId"], focusedTrackId], 1, DIMMED_OPACITY]
      : 1;
    return createTrackLineLayers(id).map((layer) => ({
      ...layer,
      minzoom,
      maxzoom,
      paint: { ...layer.paint, "line-opacity": opacity },
    }));
  }, [focusedTrackId, id, maxzoom, minzoom]);

  const openPressedTrack = useCallback(
    async (press: MapPress): Promise<boolean> => {
      const [feature] = source ? await press.queryFeatures(layers.map((layer) => layer.id)) : [];
      if (feature) openSheet(`/tracks/${feature.properties?.trackId}`);
      return feature !== undefined;
    },
    [layers, source],
  );
  useMapPress({ level: "line", onPress: openPressedTrack });

  return source && <MapSource id={id} level="line" source={source} layers={layers} />;
});
