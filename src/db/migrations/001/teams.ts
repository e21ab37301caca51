export const TEAMS_SCHEMA = ``;
