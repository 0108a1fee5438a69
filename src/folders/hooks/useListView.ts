import { useCallback, useEffect, useState } from "react";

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
  const [view, setView] = useState(() => savedView.get() ?? createListView(defaultSort));
  // A saved view is restored once, so a list that is opened from the Menu never starts with an old filter.
  useEffect(() => savedView.set(null), [savedView]);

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
