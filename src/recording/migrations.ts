/** At most one row. It is rewritten in the transaction that stores each batch of points. */
export const CREATE_RECORDING_TABLE = `
  CREATE TABLE recording (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    track_key INTEGER NOT NULL REFERENCES tracks (key),
    progress_json TEXT NOT NULL
  );
`;
