import { type ReactElement, useState } from "react";

import { useFailureToast } from "@/ui/hooks/useFailureToast";
import { Prompt } from "@/ui/Prompt";
import { TextField } from "@/ui/TextField";

import { useMarkerService } from "../hooks/useMarkerService";
import type { Marker } from "../marker";
import { formatDecimalPosition, formatPlotterPosition, parsePosition } from "../positionText";

const MAX_TEXT_LENGTH = 2000;
const EXAMPLES = "28.2661, -81.3929 or\nN 28 15.967 W 81 23.572";

export function PositionPrompt({ marker, onClose }: { marker: Marker; onClose: () => void }): ReactElement {
  const { updateMarker } = useMarkerService();
  const reportFailure = useFailureToast();
  const initialText = formatDecimalPosition(marker);
  const [text, setText] = useState(initialText);
  const [isRefused, setIsRefused] = useState(false);
  const position = parsePosition(text, marker);

  function changeText(newText: string): void {
    setText(newText);
    setIsRefused(false);
  }

  async function savePosition(): Promise<void> {
    if (!position) setIsRefused(true);
    else if (await reportFailure(updateMarker(marker.id, { position }))) onClose();
  }

  return (
    <Prompt
      title="Type a position"
      message="Type or paste it the way you got it: decimal degrees, degrees and minutes, or a map link."
      onDismiss={text === initialText ? onClose : undefined}
      buttons={[
        { label: "Cancel", tone: "neutral", onPress: onClose },
        { label: "Save", onPress: savePosition },
      ]}
    >
      <TextField
        label="Latitude and longitude"
        autoFocus
        selectTextOnFocus
        autoCorrect={false}
        autoCapitalize="characters"
        keyboardType="numbers-and-punctuation"
        returnKeyType="done"
        maxLength={MAX_TEXT_LENGTH}
        value={text}
        hint={position ? `Reads as ${formatPlotterPosition(position)}` : `For example ${EXAMPLES}`}
        error={isRefused ? `That isn't a position. Try ${EXAMPLES}` : null}
        onChangeText={changeText}
        onSubmitEditing={savePosition}
      />
    </Prompt>
  );
}
