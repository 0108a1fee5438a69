import type { ReactElement } from "react";

import { FloatingCard } from "@/ui/FloatingCard";
import { Icon } from "@/ui/Icon";

import { useMap } from "../hooks/useMap";
import { MapButtonTarget } from "./MapButton";

export function ZoomControl(): ReactElement {
  const map = useMap();
  return (
    <FloatingCard>
      <MapButtonTarget label="Zoom in" onPress={() => map.zoomBy(1)}>
        <Icon name="plus" />
      </MapButtonTarget>
      <MapButtonTarget label="Zoom out" onPress={() => map.zoomBy(-1)}>
        <Icon name="minus" />
      </MapButtonTarget>
    </FloatingCard>
  );
}
