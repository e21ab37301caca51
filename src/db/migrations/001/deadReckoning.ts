export const DEAD_RECKONING_SCHEMA = `
  CREATE TABLE reckoning_places (
    role TEXT PRIMARY KEY NOT NULL CHECK (role IN ('start', 'target')),
    name TEXT NOT NULL,
    latitude REAL NOT NULL CHECK (latitude BETWEEN -90 AND 90),
    longitude REAL NOT NULL CHECK (longitude BETWEEN -180 AND 180),
    precision_digits INTEGER NOT NULL CHECK (precision_digits BETWEEN 0 AND 5)
  );
  CREATE TABLE reckoning_legs (
    leg_index INTEGER PRIMARY KEY NOT NULL,
    bearing REAL NOT NULL CHECK (bearing BETWEEN 0 AND 6400),
    north TEXT NOT NULL CHECK (north IN ('true', 'magnetic', 'grid')),
    unit TEXT NOT NULL CHECK (unit IN ('deg', 'mil')),
    true_bearing_deg REAL NOT NULL CHECK (true_bearing_deg BETWEEN 0 AND 360),
    paces INTEGER NOT NULL CHECK (paces BETWEEN 0 AND 99999),
    pace_count_per_100m INTEGER NOT NULL CHECK (pace_count_per_100m BETWEEN 20 AND 400)
  );
`;
