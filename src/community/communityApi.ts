import { z } from "zod";

import { type Account, accountSchema, type Session, sessionSchema } from "@/api/authSchemas";
import {
  type CommunityPoint,
  type PointDetail,
  pointDetailSchema,
  pointSchema,
  type Review,
  type ReviewInput,
  reviewSchema,
} from "@/api/communitySchemas";
import { type HttpClient, HttpError } from "@/api/httpClient";
import type { BoundingBox } from "@/geo/boundingBox";

/** The community service. Every method rejects with `NetworkError` or `HttpError`. */
export interface CommunityApi {
  listPoints(box: BoundingBox): Promise<CommunityPoint[]>;
  getPoint(pointId: string): Promise<PointDetail>;
  /** Newest first. `beforeId` is the last id of the previous page. */
  listReviews(pointId: string, beforeId?: number): Promise<Review[]>;
  getOwnReview(token: string, pointId: string): Promise<Review | null>;
  /** Replaces the user's earlier review of the point, so a retry is safe. */
  postReview(token: string, pointId: string, input: ReviewInput): Promise<Review>;
  deleteOwnReview(token: string, pointId: string): Promise<void>;
  requestCode(email: string): Promise<void>;
  verifyCode(email: string, code: string): Promise<Session>;
  signOut(token: string): Promise<void>;
  updateUserName(token: string, userName: string): Promise<Account>;
  deleteAccount(token: string): Promise<void>;
}

/** A proxy or a missing route also answers 404, but only an unknown point names the field. */
export function isUnknownPointError(error: unknown): boolean {
  return error instanceof HttpError && error.statusCode === 404 && error.field === "id";
}

export function createHttpCommunityApi({ requestJson }: HttpClient): CommunityApi {
  const emptyBody = z.void();
  const getPointPath = (pointId: string): string => `/points/${encodeURIComponent(pointId)}`;

  return {
    listPoints: (box) => requestJson("/points", z.array(pointSchema), { query: { bbox: box.join(",") } }),
    getPoint: (pointId) => requestJson(getPointPath(pointId), pointDetailSchema),
    listReviews: (pointId, beforeId) =>
      requestJson(`${getPointPath(pointId)}/reviews`, z.array(reviewSchema), {
        query: beforeId === undefined ? undefined : { before: String(beforeId) },
      }),
    getOwnReview: (token, pointId) =>
      requestJson(`${getPointPath(pointId)}/reviews/own`, reviewSchema.nullable(), { token }),
    postReview: (token, pointId, input) =>
      requestJson(`${getPointPath(pointId)}/reviews`, reviewSchema, { method: "POST", token, body: input }),
    deleteOwnReview: (token, pointId) =>
      requestJson(`${getPointPath(pointId)}/reviews/own`, emptyBody, { method: "DELETE", token }),
    requestCode: (email) => requestJson("/auth/request", emptyBody, { method: "POST", body: { email } }),
    verifyCode: (email, code) =>
      requestJson("/auth/verify", sessionSchema, { method: "POST", body: { email, code } }),
    signOut: (token) => requestJson("/auth/sign-out", emptyBody, { method: "POST", token, body: {} }),
    updateUserName: (token, userName) =>
      requestJson("/account", accountSchema, { method: "PATCH", token, body: { userName } }),
    deleteAccount: (token) => requestJson("/account", emptyBody, { method: "DELETE", token }),
  };
}
