export const REGIONS_SCHEMA = `
CREATE TABLE regions (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL,
  kind TEXT NOT NULL,
  west REAL NOT NULL,
  south REAL NOT NULL,
  east REAL NOT NULL CHECK (east > west),
  north REAL NOT NULL CHECK (north >= south),
  min_zoom INTEGER NOT NULL,
  max_zoom INTEGER NOT NULL CHECK (max_zoom >= min_zoom),
  state TEXT NOT NULL,
  failure TEXT,
  stored_tile_count INTEGER NOT NULL,
  size_bytes INTEGER NOT NULL,
  created_at INTEGER NOT NULL
);

CREATE TABLE tile_rate_limits (
  host TEXT PRIMARY KEY,
  retry_at INTEGER NOT NULL
);
`;
