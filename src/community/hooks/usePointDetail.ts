import { useCallback, useEffect, useState } from "react";

import type { Review } from "@/api/communitySchemas";
import { NetworkError } from "@/api/httpClient";
import { useLiveQuery } from "@/ui/hooks/useLiveQuery";
import type { LoadResult } from "@/ui/hooks/useLoader";
import { useObservableValue, useSystem } from "@/ui/hooks/useSystem";

import { isUnknownPointError } from "../communityApi";
import { CACHE_TABLES, type CachedPoint, type CachedReviews } from "../pointCache";
import { useAccount } from "./useAccount";
import { useCommunityService } from "./useCommunityService";

interface CachedDetail {
  point: CachedPoint | null;
  cachedReviews: CachedReviews | null;
  ownReview: Review | null;
}

type RefreshStatus = "loading" | "loaded" | "offline" | "removed" | "failed";

export interface DetailRefresh {
  status: RefreshStatus;
  /** Missing while the phone is offline, when only a reconnection can help. */
  retryAction?: { label: string; onPress: () => void };
}

export function useCachedDetail(pointId: string): LoadResult<CachedDetail> {
  const { cache } = useCommunityService();
  const { email } = useAccount();
  const readDetail = useCallback(
    async () => ({
      point: await cache.getPoint(pointId),
      cachedReviews: await cache.getReviews(pointId),
      ownReview: await cache.getOwnReview(pointId, email),
    }),
    [cache, email, pointId],
  );
  return useLiveQuery(CACHE_TABLES, readDetail);
}

function getFailureStatus(error: unknown): RefreshStatus {
  if (error instanceof NetworkError) return "offline";
  return isUnknownPointError(error) ? "removed" : "failed";
}

/** Loads the point into the cache: at once, on reconnection, after sign-in and for each retry. */
export function useDetailRefresh(pointId: string): DetailRefresh {
  const { loadPointDetail } = useCommunityService();
  const isOnline = useObservableValue(useSystem().isOnline);
  const { email } = useAccount();
  const [retryCount, setRetryCount] = useState(0);
  const [result, setResult] = useState<{ attemptKey: string; status: RefreshStatus } | null>(null);
  const attemptKey = [pointId, isOnline, email, retryCount].join();

  useEffect(() => {
    let isCancelled = false;
    loadPointDetail(pointId)
      .then((): RefreshStatus => "loaded", getFailureStatus)
      .then((status) => isCancelled || setResult({ attemptKey, status }));
    return () => {
      isCancelled = true;
    };
  }, [attemptKey, loadPointDetail, pointId]);

  return {
    status: result?.attemptKey === attemptKey ? result.status : "loading",
    retryAction: isOnline ? { label: "Try again", onPress: () => setRetryCount(retryCount + 1) } : undefined,
  };
}
