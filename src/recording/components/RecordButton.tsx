import { type ReactElement, useState } from "react";
import { View } from "react-native";

import { isFreeSpaceLow } from "@/system/freeSpace";
import { AppText } from "@/ui/AppText";
import { useSystem } from "@/ui/hooks/useSystem";
import { defineThemedStyles } from "@/ui/hooks/useTheme";
import { Prompt } from "@/ui/Prompt";
import { RADII } from "@/ui/theme";
import { Touchable } from "@/ui/Touchable";

import { useHasActiveTrack } from "../hooks/useRecorder";
import { useRecordingCommands } from "../hooks/useRecordingCommands";
import { RecordingTiles } from "./RecordingTiles";

export function RecordButton(): ReactElement {
  const styles = useStyles();
  const { getFreeBytes } = useSystem();
  const hasActiveTrack = useHasActiveTrack();
  const commands = useRecordingCommands();
  const [prompt, setPrompt] = useState<"stop" | "lowSpace" | null>(null);
  const label = hasActiveTrack ? "Stop" : "Record";

  function handlePress(): void {
    if (hasActiveTrack) setPrompt("stop");
    else if (isFreeSpaceLow(getFreeBytes())) setPrompt("lowSpace");
    else commands.start();
  }

  function closePrompt(): void {
    setPrompt(null);
  }

  function confirmWith(command: () => void): void {
    closePrompt();
    command();
  }

  return (
    <>
      <Touchable aria-label={label} onPress={handlePress} style={styles.button}>
        <View style={[styles.symbol, hasActiveTrack && styles.stopSymbol]} />
        <AppText variant="caption" color="onDanger" allowFontScaling={false}>
          {label}
        </AppText>
      </Touchable>
      {prompt === "stop" && (
        <Prompt
          icon="flag-checkered"
          title="Finish this track?"
          message="It will be saved in Tracks and stay on the map."
          onDismiss={closePrompt}
          buttons={[
            { label: "Not yet", tone: "tonal", onPress: closePrompt },
            { label: "Finish", onPress: () => confirmWith(commands.stop) },
          ]}
        >
          <RecordingTiles />
        </Prompt>
      )}
      {prompt === "lowSpace" && (
        <Prompt
          icon="harddisk"
          tone="warning"
          title="Your phone is almost full"
          message="Less than 100 MB is free. A day's track needs about 1 MB, but it can't be saved if the space runs out."
          onDismiss={closePrompt}
          buttons={[
            { label: "Cancel", tone: "tonal", onPress: closePrompt },
            { label: "Record anyway", onPress: () => confirmWith(commands.start) },
          ]}
        />
      )}
    </>
  );
}

const useStyles = defineThemedStyles(({ colors }) => ({
  button: {
    width: 64,
    height: 64,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.pill,
    backgroundColor: colors.danger,
  },
  symbol: {
    width: 16,
    height: 16,
    marginBottom: 4,
    borderRadius: RADII.pill,
    backgroundColor: colors.onDanger,
  },
  stopSymbol: { borderRadius: 3 },
}));
