import { useCallback } from "react";

import { type SoftDeletion, UNDO_DURATION_MS } from "@/database/softDeletion";
import { formatCount } from "@/units/measurements";

import { showToast } from "../toast";
import { useFailureToast } from "./useFailureToast";

/** `name` is shown when that item is the only one that Undo would restore. Resolves to true on success. */
export type DeleteItems = (ids: readonly string[], name?: string) => Promise<boolean>;

export function useUndoableDeletion(deletion: SoftDeletion, noun: string): DeleteItems {
  const reportFailure = useFailureToast();

  return useCallback(
    (ids, name) => {
      function showUndoToast(deletedCount: number): void {
        const subject = deletedCount === 1 && name ? `“${name}”` : formatCount(deletedCount, noun);
        showToast({
          message: `${subject} deleted`,
          durationMs: UNDO_DURATION_MS,
          actions: [{ label: "Undo", onPress: () => void reportFailure(deletion.undoDeletion()) }],
        });
      }
      return reportFailure(deletion.deleteItems(ids).then(showUndoToast), "Couldn't delete. Try again.");
    },
    [deletion, noun, reportFailure],
  );
}
