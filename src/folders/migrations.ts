/** A folder is hidden, with all of its content, while an import fills it and while it is being purged. */
export const CREATE_FOLDER_TABLES = `
  CREATE TABLE folders (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    is_hidden INTEGER NOT NULL,
    created_at INTEGER NOT NULL
  );
`;

/**
 * Keeps `${itemTable}_totals` current: a row for each folder, with '' for no folder. A list's header reads
 * these rows, so opening the list does not scan every item. `getDistanceM` returns an SQL expression.
 */
export function createTotalsTable(itemTable: string, getDistanceM: (row: string) => string): string {
  function addRow(row: "NEW" | "OLD", sign: 1 | -1): string {
    return `
      INSERT INTO ${itemTable}_totals
        SELECT coalesce(${row}.folder_id, ''), ${sign}, ${sign} * round(${getDistanceM(row)})
        WHERE NOT ${row}.is_deleted
      ON CONFLICT DO UPDATE
        SET item_count = item_count + excluded.item_count, distance_m = distance_m + excluded.distance_m;`;
  }

  return `
    CREATE TABLE ${itemTable}_totals (
      folder_id TEXT PRIMARY KEY,
      item_count INTEGER NOT NULL,
      distance_m INTEGER NOT NULL
    ) WITHOUT ROWID;
    CREATE TRIGGER ${itemTable}_inserted AFTER INSERT ON ${itemTable} BEGIN ${addRow("NEW", 1)} END;
    CREATE TRIGGER ${itemTable}_deleted AFTER DELETE ON ${itemTable} BEGIN ${addRow("OLD", -1)} END;
    CREATE TRIGGER ${itemTable}_updated AFTER UPDATE ON ${itemTable}
      BEGIN ${addRow("OLD", -1)} ${addRow("NEW", 1)} END;
  `;
}
