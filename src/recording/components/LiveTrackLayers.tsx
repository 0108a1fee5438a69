import { type ReactElement, type ReactNode, useMemo } from "react";

import type { LonLat } from "@/geo/coordinate";
import { MapSource } from "@/map/components/MapElements";
import type { MapLayer, MapSourceData } from "@/map/mapRenderer";
import { createTrackLineLayers } from "@/tracks/trackLineLayers";
import { useProxySelector } from "@/ui/hooks/useProxySelector";
import { useObservableValue } from "@/ui/hooks/useSystem";

import { useRecorder } from "../hooks/useRecorder";

function LiveLine({ id, lines, color }: { id: string; lines: LonLat[][]; color: string }): ReactElement {
  const layers = useMemo<MapLayer[]>(() => {
    const [casing, line] = createTrackLineLayers(id);
    // Both casings lie under both lines, so the joint between the two parts does not show.
    return [{ ...casing, level: "line" }, line];
  }, [id]);

  const source = useMemo<MapSourceData>(
    () => ({
      type: "geojson",
      data: {
        type: "FeatureCollection",
        features: lines.map((coordinates) => ({
          type: "Feature",
          geometry: { type: "LineString", coordinates },
          properties: { color },
        })),
      },
    }),
    [color, lines],
  );

  return <MapSource id={id} level="liveLine" source={source} layers={layers} />;
}

export function LiveTrackLayers(): ReactNode {
  const { state, liveLines } = useRecorder();
  const { sealedLines, tailLines } = useObservableValue(liveLines);
  const color = useProxySelector(state, ({ recording }) => recording?.color);
  if (!color) return null;
  return (
    <>
      <LiveLine id="live-track-sealed" lines={sealedLines} color={color} />
      <LiveLine id="live-track-tail" lines={tailLines} color={color} />
    </>
  );
}
