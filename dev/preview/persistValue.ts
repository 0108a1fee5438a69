import type { WritableValue } from "@/system/observableValue";

/** Keeps `value` in localStorage, as the operating system would keep it when the app's process dies. */
export function persistValue<Value>(name: string, value: WritableValue<Value>): WritableValue<Value> {
  const key = `simulator.${name}`;
  const storedJson = localStorage.getItem(key);
  if (storedJson !== null) value.set(JSON.parse(storedJson));
  value.subscribe((newValue) => localStorage.setItem(key, JSON.stringify(newValue)));
  return value;
}
