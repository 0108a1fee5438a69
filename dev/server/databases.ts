import { randomUUID } from "node:crypto";

import { Client, DatabaseError, escapeIdentifier } from "pg";

import { describeError } from "../../server/commands/runCommand";

const DEFAULT_ADMIN_URL = "postgres://postgres@127.0.0.1:5432/postgres";
const CONNECTION_TIMEOUT_MS = 5000;
/** PostgreSQL's SQLSTATE for a database that does not exist. */
const INVALID_CATALOG_NAME = "3D000";

export interface TemporaryDatabase {
  url: string;
  drop(): Promise<void>;
}

async function runStatement(databaseUrl: string, statement: string): Promise<void> {
  const client = new Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect();
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}

function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  try {
    await runStatement(databaseUrl, "SELECT 1");
  } catch (error) {
    if (!(error instanceof DatabaseError && error.code === INVALID_CATALOG_NAME)) throw error;
    const databaseName = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
    await runStatement(
      replaceDatabaseName(databaseUrl, "postgres"),
      `CREATE DATABASE ${escapeIdentifier(databaseName)}`,
    );
  }
}

/** Creates an empty database on the PostgreSQL server that DATABASE_URL names. */
export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  const adminUrl = process.env.DATABASE_URL || DEFAULT_ADMIN_URL;
  const databaseName = `limpkin_test_${randomUUID().replaceAll("-", "")}`;

  await runStatement(adminUrl, `CREATE DATABASE ${databaseName}`).catch((cause: unknown) => {
    throw new Error(
      `Cannot create a temporary database (${describeError(cause)}). Start PostgreSQL and set DATABASE_URL ` +
        `to a role that may create databases; the default is ${DEFAULT_ADMIN_URL}.`,
      { cause },
    );
  });
  return {
    url: replaceDatabaseName(adminUrl, databaseName),
    drop: () => runStatement(adminUrl, `DROP DATABASE ${databaseName} WITH (FORCE)`),
  };
}
