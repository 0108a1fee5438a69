import type { FastifyInstance } from "fastify";
import { z } from "zod";

import { placeQuerySchema } from "@/api/searchSchemas";

import type { PlaceIndex } from "./placeIndex";

const searchQuerySchema = z.object({ q: placeQuerySchema });

export async function registerSearchRoutes(
  server: FastifyInstance,
  { placeIndex }: { placeIndex: PlaceIndex },
): Promise<void> {
  server.get("/search", async (request) => placeIndex.searchPlaces(searchQuerySchema.parse(request.query).q));
}
