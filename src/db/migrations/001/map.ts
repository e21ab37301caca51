export const MAP_SCHEMA = `
CREATE TABLE map_camera (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  latitude REAL NOT NULL,
  longitude REAL NOT NULL,
  zoom REAL NOT NULL
);
`;
