import "maplibre-gl/dist/maplibre-gl.css";

import { type CameraOptions, Map as MapLibreMap, type MapMouseEvent } from "maplibre-gl";
import { type ReactElement, useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from "react";

import { toLonLat } from "@/geo/coordinate";
import type { Camera } from "@/map/camera";
import {
  getLevelLayerId,
  MAP_LEVELS,
  type MapPress,
  type MapViewProps,
  PRESS_TOLERANCE,
} from "@/map/mapRenderer";

import { type LoadedStyle, LoadedStyleContext } from "./mapLibreContext";

const LONG_PRESS_DELAY_MS = 500;

/** The mounted maps by test id, for end-to-end tests. */
export const mountedMaps: Record<string, MapLibreMap> = {};

function toCameraOptions({ center, zoom, bearingDeg }: Camera): CameraOptions {
  return { center: toLonLat(center), zoom, bearing: bearingDeg };
}

function getCamera(map: MapLibreMap): Camera {
  const { lat, lng } = map.getCenter();
  return { center: { lat, lon: lng }, zoom: map.getZoom(), bearingDeg: map.getBearing() };
}

function toMapPress({ target: map, lngLat, point: { x, y } }: MapMouseEvent): MapPress {
  return {
    coordinate: { lat: lngLat.lat, lon: lngLat.lng },
    queryFeatures: async (layerIds) =>
      map.queryRenderedFeatures(
        [
          [x - PRESS_TOLERANCE, y - PRESS_TOLERANCE],
          [x + PRESS_TOLERANCE, y + PRESS_TOLERANCE],
        ],
        { layers: layerIds.filter((id) => map.getLayer(id)) },
      ),
  };
}

function listenForPresses(map: MapLibreMap, onPress: (event: MapMouseEvent, isLong: boolean) => void): void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let wasLongPress = false;

  map.on("mousedown", (event) => {
    wasLongPress = false;
    timer = setTimeout(() => {
      wasLongPress = true;
      onPress(event, true);
    }, LONG_PRESS_DELAY_MS);
  });
  for (const type of ["mouseup", "dragstart", "rotatestart", "remove"])
    map.on(type, () => clearTimeout(timer));
  map.on("click", (event) => {
    if (!wasLongPress) onPress(event, false);
  });
}

export function MapLibreView({ ref, testID, mapStyle, children, ...props }: MapViewProps): ReactElement {
  const containerRef = useRef<HTMLDivElement>(null);
  const mapRef = useRef<MapLibreMap>(null);
  const [loadedStyle, setLoadedStyle] = useState<LoadedStyle | null>(null);

  const reportCamera = useEffectEvent(props.onCameraChange);
  const reportPress = useEffectEvent((event: MapMouseEvent, isLong: boolean) => {
    const press = toMapPress(event);
    if (isLong) props.onLongPress(press.coordinate);
    else props.onPress(press);
  });
  const createMap = useEffectEvent(
    (container: HTMLElement) =>
      new MapLibreMap({
        container,
        ...toCameraOptions(props.initialCamera),
        minZoom: props.minZoom,
        maxZoom: props.maxZoom,
        maxPitch: 0,
        fadeDuration: 0,
        // Tests render in software, where each frame of an animation is slow.
        reduceMotion: navigator.webdriver,
        attributionControl: false,
      }),
  );

  useImperativeHandle(
    ref,
    () => ({
      setCamera: (camera, duration) => void mapRef.current?.easeTo({ ...toCameraOptions(camera), duration }),
    }),
    [],
  );

  useEffect(() => {
    if (!containerRef.current) return;
    const map = createMap(containerRef.current);
    map.on("move", (event) => reportCamera(getCamera(map), event.originalEvent !== undefined));
    // Like the native map, draw nothing for an image that has not loaded yet, and for a tile that fails.
    map.on("styleimagemissing", ({ id }) =>
      map.addImage(id, { width: 1, height: 1, data: new Uint8Array(4) }),
    );
    map.on("error", (event) => {
      if (!("tile" in event)) console.error(event.error);
    });
    listenForPresses(map, (event, isLong) => reportPress(event, isLong));
    mapRef.current = mountedMaps[testID] = map;
    return () => {
      mapRef.current = null;
      delete mountedMaps[testID];
      map.remove();
    };
  }, [testID]);

  useEffect(() => {
    const map = mapRef.current;
    if (!map) return;
    let isCurrent = true;
    const subscription = map.on("style.load", () => {
      for (const level of MAP_LEVELS) {
        map.addLayer({ id: getLevelLayerId(level), type: "background", layout: { visibility: "none" } });
      }
      setLoadedStyle({ map, isCurrent: () => isCurrent });
    });
    map.setStyle(mapStyle.startsWith("{") ? JSON.parse(mapStyle) : mapStyle, { diff: false });
    return () => {
      isCurrent = false;
      subscription.unsubscribe();
    };
  }, [mapStyle]);

  return (
    <div ref={containerRef} data-testid={testID} style={{ position: "absolute", inset: 0 }}>
      <LoadedStyleContext value={loadedStyle}>{children}</LoadedStyleContext>
    </div>
  );
}
