import type { Feature, Point } from "geojson";
import { type ReactElement, useCallback, useMemo } from "react";

import { type Coordinate, toCoordinate } from "@/geo/coordinate";
import { getDistanceM } from "@/geo/distance";
import { MapAnnotation, MapImages, MapSource } from "@/map/components/MapElements";
import { useMap } from "@/map/hooks/useMap";
import { useMapPress } from "@/map/hooks/useMapPress";
import type { MapLayer, MapPress, MapSourceData } from "@/map/mapRenderer";
import { useDatabase, useLiveQuery } from "@/ui/hooks/useLiveQuery";
import { useObservableValue } from "@/ui/hooks/useSystem";
import { openSheet } from "@/ui/sheetNavigation";

import { usePlaceMarker } from "../hooks/usePlaceMarker";
import { useMarkerService } from "../hooks/useMarkerService";
import { CLUSTER_COUNT_STEPS, readMapMarkersJson, toMarkerFeatures } from "../markerFeatures";
import { MARKER_SYMBOL_IMAGES } from "../markerImages";
import { MARKER_TABLES } from "../markerRepository";
import { MarkerBadge } from "./MarkerBadge";

const LAYER_ID = "markers";
const CLUSTER_OPTIONS = { radius: 44, maxZoom: 13 };
const CLUSTER_ZOOM_STEP = 2;

const [FIRST_COUNT_STEP, ...LATER_COUNT_STEPS] = CLUSTER_COUNT_STEPS;
const CLUSTER_IMAGE = [
  "step",
  ["get", "point_count"],
  `cluster-${FIRST_COUNT_STEP}`,
  ...LATER_COUNT_STEPS.flatMap((count) => [count, `cluster-${count}`]),
];
const LAYERS: MapLayer[] = [
  {
    id: LAYER_ID,
    type: "symbol",
    layout: {
      "icon-image": ["case", ["has", "point_count"], CLUSTER_IMAGE, ["concat", "marker-", ["get", "icon"]]],
      "icon-allow-overlap": true,
    },
  },
];

function getFeatureCoordinate(feature: Feature): Coordinate {
  return toCoordinate((feature.geometry as Point).coordinates);
}

async function findNearestFeature({ coordinate, queryFeatures }: MapPress): Promise<Feature | undefined> {
  const getOffsetM = (feature: Feature): number => getDistanceM(coordinate, getFeatureCoordinate(feature));
  return (await queryFeatures([LAYER_ID])).sort((a, b) => getOffsetM(a) - getOffsetM(b))[0];
}

export function MarkerLayers(): ReactElement {
  const database = useDatabase();
  const map = useMap();
  const focusedMarker = useObservableValue(useMarkerService().focusedMarker);
  const loadMarkersJson = useCallback(() => readMapMarkersJson(database), [database]);
  const markersJson = useLiveQuery(MARKER_TABLES, loadMarkersJson).data ?? "[]";
  const source = useMemo(
    (): MapSourceData => ({ type: "geojson", data: toMarkerFeatures(markersJson), cluster: CLUSTER_OPTIONS }),
    [markersJson],
  );

  const openPressedFeature = useCallback(
    async (press: MapPress): Promise<boolean> => {
      const feature = await findNearestFeature(press);
      if (!feature) return false;
      const markerId = feature.properties?.markerId;
      if (markerId) openSheet(`/markers/${markerId}`);
      else map.showCoordinate(getFeatureCoordinate(feature), map.state.camera.zoom + CLUSTER_ZOOM_STEP);
      return true;
    },
    [map],
  );
  useMapPress({ level: "marker", onPress: openPressedFeature, onLongPress: usePlaceMarker() });

  return (
    <>
      <MapImages images={MARKER_SYMBOL_IMAGES} />
      <MapSource id="markers" level="marker" source={source} layers={LAYERS} />
      {focusedMarker && (
        <MapAnnotation coordinate={focusedMarker}>
          <MarkerBadge icon={focusedMarker.icon} isOnMap />
        </MapAnnotation>
      )}
    </>
  );
}
