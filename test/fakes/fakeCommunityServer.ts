import { randomInt, randomUUID } from "node:crypto";

import type { z } from "zod";

import { accountSchema, CODE_LIFETIME_MINUTES, emailSchema } from "@/api/authSchemas";
import {
  type CommunityPoint,
  MAX_POINTS_PER_RESPONSE,
  type PointDetail,
  type Review,
  REVIEW_PAGE_SIZE,
  reviewInputSchema,
} from "@/api/communitySchemas";
import { HttpError, NetworkError } from "@/api/httpClient";
import type { CommunityApi } from "@/community/communityApi";
import { containsCoordinate } from "@/geo/boundingBox";
import type { SystemAdapters } from "@/system/systemAdapters";

const SESSION_LIFETIME_MS = 90 * 24 * 3_600_000;
const MAX_ATTEMPT_COUNT = 5;

export type PointFixture = Omit<CommunityPoint, "rating">;

interface User {
  email: string;
  name: string;
}

interface StoredReview extends Omit<Review, "userName"> {
  pointId: string;
  user: User;
}

export interface FakeCommunityServer {
  api: CommunityApi;
  points: Map<string, PointFixture>;
  getSignInCode(email: string): string;
  revokeAllTokens(): void;
}

function parseInput<Value>(schema: z.ZodType<Value>, input: unknown, fieldName?: string): Value {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  throw new HttpError(400, "Invalid input", fieldName ?? String(result.error.issues[0]?.path[0]));
}

function toReview({ id, user, rating, text, updatedAt }: StoredReview): Review {
  return { id, userName: user.name, rating, text, updatedAt };
}

/** The community service in memory. test/community/communityApiContract.test.ts holds it to the real one. */
export function createFakeCommunityServer({
  clock,
  isOnline,
}: Pick<SystemAdapters, "clock" | "isOnline">): FakeCommunityServer {
  const points = new Map<string, PointFixture>();
  const users = new Map<string, User>();
  const codes = new Map<string, { code: string; attemptCount: number; expiresAt: number }>();
  const sessions = new Map<string, { user: User; expiresAt: number }>();
  let reviews: StoredReview[] = [];
  let lastReviewId = 0;

  /** Turns a handler into a call that fails while the phone is offline. */
  function createEndpoint<Arguments extends unknown[], Result>(handler: (...args: Arguments) => Result) {
    return async (...args: Arguments): Promise<Result> => {
      if (!isOnline.get()) throw new NetworkError("The device is offline");
      return handler(...args);
    };
  }

  function getUser(token: string): User {
    const session = sessions.get(token);
    if (!session || session.expiresAt <= clock.now() || users.get(session.user.email) !== session.user) {
      throw new HttpError(401, "The token is unknown or has expired");
    }
    return session.user;
  }

  function getPoint(pointId: string): PointDetail {
    const point = points.get(pointId);
    if (!point) throw new HttpError(404, "No point has this id", "id");
    const ratings = reviews.filter((review) => review.pointId === pointId).map(({ rating }) => rating);
    const meanRating = ratings.reduce((sum, rating) => sum + rating, 0) / ratings.length;
    return {
      ...point,
      rating: ratings.length > 0 ? Math.round(meanRating * 100) / 100 : null,
      ratingCounts: [1, 2, 3, 4, 5].map((stars) => ratings.filter((rating) => rating === stars).length),
    };
  }

  function findOwnReview(token: string, pointId: string): StoredReview | undefined {
    const user = getUser(token);
    const point = getPoint(pointId);
    return reviews.find((review) => review.user === user && review.pointId === point.id);
  }

  const api: CommunityApi = {
    listPoints: createEndpoint((box) =>
      [...points.values()]
        .filter((point) => containsCoordinate(box, point))
        .slice(0, MAX_POINTS_PER_RESPONSE)
        .map((point) => ({ ...point, rating: getPoint(point.id).rating })),
    ),
    getPoint: createEndpoint(getPoint),
    listReviews: createEndpoint((pointId, beforeId = Infinity) => {
      const point = getPoint(pointId);
      const olderReviews = reviews.filter((review) => review.pointId === point.id && review.id < beforeId);
      return olderReviews.slice(0, REVIEW_PAGE_SIZE).map(toReview);
    }),
    getOwnReview: createEndpoint((token, pointId) => {
      const review = findOwnReview(token, pointId);
      return review ? toReview(review) : null;
    }),
    postReview: createEndpoint((token, pointId, input) => {
      const earlierReview = findOwnReview(token, pointId);
      const { rating, text } = parseInput(reviewInputSchema, input);
      if (earlierReview?.rating === rating && earlierReview.text === text) return toReview(earlierReview);

      const content = { rating, text, updatedAt: new Date(clock.now()).toISOString() };
      if (earlierReview) return toReview(Object.assign(earlierReview, content));
      const review = { id: ++lastReviewId, pointId, user: getUser(token), ...content };
      reviews.unshift(review);
      return toReview(review);
    }),
    deleteOwnReview: createEndpoint((token, pointId) => {
      const ownReview = findOwnReview(token, pointId);
      reviews = reviews.filter((review) => review !== ownReview);
    }),
    requestCode: createEndpoint((email) => {
      codes.set(parseInput(emailSchema, email, "email"), {
        code: String(randomInt(100_000, 1_000_000)),
        attemptCount: 0,
        expiresAt: clock.now() + CODE_LIFETIME_MINUTES * 60_000,
      });
    }),
    verifyCode: createEndpoint((rawEmail, code) => {
      const email = parseInput(emailSchema, rawEmail, "email");
      const stored = codes.get(email);
      const isUsable = stored && ++stored.attemptCount <= MAX_ATTEMPT_COUNT && stored.expiresAt > clock.now();
      if (!isUsable || stored.code !== code)
        throw new HttpError(401, "The code is incorrect, used or expired");
      codes.delete(email);

      const user = users.get(email) ?? { email, name: `Angler ${1000 + users.size}` };
      users.set(email, user);
      const token = randomUUID();
      const expiresAt = clock.now() + SESSION_LIFETIME_MS;
      sessions.set(token, { user, expiresAt });
      return { token, userName: user.name, expiresAt: new Date(expiresAt).toISOString() };
    }),
    signOut: createEndpoint((token) => {
      getUser(token);
      sessions.delete(token);
    }),
    updateUserName: createEndpoint((token, userName) => {
      const user = getUser(token);
      user.name = parseInput(accountSchema, { userName }).userName;
      return { userName: user.name };
    }),
    deleteAccount: createEndpoint((token) => {
      const user = getUser(token);
      users.delete(user.email);
      reviews = reviews.filter((review) => review.user !== user);
    }),
  };

  return {
    api,
    points,
    getSignInCode(email) {
      const stored = codes.get(email);
      if (!stored) throw new Error(`No sign-in code was requested for ${email}`);
      return stored.code;
    },
    revokeAllTokens: () => sessions.clear(),
  };
}
