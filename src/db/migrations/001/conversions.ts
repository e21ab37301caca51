export const CONVERSIONS_SCHEMA = `
CREATE TABLE recent_conversions (
  id INTEGER PRIMARY KEY,
  text TEXT NOT NULL,
  format TEXT NOT NULL,
  datum_id TEXT NOT NULL,
  local_grid_id TEXT
);
`;
