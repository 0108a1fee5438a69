import { useCallback, useEffect, useState } from "react";

import type { Database } from "@/database/database";

import { createServiceContext } from "../createServiceContext";
import type { LoadResult } from "./useLoader";
import { useSystem } from "./useSystem";

export const [DatabaseContext, useDatabase] = createServiceContext<Database>("DatabaseContext");

/**
 * Runs `query`, and again after each commit to one of `tables`. Both arguments must be stable (a constant
 * and a `useCallback`). The previous result stays until the next one arrives, so nothing flashes.
 */
export function useLiveQuery<Data>(tables: readonly string[], query: () => Promise<Data>): LoadResult<Data> {
  const database = useDatabase();
  const { logError } = useSystem();
  const [result, setResult] = useState<LoadResult<Data>>({ status: "loading" });
  const [attemptCount, setAttemptCount] = useState(0);
  const retry = useCallback(() => setAttemptCount((count) => count + 1), []);

  useEffect(() => {
    let isCancelled = false;
    let isRunning = false;
    let isOutdated = false;

    // Commits that arrive during a run cause one more run, not one each.
    async function runQuery(): Promise<void> {
      isOutdated = true;
      if (isRunning) return;
      isRunning = true;
      while (isOutdated && !isCancelled) {
        isOutdated = false;
        try {
          const data = await query();
          if (!isCancelled) setResult({ status: "loaded", data });
        } catch (error) {
          logError(`query of ${tables.join(", ")}`, error);
          if (!isCancelled) setResult({ status: "failed", retry });
        }
      }
      isRunning = false;
    }

    void runQuery();
    const unsubscribe = database.subscribe(tables, runQuery);
    return () => {
      isCancelled = true;
      unsubscribe();
    };
  }, [attemptCount, database, logError, query, retry, tables]);

  return result;
}
