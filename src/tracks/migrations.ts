import { NAME_SORT_TERMS } from "@/database/sqlFragments";
import { createTotalsTable } from "@/folders/migrations";

/**
 * Lists, counts, exports and the map read `listed_tracks`, which omits deleted rows and hidden folders.
 * Points hold scaled integers, which SQLite stores in 1 to 6 bytes instead of 8.
 */
export const CREATE_TRACK_TABLES = `
  CREATE TABLE tracks (
    key INTEGER PRIMARY KEY AUTOINCREMENT,
    id TEXT NOT NULL UNIQUE,
    name TEXT NOT NULL,
    color TEXT NOT NULL,
    notes TEXT NOT NULL,
    folder_id TEXT REFERENCES folders (id) ON DELETE SET NULL,
    is_visible INTEGER NOT NULL,
    state TEXT NOT NULL,
    source TEXT NOT NULL,
    started_at INTEGER,
    ended_at INTEGER,
    distance_m REAL NOT NULL DEFAULT 0,
    duration_s INTEGER,
    max_speed_ms REAL,
    point_count INTEGER NOT NULL DEFAULT 0,
    bounds_json TEXT,
    thumbnail_path TEXT NOT NULL DEFAULT '',
    created_at INTEGER NOT NULL,
    updated_at INTEGER NOT NULL,
    is_deleted INTEGER NOT NULL DEFAULT FALSE,
    date INTEGER GENERATED ALWAYS AS (coalesce(started_at, created_at))
  );
  CREATE INDEX tracks_by_date ON tracks (date);
  CREATE INDEX tracks_by_name ON tracks (${NAME_SORT_TERMS});
  CREATE INDEX tracks_by_folder ON tracks (folder_id, date);
  ${createTotalsTable("tracks", (row) => `${row}.distance_m`)}

  CREATE VIEW listed_tracks AS
    SELECT * FROM tracks
    WHERE NOT is_deleted AND (folder_id IS NULL OR folder_id NOT IN (SELECT id FROM folders WHERE is_hidden));

  CREATE TABLE track_points (
    track_key INTEGER NOT NULL REFERENCES tracks (key) ON DELETE CASCADE,
    sequence INTEGER NOT NULL,
    segment_index INTEGER NOT NULL,
    lat_e7 INTEGER NOT NULL,
    lon_e7 INTEGER NOT NULL,
    time INTEGER,
    elevation_cm INTEGER,
    speed_cms INTEGER,
    accuracy_dm INTEGER,
    PRIMARY KEY (track_key, sequence)
  ) WITHOUT ROWID;

  CREATE TABLE track_chunks (
    track_key INTEGER NOT NULL REFERENCES tracks (key) ON DELETE CASCADE,
    chunk_index INTEGER NOT NULL,
    min_lon REAL NOT NULL,
    min_lat REAL NOT NULL,
    max_lon REAL NOT NULL,
    max_lat REAL NOT NULL,
    overview_lines TEXT NOT NULL,
    detail_lines TEXT NOT NULL,
    PRIMARY KEY (track_key, chunk_index)
  );
`;
