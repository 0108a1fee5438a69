import type { Feature } from "geojson";
import { type ReactElement, type ReactNode, useMemo } from "react";
import { View } from "react-native";

import { type Coordinate, toLonLat } from "@/geo/coordinate";
import { MapAnnotation, MapSource } from "@/map/components/MapElements";
import { useIsToolActive, useMapState } from "@/map/hooks/useMap";
import type { MapLayer, MapSourceData } from "@/map/mapRenderer";
import { useSettings } from "@/settings/hooks/useSettings";
import { AppText } from "@/ui/AppText";
import { defineThemedStyles, useTheme } from "@/ui/hooks/useTheme";
import { RADII, type Theme } from "@/ui/theme";
import { formatQuantity, toDistanceQuantity } from "@/units/measurements";

import { MEASURE_TOOL, useMeasurement } from "../hooks/useMeasurement";
import { listSegmentLabels } from "../segmentLabels";

const ZOOM_STEPS_PER_LEVEL = 4;

function createLayers({ colors }: Theme): MapLayer[] {
  const layout = { "line-cap": "round", "line-join": "round" };
  return [
    { id: "measure-casing", type: "line", layout, paint: { "line-color": colors.surface, "line-width": 6 } },
    { id: "measure-line", type: "line", layout, paint: { "line-color": colors.text, "line-width": 2.5 } },
    {
      id: "measure-points",
      type: "circle",
      filter: ["has", "isLast"],
      paint: {
        "circle-radius": ["case", ["get", "isLast"], 7, 5],
        "circle-color": ["case", ["get", "isLast"], colors.accent, colors.surface],
        "circle-stroke-color": ["case", ["get", "isLast"], colors.surface, colors.text],
        "circle-stroke-width": 2.5,
      },
    },
  ];
}

function createSource(points: readonly Coordinate[]): MapSourceData {
  const features = points.map((point, index): Feature => ({
    type: "Feature",
    geometry: { type: "Point", coordinates: toLonLat(point) },
    properties: { isLast: index === points.length - 1 },
  }));
  if (points.length > 1) {
    const coordinates = points.map(toLonLat);
    features.push({ type: "Feature", geometry: { type: "LineString", coordinates }, properties: {} });
  }
  return { type: "geojson", data: { type: "FeatureCollection", features } };
}

function MeasuredLine(): ReactElement {
  const theme = useTheme();
  const styles = useStyles();
  const { distanceUnit } = useSettings();
  const { points, segments } = useMeasurement();
  const zoom = useMapState(
    ({ camera }) => Math.round(camera.zoom * ZOOM_STEPS_PER_LEVEL) / ZOOM_STEPS_PER_LEVEL,
  );
  const layers = useMemo(() => createLayers(theme), [theme]);
  const source = useMemo(() => createSource(points), [points]);

  return (
    <>
      <MapSource id="measure" level="tool" source={source} layers={layers} />
      {/* Views rather than a symbol layer, whose text would need downloaded glyphs. */}
      {listSegmentLabels(segments, zoom).map(({ segmentIndex, coordinate, distanceM }) => (
        <MapAnnotation key={segmentIndex} coordinate={coordinate}>
          <View style={styles.label}>
            <AppText variant="caption" color="text" isTabular numberOfLines={1}>
              {formatQuantity(toDistanceQuantity(distanceM, distanceUnit))}
            </AppText>
          </View>
        </MapAnnotation>
      ))}
    </>
  );
}

export function MeasureLayers(): ReactNode {
  return useIsToolActive(MEASURE_TOOL) && <MeasuredLine />;
}

const useStyles = defineThemedStyles(({ colors, shadow }) => ({
  label: {
    paddingHorizontal: 8,
    paddingVertical: 2,
    borderRadius: RADII.pill,
    backgroundColor: colors.surface,
    boxShadow: shadow,
  },
}));
