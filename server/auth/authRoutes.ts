import type { FastifyInstance } from "fastify";
import { z } from "zod";

import { type Account, accountSchema, codeSchema, emailSchema, type Session } from "@/api/authSchemas";

import { RequestError } from "../requestError";
import type { RouteDependencies } from "../routeDependencies";
import { authenticateRequest, createSession } from "./sessions";
import { createSignInCode, redeemSignInCode } from "./signInCodes";

const codeRequestSchema = z.object({ email: emailSchema });
const verificationSchema = z.object({ email: emailSchema, code: codeSchema });

export async function registerAuthRoutes(
  server: FastifyInstance,
  { store, enforceRateLimit, sendSignInCode }: RouteDependencies,
): Promise<void> {
  const { database } = store;

  // This route never reads `users`, so neither its answer nor its timing reveals whether an account exists.
  server.post("/auth/request", async (request, reply) => {
    const { email } = codeRequestSchema.parse(request.body);
    await enforceRateLimit("codeRequestsPerClient", request.ip, reply);
    await enforceRateLimit("codeRequestsPerEmail", email, reply);

    const code = await createSignInCode(store, email);
    await sendSignInCode(email, code).catch((cause: unknown) => {
      throw new RequestError(503, "The sign-in code could not be mailed", { cause });
    });
    return reply.code(204).send();
  });

  server.post("/auth/verify", async (request, reply): Promise<Session> => {
    const { email, code } = verificationSchema.parse(request.body);
    await enforceRateLimit("verificationsPerClient", request.ip, reply);

    if (!(await redeemSignInCode(store, email, code))) {
      throw new RequestError(401, "The code is incorrect, used or expired");
    }
    return createSession(store, email);
  });

  server.post("/auth/sign-out", async (request, reply) => {
    const { tokenHash } = await authenticateRequest(store, request);
    await database.deleteFrom("sessions").where("token_hash", "=", tokenHash).execute();
    return reply.code(204).send();
  });

  server.patch("/account", async (request, reply): Promise<Account> => {
    const { userId } = await authenticateRequest(store, request);
    const { userName } = accountSchema.parse(request.body);
    await enforceRateLimit("writesPerUser", String(userId), reply);

    await database.updateTable("users").set({ name: userName }).where("id", "=", userId).execute();
    return { userName };
  });

  // The foreign keys cascade to the user's sessions and reviews.
  server.delete("/account", async (request, reply) => {
    const { userId } = await authenticateRequest(store, request);
    await database.deleteFrom("users").where("id", "=", userId).execute();
    return reply.code(204).send();
  });
}
