import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import { useMap } from "@/map/hooks/useMap";
import { AppText } from "@/ui/AppText";
import { Button } from "@/ui/Button";
import { Icon } from "@/ui/Icon";
import { closeAllSheets } from "@/ui/sheetNavigation";
import { MIN_TARGET_SIZE, TEXT_STYLES } from "@/ui/theme";
import { Touchable } from "@/ui/Touchable";

import { useMarkerService } from "../hooks/useMarkerService";
import type { Marker } from "../marker";
import { formatDecimalPosition } from "../positionText";
import { MOVE_MARKER_TOOL } from "./MoveMarkerPanel";
import { PositionPrompt } from "./PositionPrompt";

export function PositionField({ marker }: { marker: Marker }): ReactElement {
  const map = useMap();
  const { markerToMove } = useMarkerService();
  const [isTyping, setIsTyping] = useState(false);
  const positionText = formatDecimalPosition(marker);

  function startMoving(): void {
    markerToMove.set(marker);
    closeAllSheets();
    map.setActiveTool(MOVE_MARKER_TOOL);
  }

  return (
    <View style={styles.row}>
      <Touchable
        aria-label={`Type a position, now ${positionText}`}
        onPress={() => setIsTyping(true)}
        style={styles.position}
      >
        <AppText variant="caption">Position</AppText>
        <AppText style={styles.positionText}>
          {positionText} <Icon name="pencil-outline" size={16} color="accent" />
        </AppText>
      </Touchable>
      <Button isCompact label="Move" icon="arrow-all" tone="tonal" onPress={startMoving} />
      {isTyping && <PositionPrompt marker={marker} onClose={() => setIsTyping(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: 8 },
  position: { flex: 1, minHeight: MIN_TARGET_SIZE, justifyContent: "center" },
  positionText: { fontFamily: TEXT_STYLES.label.fontFamily },
});
