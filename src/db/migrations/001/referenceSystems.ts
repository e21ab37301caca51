// local_grids.datum_id has no foreign key because it can name a built-in datum, which has no row.
export const REFERENCE_SYSTEMS_SCHEMA = `
  CREATE TABLE custom_datums (
    id TEXT PRIMARY KEY NOT NULL,
    name TEXT NOT NULL,
    semi_major_axis_m REAL NOT NULL,
    inverse_flattening REAL NOT NULL,
    convention TEXT NOT NULL CHECK (convention IN ('translation', 'position_vector', 'coordinate_frame')),
    parameters_json TEXT NOT NULL,
    accuracy_m REAL
  );

  CREATE TABLE local_grids (
    id TEXT PRIMARY KEY NOT NULL,
    name TEXT NOT NULL,
    datum_id TEXT NOT NULL,
    central_meridian_deg REAL NOT NULL,
    origin_latitude_deg REAL NOT NULL,
    scale REAL NOT NULL,
    false_easting_m REAL NOT NULL,
    false_northing_m REAL NOT NULL
  );
`;
