import { useLocalSearchParams } from "expo-router";
import { useEffect } from "react";

import { useObservableValue } from "@/ui/hooks/useSystem";
import { showToast } from "@/ui/toast";

import type { ImportService, ImportState } from "../importService";
import { takeIncomingUri } from "../incomingUris";
import { useImportService } from "./useImportService";

/** A save goes on after its sheet has closed, so a toast gives the outcome. */
function announceSaveOutcome({ state }: ImportService): void {
  const unsubscribe = state.subscribe((nextState) => {
    if (nextState.status === "saving") return;
    unsubscribe();
    const isDone = nextState.status === "done";
    showToast({ message: isDone ? `Imported “${nextState.result.folderName}”` : "Nothing was imported" });
  });
}

/** Opens the file of an "Open with" launch, and lets go of the current file when the sheet closes. */
export function useImportSession(): ImportState {
  const importer = useImportService();
  const { incoming } = useLocalSearchParams<{ incoming?: string }>();

  useEffect(() => {
    const uri = incoming && takeIncomingUri(incoming);
    if (uri) void importer.openUri(uri);
  }, [importer, incoming]);

  useEffect(
    () => () => {
      if (importer.state.get().status === "saving") announceSaveOutcome(importer);
      void importer.close();
    },
    [importer],
  );

  return useObservableValue(importer.state);
}
