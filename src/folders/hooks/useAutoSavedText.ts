import { useCallback, useEffect, useRef, useState } from "react";

import { useFailureToast } from "@/ui/hooks/useFailureToast";

const SAVE_DELAY_MS = 400;

/** Saves after a pause in typing, and on unmount, because a sheet can be swiped away at any time. */
export function useAutoSavedText(
  initialText: string,
  saveText: (text: string) => Promise<void>,
): [text: string, changeText: (text: string) => void] {
  const reportFailure = useFailureToast();
  const [text, setText] = useState(initialText);
  const pendingSave = useRef<(() => Promise<void>) | null>(null);

  const runPendingSave = useCallback(async () => {
    const save = pendingSave.current;
    pendingSave.current = null;
    // A failed save is tried again on unmount, unless newer text has replaced it.
    if (save && !(await reportFailure(save()))) pendingSave.current ??= save;
  }, [reportFailure]);

  useEffect(() => {
    const timer = setTimeout(runPendingSave, SAVE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [runPendingSave, text]);
  useEffect(() => () => void runPendingSave(), [runPendingSave]);

  function changeText(newText: string): void {
    pendingSave.current = () => saveText(newText);
    setText(newText);
  }

  return [text, changeText];
}
