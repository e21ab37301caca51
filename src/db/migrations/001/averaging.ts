export const AVERAGING_SCHEMA = `
  CREATE TABLE averaging_sessions (
    id TEXT PRIMARY KEY NOT NULL,
    waypoint_id TEXT NOT NULL REFERENCES waypoints (id) ON DELETE CASCADE,
    sample_count INTEGER NOT NULL,
    mean_latitude REAL NOT NULL,
    mean_longitude REAL NOT NULL,
    cep_m REAL NOT NULL,
    started_at INTEGER NOT NULL
  );
  CREATE INDEX averaging_sessions_by_waypoint ON averaging_sessions (waypoint_id);
`;
