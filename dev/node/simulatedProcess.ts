import type { SqlConnection } from "@/database/database";
import type { Adapters } from "@/services";
import type { ObservableValue } from "@/system/systemAdapters";

export interface SimulatedProcess {
  adapters: Adapters;
  /** Silences the process's timers and listeners, suspends its statements, and rolls back its transaction. */
  kill(): Promise<void>;
}

export function createSimulatedProcess(adapters: Adapters): SimulatedProcess {
  let isAlive = true;
  let openedConnection: SqlConnection | null = null;

  function runIfAlive<Result>(operation: () => Promise<Result>): Promise<Result> {
    return isAlive ? operation() : new Promise(() => undefined);
  }

  function observeWhileAlive<Value>({ get, subscribe }: ObservableValue<Value>): ObservableValue<Value> {
    return { get, subscribe: (listener) => subscribe((value) => isAlive && listener(value)) };
  }

  async function openConnection(): Promise<SqlConnection> {
    const connection = await adapters.openConnection();
    openedConnection = connection;
    return {
      execAsync: (sql) => runIfAlive(() => connection.execAsync(sql)),
      runAsync: (sql, parameters) => runIfAlive(() => connection.runAsync(sql, parameters)),
      getAllAsync: (sql, parameters) => runIfAlive(() => connection.getAllAsync(sql, parameters)),
    };
  }

  return {
    adapters: {
      ...adapters,
      openConnection,
      isAppActive: observeWhileAlive(adapters.isAppActive),
      isOnline: observeWhileAlive(adapters.isOnline),
      clock: {
        now: adapters.clock.now,
        schedule: (callback, delayMs) => adapters.clock.schedule(() => isAlive && callback(), delayMs),
      },
    },
    async kill() {
      isAlive = false;
      // ROLLBACK fails when no transaction is open.
      await openedConnection?.execAsync("ROLLBACK").catch(() => undefined);
    },
  };
}
