import { createDatabase, type Database, type SqlConnection } from "./database";

/** Applies the migrations that the file lacks. `migrations[n]` is the SQL that produces version n + 1. */
export async function openDatabase(
  connection: SqlConnection,
  migrations: readonly string[],
): Promise<Database> {
  // auto_vacuum returns deleted data's space to the phone. It takes effect only before the first write.
  await connection.execAsync(
    "PRAGMA auto_vacuum = FULL; PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON;",
  );
  const database = createDatabase(connection);

  const row = await database.queryRow<{ user_version: number }>("PRAGMA user_version");
  const version = row?.user_version ?? 0;
  if (version > migrations.length) {
    throw new RangeError(
      `Database user_version is ${version}, this build supports up to ${migrations.length}`,
    );
  }

  if (version < migrations.length) {
    await database.write([], async (transaction) => {
      for (const migration of migrations.slice(version)) await transaction.runScript(migration);
      await transaction.runScript(`PRAGMA user_version = ${migrations.length}`);
    });
  }
  return database;
}
