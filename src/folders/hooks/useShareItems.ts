import { pushSheet } from "@/ui/sheetNavigation";

import type { ItemSelection } from "../folderService";
import { useFolderService } from "./useFolderService";

export function useShareItems(): (selection: Partial<ItemSelection>) => void {
  const { shareSelection } = useFolderService();
  return ({ trackIds = [], markerIds = [] }) => {
    shareSelection.set({ trackIds, markerIds });
    pushSheet("/share");
  };
}
