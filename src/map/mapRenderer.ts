import type { Feature, FeatureCollection } from "geojson";
import type { ComponentType, ReactElement, ReactNode, Ref } from "react";

import type { BoundingBox } from "@/geo/boundingBox";
import type { Coordinate } from "@/geo/coordinate";

import type { Camera } from "./camera";

/** Drawing order, bottom first. Within a level, the source that mounts later draws on top. */
export const MAP_LEVELS = [
  "base",
  "chart",
  "chartDetail",
  "mask",
  "chartSymbol",
  "area",
  "line",
  "liveLine",
  "symbol",
  "marker",
  "tool",
  "position",
] as const;

export type MapLevel = (typeof MAP_LEVELS)[number];

/** A layer in the JSON form of the Mapbox Style Specification, without its `source`. */
export interface MapLayer {
  id: string;
  type: "fill" | "line" | "circle" | "symbol" | "raster";
  /** Overrides the source's level. */
  level?: MapLevel;
  minzoom?: number;
  maxzoom?: number;
  filter?: readonly unknown[];
  layout?: Readonly<Record<string, unknown>>;
  paint?: Readonly<Record<string, unknown>>;
}

export type MapSourceData =
  | {
      type: "geojson";
      data: Feature | FeatureCollection;
      cluster?: { radius: number; maxZoom: number };
    }
  | {
      type: "raster";
      /** A tile URL template, or the URL of a tileset such as `mapbox://mapbox.satellite`. */
      url: string;
      tileSize: number;
      minZoom?: number;
      maxZoom: number;
      bounds?: BoundingBox;
    };

/** Only GeoJSON `data` and `layers` may change while mounted; for anything else, change the `id`. */
export interface MapSourceProps {
  id: string;
  level: MapLevel;
  source: MapSourceData;
  layers: readonly MapLayer[];
}

export interface MapViewHandle {
  setCamera(camera: Camera, durationMs: number): void;
}

export interface MapPress {
  coordinate: Coordinate;
  /** The rendered features of the given layers under the finger, topmost first. */
  queryFeatures(layerIds: readonly string[]): Promise<Feature[]>;
}

/** Half the side of the square around a tap in which features are found. */
export const PRESS_TOLERANCE = 12;

export interface MapViewProps {
  ref: Ref<MapViewHandle>;
  testID: string;
  /** A style URL, or a style serialized as JSON. */
  mapStyle: string;
  initialCamera: Camera;
  minZoom: number;
  maxZoom: number;
  /** The distance of the provider's logo and attribution from the bottom, or null to hide them. */
  attributionOffset: number | null;
  onCameraChange(camera: Camera, isGesture: boolean): void;
  onPress(press: MapPress): void;
  onLongPress(coordinate: Coordinate): void;
  children: ReactNode;
}

/**
 * PNG assets by image name, drawn at `MAP_IMAGE_SCALE` pixels a point. Name each file NAME@3x.png and require
 * NAME.png: an iOS release build takes the scale from the file name alone.
 */
export interface MapImagesProps {
  images: Readonly<Record<string, number>>;
}

export const MAP_IMAGE_SCALE = 3;

/** A view that is centred on a coordinate and takes no touches. Each is a native view, so use few. */
export interface MapAnnotationProps {
  coordinate: Coordinate;
  children: ReactElement;
}

export interface MapRenderer {
  MapView: ComponentType<MapViewProps>;
  MapSource: ComponentType<MapSourceProps>;
  MapImages: ComponentType<MapImagesProps>;
  MapAnnotation: ComponentType<MapAnnotationProps>;
  setTelemetryEnabled(isEnabled: boolean): void;
}

/** The id of the invisible layer under which a renderer inserts the layers of `level`. */
export function getLevelLayerId(level: MapLevel): string {
  return `level-${level}`;
}

export function isTileUrlTemplate(url: string): boolean {
  return url.includes("{z}");
}
