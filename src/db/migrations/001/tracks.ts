export const TRACKS_SCHEMA = `
  CREATE TABLE tracks (
    id TEXT PRIMARY KEY NOT NULL,
    name TEXT NOT NULL,
    state TEXT NOT NULL CHECK (state IN ('recording', 'paused', 'stopped')),
    started_at INTEGER NOT NULL,
    ended_at INTEGER,
    distance_m REAL NOT NULL,
    climb_m REAL NOT NULL,
    duration_ms INTEGER NOT NULL,
    point_count INTEGER NOT NULL,
    vertex_count INTEGER NOT NULL,
    gap_count INTEGER NOT NULL,
    gap_duration_ms INTEGER NOT NULL,
    -- The filter state and segment index of an unfinished recording, as JSON.
    recorder_state TEXT
  );
  CREATE TABLE track_points (
    track_id TEXT NOT NULL REFERENCES tracks (id) ON DELETE CASCADE,
    point_index INTEGER NOT NULL,
    segment_index INTEGER NOT NULL,
    time_ms INTEGER,
    latitude REAL NOT NULL,
    longitude REAL NOT NULL,
    altitude_m REAL,
    accuracy_m REAL,
    PRIMARY KEY (track_id, point_index)
  ) WITHOUT ROWID;
  CREATE TABLE track_vertices (
    track_id TEXT NOT NULL REFERENCES tracks (id) ON DELETE CASCADE,
    vertex_index INTEGER NOT NULL,
    segment_index INTEGER NOT NULL,
    latitude REAL NOT NULL,
    longitude REAL NOT NULL,
    altitude_m REAL,
    distance_m REAL NOT NULL,
    PRIMARY KEY (track_id, vertex_index)
  ) WITHOUT ROWID;
`;
