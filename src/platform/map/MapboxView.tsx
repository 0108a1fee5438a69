import { BackgroundLayer, Camera, MapView } from "@rnmapbox/maps";
import type { Feature, Point } from "geojson";
import { type ComponentRef, type ReactElement, useImperativeHandle, useRef } from "react";
import { StyleSheet } from "react-native";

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

export function MapboxView({ ref, mapStyle, attributionOffset, ...props }: MapViewProps): ReactElement {
  const mapRef = useRef<MapView>(null);
  const cameraRef = useRef<ComponentRef<typeof Camera>>(null);
  const bottom = attributionOffset ?? 0;

  useImperativeHandle(
    ref,
    () => ({
      setCamera: (camera, durationMs) =>
        cameraRef.current?.setCamera({
          ...toCameraStop(camera),
          animationDuration: durationMs,
          animationMode: durationMs === 0 ? "none" : "easeTo",
        }),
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
      onCameraChanged={({ properties: { center, zoom, heading }, gestures }) =>
        props.onCameraChange(
          { center: toCoordinate(center), zoom, bearingDeg: heading },
          gestures.isGestureActive,
        )
      }
      onPress={handlePress}
      onLongPress={({ geometry }) => props.onLongPress(toCoordinate(geometry.coordinates))}
    >
      <Camera
        ref={cameraRef}
        defaultSettings={toCameraStop(props.initialCamera)}
        minZoomLevel={props.minZoom}
        maxZoomLevel={props.maxZoom}
      />
      {MAP_LEVELS.map((level) => (
        <BackgroundLayer key={level} id={getLevelLayerId(level)} style={HIDDEN_LAYER_STYLE} />
      ))}
      {props.children}
    </MapView>
  );
}
