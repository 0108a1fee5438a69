import { useEffect, useState } from "react";

import type { LoadResult } from "./useLoader";
import { useSystem } from "./useSystem";

/**
 * Calls `load`, which must be stable, and aborts it when `load` changes or the component unmounts.
 * The previous result stays until the next one arrives. `operation` names the load in the error log.
 */
export function useAbortableLoader<Data>(
  operation: string,
  load: (signal: AbortSignal) => Promise<Data>,
): LoadResult<Data> {
  const { logError } = useSystem();
  const [result, setResult] = useState<LoadResult<Data>>({ status: "loading" });
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    load(signal).then(
      (data) => {
        if (!signal.aborted) setResult({ status: "loaded", data });
      },
      (error) => {
        logError(operation, error);
        if (!signal.aborted) setResult({ status: "failed", retry: () => setAttemptCount(attemptCount + 1) });
      },
    );
    return () => controller.abort();
  }, [attemptCount, load, logError, operation]);

  return result;
}
