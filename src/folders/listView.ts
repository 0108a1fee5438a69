import type { ItemTable } from "./folderTotals";

/** A list reads this many rows when it opens, and twice as many each time the angler nears its end. */
export const FIRST_PAGE_SIZE = 40;

/** What a list shows. It is saved while an item's sheet replaces the list, and restored afterwards. */
export interface ListView<Sort> {
  sort: Sort;
  folderId: string | null;
  searchText: string;
  limit: number;
  scrollOffset: number;
}

/** The route that opens a list with its service's `savedListView`. */
export function getSavedListHref(itemTable: ItemTable): string {
  return `/${itemTable}?isRestored=true`;
}

export function createListView<Sort>(sort: Sort): ListView<Sort> {
  return { sort, folderId: null, searchText: "", limit: FIRST_PAGE_SIZE, scrollOffset: 0 };
}
