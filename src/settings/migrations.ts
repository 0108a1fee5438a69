export const CREATE_SETTINGS_TABLE = `
  CREATE TABLE settings (
    name TEXT PRIMARY KEY,
    value_json TEXT NOT NULL
  ) WITHOUT ROWID;
`;
