import { Database as WasmDatabase } from "node-sqlite3-wasm";

import type { SqlConnection, SqlValue } from "@/database/database";

export interface NodeConnection extends SqlConnection {
  close(): void;
}

/** Real SQLite for tests, commands and benchmarks. The default database is in memory. */
export function openNodeConnection(filePath = ":memory:"): NodeConnection {
  const database = new WasmDatabase(filePath);
  return {
    execAsync: async (sql) => database.exec(sql),
    async runAsync(sql, parameters) {
      const { changes, lastInsertRowid } = database.run(sql, parameters);
      return { changes, lastInsertRowId: Number(lastInsertRowid) };
    },
    getAllAsync: async <Row>(sql: string, parameters: SqlValue[]) => database.all(sql, parameters) as Row[],
    close: () => database.close(),
  };
}
