import { memo, type ReactElement, useMemo } from "react";

import { MapSource } from "@/map/components/MapElements";
import { useTheme } from "@/ui/hooks/useTheme";

import { useLakeServices } from "../../hooks/useLakeServices";
import { createRasterLayer } from "../../layers/rasterLayer";

export const OnlineBaseMap = memo(function OnlineBaseMap({
  mode,
}: {
  mode: "satellite" | "roads";
}): ReactElement {
  const { mapResources } = useLakeServices();
  const isDimmed = useTheme().isDark && mode === "roads";
  const id = `base-${mode}`;
  const tiles = mode === "satellite" ? mapResources.satelliteTiles : mapResources.roadTiles;
  const layers = useMemo(() => [createRasterLayer(id, isDimmed)], [id, isDimmed]);
  return <MapSource id={id} level="base" source={{ type: "raster", ...tiles }} layers={layers} />;
});
