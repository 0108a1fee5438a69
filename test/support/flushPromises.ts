/** Lets every promise that does not wait for a timer settle. */
export function flushPromises() {
  return new Promise(setImmediate);
}
