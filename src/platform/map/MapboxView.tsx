import { BackgroundLayer, Camera, type MapState, MapView } from "@rnmapbox/maps";
import type { Feature, Point } from "geojson";
import {
  type ComponentRef,
  type ReactElement,
  useCallback,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  useState,
} from "react";
import { Platform, StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { toCoordinate, toLonLat } from "@/geo/coordinate";
import type { Camera as MapCamera } from "@/map/camera";
import { getLevelLayerId, MAP_LEVELS, type MapViewProps, PRESS_TOLERANCE } from "@/map/mapRenderer";
import { SCREEN_MARGIN } from "@/ui/theme";

const LOGO_WIDTH = 92;
const HIDDEN_LAYER_STYLE = { visibility: "none" } as const;

type PressFeature = Feature<Point, { screenPointX: number; screenPointY: number }>;

function toCameraStop({ center, zoom, bearingDeg }: MapCamera): object {
  return { centerCoordinate: toLonLat(center), zoomLevel: zoom, heading: bearingDeg };
}

/** iOS measures the margins of the logo and attribution from the safe area, and Android from the view's edge. */
function useOrnamentMargin(attributionOffset: number | null): number {
  const { bottom } = useSafeAreaInsets();
  return Math.max(0, (attributionOffset ?? 0) - (Platform.OS === "ios" ? bottom : 0));
}

export function MapboxView({ ref, mapStyle, attributionOffset, ...props }: MapViewProps): ReactElement {
  const mapRef = useRef<MapView>(null);
  const cameraRef = useRef<ComponentRef<typeof Camera>>(null);
  const [defaultStop, setDefaultStop] = useState(() => toCameraStop(props.initialCamera));
  const bottom = useOrnamentMargin(attributionOffset);

  // MapView subscribes to the native events again whenever this callback changes, so it must stay the same.
  const reportCameraRef = useRef(props.onCameraChange);
  useLayoutEffect(() => {
    reportCameraRef.current = props.onCameraChange;
  });
  const handleCameraChange = useCallback(({ properties, gestures }: MapState) => {
    const { center, zoom, heading } = properties;
    reportCameraRef.current(
      { center: toCoordinate(center), zoom, bearingDeg: heading },
      gestures.isGestureActive,
    );
  }, []);

  useImperativeHandle(
    ref,
    () => ({
      setCamera(camera, durationMs) {
        if (cameraRef.current) {
          const animationMode = durationMs === 0 ? "none" : "easeTo";
          cameraRef.current.setCamera({
            ...toCameraStop(camera),
            animationDuration: durationMs,
            animationMode,
          });
        } else {
          // MapView mounts its children only after its first layout, so the map opens there instead.
          setDefaultStop(toCameraStop(camera));
          reportCameraRef.current(camera, false);
        }
      },
    }),
    [],
  );

  function handlePress({ geometry, properties: { screenPointX: x, screenPointY: y } }: PressFeature): void {
    props.onPress({
      coordinate: toCoordinate(geometry.coordinates),
      async queryFeatures(layerIds) {
        const collection = await mapRef.current?.queryRenderedFeaturesInRect(
          [y - PRESS_TOLERANCE, x - PRESS_TOLERANCE, y + PRESS_TOLERANCE, x + PRESS_TOLERANCE],
          [],
          [...layerIds],
        );
        return collection?.features ?? [];
      },
    });
  }

  return (
    <MapView
      ref={mapRef}
      testID={props.testID}
      style={StyleSheet.absoluteFill}
      {...(mapStyle.startsWith("{") ? { styleJSON: mapStyle } : { styleURL: mapStyle })}
      projection="mercator"
      // The default SurfaceView cannot overlap another one, as the expanded view needs.
      surfaceView={false}
      pitchEnabled={false}
      scaleBarEnabled={false}
      logoEnabled={attributionOffset !== null}
      logoPosition={{ left: SCREEN_MARGIN, bottom }}
      attributionEnabled={attributionOffset !== null}
      attributionPosition={{ left: SCREEN_MARGIN + LOGO_WIDTH, bottom }}
      onCameraChanged={handleCameraChange}
      onPress={handlePress}
      onLongPress={({ geometry }) => props.onLongPress(toCoordinate(geometry.coordinates))}
    >
      <Camera
        ref={cameraRef}
        defaultSettings={defaultStop}
        minZoomLevel={props.minZoom}
        maxZoomLevel={props.maxZoom}
      />
      {/* These must come first: iOS never inserts a layer whose belowLayerID does not exist yet. */}
      {MAP_LEVELS.map((level) => (
        <BackgroundLayer key={level} id={getLevelLayerId(level)} style={HIDDEN_LAYER_STYLE} />
      ))}
      {props.children}
    </MapView>
  );
}
