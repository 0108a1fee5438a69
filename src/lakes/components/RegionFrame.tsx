import type { ReactElement } from "react";
import { View } from "react-native";

import { projectToScreen, type ScreenPoint, unprojectFromScreen } from "@/map/camera";
import { DragHandle } from "@/map/components/DragHandle";
import { useMapState } from "@/map/hooks/useMap";
import { defineThemedStyles } from "@/ui/hooks/useTheme";
import { RADII } from "@/ui/theme";

import { type Corner, CORNERS, type Frame, getCornerPoint } from "../regionFrame";

interface RegionFrameProps {
  frame: Frame;
  isTooLarge: boolean;
  onDragCorner: (corner: Corner, point: ScreenPoint) => void;
}

export function RegionFrame({ frame, isTooLarge, onDragCorner }: RegionFrameProps): ReactElement {
  const styles = useStyles();
  const camera = useMapState((state) => state.camera);
  const size = useMapState((state) => state.size);
  const { left, top, right, bottom } = frame;

  return (
    <>
      <View
        style={[
          styles.frame,
          isTooLarge && styles.refused,
          { left, top, width: right - left, height: bottom - top },
        ]}
      >
        <View style={[styles.tint, isTooLarge && styles.refusedTint]} />
      </View>
      {CORNERS.map((corner) => (
        <DragHandle
          key={corner.name}
          label={corner.name}
          coordinate={unprojectFromScreen(getCornerPoint(frame, corner), camera, size)}
          onDrag={(coordinate) => onDragCorner(corner, projectToScreen(coordinate, camera, size))}
        >
          <View style={[styles.handle, isTooLarge && styles.refused]} />
        </DragHandle>
      ))}
    </>
  );
}

const useStyles = defineThemedStyles(({ colors, shadow }) => ({
  frame: { position: "absolute", borderWidth: 2.5, borderColor: colors.accent, pointerEvents: "none" },
  tint: { flex: 1, opacity: 0.1, backgroundColor: colors.accent },
  handle: {
    width: 24,
    height: 24,
    borderRadius: RADII.pill,
    borderWidth: 4,
    borderColor: colors.accent,
    backgroundColor: colors.surface,
    boxShadow: shadow,
  },
  refused: { borderColor: colors.danger },
  refusedTint: { backgroundColor: colors.danger },
}));
