import { MAX_POINTS_PER_RESPONSE } from "@/api/communitySchemas";
import { hasStatusCode } from "@/api/httpClient";
import { type BoundingBox, containsBox } from "@/geo/boundingBox";
import type { Clock } from "@/system/clock";

import { type CommunityApi, isUnknownPointError } from "./communityApi";
import type { PointCache } from "./pointCache";
import type { SessionManager } from "./sessionManager";

const REFRESH_INTERVAL_MS = 5 * 60_000;

/** Fills the cache from the server. Screens read only the cache, so a failed call leaves them what they had. */
export interface PointLoader {
  /** Makes no request for a box that a recent, complete answer covers. */
  loadPoints(box: BoundingBox): Promise<void>;
  /** Loads the point, its first page of reviews and, when signed in, the user's own review. */
  loadPointDetail(pointId: string): Promise<void>;
  loadNextReviewPage(pointId: string): Promise<void>;
}

interface Dependencies {
  communityApi: CommunityApi;
  cache: PointCache;
  sessions: SessionManager;
  clock: Clock;
}

export function createPointLoader({ communityApi, cache, sessions, clock }: Dependencies): PointLoader {
  let recentLoads: { box: BoundingBox; loadedAt: number }[] = [];

  async function loadOwnReview(pointId: string): Promise<void> {
    const account = sessions.account.get();
    if (account.status !== "signedIn") return;
    try {
      const review = await sessions.authorizeRequest((token) => communityApi.getOwnReview(token, pointId));
      await cache.saveOwnReview(pointId, account.email, review);
    } catch (error) {
      // Reading needs no account, so an expired session does not fail the load.
      if (!hasStatusCode(error, 401)) throw error;
    }
  }

  return {
    async loadPoints([minLon, minLat, maxLon, maxLat]) {
      // A view at the antimeridian reaches past the longitudes that the server accepts.
      const box: BoundingBox = [Math.max(minLon, -180), minLat, Math.min(maxLon, 180), maxLat];
      recentLoads = recentLoads.filter(({ loadedAt }) => clock.now() - loadedAt < REFRESH_INTERVAL_MS);
      if (recentLoads.some((load) => containsBox(load.box, box))) return;

      const points = await communityApi.listPoints(box);
      const isComplete = points.length < MAX_POINTS_PER_RESPONSE;
      await cache.savePoints(points, isComplete ? box : null);
      if (isComplete) recentLoads.push({ box, loadedAt: clock.now() });
    },
    async loadPointDetail(pointId) {
      try {
        const [point, firstPage] = await Promise.all([
          communityApi.getPoint(pointId),
          communityApi.listReviews(pointId),
        ]);
        await cache.savePointDetail(point, firstPage);
      } catch (error) {
        if (isUnknownPointError(error)) await cache.deletePoint(pointId);
        throw error;
      }
      await loadOwnReview(pointId);
    },
    async loadNextReviewPage(pointId) {
      const reviews = (await cache.getReviews(pointId))?.reviews ?? [];
      const nextPage = await communityApi.listReviews(pointId, reviews.at(-1)?.id);
      await cache.saveReviewPages(pointId, [...reviews, ...nextPage]);
    },
  };
}
