export const CREATE_COMMUNITY_TABLES = `
  CREATE TABLE community_points (
    id TEXT PRIMARY KEY,
    type TEXT NOT NULL,
    name TEXT NOT NULL,
    lat REAL NOT NULL,
    lon REAL NOT NULL,
    rating REAL,
    summary TEXT NOT NULL,
    fetched_at INTEGER NOT NULL
  );
  CREATE INDEX community_points_by_position ON community_points (lat, lon);

  CREATE TABLE community_reviews (
    point_id TEXT PRIMARY KEY REFERENCES community_points ON DELETE CASCADE,
    rating_counts_json TEXT NOT NULL,
    reviews_json TEXT NOT NULL,
    fetched_at INTEGER NOT NULL
  );

  CREATE TABLE own_reviews (
    point_id TEXT NOT NULL REFERENCES community_points ON DELETE CASCADE,
    author_email TEXT NOT NULL,
    review_json TEXT NOT NULL,
    PRIMARY KEY (point_id, author_email)
  );

  -- The user's own words: unlike the cache above, they outlive their point.
  CREATE TABLE review_drafts (
    point_id TEXT PRIMARY KEY,
    rating INTEGER NOT NULL,
    text TEXT NOT NULL
  );

  -- AUTOINCREMENT gives an edit a new id, so that the answer to an older post cannot remove it.
  CREATE TABLE queued_reviews (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    point_id TEXT NOT NULL,
    point_name TEXT NOT NULL,
    author_email TEXT,
    rating INTEGER NOT NULL,
    text TEXT NOT NULL,
    rejection TEXT
  );
  CREATE UNIQUE INDEX queued_reviews_by_author ON queued_reviews (point_id, ifnull(author_email, ''));
`;
