import { FlashList } from "@shopify/flash-list";
import { type ReactElement, useMemo } from "react";
import { StyleSheet, View } from "react-native";

import { TaskProgress } from "@/exchange/components/TaskProgress";
import { AppText } from "@/ui/AppText";
import { Button } from "@/ui/Button";
import { Notice } from "@/ui/Notice";
import { Sheet, useSheetScrollProps } from "@/ui/Sheet";
import { StatisticTiles } from "@/ui/StatisticTiles";
import { SCREEN_MARGIN } from "@/ui/theme";
import { formatCount, formatNumber } from "@/units/measurements";

import { useImportService } from "../hooks/useImportService";
import { useItemChoice, type ItemChoice } from "../hooks/useItemChoice";
import {
  describeSkippedEntries,
  getSkippedCount,
  type ImportPreview,
  type PreviewItem,
} from "../importPreview";
import type { ImportState, SaveFailure } from "../importService";
import { PreviewRow } from "./PreviewRow";

const FAILURE_MESSAGES: Record<SaveFailure, string> = {
  storageFull: "Your phone is out of space, so nothing was imported. Free some and try again.",
  unknown: "Couldn't save, so nothing was imported. Try again.",
};

type PreviewState = Extract<ImportState, { status: "previewing" | "saving" }>;

interface Heading {
  kind: "heading";
  itemKind: PreviewItem["kind"];
  itemCount: number;
}

function listRows({ tracks, markers }: ImportPreview): (Heading | PreviewItem)[] {
  const sections: PreviewItem[][] = [tracks, markers];
  return sections.reduce<(Heading | PreviewItem)[]>((rows, items) => {
    const itemKind = items[0]?.kind;
    return itemKind ? rows.concat({ kind: "heading", itemKind, itemCount: items.length }, items) : rows;
  }, []);
}

function Summary({ preview }: { preview: ImportPreview }): ReactElement {
  const skippedCount = getSkippedCount(preview);
  const tiles = [
    { label: "Tracks", quantity: formatNumber(preview.tracks.length) },
    { label: "Markers", quantity: formatNumber(preview.markers.length) },
    { label: "Skipped", quantity: formatNumber(skippedCount) },
  ];
  return (
    <View style={styles.summary}>
      <StatisticTiles columnCount={3} tiles={tiles} />
      {skippedCount > 0 && <Notice icon="information-outline" message={describeSkippedEntries(preview)} />}
    </View>
  );
}

function SectionHeading({ heading, choice }: { heading: Heading; choice: ItemChoice }): ReactElement {
  const { itemKind, itemCount } = heading;
  const isAllChosen = choice.countChosen(itemKind) === itemCount;
  return (
    <View style={styles.heading}>
      <AppText variant="caption" role="heading">
        {itemKind === "track" ? "Tracks" : "Markers"}
      </AppText>
      <Button
        isCompact
        tone="plain"
        label={isAllChosen ? "Select none" : "Select all"}
        accessibilityLabel={`${isAllChosen ? "Select no" : "Select all"} ${itemKind}s`}
        onPress={() => choice.chooseAll(itemKind, !isAllChosen)}
      />
    </View>
  );
}

function Footer({ state, choice }: { state: PreviewState; choice: ItemChoice }): ReactElement {
  const importer = useImportService();
  const { tracks, markers, folderName } = state.preview;

  if (state.status === "saving") {
    return (
      <>
        <TaskProgress label={state.isCancelling ? "Cancelling" : "Importing"} fraction={state.progress} />
        <Button label="Cancel" tone="neutral" isBusy={state.isCancelling} onPress={importer.cancel} />
      </>
    );
  }

  const chosenCount = choice.countChosen("track") + choice.countChosen("marker");
  const isAllChosen = chosenCount === tracks.length + markers.length;
  return (
    <>
      {state.failure ? (
        <Notice icon="alert-circle-outline" tone="dangerTonal" message={FAILURE_MESSAGES[state.failure]} />
      ) : (
        <AppText variant="secondary" numberOfLines={1} style={styles.destination}>
          Into a new folder, “{folderName}”
        </AppText>
      )}
      <Button
        label={isAllChosen ? "Import all" : `Import ${formatCount(chosenCount, "item")}`}
        icon="tray-arrow-down"
        isDisabled={chosenCount === 0}
        onPress={() => importer.importItems(choice.isChosen)}
      />
    </>
  );
}

export function PreviewSheet({ state }: { state: PreviewState }): ReactElement {
  const { preview, fileName } = state;
  const choice = useItemChoice(preview);
  const rows = useMemo(() => listRows(preview), [preview]);

  return (
    <Sheet title="Import" subtitle={fileName} footer={<Footer state={state} choice={choice} />}>
      <View style={[styles.list, state.status === "saving" && styles.lockedList]}>
        <FlashList
          {...useSheetScrollProps()}
          data={rows}
          extraData={choice}
          getItemType={(row) => row.kind}
          ListHeaderComponent={<Summary preview={preview} />}
          renderItem={({ item: row }) =>
            row.kind === "heading" ? (
              <SectionHeading heading={row} choice={choice} />
            ) : (
              <PreviewRow
                item={row}
                points={preview.points}
                isChosen={choice.isChosen(row)}
                onToggle={choice.toggleItem}
              />
            )
          }
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  lockedList: { opacity: 0.45, pointerEvents: "none" },
  summary: { paddingHorizontal: SCREEN_MARGIN, gap: 8 },
  heading: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    paddingTop: 8,
    paddingLeft: SCREEN_MARGIN,
    paddingRight: 2,
  },
  destination: { textAlign: "center" },
});
