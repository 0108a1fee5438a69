import type { FastifyInstance, FastifyRequest } from "fastify";
import { z } from "zod";

import { latitudeSchema, longitudeSchema, pointIdSchema, reviewInputSchema } from "@/api/communitySchemas";

import { authenticateRequest } from "../auth/sessions";
import { RequestError } from "../requestError";
import type { RouteDependencies } from "../routeDependencies";
import { findPoint, hasPoint, listPointsInBox } from "./pointQueries";
import { deleteReview, findReview, listReviews, type ReviewKey, upsertReview } from "./reviewQueries";

const BBOX_FORMAT = "Must be minLon,minLat,maxLon,maxLat";

const boxQuerySchema = z.object({
  bbox: z
    .string(BBOX_FORMAT)
    // Number("") is 0, which would accept a missing value.
    .transform((text) => text.split(",").map((part) => (part.trim() === "" ? NaN : Number(part))))
    .pipe(z.tuple([longitudeSchema, latitudeSchema, longitudeSchema, latitudeSchema], BBOX_FORMAT))
    .refine(([minLon, minLat, maxLon, maxLat]) => minLon <= maxLon && minLat <= maxLat, BBOX_FORMAT),
});
const pageQuerySchema = z.object({ before: z.coerce.number().pipe(z.int32().positive()).optional() });
const pointParametersSchema = z.object({ id: pointIdSchema });

function createUnknownPointError(): RequestError {
  return new RequestError(404, "No point has this id", { field: "id" });
}

/** An id that breaks the format names no point, so it gets a 404 like any other unknown id. */
function parsePointId(request: FastifyRequest): string {
  const parameters = pointParametersSchema.safeParse(request.params).data;
  if (!parameters) throw createUnknownPointError();
  return parameters.id;
}

export async function registerPointRoutes(
  server: FastifyInstance,
  { store, enforceRateLimit }: RouteDependencies,
): Promise<void> {
  const { database } = store;

  async function getExistingPointId(request: FastifyRequest): Promise<string> {
    const pointId = parsePointId(request);
    if (!(await hasPoint(database, pointId))) throw createUnknownPointError();
    return pointId;
  }

  async function getOwnReviewKey(request: FastifyRequest): Promise<ReviewKey> {
    const { userId } = await authenticateRequest(store, request);
    return { userId, pointId: await getExistingPointId(request) };
  }

  server.get("/points", (request) => listPointsInBox(database, boxQuerySchema.parse(request.query).bbox));

  server.get("/points/:id", async (request) => {
    const point = await findPoint(database, parsePointId(request));
    if (!point) throw createUnknownPointError();
    return point;
  });

  server.get("/points/:id/reviews", async (request) => {
    const { before } = pageQuerySchema.parse(request.query);
    return listReviews(database, await getExistingPointId(request), before);
  });

  server.post("/points/:id/reviews", async (request, reply) => {
    const key = await getOwnReviewKey(request);
    const input = reviewInputSchema.parse(request.body);
    await enforceRateLimit("writesPerUser", String(key.userId), reply);

    await upsertReview(store, key, input);
    return findReview(database, key);
  });

  server.get("/points/:id/reviews/own", async (request) =>
    findReview(database, await getOwnReviewKey(request)),
  );

  server.delete("/points/:id/reviews/own", async (request, reply) => {
    await deleteReview(database, await getOwnReviewKey(request));
    return reply.code(204).send();
  });
}
