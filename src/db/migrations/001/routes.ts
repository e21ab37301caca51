export const ROUTES_SCHEMA = `
CREATE TABLE routes (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL,
  speed_profile TEXT NOT NULL,
  created_at INTEGER NOT NULL
);

CREATE TABLE route_stops (
  route_id TEXT NOT NULL REFERENCES routes (id) ON DELETE CASCADE,
  stop_index INTEGER NOT NULL,
  waypoint_id TEXT NOT NULL REFERENCES waypoints (id) ON DELETE CASCADE,
  shape_json TEXT,
  PRIMARY KEY (route_id, stop_index)
);
CREATE INDEX route_stops_by_waypoint ON route_stops (waypoint_id);
`;
