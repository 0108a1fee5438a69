import type { Feature } from "geojson";
import { type ReactElement, useMemo } from "react";
import { useSnapshot } from "valtio";

import { createCircleRing } from "@/geo/bearing";
import { toLonLat } from "@/geo/coordinate";
import { MapImages, MapSource } from "@/map/components/MapElements";
import type { MapLayer, MapSourceData } from "@/map/mapRenderer";

import { useCurrentFix, usePosition } from "../hooks/useLocation";
import type { LocationFix } from "../locationFix";

const POSITION_COLOR = "#1479E6";

const IMAGES = {
  "position-arrow": require("@/assets/map/position-arrow.png"),
  "position-dot": require("@/assets/map/position-dot.png"),
  "position-stale": require("@/assets/map/position-stale.png"),
};

const LAYERS: MapLayer[] = [
  {
    id: "position-accuracy",
    type: "fill",
    level: "area",
    paint: { "fill-color": POSITION_COLOR, "fill-opacity": 0.16, "fill-outline-color": POSITION_COLOR },
  },
  {
    id: "position-symbol",
    type: "symbol",
    filter: ["has", "image"],
    layout: {
      "icon-image": ["get", "image"],
      "icon-rotate": ["get", "headingDeg"],
      "icon-rotation-alignment": "map",
      "icon-allow-overlap": true,
      "icon-ignore-placement": true,
    },
  },
];

function createFeatures(fix: LocationFix, headingDeg: number | null, isCurrent: boolean): Feature[] {
  const currentImage = headingDeg === null ? "position-dot" : "position-arrow";
  const symbol: Feature = {
    type: "Feature",
    geometry: { type: "Point", coordinates: toLonLat(fix) },
    properties: { image: isCurrent ? currentImage : "position-stale", headingDeg: headingDeg ?? 0 },
  };
  if (!isCurrent) return [symbol];
  const coordinates = [createCircleRing(fix, fix.accuracyM)];
  return [symbol, { type: "Feature", geometry: { type: "Polygon", coordinates }, properties: {} }];
}

/** The boat, with its heading and accuracy circle. It turns grey when the fix is old. */
export function PositionLayers(): ReactElement {
  const { fix, headingDeg } = useSnapshot(usePosition().state);
  const isCurrent = useCurrentFix() !== null;
  const source = useMemo<MapSourceData>(
    () => ({
      type: "geojson",
      data: { type: "FeatureCollection", features: fix ? createFeatures(fix, headingDeg, isCurrent) : [] },
    }),
    [fix, headingDeg, isCurrent],
  );

  return (
    <>
      <MapImages images={IMAGES} />
      <MapSource id="position" level="position" source={source} layers={LAYERS} />
    </>
  );
}
