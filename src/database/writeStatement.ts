import type { Database, SqlValue } from "./database";

/** Runs one statement as a transaction of its own, then announces a change to `changedTables`. */
export async function writeStatement(
  database: Database,
  changedTables: readonly string[],
  sql: string,
  parameters: SqlValue[],
): Promise<void> {
  await database.write(changedTables, (transaction) => transaction.run(sql, parameters));
}
