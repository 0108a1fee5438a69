import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { useIsFocused } from "expo-router";
import { type ReactElement, type ReactNode, useRef } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/ui/AppText";
import { Button } from "@/ui/Button";
import { useBackButton } from "@/ui/hooks/useBackButton";
import type { LoadResult } from "@/ui/hooks/useLoader";
import type { DeleteItems } from "@/ui/hooks/useUndoableDeletion";
import { Sheet, useSheetScrollProps } from "@/ui/Sheet";
import { replaceSheet } from "@/ui/sheetNavigation";
import { LoadFailure, LoadingState } from "@/ui/StateMessage";
import { SCREEN_MARGIN } from "@/ui/theme";
import { formatNumber } from "@/units/measurements";
import { formatMonthYear } from "@/units/time";

import type { ItemTable } from "../folderTotals";
import type { ListViewControls } from "../hooks/useListView";
import { useListSelection } from "../hooks/useListSelection";
import { getSavedListHref } from "../listView";
import { SelectAllButtons, SelectionActions } from "./SelectionControls";
import { SwipeToDelete } from "./SwipeToDelete";

/** The props that a row passes on to its `ListRow`. */
export interface RowInteraction {
  isChecked?: boolean;
  onPress?: () => void;
  onLongPress?: () => void;
}

/** Keeps the row pressable, because replacing its view would end the touch. */
const IGNORED_PRESS: RowInteraction = { onPress: () => undefined };

interface ItemListSheetProps<Item> {
  /** Also the name of the list's route. */
  itemTable: ItemTable;
  title: string;
  result: LoadResult<{ items: Item[]; summary: string }>;
  listView: Omit<ListViewControls<unknown>, "changeView">;
  /** Search, sort and filter controls. */
  controls: ReactNode;
  emptyState: ReactElement;
  renderRow: (item: Item, interaction: RowInteraction) => ReactElement;
  /** Groups the rows by month. */
  getItemDate?: (item: Item) => number;
  isSelectable?: (item: Item) => boolean;
  listSelectableIds: () => Promise<string[]>;
  deleteItems: DeleteItems;
  renderSelectionActions?: (selectedIds: string[]) => ReactNode;
}

/** The sheet that lists tracks or markers, with paging, swipe to delete and multi-select. */
export function ItemListSheet<Item extends { id: string; name: string }>(
  props: ItemListSheetProps<Item>,
): ReactElement {
  const { itemTable, title, result, listView, getItemDate, isSelectable = () => true, deleteItems } = props;
  const selection = useListSelection();
  const { selectedIds } = selection;
  const items = result.data?.items ?? [];
  const list = useRef<FlashListRef<Item>>(null);
  const scrollProps = useSheetScrollProps();
  useBackButton(useIsFocused() && selectedIds ? selection.endSelection : null);

  function openItem({ id }: Item): void {
    listView.saveView(list.current?.getAbsoluteLastScrollOffset() ?? 0);
    replaceSheet(`/${itemTable}/${id}`, getSavedListHref(itemTable));
  }

  function getInteraction(item: Item): RowInteraction {
    const toggleItem = isSelectable(item) ? () => selection.toggleId(item.id) : undefined;
    if (!selectedIds) return { onPress: () => openItem(item), onLongPress: toggleItem };
    return toggleItem ? { onPress: toggleItem, isChecked: selectedIds.has(item.id) } : {};
  }

  function getMonth(item: Item | undefined): string | undefined {
    return item && getItemDate && formatMonthYear(getItemDate(item));
  }

  function renderItem({ item, index }: { item: Item; index: number }): ReactElement {
    return (
      <>
        {getMonth(item) !== getMonth(items[index - 1]) && (
          <AppText variant="caption" role="heading" style={styles.month}>
            {getMonth(item)}
          </AppText>
        )}
        <SwipeToDelete
          itemId={item.id}
          isEnabled={!selectedIds && isSelectable(item)}
          onDelete={() => deleteItems([item.id], item.name)}
          renderRow={(isSwiping) => props.renderRow(item, isSwiping ? IGNORED_PRESS : getInteraction(item))}
        />
      </>
    );
  }

  const actions = selectedIds ? (
    <SelectionActions itemTable={itemTable} selection={selection} deleteItems={deleteItems} />
  ) : (
    items.some(isSelectable) && (
      <Button isCompact label="Select" tone="quiet" onPress={() => selection.selectIds([])} />
    )
  );
  const selectionControls = selectedIds && (
    <View style={styles.selectionControls}>
      <SelectAllButtons selection={selection} listSelectableIds={props.listSelectableIds} />
      {props.renderSelectionActions?.([...selectedIds])}
    </View>
  );

  return (
    <Sheet
      title={selectedIds ? `${formatNumber(selectedIds.size)} selected` : title}
      subtitle={result.data?.summary}
      actions={actions}
      onClose={selectedIds ? selection.endSelection : undefined}
    >
      {result.status === "loading" && <LoadingState />}
      {result.status === "failed" && <LoadFailure subject={`your ${itemTable}`} onRetry={result.retry} />}
      {result.status === "loaded" && (
        <FlashList
          {...scrollProps}
          ref={list}
          data={items}
          renderItem={renderItem}
          keyExtractor={(item) => item.id}
          maintainVisibleContentPosition={{ disabled: true }}
          ListHeaderComponent={<View style={styles.header}>{selectionControls ?? props.controls}</View>}
          ListEmptyComponent={props.emptyState}
          onLoad={() => list.current?.scrollToOffset({ offset: listView.view.scrollOffset, animated: false })}
          onEndReachedThreshold={2}
          onEndReached={items.length === listView.view.limit ? listView.loadMore : undefined}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SCREEN_MARGIN, gap: 6 },
  selectionControls: { flexDirection: "row", flexWrap: "wrap", columnGap: 8 },
  month: { paddingHorizontal: SCREEN_MARGIN, paddingTop: 12 },
});
