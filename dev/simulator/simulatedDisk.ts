import type { SqlConnection } from "@/database/database";

import type { SimulatedSystem } from "./simulatedSystem";

/** Makes every commit on `connection` fail while the simulated phone has no free space. */
export function failCommitsWhenFull(
  connection: SqlConnection,
  { freeBytes }: SimulatedSystem,
): SqlConnection {
  return {
    async execAsync(sql) {
      if (sql === "COMMIT" && freeBytes.get() === 0) throw new Error("database or disk is full");
      await connection.execAsync(sql);
    },
    runAsync: (sql, parameters) => connection.runAsync(sql, parameters),
    getAllAsync: (sql, parameters) => connection.getAllAsync(sql, parameters),
  };
}
