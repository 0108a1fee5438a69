import { type Migration, Migrator, sql } from "kysely";

import type { ServerDatabase } from "./schema";

const CREATE_TABLES = sql`
  CREATE TABLE users (
    id integer GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    email text NOT NULL UNIQUE,
    name text NOT NULL
  );

  CREATE TABLE sign_in_codes (
    email text PRIMARY KEY,
    salt bytea NOT NULL,
    code_hash bytea NOT NULL,
    attempt_count integer NOT NULL,
    expires_at timestamptz NOT NULL
  );

  CREATE TABLE sessions (
    token_hash bytea PRIMARY KEY,
    user_id integer NOT NULL REFERENCES users ON DELETE CASCADE,
    expires_at timestamptz NOT NULL
  );
  CREATE INDEX sessions_by_user ON sessions (user_id);
  CREATE INDEX sessions_by_expiry ON sessions (expires_at);

  CREATE TABLE points (
    id text PRIMARY KEY,
    type text NOT NULL CHECK (type IN ('marina', 'anchorage', 'hazard', 'local')),
    name text NOT NULL,
    summary text NOT NULL,
    lat double precision NOT NULL,
    lon double precision NOT NULL
  );
  CREATE INDEX points_by_position ON points USING gist (point(lon, lat));

  CREATE TABLE reviews (
    id integer GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    point_id text NOT NULL REFERENCES points ON DELETE CASCADE,
    user_id integer NOT NULL REFERENCES users ON DELETE CASCADE,
    rating smallint NOT NULL CHECK (rating BETWEEN 1 AND 5),
    text text NOT NULL,
    updated_at timestamptz NOT NULL,
    UNIQUE (user_id, point_id)
  );
  CREATE INDEX reviews_by_point ON reviews (point_id, id) INCLUDE (rating);

  -- rate-limiter-flexible defines these columns and their order.
  CREATE TABLE rate_limits (
    key varchar(255) PRIMARY KEY,
    points integer NOT NULL DEFAULT 0,
    expire bigint
  );
`;

/** Kysely applies these in the order of their names. Add a migration; never edit a released one. */
const MIGRATIONS: Record<string, Migration> = {
  "001_create_tables": {
    async up(database) {
      await CREATE_TABLES.execute(database);
    },
  },
};

/** Kysely holds a lock meanwhile, so several instances may start at once. */
export async function migrateDatabase(database: ServerDatabase): Promise<void> {
  const migrator = new Migrator({ db: database, provider: { getMigrations: async () => MIGRATIONS } });
  const { error } = await migrator.migrateToLatest();
  if (error) throw error;
}
