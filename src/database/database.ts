import { createSerialQueue } from "@/system/serialQueue";

export type SqlValue = string | number | null | Uint8Array;

export interface RunResult {
  changes: number;
  lastInsertRowId: number;
}

/** The subset of expo-sqlite's `SQLiteDatabase` that the app uses. */
export interface SqlConnection {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, parameters: SqlValue[]): Promise<RunResult>;
  getAllAsync<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]>;
}

export interface Reader {
  queryRows<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
  queryRow<Row>(sql: string, parameters?: SqlValue[]): Promise<Row | null>;
}

export interface Transaction extends Reader {
  run(sql: string, parameters?: SqlValue[]): Promise<RunResult>;
  /** Runs several statements that have no parameters. */
  runScript(sql: string): Promise<void>;
}

export interface Database extends Reader {
  /**
   * Runs `work` in one transaction, then announces a change to `changedTables`.
   * `work` must query through `transaction`: a call on the database would wait for `work` itself.
   */
  write<Result>(
    changedTables: readonly string[],
    work: (transaction: Transaction) => Promise<Result>,
  ): Promise<Result>;
  /** Calls `listener` after each commit that changed one of `tables`. Returns a function that unsubscribes. */
  subscribe(tables: readonly string[], listener: () => void): () => void;
}

function createTransaction(connection: SqlConnection): Transaction {
  return {
    queryRows: (sql, parameters = []) => connection.getAllAsync(sql, parameters),
    async queryRow<Row>(sql: string, parameters: SqlValue[] = []) {
      const rows = await connection.getAllAsync<Row>(sql, parameters);
      return rows[0] ?? null;
    },
    run: (sql, parameters = []) => connection.runAsync(sql, parameters),
    runScript: (sql) => connection.execAsync(sql),
  };
}

/** Reads share the write queue, because one connection would otherwise show them uncommitted rows. */
export function createDatabase(connection: SqlConnection): Database {
  const enqueue = createSerialQueue();
  const transaction = createTransaction(connection);
  const subscriptions = new Set<{ tables: readonly string[]; listener: () => void }>();

  async function runInTransaction<Result>(
    work: (transaction: Transaction) => Promise<Result>,
  ): Promise<Result> {
    await connection.execAsync("BEGIN IMMEDIATE");
    try {
      const result = await work(transaction);
      await connection.execAsync("COMMIT");
      return result;
    } catch (error) {
      // After SQLITE_FULL or an I/O error SQLite may have rolled back already, and ROLLBACK then fails.
      await connection.execAsync("ROLLBACK").catch(() => undefined);
      throw error;
    }
  }

  return {
    queryRows: (sql, parameters) => enqueue(() => transaction.queryRows(sql, parameters)),
    queryRow: (sql, parameters) => enqueue(() => transaction.queryRow(sql, parameters)),
    async write(changedTables, work) {
      const result = await enqueue(() => runInTransaction(work));
      for (const { tables, listener } of [...subscriptions]) {
        if (tables.some((table) => changedTables.includes(table))) listener();
      }
      return result;
    },
    subscribe(tables, listener) {
      const subscription = { tables, listener };
      subscriptions.add(subscription);
      return () => {
        subscriptions.delete(subscription);
      };
    },
  };
}
