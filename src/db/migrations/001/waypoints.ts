export const WAYPOINTS_SCHEMA = ``;
