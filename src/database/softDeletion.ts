import type { SystemAdapters } from "@/system/systemAdapters";

import type { Database } from "./database";
import { queryIds } from "./queryValues";
import { IN_JSON_ARRAY } from "./sqlFragments";

export const UNDO_DURATION_MS = 5000;
/** Covers the toast's entrance and exit, during which Undo can still be tapped. */
export const PURGE_DELAY_MS = UNDO_DURATION_MS + 1000;

export interface SoftDeletion {
  /**
   * Hides the rows now and purges them when the undo period ends. A deletion within that period joins the
   * previous one and restarts the period. Resolves to the number of rows that `undoDeletion` would restore.
   */
  deleteItems(ids: readonly string[]): Promise<number>;
  undoDeletion(): Promise<void>;
  /** Completes the deletions that an earlier process left unfinished. */
  purgeInterruptedDeletions(): Promise<void>;
}

interface Options extends Pick<SystemAdapters, "clock" | "logError"> {
  database: Database;
  /** A table with the columns `id` and `is_deleted`. */
  table: string;
  /** An SQL condition that a row must meet to be deleted. */
  deletableCondition?: string;
  /** Removes the rows and their files. Must be safe to repeat after an interruption. */
  purgeItems(ids: readonly string[]): Promise<void>;
}

export function createSoftDeletion(options: Options): SoftDeletion {
  const { database, clock, logError, table, deletableCondition = "TRUE", purgeItems } = options;
  let undoableIds: string[] = [];
  let cancelPurge: (() => void) | undefined;

  function takeUndoableIds(): string[] {
    const ids = undoableIds;
    undoableIds = [];
    cancelPurge?.();
    return ids;
  }

  function addUndoableIds(ids: readonly string[]): void {
    undoableIds = takeUndoableIds().concat(ids);
    cancelPurge = clock.schedule(() => {
      purgeItems(takeUndoableIds()).catch((error) => logError(`purge ${table}`, error));
    }, PURGE_DELAY_MS);
  }

  return {
    async deleteItems(ids) {
      const sql = `UPDATE ${table} SET is_deleted = TRUE
        WHERE id ${IN_JSON_ARRAY} AND NOT is_deleted AND ${deletableCondition} RETURNING id`;
      addUndoableIds(
        await database.write([table], (transaction) => queryIds(transaction, sql, [JSON.stringify(ids)])),
      );
      return undoableIds.length;
    },

    async undoDeletion() {
      const ids = takeUndoableIds();
      const sql = `UPDATE ${table} SET is_deleted = FALSE WHERE id ${IN_JSON_ARRAY}`;
      try {
        await database.write([table], (transaction) => transaction.run(sql, [JSON.stringify(ids)]));
      } catch (error) {
        addUndoableIds(ids);
        throw error;
      }
    },

    async purgeInterruptedDeletions() {
      const deletedIds = await queryIds(database, `SELECT id FROM ${table} WHERE is_deleted`);
      const protectedIds = new Set(undoableIds);
      await purgeItems(deletedIds.filter((id) => !protectedIds.has(id)));
    },
  };
}
