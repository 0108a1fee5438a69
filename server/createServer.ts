import compress from "@fastify/compress";
import fastify, { type FastifyInstance, type FastifyServerOptions } from "fastify";
import { sql } from "kysely";

import { type Clock, systemClock } from "@/system/clock";

import { registerAuthRoutes } from "./auth/authRoutes";
import { createCodeMailer } from "./auth/codeMailer";
import type { ChartFiles } from "./charts/chartFiles";
import { registerChartRoutes } from "./charts/chartRoutes";
import type { DatabaseConnection } from "./database/connectDatabase";
import { registerPointRoutes } from "./points/pointRoutes";
import { createRateLimiter, DEFAULT_RATE_LIMITS, type RateLimits } from "./rateLimiter";
import { RequestError, sendErrorResponse } from "./requestError";
import type { RouteDependencies } from "./routeDependencies";
import type { PlaceIndex } from "./search/placeIndex";
import { registerSearchRoutes } from "./search/searchRoutes";

const MAX_BODY_BYTES = 32_768;
const REQUEST_TIMEOUT_MS = 30_000;

export interface LogOptions {
  level: "info" | "error" | "silent";
  /** Defaults to standard output. */
  stream?: { write(line: string): void };
}

export interface ServerOptions {
  /** The server ends the pool when it closes. */
  connection: DatabaseConnection;
  placeIndex: PlaceIndex;
  /** Without these, the chart routes answer 404. */
  chartFiles?: ChartFiles;
  smtpUrl: string;
  mailFrom: string;
  log: LogOptions;
  /** Comma-separated addresses or CIDR ranges whose X-Forwarded-For header names the client. */
  trustedProxies?: string;
  rateLimits?: RateLimits;
  clock?: Pick<Clock, "now">;
}

/** Query strings hold positions and searches, and driver errors carry row values, so neither is logged. */
function createLoggerOptions(log: LogOptions): FastifyServerOptions["logger"] {
  return {
    ...log,
    serializers: {
      req: ({ method, url }) => ({ method, url: url.split("?")[0] }),
      err: ({ name, message, code, stack = "" }) => ({ type: name, message, code, stack }),
    },
  };
}

export function createServer(options: ServerOptions): FastifyInstance {
  const {
    connection,
    placeIndex,
    chartFiles,
    rateLimits = DEFAULT_RATE_LIMITS,
    clock = systemClock,
  } = options;
  const { pool, database } = connection;
  const server = fastify({
    logger: createLoggerOptions(options.log),
    trustProxy: options.trustedProxies,
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
  });

  // Without a listener, a database restart would end the process. The pool reconnects on the next query.
  pool.on("error", (error) => server.log.error({ err: error }, "idle database connection failed"));
  server.addHook("onClose", () => pool.end());
  server.setErrorHandler(sendErrorResponse);
  server.setNotFoundHandler(() => {
    throw new RequestError(404, "No such route");
  });

  server.get("/health", async () => {
    await sql`SELECT 1`.execute(database).catch((cause: unknown) => {
      throw new RequestError(503, "The database is unreachable", { cause });
    });
    return { status: "ok" };
  });

  const dependencies: RouteDependencies = {
    store: { database, clock },
    enforceRateLimit: createRateLimiter(pool, rateLimits),
    sendSignInCode: createCodeMailer(options.smtpUrl, options.mailFrom),
  };
  server.register(compress, { encodings: ["gzip"], globalDecompression: false });
  server.register(registerAuthRoutes, dependencies);
  server.register(registerPointRoutes, dependencies);
  server.register(registerSearchRoutes, { placeIndex });
  if (chartFiles) server.register(registerChartRoutes, { chartFiles });
  return server;
}
