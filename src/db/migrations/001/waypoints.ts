export const WAYPOINTS_SCHEMA = `
CREATE TABLE folders (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL,
  parent_id TEXT REFERENCES folders (id) ON DELETE CASCADE DEFERRABLE INITIALLY DEFERRED,
  is_expanded INTEGER NOT NULL
);

CREATE TABLE layers (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL,
  color TEXT NOT NULL,
  is_visible INTEGER NOT NULL
);
INSERT INTO layers (id, name, color, is_visible) VALUES ('default', '', 'blue', 1);

CREATE TABLE waypoints (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL,
  symbol_code TEXT NOT NULL,
  latitude REAL NOT NULL CHECK (latitude BETWEEN -90 AND 90),
  longitude REAL NOT NULL CHECK (longitude BETWEEN -180 AND 180),
  precision_digits INTEGER NOT NULL CHECK (precision_digits BETWEEN 1 AND 5),
  altitude_m REAL,
  folder_id TEXT REFERENCES folders (id) ON DELETE SET NULL,
  layer_id TEXT NOT NULL DEFAULT 'default' REFERENCES layers (id) ON DELETE SET DEFAULT,
  note TEXT NOT NULL,
  source TEXT NOT NULL,
  team_id TEXT,
  created_at INTEGER NOT NULL,
  updated_at INTEGER NOT NULL,
  is_deleted INTEGER NOT NULL DEFAULT 0
);
CREATE INDEX waypoints_by_folder ON waypoints (folder_id);

CREATE TABLE photos (
  id TEXT PRIMARY KEY,
  waypoint_id TEXT REFERENCES waypoints (id) ON DELETE CASCADE,
  file_path TEXT NOT NULL,
  latitude REAL,
  longitude REAL,
  heading_deg REAL,
  taken_at INTEGER NOT NULL
);
CREATE INDEX photos_by_waypoint ON photos (waypoint_id);
`;
