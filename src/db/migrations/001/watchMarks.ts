/** One row per saved mark. It outlives its waypoint, so that a mark sent again never restores a deleted one. */
export const WATCH_MARKS_SCHEMA = `
  CREATE TABLE watch_marks (
    id TEXT PRIMARY KEY NOT NULL,
    waypoint_name TEXT NOT NULL
  );
`;
