import type { ReactElement } from "react";

import { useFailureToast } from "@/ui/hooks/useFailureToast";
import { Prompt } from "@/ui/Prompt";

import { describeFolderItems, type FolderSummary } from "../folderTotals";
import { useFolderService } from "../hooks/useFolderService";

export function DeleteFolderPrompt({
  folder,
  onClose,
}: {
  folder: FolderSummary;
  onClose: () => void;
}): ReactElement {
  const { deleteFolderKeepingItems, deleteFolderWithItems } = useFolderService();
  const reportFailure = useFailureToast();
  const isEmpty = folder.trackCount + folder.markerCount === 0;

  function startDeletion(deleteFolder: (folderId: string) => Promise<void>): void {
    void reportFailure(deleteFolder(folder.id), "Couldn't delete the folder. Try again.");
    onClose();
  }

  const keepButton = {
    label: "Delete folder only",
    tone: "tonal",
    onPress: () => startDeletion(deleteFolderKeepingItems),
  } as const;
  return (
    <Prompt
      icon="folder-remove-outline"
      tone="dangerTonal"
      title={`Delete “${folder.name}”?`}
      message={
        isEmpty
          ? "This folder is empty."
          : `It holds ${describeFolderItems(folder)}. You can keep them, or delete them for good with their photos.`
      }
      onDismiss={onClose}
      buttons={[
        { label: "Cancel", tone: "neutral", onPress: onClose },
        ...(isEmpty ? [] : [keepButton]),
        {
          label: isEmpty ? "Delete" : "Delete folder and contents",
          tone: "danger",
          onPress: () => startDeletion(deleteFolderWithItems),
        },
      ]}
    />
  );
}
