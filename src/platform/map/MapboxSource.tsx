import {
  CircleLayer,
  FillLayer,
  LineLayer,
  RasterLayer,
  RasterSource,
  ShapeSource,
  SymbolLayer,
} from "@rnmapbox/maps";
import { type ComponentType, memo, type ReactElement, useMemo } from "react";

import {
  getLevelLayerId,
  isTileUrlTemplate,
  type MapLayer,
  type MapLevel,
  type MapSourceProps,
} from "@/map/mapRenderer";

interface NativeLayerProps {
  id: string;
  sourceID: string;
  belowLayerID: string;
  minZoomLevel: number;
  maxZoomLevel: number;
  filter?: readonly unknown[];
  style: object;
}

const MAX_LAYER_ZOOM = 24;

const LAYER_COMPONENTS = {
  fill: FillLayer,
  line: LineLayer,
  circle: CircleLayer,
  symbol: SymbolLayer,
  raster: RasterLayer,
} as unknown as Record<MapLayer["type"], ComponentType<NativeLayerProps>>;

/**
 * @rnmapbox/maps takes layout and paint properties as one object with camel-case keys. A property that is
 * left out later keeps its last value.
 */
function toLayerStyle({ layout, paint }: MapLayer): object {
  const entries = Object.entries({ ...layout, ...paint });
  return Object.fromEntries(
    entries.map(([key, value]) => [key.replace(/-(.)/g, (_, letter) => letter.toUpperCase()), value]),
  );
}

interface MapboxLayerProps {
  layer: MapLayer;
  sourceId: string;
  sourceLevel: MapLevel;
}

const MapboxLayer = memo(function MapboxLayer({
  layer,
  sourceId,
  sourceLevel,
}: MapboxLayerProps): ReactElement {
  const Layer = LAYER_COMPONENTS[layer.type];
  return (
    <Layer
      id={layer.id}
      sourceID={sourceId}
      belowLayerID={getLevelLayerId(layer.level ?? sourceLevel)}
      // Removing a limit from a mounted layer throws on Android and is ignored on iOS.
      minZoomLevel={layer.minzoom ?? 0}
      maxZoomLevel={layer.maxzoom ?? MAX_LAYER_ZOOM}
      filter={layer.filter}
      style={toLayerStyle(layer)}
    />
  );
});

export function MapboxSource({ id, level, source, layers }: MapSourceProps): ReactElement {
  const children = useMemo(
    () =>
      layers.map((layer) => <MapboxLayer key={layer.id} layer={layer} sourceId={id} sourceLevel={level} />),
    [id, layers, level],
  );

  if (source.type === "geojson") {
    return (
      <ShapeSource
        id={id}
        shape={source.data}
        cluster={source.cluster !== undefined}
        clusterRadius={source.cluster?.radius}
        clusterMaxZoomLevel={source.cluster?.maxZoom}
      >
        {children}
      </ShapeSource>
    );
  }

  return (
    <RasterSource
      id={id}
      {...(isTileUrlTemplate(source.url) ? { tileUrlTemplates: [source.url] } : { url: source.url })}
      tileSize={source.tileSize}
      minZoomLevel={source.minZoom}
      maxZoomLevel={source.maxZoom}
      sourceBounds={source.bounds && [...source.bounds]}
    >
      {children}
    </RasterSource>
  );
}
