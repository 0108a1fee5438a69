import { type ReactElement, type ReactNode, useRef } from "react";
import { type GestureResponderEvent, StyleSheet, View } from "react-native";

import type { Coordinate } from "@/geo/coordinate";

import { projectToScreen, type ScreenPoint, unprojectFromScreen } from "../camera";
import { useMapState } from "../hooks/useMap";

const HANDLE_SIZE = 64;

interface DragHandleProps {
  label: string;
  coordinate: Coordinate;
  onDrag: (coordinate: Coordinate) => void;
  onDragEnd?: () => void;
  children: ReactNode;
}

/**
 * A draggable view over the map, rendered beside a `ToolPanel`. Mapbox's own draggable annotation starts
 * only after a long press.
 */
export function DragHandle({
  label,
  coordinate,
  onDrag,
  onDragEnd,
  children,
}: DragHandleProps): ReactElement {
  const camera = useMapState((state) => state.camera);
  const size = useMapState((state) => state.size);
  const point = projectToScreen(coordinate, camera, size);
  const touchOffset = useRef<ScreenPoint>({ x: 0, y: 0 });

  function startDrag({ nativeEvent }: GestureResponderEvent): boolean {
    touchOffset.current = { x: point.x - nativeEvent.pageX, y: point.y - nativeEvent.pageY };
    // Returning true keeps the native map from also panning on Android.
    return true;
  }

  function continueDrag({ nativeEvent }: GestureResponderEvent): void {
    const { x, y } = touchOffset.current;
    onDrag(unprojectFromScreen({ x: nativeEvent.pageX + x, y: nativeEvent.pageY + y }, camera, size));
  }

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[styles.handle, { left: point.x - HANDLE_SIZE / 2, top: point.y - HANDLE_SIZE / 2 }]}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={startDrag}
      onResponderMove={continueDrag}
      onResponderRelease={onDragEnd}
      onResponderTerminate={onDragEnd}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  handle: {
    position: "absolute",
    width: HANDLE_SIZE,
    height: HANDLE_SIZE,
    alignItems: "center",
    justifyContent: "center",
  },
});
