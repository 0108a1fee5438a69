import { type ReactElement, type ReactNode, useCallback, useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import { subscribe } from "valtio";

import { useSystem } from "@/ui/hooks/useSystem";

import { MAX_ZOOM, MIN_ZOOM } from "../camera";
import { type MapViewRole, toViewCamera, ZOOM_OFFSETS } from "../cameraLink";
import { MapRegionContext, useMap, useMapRenderer } from "../hooks/useMap";
import { getMapRegion, type MapRegion } from "../mapRegion";
import type { MapViewHandle } from "../mapRenderer";

const REGION_UPDATE_INTERVAL_MS = 200;

/** Throttled, so that a flight across the state does not load every area on the way. */
function useViewRegion(role: MapViewRole): MapRegion {
  const { state } = useMap();
  const [region, setRegion] = useState(() =>
    getMapRegion(null, toViewCamera(state.camera, role), state.size),
  );

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const unsubscribe = subscribe(state, () => {
      timer ??= setTimeout(() => {
        timer = undefined;
        setRegion((previousRegion) =>
          getMapRegion(previousRegion, toViewCamera(state.camera, role), state.size),
        );
      }, REGION_UPDATE_INTERVAL_MS);
    });
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [role, state]);

  return region;
}

interface LinkedMapViewProps {
  role: MapViewRole;
  mapStyle: string;
  attributionOffset: number | null;
  children: ReactNode;
}

export function LinkedMapView({
  role,
  mapStyle,
  attributionOffset,
  children,
}: LinkedMapViewProps): ReactElement {
  const renderer = useMapRenderer();
  const { state, cameraLink, pressHandlers, handleTouch } = useMap();
  const { logError } = useSystem();
  const region = useViewRegion(role);
  const [initialCamera] = useState(() => toViewCamera(state.camera, role));
  const attachView = useCallback(
    (view: MapViewHandle | null) => cameraLink.attachView(role, view),
    [cameraLink, role],
  );

  return (
    <View style={StyleSheet.absoluteFill} onTouchStart={() => handleTouch(role)}>
      <renderer.MapView
        ref={attachView}
        testID={`${role}-map`}
        mapStyle={mapStyle}
        initialCamera={initialCamera}
        minZoom={MIN_ZOOM + ZOOM_OFFSETS[role]}
        maxZoom={MAX_ZOOM + ZOOM_OFFSETS[role]}
        attributionOffset={attributionOffset}
        onCameraChange={(camera, isGesture) => cameraLink.reportCamera(role, camera, isGesture)}
        onPress={(press) => {
          const { zoom } = toViewCamera(state.camera, role);
          pressHandlers.dispatchPress(press, zoom).catch((error) => logError("dispatchPress", error));
        }}
        onLongPress={pressHandlers.dispatchLongPress}
      >
        <MapRegionContext value={region}>{children}</MapRegionContext>
      </renderer.MapView>
    </View>
  );
}
