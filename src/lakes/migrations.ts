export const CREATE_LAKE_TABLES = `
  CREATE TABLE offline_packs (
    id TEXT PRIMARY KEY,
    kind TEXT NOT NULL CHECK (kind IN ('lake', 'topo')),
    lake_id TEXT,
    name TEXT NOT NULL,
    tileset_id TEXT,
    min_lon REAL NOT NULL,
    min_lat REAL NOT NULL,
    max_lon REAL NOT NULL,
    max_lat REAL NOT NULL,
    min_zoom INTEGER NOT NULL,
    max_zoom INTEGER NOT NULL,
    state TEXT NOT NULL CHECK (state IN ('queued', 'downloading', 'complete', 'failed', 'paused')),
    failure TEXT,
    progress REAL NOT NULL,
    bytes INTEGER NOT NULL,
    chart_bytes INTEGER NOT NULL,
    updated_at INTEGER NOT NULL
  );

  CREATE TABLE chart_features (
    pack_id TEXT PRIMARY KEY REFERENCES offline_packs (id) ON DELETE CASCADE,
    features_json TEXT NOT NULL
  );

  CREATE TABLE chart_index (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    index_json TEXT NOT NULL
  );
`;
