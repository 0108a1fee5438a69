import { Images, MarkerView, setAccessToken, setTelemetryEnabled } from "@rnmapbox/maps";
import type { ReactElement } from "react";

import { toLonLat } from "@/geo/coordinate";
import type { MapAnnotationProps, MapImagesProps, MapRenderer } from "@/map/mapRenderer";

import { MapboxSource } from "./MapboxSource";
import { MapboxView } from "./MapboxView";

function MapboxImages({ images }: MapImagesProps): ReactElement {
  return <Images images={images} />;
}

function MapboxAnnotation({ coordinate, children }: MapAnnotationProps): ReactElement {
  return (
    <MarkerView coordinate={toLonLat(coordinate)} allowOverlap allowOverlapWithPuck pointerEvents="none">
      {children}
    </MarkerView>
  );
}

/** Resolves to null without a token, because Android throws when it creates a map with a blank one. */
export async function loadMapboxRenderer(accessToken: string): Promise<MapRenderer | null> {
  if (accessToken === "") return null;
  await setAccessToken(accessToken);
  return {
    MapView: MapboxView,
    MapSource: MapboxSource,
    MapImages: MapboxImages,
    MapAnnotation: MapboxAnnotation,
    setTelemetryEnabled,
  };
}
