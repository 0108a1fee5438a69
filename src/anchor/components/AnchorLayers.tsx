import type { Geometry } from "geojson";
import { type ReactElement, type ReactNode, useMemo } from "react";

import { createCircleRing } from "@/geo/bearing";
import { type Coordinate, toLonLat } from "@/geo/coordinate";
import { useCurrentFix } from "@/location/hooks/useLocation";
import { MapAnnotation, MapSource } from "@/map/components/MapElements";
import { useIsToolActive } from "@/map/hooks/useMap";
import type { MapLayer, MapSourceData } from "@/map/mapRenderer";
import { useLiveQuery } from "@/ui/hooks/useLiveQuery";
import { useTheme } from "@/ui/hooks/useTheme";

import { SWING_TABLE } from "../anchorRepository";
import type { AnchorCircle } from "../anchorWatch";
import { useAnchorService } from "../hooks/useAnchorService";
import { ANCHOR_TOOL, useAnchorState, useDisplayedCircle } from "../hooks/useAnchorState";
import { AnchorSymbol } from "./AnchorSymbol";

const SWING_TABLES = [SWING_TABLE];
const ROUND_LINE = { "line-cap": "round", "line-join": "round" };

function createSource(geometries: Geometry[]): MapSourceData {
  const features = geometries.map((geometry) => ({ type: "Feature" as const, geometry, properties: {} }));
  return { type: "geojson", data: { type: "FeatureCollection", features } };
}

function createLineSource(points: readonly Coordinate[]): MapSourceData {
  return createSource(points.length < 2 ? [] : [{ type: "LineString", coordinates: points.map(toLonLat) }]);
}

function createLayers(color: string, casingColor: string): Record<"circle" | "swing" | "drift", MapLayer[]> {
  return {
    circle: [
      { id: "anchor-fill", type: "fill", level: "area", paint: { "fill-color": color, "fill-opacity": 0.1 } },
      // The casing keeps the circle visible on satellite imagery.
      {
        id: "anchor-casing",
        type: "line",
        paint: { "line-color": casingColor, "line-width": 5, "line-opacity": 0.6 },
      },
      { id: "anchor-circle", type: "line", paint: { "line-color": color, "line-width": 2.5 } },
    ],
    swing: [
      {
        id: "anchor-swing",
        type: "line",
        layout: ROUND_LINE,
        paint: { "line-color": color, "line-width": 2.5, "line-opacity": 0.5 },
      },
    ],
    drift: [
      {
        id: "anchor-drift",
        type: "line",
        paint: { "line-color": color, "line-width": 1.5, "line-dasharray": [2, 3] },
      },
    ],
  };
}

function CircleLayers({ anchor, radiusM }: AnchorCircle): ReactElement {
  const { colors } = useTheme();
  const fix = useCurrentFix();
  const isPanelOpen = useIsToolActive(ANCHOR_TOOL);
  const isDragging = useAnchorState((state) => state.watch?.alarm?.cause === "drag");
  const swingPoints = useLiveQuery(SWING_TABLES, useAnchorService().listSwingPoints).data;

  const color = isDragging ? colors.danger : colors.accent;
  const layers = useMemo(() => createLayers(color, colors.surface), [color, colors.surface]);
  const circleSource = useMemo(
    () => createSource([{ type: "Polygon", coordinates: [createCircleRing(anchor, radiusM)] }]),
    [anchor, radiusM],
  );
  const swingSource = useMemo(() => createLineSource(swingPoints ?? []), [swingPoints]);
  const driftSource = useMemo(() => createLineSource(fix ? [anchor, fix] : []), [anchor, fix]);

  return (
    <>
      <MapSource id="anchor-swing" level="tool" source={swingSource} layers={layers.swing} />
      <MapSource id="anchor-drift" level="tool" source={driftSource} layers={layers.drift} />
      <MapSource id="anchor-circle" level="tool" source={circleSource} layers={layers.circle} />
      {/* The open panel draws a draggable symbol instead. */}
      {!isPanelOpen && (
        <MapAnnotation coordinate={anchor}>
          <AnchorSymbol />
        </MapAnnotation>
      )}
    </>
  );
}

export function AnchorLayers(): ReactNode {
  const circle = useDisplayedCircle();
  return circle && <CircleLayers {...circle} />;
}
