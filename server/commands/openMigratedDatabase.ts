import { connectDatabase, type DatabaseConnection } from "../database/connectDatabase";
import { migrateDatabase } from "../database/migrations";
import { describeError } from "./runCommand";

export async function openMigratedDatabase(databaseUrl: string): Promise<DatabaseConnection> {
  const connection = connectDatabase(databaseUrl);
  await migrateDatabase(connection.database).catch((cause: unknown) => {
    throw new Error(`Cannot migrate the database at DATABASE_URL: ${describeError(cause)}`, { cause });
  });
  return connection;
}
