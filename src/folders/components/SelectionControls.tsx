import type { ReactElement } from "react";

import { Button } from "@/ui/Button";
import { useFailureToast } from "@/ui/hooks/useFailureToast";
import type { DeleteItems } from "@/ui/hooks/useUndoableDeletion";
import { IconButton } from "@/ui/IconButton";

import type { ItemTable } from "../folderTotals";
import type { Selection } from "../hooks/useListSelection";
import { useShareItems } from "../hooks/useShareItems";

interface SelectionActionsProps {
  itemTable: ItemTable;
  selection: Selection;
  deleteItems: DeleteItems;
}

export function SelectionActions({ itemTable, selection, deleteItems }: SelectionActionsProps): ReactElement {
  const shareItems = useShareItems();
  const ids = [...(selection.selectedIds ?? [])];

  async function deleteSelection(): Promise<void> {
    if (await deleteItems(ids)) selection.endSelection();
  }

  return (
    <>
      <IconButton
        icon="export-variant"
        label="Share selected"
        isDisabled={ids.length === 0}
        onPress={() => shareItems(itemTable === "tracks" ? { trackIds: ids } : { markerIds: ids })}
      />
      <IconButton
        icon="trash-can-outline"
        label="Delete selected"
        iconColor="danger"
        isDisabled={ids.length === 0}
        onPress={deleteSelection}
      />
    </>
  );
}

interface SelectAllButtonsProps {
  selection: Selection;
  listSelectableIds: () => Promise<string[]>;
}

/** "All" selects every item that matches the list's filter, including those that are not loaded yet. */
export function SelectAllButtons({ selection, listSelectableIds }: SelectAllButtonsProps): ReactElement {
  const reportFailure = useFailureToast();
  return (
    <>
      <Button
        isCompact
        label="All"
        accessibilityLabel="Select all"
        icon="check-all"
        tone="tonal"
        onPress={() =>
          void reportFailure(listSelectableIds().then(selection.selectIds), "Couldn't select all. Try again.")
        }
      />
      <Button
        isCompact
        label="None"
        accessibilityLabel="Select none"
        tone="neutral"
        onPress={() => selection.selectIds([])}
      />
    </>
  );
}
