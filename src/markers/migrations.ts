import { NAME_SORT_TERMS } from "@/database/sqlFragments";
import { createTotalsTable } from "@/folders/migrations";

/** Lists, counts, exports and the map read `listed_markers`, which omits deleted rows and hidden folders. */
export const CREATE_MARKER_TABLES = `
  CREATE TABLE markers (
    key INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    name TEXT NOT NULL,
    icon TEXT NOT NULL,
    notes TEXT NOT NULL,
    lat REAL NOT NULL,
    lon REAL NOT NULL,
    folder_id TEXT REFERENCES folders (id) ON DELETE SET NULL,
    source TEXT NOT NULL,
    created_at INTEGER NOT NULL,
    updated_at INTEGER NOT NULL,
    is_deleted INTEGER NOT NULL DEFAULT FALSE
  );
  CREATE INDEX markers_by_date ON markers (created_at);
  CREATE INDEX markers_by_name ON markers (${NAME_SORT_TERMS});
  CREATE INDEX markers_by_folder ON markers (folder_id, created_at);
  ${createTotalsTable("markers", () => "0")}

  CREATE VIEW listed_markers AS
    SELECT * FROM markers
    WHERE NOT is_deleted AND (folder_id IS NULL OR folder_id NOT IN (SELECT id FROM folders WHERE is_hidden));
`;
