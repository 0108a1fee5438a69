import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { defineThemedStyles } from "@/ui/hooks/useTheme";

import { MapRendererContext, useMap, useMapState } from "../hooks/useMap";
import type { MapRenderer } from "../mapRenderer";
import { LinkedMapView } from "./LinkedMapView";

interface MapCanvasProps {
  renderer: MapRenderer;
  mapStyle: string;
  isExpanded: boolean;
  attributionOffset: number;
  /** The layers. In the expanded view they are mounted once in each map. */
  children: ReactNode;
}

/** Expanding shrinks the detail map to the inner rectangle and mounts the overview behind it. */
export function MapCanvas({
  renderer,
  mapStyle,
  isExpanded,
  attributionOffset,
  children,
}: MapCanvasProps): ReactElement {
  const styles = useStyles();
  const map = useMap();
  const hasSize = useMapState((state) => state.size.width > 0);

  return (
    <MapRendererContext value={renderer}>
      <View
        style={styles.canvas}
        onLayout={({ nativeEvent: { layout } }) =>
          map.setSize({ width: layout.width, height: layout.height })
        }
      >
        {hasSize && isExpanded && (
          <LinkedMapView role="overview" mapStyle={mapStyle} attributionOffset={attributionOffset}>
            {children}
          </LinkedMapView>
        )}
        {hasSize && (
          <View collapsable={false} style={isExpanded ? styles.innerRectangle : StyleSheet.absoluteFill}>
            <LinkedMapView
              role="detail"
              mapStyle={mapStyle}
              attributionOffset={isExpanded ? null : attributionOffset}
            >
              {children}
            </LinkedMapView>
            {isExpanded && <View style={styles.innerBorder} />}
          </View>
        )}
      </View>
    </MapRendererContext>
  );
}

const useStyles = defineThemedStyles(({ colors, shadow }) => ({
  canvas: { ...StyleSheet.absoluteFill, backgroundColor: colors.mapBackground },
  innerRectangle: {
    position: "absolute",
    inset: "25%",
    backgroundColor: colors.mapBackground,
    boxShadow: shadow,
  },
  innerBorder: {
    ...StyleSheet.absoluteFill,
    borderWidth: 1,
    borderColor: colors.text,
    pointerEvents: "none",
  },
}));
