/** A folder is hidden, with all of its content, while an import fills it and while it is being purged. */
export const CREATE_FOLDER_TABLES = `
  CREATE TABLE folders (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    is_hidden INTEGER NOT NULL,
    created_at INTEGER NOT NULL
  );
`;
