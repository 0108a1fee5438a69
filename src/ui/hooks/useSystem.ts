import { useEffect, useState, useSyncExternalStore } from "react";

import type { ObservableValue, SystemAdapters } from "@/system/systemAdapters";

import { createServiceContext } from "../createServiceContext";

export const [SystemContext, useSystem] = createServiceContext<SystemAdapters>("SystemContext");

export function useObservableValue<Value>(observable: ObservableValue<Value>): Value {
  return useSyncExternalStore(observable.subscribe, observable.get);
}

/** The current time. Re-renders every `intervalMs` while the app is in the foreground. */
export function useNow(intervalMs = 1000): number {
  const { clock, isAppActive } = useSystem();
  const isActive = useObservableValue(isAppActive);
  const [now, setNow] = useState(clock.now);

  useEffect(() => {
    if (!isActive) return;
    function updateNow(): void {
      setNow(clock.now());
      cancelTimer = clock.schedule(updateNow, intervalMs);
    }
    let cancelTimer = clock.schedule(updateNow, 0);
    return () => cancelTimer();
  }, [clock, intervalMs, isActive]);

  return now;
}
