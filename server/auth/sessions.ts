import { createHash, randomBytes, randomInt } from "node:crypto";

import type { FastifyRequest } from "fastify";

import type { Session } from "@/api/authSchemas";

import { RequestError } from "../requestError";
import type { Store } from "../routeDependencies";

const SESSION_LIFETIME_MS = 90 * 24 * 3_600_000;
const TOKEN_BYTES = 32;

export interface AuthenticatedUser {
  userId: number;
  tokenHash: Buffer;
}

function hashToken(token: string): Buffer {
  return createHash("sha256").update(token).digest();
}

/** Random, because the name is public and the email address is not. */
function createDefaultUserName(): string {
  return `Angler ${randomInt(1000, 10_000)}`;
}

/** Creates the account on its first sign-in. */
export async function createSession({ database, clock }: Store, email: string): Promise<Session> {
  const user = await database
    .insertInto("users")
    .values({ email, name: createDefaultUserName() })
    // DO NOTHING would return no row for an existing account.
    .onConflict((conflict) => conflict.column("email").doUpdateSet({ email }))
    .returning(["id", "name"])
    .executeTakeFirstOrThrow();

  const token = randomBytes(TOKEN_BYTES).toString("base64url");
  const expiresAt = new Date(clock.now() + SESSION_LIFETIME_MS);
  await database.deleteFrom("sessions").where("expires_at", "<=", new Date(clock.now())).execute();
  await database
    .insertInto("sessions")
    .values({ token_hash: hashToken(token), user_id: user.id, expires_at: expiresAt })
    .execute();
  return { token, userName: user.name, expiresAt: expiresAt.toISOString() };
}

/** Throws a 401 unless the request carries the bearer token of a current session. */
export async function authenticateRequest(
  { database, clock }: Store,
  request: FastifyRequest,
): Promise<AuthenticatedUser> {
  const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? "")?.[1];
  if (!token) throw new RequestError(401, "The Authorization header must hold a bearer token");

  const session = await database
    .selectFrom("sessions")
    .select(["user_id as userId", "token_hash as tokenHash"])
    .where("token_hash", "=", hashToken(token))
    .where("expires_at", ">", new Date(clock.now()))
    .executeTakeFirst();
  if (!session) throw new RequestError(401, "The token is unknown or has expired");
  return session;
}
