import { useCallback, useSyncExternalStore } from "react";
import { subscribe } from "valtio";

/** Re-renders only when the result of `select` changes, so it must be a primitive or a stable object. */
export function useProxySelector<State extends object, Value>(
  state: State,
  select: (state: State) => Value,
): Value {
  const subscribeToState = useCallback((listener: () => void) => subscribe(state, listener), [state]);
  return useSyncExternalStore(subscribeToState, () => select(state));
}
