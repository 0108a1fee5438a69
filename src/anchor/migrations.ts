export const CREATE_ANCHOR_TABLES = `
  CREATE TABLE anchor_watch (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    is_armed INTEGER NOT NULL,
    lat REAL NOT NULL,
    lon REAL NOT NULL,
    radius_m REAL NOT NULL,
    last_fix_at INTEGER NOT NULL,
    last_accurate_fix_at INTEGER NOT NULL,
    outside_fix_count INTEGER NOT NULL,
    drift_m REAL,
    alarm_cause TEXT CHECK (alarm_cause IN ('drag', 'gpsLost')),
    triggered_at INTEGER,
    dismissed_at INTEGER
  );

  CREATE TABLE anchor_swing_points (
    time INTEGER PRIMARY KEY,
    lat REAL NOT NULL,
    lon REAL NOT NULL
  );
`;
