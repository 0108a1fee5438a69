import cors from "@fastify/cors";

import type { ChartFiles } from "../../server/charts/chartFiles";
import { describeError } from "../../server/commands/runCommand";
import { createServer } from "../../server/createServer";
import { connectDatabase } from "../../server/database/connectDatabase";
import { migrateDatabase } from "../../server/database/migrations";
import type { RateLimits } from "../../server/rateLimiter";
import { readGazetteer } from "../../server/search/gazetteer";
import { createPlaceIndex } from "../../server/search/placeIndex";
import { createDatabaseIfMissing } from "./databases";
import { INBOX_PATH } from "./inboxMessage";
import { loadSampleCommunity } from "./sampleCommunity";
import { startSmtpInbox } from "./smtpInbox";

const DEFAULT_DATABASE_URL = "postgres://postgres@127.0.0.1:5432/limpkin_dev";
const LOOPBACK_ORIGIN = /^http:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/;

/** Every development request comes from one address, and test addresses are used again and again. */
export const RELAXED_RATE_LIMITS: RateLimits = {
  codeRequestsPerEmail: 1000,
  codeRequestsPerClient: 10_000,
  verificationsPerClient: 10_000,
  writesPerUser: 10_000,
};

export interface DevelopmentServerOptions {
  /** 0 picks a free port. */
  port: number;
  /** Defaults to DATABASE_URL, or else to the database limpkin_dev on 127.0.0.1. */
  databaseUrl?: string;
  chartFiles?: ChartFiles;
}

export interface DevelopmentServer {
  url: string;
  close(): Promise<void>;
}

/** Starts the real server on loopback, with sample data and an inbox for its mail. */
export async function startDevelopmentServer({
  port,
  databaseUrl = process.env.DATABASE_URL || DEFAULT_DATABASE_URL,
  chartFiles,
}: DevelopmentServerOptions): Promise<DevelopmentServer> {
  const connection = connectDatabase(databaseUrl);
  const hasDatabase = await createDatabaseIfMissing(databaseUrl).then(
    () => true,
    (error: unknown) => {
      console.warn(
        `No PostgreSQL (${describeError(error)}), so community is off. Start it or set DATABASE_URL.`,
      );
      return false;
    },
  );
  if (hasDatabase) {
    await migrateDatabase(connection.database);
    await loadSampleCommunity(connection.database);
  }

  const inbox = await startSmtpInbox();
  const server = createServer({
    connection,
    placeIndex: createPlaceIndex(readGazetteer()),
    chartFiles,
    smtpUrl: inbox.url,
    mailFrom: "Limpkin <sign-in@example.com>",
    rateLimits: RELAXED_RATE_LIMITS,
    log: { level: hasDatabase ? "error" : "silent" },
  });
  server.register(cors, { origin: LOOPBACK_ORIGIN, methods: ["GET", "POST", "PATCH", "DELETE"] });
  server.get(INBOX_PATH, async () => inbox.messages);
  server.addHook("onClose", () => inbox.close());

  return { url: await server.listen({ port, host: "127.0.0.1" }), close: () => server.close() };
}
