import { useCallback } from "react";

import { showToast } from "../toast";
import { useSystem } from "./useSystem";

const SAVE_FAILURE_MESSAGE = "Couldn't save. Check that your phone has free space.";

/** Returns a function that awaits `action`, and logs and shows a failure. It resolves to true on success. */
export function useFailureToast(): (action: Promise<unknown>, message?: string) => Promise<boolean> {
  const { logError } = useSystem();

  return useCallback(
    async (action, message = SAVE_FAILURE_MESSAGE) => {
      try {
        await action;
        return true;
      } catch (error) {
        logError(message, error);
        showToast({ message });
        return false;
      }
    },
    [logError],
  );
}
