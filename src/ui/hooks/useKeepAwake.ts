import { useEffect } from "react";

import { useKeepAwakeAdapter } from "./useKeepAwakeAdapter";
import { useObservableValue, useSystem } from "./useSystem";

/** Keeps the screen on while `isEnabled` and the app is in the foreground. Each caller has its own `tag`. */
export function useKeepAwake(tag: string, isEnabled: boolean): void {
  const keepAwake = useKeepAwakeAdapter();
  const { isAppActive, logError } = useSystem();
  // Android holds the flag on the current activity, which may be a new one after a return to the foreground.
  const shouldKeepAwake = useObservableValue(isAppActive) && isEnabled;

  useEffect(() => {
    if (!shouldKeepAwake) return;
    keepAwake.activate(tag).catch((error) => logError("activateKeepAwake", error));
    return () => {
      keepAwake.deactivate(tag).catch((error) => logError("deactivateKeepAwake", error));
    };
  }, [keepAwake, logError, shouldKeepAwake, tag]);
}
