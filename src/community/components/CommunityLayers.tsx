import type { Feature } from "geojson";
import { type ReactElement, type ReactNode, useCallback, useMemo } from "react";

import type { CommunityPoint } from "@/api/communitySchemas";
import { toLonLat } from "@/geo/coordinate";
import { MapImages, MapSource } from "@/map/components/MapElements";
import { useMapRegion } from "@/map/hooks/useMap";
import { useMapPress } from "@/map/hooks/useMapPress";
import type { MapLayer, MapPress, MapSourceData } from "@/map/mapRenderer";
import { useSettings } from "@/settings/hooks/useSettings";
import { useLiveQuery } from "@/ui/hooks/useLiveQuery";
import { openSheet } from "@/ui/sheetNavigation";

import { getPointHref } from "../communityRoutes";
import { useCommunityService } from "../hooks/useCommunityService";
import { usePointLoading } from "../hooks/usePointLoading";
import { CACHE_TABLES } from "../pointCache";
import { POINT_IMAGES } from "../pointImages";

const LAYER_ID = "community-points";
const MIN_ZOOM = 8;
const MIN_OVERLAP_ZOOM = 11;

const IS_HAZARD = ["==", ["get", "pointType"], "hazard"];

const LAYERS: MapLayer[] = [
  {
    id: LAYER_ID,
    type: "symbol",
    minzoom: MIN_ZOOM,
    layout: {
      "icon-image": ["concat", "community-", ["get", "pointType"]],
      "icon-size": ["interpolate", ["linear"], ["zoom"], MIN_ZOOM, 0.7, MIN_OVERLAP_ZOOM, 1],
      "icon-allow-overlap": ["step", ["zoom"], false, MIN_OVERLAP_ZOOM, true],
      // A lower key wins a collision and a higher key draws on top, so a hazard is never the hidden one.
      "symbol-sort-key": [
        "step",
        ["zoom"],
        ["case", IS_HAZARD, 0, 1],
        MIN_OVERLAP_ZOOM,
        ["case", IS_HAZARD, 1, 0],
      ],
    },
  },
];

function createFeature(point: CommunityPoint): Feature {
  return {
    type: "Feature",
    geometry: { type: "Point", coordinates: toLonLat(point) },
    properties: { pointId: point.id, pointType: point.type },
  };
}

async function openPressedPoint(press: MapPress): Promise<boolean> {
  const [feature] = await press.queryFeatures([LAYER_ID]);
  if (feature?.properties) openSheet(getPointHref(feature.properties.pointId));
  return feature !== undefined;
}

function PointLayer(): ReactElement {
  const { cache } = useCommunityService();
  const { bounds } = useMapRegion();
  const { data: points } = useLiveQuery(
    CACHE_TABLES,
    useCallback(() => cache.listPoints(bounds), [bounds, cache]),
  );
  const source = useMemo<MapSourceData>(
    () => ({
      type: "geojson",
      data: { type: "FeatureCollection", features: points?.map(createFeature) ?? [] },
    }),
    [points],
  );

  usePointLoading(bounds);
  useMapPress({ level: "symbol", onPress: openPressedPoint });

  return (
    <>
      <MapImages images={POINT_IMAGES} />
      <MapSource id={LAYER_ID} level="symbol" source={source} layers={LAYERS} />
    </>
  );
}

export function CommunityLayers(): ReactNode {
  const { communityLayer } = useSettings();
  const { zoomLevel } = useMapRegion();
  return communityLayer && zoomLevel >= MIN_ZOOM ? <PointLayer /> : null;
}
