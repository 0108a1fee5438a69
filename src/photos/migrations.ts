/** `is_deleted` is also set while the file is being written, so that every file has a row that can purge it. */
export const CREATE_PHOTO_TABLES = `
  CREATE TABLE photos (
    id TEXT PRIMARY KEY,
    marker_id TEXT REFERENCES markers (id),
    track_id TEXT REFERENCES tracks (id),
    file_name TEXT NOT NULL,
    byte_count INTEGER NOT NULL DEFAULT 0,
    lat REAL,
    lon REAL,
    taken_at INTEGER NOT NULL,
    is_deleted INTEGER NOT NULL,
    CHECK ((marker_id IS NULL) <> (track_id IS NULL))
  );
  CREATE INDEX photos_by_marker ON photos (marker_id);
  CREATE INDEX photos_by_track ON photos (track_id);
`;
