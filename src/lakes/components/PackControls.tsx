import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import { useRevealMap } from "@/map/hooks/useRevealMap";
import { AppText } from "@/ui/AppText";
import { Button, ButtonRow } from "@/ui/Button";
import { Notice } from "@/ui/Notice";
import { ProgressBar } from "@/ui/ProgressBar";
import { Prompt } from "@/ui/Prompt";

import type { OfflinePack, PackRequest } from "../downloads/offlinePack";
import { usePackActions } from "../hooks/usePackActions";
import { describePackState, FAILURE_EXPLANATIONS } from "../packText";

function CompletePackControls({ pack, onDelete }: { pack: OfflinePack; onDelete: () => void }): ReactElement {
  const revealMap = useRevealMap();
  const [isConfirming, setIsConfirming] = useState(false);

  function showOnMap(): void {
    revealMap().showBounds(pack.bbox);
  }

  function confirmDeletion(): void {
    setIsConfirming(false);
    onDelete();
  }

  return (
    <>
      <ButtonRow
        buttons={[
          {
            label: "Delete",
            tone: "neutral",
            icon: "trash-can-outline",
            onPress: () => setIsConfirming(true),
          },
          { label: "Show on map", onPress: showOnMap },
        ]}
      />
      {isConfirming && (
        <Prompt
          icon="trash-can-outline"
          tone="warning"
          title={`Delete “${pack.name}”?`}
          message="You'll need a connection to download it again. Your tracks and markers stay."
          buttons={[
            { label: "Keep", tone: "tonal", onPress: () => setIsConfirming(false) },
            { label: "Delete", tone: "danger", onPress: confirmDeletion },
          ]}
          onDismiss={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

interface PackControlsProps {
  request: PackRequest;
  pack: OfflinePack | null;
  onRemoved?: () => void;
}

/** The download state and actions at the foot of a lake's or region's sheet. */
export function PackControls({ request, pack, onRemoved }: PackControlsProps): ReactElement {
  const { downloadPack, discardPack } = usePackActions();
  if (pack === null)
    return <Button label="Download" icon="arrow-down" onPress={() => downloadPack(request)} />;

  const removeShownPack = (): void => void discardPack(pack).then((isRemoved) => isRemoved && onRemoved?.());
  if (pack.state === "complete") return <CompletePackControls pack={pack} onDelete={removeShownPack} />;

  if (pack.failure !== null) {
    return (
      <>
        <Notice
          icon="alert-circle-outline"
          tone="dangerTonal"
          message={`${describePackState(pack)}. ${FAILURE_EXPLANATIONS[pack.failure]}`}
        />
        <ButtonRow
          buttons={[
            { label: "Remove", tone: "neutral", onPress: removeShownPack },
            { label: "Retry", onPress: () => downloadPack(request) },
          ]}
        />
      </>
    );
  }

  return (
    <View style={styles.progressRow}>
      <View style={styles.progress}>
        <AppText variant="label" isTabular>
          {describePackState(pack)}
        </AppText>
        <ProgressBar label={`Downloading ${pack.name}`} fraction={pack.progress} />
      </View>
      <Button label="Cancel" tone="neutral" onPress={removeShownPack} />
    </View>
  );
}

const styles = StyleSheet.create({
  progressRow: { flexDirection: "row", alignItems: "center", gap: 16 },
  progress: { flex: 1, gap: 4 },
});
