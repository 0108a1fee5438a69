import { Asset } from "expo-asset";
import { Marker } from "maplibre-gl";
import { type ReactNode, use, useEffect, useState } from "react";
import { createPortal } from "react-dom";

import {
  MAP_IMAGE_SCALE,
  type MapAnnotationProps,
  type MapImagesProps,
  type MapRenderer,
} from "@/map/mapRenderer";

import { LoadedStyleContext } from "./mapLibreContext";
import { MapLibreSource } from "./MapLibreSource";
import { MapLibreView } from "./MapLibreView";

function MapLibreImages({ images }: MapImagesProps): null {
  const style = use(LoadedStyleContext);

  useEffect(() => {
    if (!style) return;
    const { map, isCurrent } = style;
    Object.entries(images).forEach(async ([name, asset]) => {
      const { data } = await map.loadImage(Asset.fromModule(asset).uri);
      if (!isCurrent()) return;
      if (map.hasImage(name)) map.removeImage(name);
      map.addImage(name, data, { pixelRatio: MAP_IMAGE_SCALE });
    });
  }, [images, style]);

  return null;
}

function MapLibreAnnotation({ coordinate: { lat, lon }, children }: MapAnnotationProps): ReactNode {
  const map = use(LoadedStyleContext)?.map;
  const [marker] = useState(
    () => new Marker({ element: document.createElement("div"), className: "map-annotation" }),
  );

  useEffect(() => {
    if (!map) return;
    marker.setLngLat([lon, lat]).addTo(map);
    return () => void marker.remove();
  }, [lat, lon, map, marker]);

  return createPortal(children, marker.getElement());
}

export const mapLibreRenderer: MapRenderer = {
  MapView: MapLibreView,
  MapSource: MapLibreSource,
  MapImages: MapLibreImages,
  MapAnnotation: MapLibreAnnotation,
  // MapLibre collects none.
  setTelemetryEnabled: () => undefined,
};
