import type { ReactElement } from "react";

import { replaceSheet } from "@/ui/sheetNavigation";
import { StateMessage, type StateMessageProps } from "@/ui/StateMessage";

import type { ItemTable } from "../folderTotals";

export function EmptyListState(props: Pick<StateMessageProps, "icon" | "title" | "message">): ReactElement {
  return (
    <StateMessage
      {...props}
      action={{ label: "Import a file", icon: "tray-arrow-down", onPress: () => replaceSheet("/import") }}
    />
  );
}

interface EmptyFolderStateProps {
  itemTable: ItemTable;
  changeView: (changes: { folderId: null }) => void;
}

export function EmptyFolderState({ itemTable, changeView }: EmptyFolderStateProps): ReactElement {
  return (
    <StateMessage
      icon="folder-outline"
      title={`This folder has no ${itemTable}.`}
      action={{ label: "Show all folders", onPress: () => changeView({ folderId: null }) }}
    />
  );
}
