import type { GeoJSONSource, LayerSpecification, SourceSpecification } from "maplibre-gl";
import { use, useEffect, useEffectEvent } from "react";

import {
  getLevelLayerId,
  isTileUrlTemplate,
  type MapSourceData,
  type MapSourceProps,
} from "@/map/mapRenderer";

import { LoadedStyleContext } from "./mapLibreContext";

function toSourceSpecification(source: MapSourceData): SourceSpecification {
  if (source.type === "geojson") {
    const { data, cluster } = source;
    return {
      type: "geojson",
      data,
      ...(cluster && { cluster: true, clusterRadius: cluster.radius, clusterMaxZoom: cluster.maxZoom }),
    };
  }
  return {
    type: "raster",
    ...(isTileUrlTemplate(source.url) ? { tiles: [source.url] } : { url: source.url }),
    ...(source.bounds && { bounds: [...source.bounds] }),
    tileSize: source.tileSize,
    minzoom: source.minZoom ?? 0,
    maxzoom: source.maxZoom,
  };
}

export function MapLibreSource({ id, level, source, layers }: MapSourceProps): null {
  const style = use(LoadedStyleContext);
  const data = source.type === "geojson" ? source.data : null;
  const getSpecification = useEffectEvent(() => toSourceSpecification(source));

  useEffect(() => {
    if (!style?.isCurrent()) return;
    const { map } = style;
    if (!map.getSource(id)) map.addSource(id, getSpecification());
    for (const { level: layerLevel = level, ...layer } of layers) {
      map.addLayer({ ...layer, source: id } as LayerSpecification, getLevelLayerId(layerLevel));
    }
    return () => {
      if (style.isCurrent()) for (const layer of layers) map.removeLayer(layer.id);
    };
  }, [id, layers, level, style]);

  // Declared second, so that the layers are removed before their source.
  useEffect(
    () => () => {
      if (style?.isCurrent()) style.map.removeSource(id);
    },
    [id, style],
  );

  useEffect(() => {
    if (data && style?.isCurrent()) style.map.getSource<GeoJSONSource>(id)?.setData(data);
  }, [data, id, style]);

  return null;
}
