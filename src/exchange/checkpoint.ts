import { yieldToEventLoop } from "@/system/yieldToEventLoop";

const TIME_SLICE_MS = 12;

/** Awaited between the steps of a long task. Yields when the time slice is used up, and rejects after a cancel. */
export type Checkpoint = () => Promise<void>;

export class CancelledError extends Error {
  constructor() {
    super("signal was aborted");
  }
}

export function createCheckpoint(signal?: AbortSignal): Checkpoint {
  let sliceStartedAt = performance.now();

  return async () => {
    if (performance.now() - sliceStartedAt >= TIME_SLICE_MS) {
      await yieldToEventLoop();
      sliceStartedAt = performance.now();
    }
    if (signal?.aborted) throw new CancelledError();
  };
}
