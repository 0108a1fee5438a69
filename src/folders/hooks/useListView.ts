import { useLocalSearchParams } from "expo-router";
import { useCallback, useState } from "react";

import type { WritableValue } from "@/system/observableValue";

import { createListView, FIRST_PAGE_SIZE, type ListView } from "../listView";

export interface ListViewControls<Sort> {
  view: ListView<Sort>;
  changeView(changes: Partial<Pick<ListView<Sort>, "sort" | "folderId" | "searchText">>): void;
  loadMore(): void;
  saveView(scrollOffset: number): void;
}

export function useListView<Sort>(
  savedView: WritableValue<ListView<Sort> | null>,
  defaultSort: Sort,
): ListViewControls<Sort> {
  // A list that is opened from the Menu never starts with an old filter.
  const { isRestored } = useLocalSearchParams<{ isRestored?: string }>();
  const [view, setView] = useState(
    () => (isRestored ? savedView.get() : null) ?? createListView(defaultSort),
  );

  return {
    view,
    changeView: useCallback(
      (changes) =>
        setView((previous) => ({ ...previous, ...changes, limit: FIRST_PAGE_SIZE, scrollOffset: 0 })),
      [],
    ),
    loadMore: () => setView({ ...view, limit: 2 * view.limit }),
    saveView: (scrollOffset) => savedView.set({ ...view, scrollOffset }),
  };
}
