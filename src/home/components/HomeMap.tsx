import { type ReactElement, type ReactNode, useEffect } from "react";
import { StyleSheet, View } from "react-native";

import { AnchorLayers } from "@/anchor/components/AnchorLayers";
import { CommunityLayers } from "@/community/components/CommunityLayers";
import { ChartLayers } from "@/lakes/components/ChartLayers";
import { useBaseMapStyle } from "@/lakes/hooks/useBaseMapStyle";
import { PositionLayers } from "@/location/components/PositionLayers";
import { MapCanvas } from "@/map/components/MapCanvas";
import type { MapRenderer } from "@/map/mapRenderer";
import { MarkerLayers } from "@/markers/components/MarkerLayers";
import { MeasureLayers } from "@/measure/components/MeasureLayers";
import { LiveTrackLayers } from "@/recording/components/LiveTrackLayers";
import { SearchLayers } from "@/search/components/SearchLayers";
import { useSettings } from "@/settings/hooks/useSettings";
import { TrackLayers } from "@/tracks/components/TrackLayers";
import { useTopBottomOverlay } from "@/ui/hooks/useBottomOverlay";
import type { LoadResult } from "@/ui/hooks/useLoader";
import { RenderBoundary } from "@/ui/RenderBoundary";

import { useIsExpanded } from "../hooks/useIsExpanded";
import { FailureScreen } from "./FailureScreen";

const ATTRIBUTION_MARGIN = 6;

// One element for every render, so that a change of the map's own props re-renders no layer.
const LAYERS = (
  <>
    <ChartLayers />
    <TrackLayers />
    <LiveTrackLayers />
    <CommunityLayers />
    <MarkerLayers />
    <SearchLayers />
    <AnchorLayers />
    <MeasureLayers />
    <PositionLayers />
  </>
);

function LoadedMap({ renderer }: { renderer: MapRenderer }): ReactElement {
  const { mapTelemetry } = useSettings();
  useEffect(() => renderer.setTelemetryEnabled(mapTelemetry), [mapTelemetry, renderer]);

  return (
    <MapCanvas
      renderer={renderer}
      mapStyle={useBaseMapStyle()}
      isExpanded={useIsExpanded()}
      attributionOffset={useTopBottomOverlay().height + ATTRIBUTION_MARGIN}
    >
      {LAYERS}
    </MapCanvas>
  );
}

/** Without `retry`, the cause is a missing token. */
function MapUnavailable({ retry }: { retry?: () => void }): ReactElement {
  return (
    <View style={StyleSheet.absoluteFill}>
      <FailureScreen
        icon="map-marker-question-outline"
        title={retry ? "Couldn't show the map" : "This copy of Limpkin has no map"}
        message={`${retry ? "" : "It was built without a Mapbox token. "}You can still record tracks, mark spots and set the anchor alarm.`}
        action={retry && { label: "Try again", onPress: retry }}
      />
    </View>
  );
}

/** A failure here leaves the controls around the map working. */
export function HomeMap({ renderer }: { renderer: LoadResult<MapRenderer | null> }): ReactNode {
  if (renderer.status === "loading") return null;
  if (renderer.status === "failed") return <MapUnavailable retry={renderer.retry} />;
  if (renderer.data === null) return <MapUnavailable />;
  return (
    <RenderBoundary renderFallback={(retry) => <MapUnavailable retry={retry} />}>
      <LoadedMap renderer={renderer.data} />
    </RenderBoundary>
  );
}
