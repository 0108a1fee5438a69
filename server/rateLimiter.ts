import { createHash } from "node:crypto";

import type { FastifyReply } from "fastify";
import type { Pool } from "pg";
import { RateLimiterPostgres, RateLimiterRes } from "rate-limiter-flexible";

import { RequestError } from "./requestError";

const WINDOW_S = 3600;

/** Requests allowed in an hour. A client is an IP address, which a mobile carrier shares between phones. */
export const DEFAULT_RATE_LIMITS = {
  codeRequestsPerEmail: 5,
  codeRequestsPerClient: 60,
  verificationsPerClient: 300,
  writesPerUser: 120,
};

export type RateLimits = typeof DEFAULT_RATE_LIMITS;

/** Counts one request for `key`, and throws a 429 once the named limit is exceeded. */
export type EnforceRateLimit = (name: keyof RateLimits, key: string, reply: FastifyReply) => Promise<void>;

/** The counters are in PostgreSQL, so all instances share them. */
export function createRateLimiter(pool: Pool, limits: RateLimits): EnforceRateLimit {
  function createLimiter(name: keyof RateLimits): RateLimiterPostgres {
    return new RateLimiterPostgres({
      storeClient: pool,
      storeType: "pool",
      tableName: "rate_limits",
      tableCreated: true,
      keyPrefix: name,
      points: limits[name],
      duration: WINDOW_S,
    });
  }
  const limiters: Partial<Record<keyof RateLimits, RateLimiterPostgres>> = {};

  return async (name, key, reply) => {
    const limiter = (limiters[name] ??= createLimiter(name));
    try {
      // Hashing bounds the key's length and keeps addresses out of the table.
      await limiter.consume(createHash("sha256").update(key).digest("hex"));
    } catch (rejection) {
      if (!(rejection instanceof RateLimiterRes)) throw rejection;
      reply.header("Retry-After", Math.ceil(rejection.msBeforeNext / 1000));
      throw new RequestError(429, "Too many requests");
    }
  };
}
