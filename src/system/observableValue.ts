import type { ObservableValue } from "./systemAdapters";

export interface WritableValue<Value> extends ObservableValue<Value> {
  set(value: Value): void;
}

export function createObservableValue<Value>(initialValue: Value): WritableValue<Value> {
  let currentValue = initialValue;
  const listeners = new Set<(value: Value) => void>();

  return {
    get: () => currentValue,
    set(value) {
      if (Object.is(value, currentValue)) return;
      currentValue = value;
      for (const listener of [...listeners]) listener(value);
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}

export function waitUntilTrue(observable: ObservableValue<boolean>): Promise<void> {
  if (observable.get()) return Promise.resolve();
  return new Promise((resolve) => {
    const unsubscribe = observable.subscribe((value) => {
      if (!value) return;
      unsubscribe();
      resolve();
    });
  });
}
