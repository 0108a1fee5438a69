import { Kysely, PostgresDialect } from "kysely";
import { Pool } from "pg";

import type { ServerDatabase, Tables } from "./schema";

const CONNECTION_TIMEOUT_MS = 5000;

export interface DatabaseConnection {
  pool: Pool;
  database: ServerDatabase;
}

/** Connects on the first query. `pool.end()` disconnects. */
export function connectDatabase(databaseUrl: string): DatabaseConnection {
  const pool = new Pool({ connectionString: databaseUrl, connectionTimeoutMillis: CONNECTION_TIMEOUT_MS });
  // An error event with no listener ends the process, and the pool listens only to its idle clients.
  // The query of a client that is in use rejects with the same error.
  pool.on("connect", (client) => client.on("error", () => undefined));
  return { pool, database: new Kysely<Tables>({ dialect: new PostgresDialect({ pool }) }) };
}
