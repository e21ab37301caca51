export const SETTINGS_SCHEMA = `
  CREATE TABLE settings (
    name TEXT PRIMARY KEY NOT NULL,
    value_json TEXT NOT NULL
  );
`;
